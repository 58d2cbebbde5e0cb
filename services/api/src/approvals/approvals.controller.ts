import { approvalApi as api } from '@hiring/shared/approvals';
import { Controller } from '@nestjs/common';
import { Database } from '../database/database';
import { Route, type Call, type Reply } from '../http/route';
import { ApprovalsService } from './approvals.service';
import { CommentsService } from './comments.service';
import { QueueService } from './queue.service';
import { RemindersService } from './reminders.service';
import { ReroutingService } from './rerouting.service';

@Controller()
export class ApprovalsController {
  constructor(
    private readonly database: Database,
    private readonly approvals: ApprovalsService,
    private readonly queue: QueueService,
    private readonly reminders: RemindersService,
    private readonly rerouting: ReroutingService,
    private readonly thread: CommentsService,
  ) {}

  @Route(api.list)
  list({ caller, query }: Call<typeof api.list>): Reply<typeof api.list> {
    return this.queue.list(caller, query);
  }

  @Route(api.preview)
  preview({ caller, query }: Call<typeof api.preview>): Reply<typeof api.preview> {
    return this.approvals.preview(this.database.of(caller), {
      facts: { ...query, currency: query.currency ?? caller.company.currency },
      approverId: query.approverId,
      authorIds: [caller.id],
    });
  }

  @Route(api.read)
  read({ caller, params }: Call<typeof api.read>): Reply<typeof api.read> {
    return this.queue.read(caller, params.id);
  }

  @Route(api.nudge)
  async nudge({ caller, params }: Call<typeof api.nudge>): Reply<typeof api.nudge> {
    await this.reminders.nudge(caller, params.id);
    return this.queue.read(caller, params.id);
  }

  @Route(api.reassign)
  async reassign({ caller, params, body }: Call<typeof api.reassign>): Reply<typeof api.reassign> {
    await this.rerouting.reassign(caller, params.id, body);
    return this.queue.read(caller, params.id);
  }

  @Route(api.comments)
  comments({ caller, params, query }: Call<typeof api.comments>): Reply<typeof api.comments> {
    return this.thread.list(caller, params.id, query);
  }

  @Route(api.comment)
  comment({ caller, params, body }: Call<typeof api.comment>): Reply<typeof api.comment> {
    return this.thread.add(caller, params.id, body);
  }
}
