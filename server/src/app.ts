import express, { type Express } from 'express';
import type { ServerContext } from './context';
import { createNotFoundError } from './errors';
import { createErrorHandler } from './middleware/errorHandler';
import { createSecurityHeaders, setApiHeaders } from './middleware/headers';
import { createJsonParser } from './middleware/jsonBody';
import { createApiRouters } from './routes';
import { createWebAppRouter } from './routes/webApp';

/** Builds the app without listening, so that the release entry, dev and tests all mount the same one. */
export function createApp(context: ServerContext): Express {
  const { trustedProxyCount, webAppDirectory } = context.settings;
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.disable('etag');
  app.disable('x-powered-by');
  app.use(createSecurityHeaders(), setApiHeaders, createJsonParser());

  for (const [mountPath, router] of createApiRouters(context)) app.use(mountPath, router);

  if (webAppDirectory !== null) {
    app.get(/^\/(app)?$/, (_request, response) => response.redirect('/app/'));
    app.use('/app', createWebAppRouter(webAppDirectory));
  }

  app.use(() => {
    throw createNotFoundError();
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
