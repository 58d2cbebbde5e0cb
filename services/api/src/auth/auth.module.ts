import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { Vault } from '../secrets/vault';
import { AccessGuard } from './access.guard';
import { AccountTokensService } from './account-tokens.service';
import { AuthController } from './auth.controller';
import { sessionKey, SessionStrategy } from './session.strategy';
import { SessionsService } from './sessions.service';
import { SignInService } from './sign-in.service';

@Module({
  imports: [
    JwtModule.registerAsync({
      inject: [Vault],
      useFactory: (vault: Vault) => ({ secret: sessionKey(vault) }),
    }),
  ],
  controllers: [AuthController],
  providers: [
    SessionsService,
    SessionStrategy,
    AccountTokensService,
    SignInService,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [SessionsService, AccountTokensService],
})
export class AuthModule {}
