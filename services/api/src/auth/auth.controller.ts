import { authApi } from '@hiring/shared/accounts';
import { invalid } from '@hiring/shared/api';
import { Controller } from '@nestjs/common';
import { Database } from '../database/database';
import { Route, type Call, type Reply } from '../http/route';
import { networkOf } from '../rate-limits/rate-limits';
import { bearerToken } from './session.strategy';
import { SessionsService } from './sessions.service';
import { SignInService } from './sign-in.service';

@Controller()
export class AuthController {
  constructor(
    private readonly database: Database,
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Route(authApi.login)
  login({ body, request }: Call<typeof authApi.login>): Reply<typeof authApi.login> {
    return this.signIn.withPassword(body.email, body.password, networkOf(request));
  }

  @Route(authApi.magicLink)
  async magicLink({
    body,
    request,
    response,
  }: Call<typeof authApi.magicLink>): Reply<typeof authApi.magicLink> {
    if (body.token) return this.signIn.withLink(body.token);
    if (!body.email) throw invalid({ email: 'This is required.' });
    if (body.code) return this.signIn.withCode(body.email, body.code, networkOf(request));
    await this.signIn.sendLink('magic', body.email, networkOf(request));
    response.status(202);
    return {};
  }

  @Route(authApi.forgotPassword)
  forgotPassword({ body, request }: Call<typeof authApi.forgotPassword>): Promise<void> {
    return this.signIn.sendLink('reset', body.email, networkOf(request));
  }

  @Route(authApi.resetPassword)
  resetPassword({ body }: Call<typeof authApi.resetPassword>): Reply<typeof authApi.resetPassword> {
    return this.signIn.resetPassword(body.token, body.password);
  }

  @Route(authApi.changePassword)
  changePassword({ caller, body, request }: Call<typeof authApi.changePassword>): Promise<void> {
    return this.signIn.changePassword(caller, body.current, body.password, networkOf(request));
  }

  @Route(authApi.logout)
  logout({ request }: Call<typeof authApi.logout>): Promise<void> {
    return this.sessions.end(bearerToken(request) ?? '');
  }

  @Route(authApi.me)
  async me({ caller }: Call<typeof authApi.me>): Reply<typeof authApi.me> {
    const member = await this.database.of(caller).member.findUniqueOrThrow({
      where: { id: caller.id },
      include: { company: true },
    });
    return { member, company: member.company };
  }

  @Route(authApi.companies)
  async companies({ caller }: Call<typeof authApi.companies>): Reply<typeof authApi.companies> {
    return { items: await this.sessions.companies(caller) };
  }

  @Route(authApi.switchCompany)
  switchCompany({ caller, body }: Call<typeof authApi.switchCompany>): Reply<typeof authApi.switchCompany> {
    return this.sessions.switchCompany(caller, body.companyId);
  }
}
