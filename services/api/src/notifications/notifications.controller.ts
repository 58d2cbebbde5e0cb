import { notificationApi as api } from '@hiring/shared/notifications';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { InboxService } from './inbox.service';

@Controller()
export class NotificationsController {
  constructor(private readonly inbox: InboxService) {}

  @Route(api.list)
  list({ caller, query }: Call<typeof api.list>): Reply<typeof api.list> {
    return this.inbox.list(caller, query);
  }

  @Route(api.markRead)
  markRead({ caller, body }: Call<typeof api.markRead>): Promise<void> {
    return this.inbox.markRead(caller, body.id);
  }

  @Route(api.preferences)
  preferences({ caller }: Call<typeof api.preferences>): Reply<typeof api.preferences> {
    return this.inbox.preferences(caller);
  }

  @Route(api.setPreferences)
  setPreferences({ caller, body }: Call<typeof api.setPreferences>): Reply<typeof api.setPreferences> {
    return this.inbox.setPreferences(caller, body);
  }
}
