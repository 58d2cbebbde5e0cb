import { authApi, memberApi } from '@hiring/shared/accounts';
import { Controller } from '@nestjs/common';
import { Database } from '../database/database';
import { Route, type Call, type Reply } from '../http/route';
import { InvitationsService } from './invitations.service';
import { MembersService } from './members.service';

@Controller()
export class MembersController {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly invitations: InvitationsService,
  ) {}

  @Route(memberApi.list)
  list({ caller, query }: Call<typeof memberApi.list>): Reply<typeof memberApi.list> {
    return this.members.list(caller, query);
  }

  @Route(memberApi.update)
  update({ caller, params, body }: Call<typeof memberApi.update>): Reply<typeof memberApi.update> {
    return this.database.transaction(caller, (db) => this.members.change(db, params.id, body, caller.id));
  }

  @Route(memberApi.updateProfile)
  updateProfile({
    caller,
    body,
  }: Call<typeof memberApi.updateProfile>): Reply<typeof memberApi.updateProfile> {
    return this.database.of(caller).member.update({ where: { id: caller.id }, data: body });
  }

  @Route(memberApi.invite)
  invite({ caller, body }: Call<typeof memberApi.invite>): Reply<typeof memberApi.invite> {
    return this.invitations.invite(caller, body);
  }

  @Route(memberApi.reinvite)
  reinvite({ caller, params }: Call<typeof memberApi.reinvite>): Reply<typeof memberApi.reinvite> {
    return this.invitations.reinvite(caller, params.id);
  }

  @Route(authApi.invitation)
  invitation({ params }: Call<typeof authApi.invitation>): Reply<typeof authApi.invitation> {
    return this.invitations.read(params.token);
  }

  @Route(authApi.acceptInvite)
  accept({ body }: Call<typeof authApi.acceptInvite>): Reply<typeof authApi.acceptInvite> {
    return this.invitations.accept(body.token, body.password);
  }
}
