import { can } from '@hiring/shared/access';
import { forbidden } from '@hiring/shared/api';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import type { Request, Response } from 'express';
import passport from 'passport';
import type { Caller } from '../http/caller';
import { endpointOf } from '../http/route';
import { signedOut } from './lockout';
import { SessionStrategy } from './session.strategy';

/** Every route needs a session unless its endpoint is public, and a role that holds what the endpoint needs. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(private readonly strategy: SessionStrategy) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const endpoint = endpointOf(context.getHandler());
    if (endpoint?.public) return true;
    const http = context.switchToHttp();
    const caller = await this.authenticate(http.getRequest(), http.getResponse());
    if (endpoint?.needs && !can(caller, endpoint.needs)) throw forbidden();
    http.getRequest<Request>().user = caller;
    return true;
  }

  private authenticate(request: Request, response: Response): Promise<Caller> {
    return new Promise((resolve, reject) => {
      const done = (error: Error | null, caller?: Caller | false): void =>
        caller ? resolve(caller) : reject(error ?? signedOut());
      // Passport writes this call's callbacks onto the strategy, so calls must not share one.
      const strategy = Object.create(this.strategy) as SessionStrategy;
      const check = passport.authenticate(strategy, done) as (
        ...args: [Request, Response, typeof reject]
      ) => void;
      check(request, response, reject);
    });
  }
}
