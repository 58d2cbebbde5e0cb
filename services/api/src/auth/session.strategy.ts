import { createSecretKey, type KeyObject } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import type { Caller } from '../http/caller';
import { Vault } from '../secrets/vault';
import { SessionsService, type SessionClaims } from './sessions.service';

export const bearerToken = ExtractJwt.fromAuthHeaderAsBearerToken();

/** A key object, because jsonwebtoken tries to parse raw bytes as a public key on every call. */
export function sessionKey(vault: Vault): KeyObject {
  return createSecretKey(vault.key('session'));
}

@Injectable()
export class SessionStrategy extends PassportStrategy(Strategy) {
  constructor(
    vault: Vault,
    private readonly sessions: SessionsService,
  ) {
    super({
      jwtFromRequest: bearerToken,
      secretOrKey: sessionKey(vault) as unknown as Buffer,
      algorithms: ['HS256'],
    });
  }

  validate(claims: SessionClaims): Promise<Caller> {
    return this.sessions.caller(claims);
  }
}
