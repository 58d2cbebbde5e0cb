import { invalid, LIMITS, notFound, Refusal } from '@hiring/shared/api';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Request, Response } from 'express';
import {
  isOutage,
  isOutOfRange,
  isRetryable,
  isUnstorableText,
  isUnknownReference,
} from '../database/errors';
import { log } from '../logging/log';

const megabytes = (bytes: number): string => `${bytes / 1024 / 1024} MB`;

export const notJson = (): Refusal =>
  new Refusal(415, 'unsupported_type', 'Send JSON in UTF-8, as application/json.');

/** Express, its body parser and multer refuse with a status of their own. */
function frameworkStatus(error: unknown): number | undefined {
  const status =
    error instanceof HttpException ? error.getStatus() : (error as { status?: unknown } | null)?.status;
  return typeof status === 'number' && status >= 400 && status < 500 ? status : undefined;
}

function asRefusal(error: unknown, request: Request): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const status = frameworkStatus(error);
  if (status === 404) return notFound('address');
  if (status === 413) {
    const limit = request.is('multipart')
      ? `A file may be at most ${megabytes(LIMITS.fileBytes)}.`
      : `A request may be at most ${megabytes(LIMITS.jsonBytes)}.`;
    return new Refusal(413, 'too_large', limit);
  }
  if (status === 415) return notJson();
  if (status) return invalid({ '': `The request could not be read: ${(error as Error).message}` });
  if (isUnstorableText(error))
    return invalid({ '': 'The text holds a control character that cannot be stored.' });
  if (isOutOfRange(error)) return invalid({ '': 'A date or number is out of range.' });
  if (isUnknownReference(error)) return notFound('record');
  if (isRetryable(error))
    return new Refusal(409, 'busy', 'Someone changed this at the same moment. Try again.');
  if (isOutage(error))
    return new Refusal(503, 'database_unavailable', 'The database is not available. Try again shortly.');
  return undefined;
}

@Catch()
export class RefusalFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    const refusal =
      asRefusal(error, request) ?? new Refusal(500, 'server_error', 'Something went wrong on the server.');
    if (refusal.status >= 500) log.error({ err: error, code: refusal.code }, 'a call failed');
    if (response.headersSent) return void response.end();
    const { retryAfter } = refusal.details;
    if (typeof retryAfter === 'number') response.set('Retry-After', `${retryAfter}`);
    response.status(refusal.status).json(refusal);
  }
}
