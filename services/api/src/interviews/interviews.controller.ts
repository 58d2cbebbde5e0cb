import { interviewApi as api } from '@hiring/shared/interviews';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { InterviewsService } from './interviews.service';
import { SchedulingService } from './scheduling.service';

@Controller()
export class InterviewsController {
  constructor(
    private readonly interviews: InterviewsService,
    private readonly scheduling: SchedulingService,
  ) {}

  @Route(api.list)
  list({ caller, query }: Call<typeof api.list>): Reply<typeof api.list> {
    return this.interviews.list(caller, query);
  }

  @Route(api.check)
  check({ caller, body }: Call<typeof api.check>): Reply<typeof api.check> {
    return this.scheduling.check(caller, body);
  }

  @Route(api.schedule)
  schedule({ caller, body }: Call<typeof api.schedule>): Reply<typeof api.schedule> {
    return this.scheduling.schedule(caller, body);
  }

  @Route(api.read)
  read({ caller, params }: Call<typeof api.read>): Reply<typeof api.read> {
    return this.interviews.read(caller, params.id);
  }

  @Route(api.reschedule)
  reschedule({ caller, params, body }: Call<typeof api.reschedule>): Reply<typeof api.reschedule> {
    return this.scheduling.reschedule(caller, params.id, body);
  }

  @Route(api.cancel)
  cancel({ caller, params }: Call<typeof api.cancel>): Reply<typeof api.cancel> {
    return this.scheduling.cancel(caller, params.id);
  }

  @Route(api.complete)
  complete({ caller, params }: Call<typeof api.complete>): Reply<typeof api.complete> {
    return this.scheduling.complete(caller, params.id);
  }

  @Route(api.giveFeedback)
  giveFeedback({ caller, params, body }: Call<typeof api.giveFeedback>): Reply<typeof api.giveFeedback> {
    return this.interviews.giveFeedback(caller, params.id, body);
  }
}
