import { scheduleApi as api } from '@hiring/shared/calendar';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { FeedService } from './feed.service';
import { SchedulesService } from './schedules.service';
import { SyncService } from './sync.service';

@Controller()
export class ScheduleController {
  constructor(
    private readonly schedules: SchedulesService,
    private readonly syncs: SyncService,
    private readonly feeds: FeedService,
  ) {}

  @Route(api.read)
  read({ caller }: Call<typeof api.read>): Reply<typeof api.read> {
    return this.schedules.read(caller);
  }

  @Route(api.connect)
  async connect({ caller, body }: Call<typeof api.connect>): Reply<typeof api.connect> {
    await this.syncs.connect(caller, body.address);
    return this.schedules.read(caller);
  }

  @Route(api.sync)
  async sync({ caller }: Call<typeof api.sync>): Reply<typeof api.sync> {
    await this.syncs.syncNow(caller);
    return this.schedules.read(caller);
  }

  @Route(api.disconnect)
  async disconnect({ caller }: Call<typeof api.disconnect>): Reply<typeof api.disconnect> {
    await this.syncs.disconnect(caller);
    return this.schedules.read(caller);
  }

  @Route(api.setReminders)
  setReminders({ caller, body }: Call<typeof api.setReminders>): Reply<typeof api.setReminders> {
    return this.schedules.change(caller, body);
  }

  @Route(api.newFeed)
  newFeed({ caller }: Call<typeof api.newFeed>): Reply<typeof api.newFeed> {
    return this.feeds.replace(caller);
  }

  @Route(api.revokeFeed)
  revokeFeed({ caller }: Call<typeof api.revokeFeed>): Reply<typeof api.revokeFeed> {
    return this.schedules.change(caller, { feedTokenHash: null });
  }

  @Route(api.feed)
  async feed({ params, response }: Call<typeof api.feed>): Reply<typeof api.feed> {
    const calendar = await this.feeds.read(params.token);
    response.type('text/calendar').send(calendar);
  }
}
