import { API_PREFIX, LIMITS } from '@hiring/shared/api';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { NextFunction, Request, Response } from 'express';
import type { DynamicModule } from '@nestjs/common';
import type { Config } from '../config/config';
import { serveApiReference } from './openapi';
import { pages } from './pages';
import { RefusalFilter } from './refusal.filter';
import { ReplyInterceptor } from './reply.interceptor';
import { logRequests } from './request-log';
import { securityHeaders } from './security-headers';
import { StreamAwareAdapter } from './stream-aware-adapter';

function neverStored(_: Request, response: Response, next: NextFunction): void {
  response.set('Cache-Control', 'no-store');
  next();
}

export async function createApp(root: DynamicModule, config: Config): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(root, new StreamAwareAdapter(), {
    bodyParser: false,
    abortOnError: false,
    logger: false,
  });
  app.set('trust proxy', config.settings.TLS_PROXY ?? false).disable('etag');
  app.use(securityHeaders(config), pages(config));
  app.use(API_PREFIX, logRequests, neverStored);
  // Calls carry a bearer token and no cookie, so any site may make them: a company's own careers page does.
  app.enableCors({ maxAge: 86_400, exposedHeaders: ['Retry-After'] });
  app.useBodyParser('json', { limit: LIMITS.jsonBytes });
  app.setGlobalPrefix(API_PREFIX);
  app.useGlobalFilters(new RefusalFilter());
  app.useGlobalInterceptors(new ReplyInterceptor());
  serveApiReference(app);
  return app.init();
}
