import { Injectable, type CallHandler, type ExecutionContext, type NestInterceptor } from '@nestjs/common';
import type { Response } from 'express';
import { map, type Observable } from 'rxjs';
import { endpointOf } from './route';

/** Sends only what the endpoint's reply schema lists. */
@Injectable()
export class ReplyInterceptor implements NestInterceptor {
  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const schema = endpointOf(context.getHandler())?.reply;
    const response = context.switchToHttp().getResponse<Response>();
    return next.handle().pipe(map((reply) => (response.headersSent ? undefined : schema?.parse(reply))));
  }
}
