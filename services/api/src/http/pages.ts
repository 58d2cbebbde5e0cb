import path from 'node:path';
import compression from 'compression';
import express, { type RequestHandler, type Router } from 'express';
import type { Config } from '../config/config';
import { APPLICANT_PAGES_DIR, STAFF_APP_DIR } from '../paths';
import { appLinks } from './app-links';
import { allowOwnInlineScripts } from './security-headers';

function staffApp(): Router {
  // Fonts are exported under a folder named .pnpm, and the app may be installed below a dotted folder.
  const files = { dotfiles: 'allow', index: false } as const;
  const hashed = { ...files, immutable: true, maxAge: '1y', fallthrough: false };
  return express
    .Router()
    .use(compression())
    .use('/_expo', express.static(path.join(STAFF_APP_DIR, '_expo'), hashed))
    .use('/assets', express.static(path.join(STAFF_APP_DIR, 'assets'), hashed))
    .use(express.static(STAFF_APP_DIR, { ...files, redirect: false }))
    .get('/{*screen}', (_, response) => response.sendFile('index.html', { root: STAFF_APP_DIR }));
}

/** Next.js is loaded on the first visit, so that it costs neither start-up time nor memory before. */
function applicantPages(): RequestHandler {
  const load = async (): Promise<RequestHandler> => {
    const { default: next } = await import('next');
    const pages = next({ dir: APPLICANT_PAGES_DIR, dev: process.env.NODE_ENV === 'development' });
    await pages.prepare();
    const handle = pages.getRequestHandler();
    return (request, response) => handle(request, response);
  };
  let loaded: Promise<RequestHandler> | undefined;
  return async (request, response, next) => {
    const handle = await (loaded ??= load());
    await handle(request, response, next);
  };
}

/** Everything outside /api. */
export function pages({ settings }: Config): RequestHandler {
  const router = express
    .Router()
    .get('/', (_, response) => response.redirect('/app/'))
    .use('/app', staffApp())
    .use('/.well-known', appLinks(settings))
    .use(allowOwnInlineScripts, applicantPages());
  return (request, response, next) =>
    request.path.startsWith('/api/') ? next() : router(request, response, next);
}
