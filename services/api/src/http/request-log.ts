import type { NextFunction, Request, Response } from 'express';
import { log } from '../logging/log';

/** Logs the route's pattern and not the address, which can hold a token or a searched name. */
export function logRequests(request: Request, response: Response, next: NextFunction): void {
  const started = performance.now();
  response.once('finish', () => {
    const { statusCode: status } = response;
    const level = request.method === 'GET' && status < 500 ? 'debug' : 'info';
    if (!log.isLevelEnabled(level)) return;
    log[level]({
      method: request.method,
      route: (request.route as { path?: string } | undefined)?.path,
      status,
      ms: Math.round(performance.now() - started),
      memberId: (request.user as { id?: string } | undefined)?.id,
    });
  });
  next();
}
