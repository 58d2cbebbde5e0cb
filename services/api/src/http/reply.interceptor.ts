import { Injectable, type CallHandler, type ExecutionContext, type NestInterceptor } from '@nestjs/common';
import type { Response } from 'express';
import { map, type Observable } from 'rxjs';
import { z } from 'zod';
import { endpointOf } from './route';

const compiled = new Map<z.ZodType, z.ZodType>();

function checked(schema: z.ZodType, reply: unknown): unknown {
  if (!compiled.has(schema)) compiled.set(schema, z.compile(schema));
  return compiled.get(schema)?.parse(reply);
}

/** Sends only what the endpoint's reply schema lists. */
@Injectable()
export class ReplyInterceptor implements NestInterceptor {
  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const schema = endpointOf(context.getHandler())?.reply;
    const response = context.switchToHttp().getResponse<Response>();
    return next
      .handle()
      .pipe(map((reply) => (response.headersSent ? undefined : schema && checked(schema, reply))));
  }
}
