import { extname } from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

export function createWebAppRouter(directory: string): Router {
  const router = Router();

  // Every screen's address loads the same page, which then routes on the device.
  router.use((request, _response, next) => {
    if (extname(request.path) === '') request.url = '/index.html';
    next();
  });

  router.use(
    expressStaticGzip(directory, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: {
        cacheControl: false,
        setHeaders: (response, path) => {
          const isImmutable = CONTENT_HASH_PATTERN.test(path);
          response.setHeader(
            'Cache-Control',
            isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      },
    }),
  );

  return router;
}
