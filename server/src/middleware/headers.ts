import { API_MARKER_HEADER } from '@fridgeside/shared/wire';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function createSecurityHeaders(): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      // helmet's defaults include upgrade-insecure-requests, which breaks plain HTTP on a home network.
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        // The QR decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web and expo-font add style elements at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'"],
        connectSrc: ["'self'"],
        manifestSrc: ["'self'"],
        workerSrc: ["'self'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}

export const setApiHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader(API_MARKER_HEADER, '1');
  response.setHeader('Cache-Control', 'no-store');
  next();
};
