import { timelineApi as api } from '@hiring/shared/candidates';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { TimelineService } from './timeline.service';

@Controller()
export class TimelineController {
  constructor(private readonly timeline: TimelineService) {}

  @Route(api.list)
  list({ caller, params, query }: Call<typeof api.list>): Reply<typeof api.list> {
    return this.timeline.list(caller, params.id, query);
  }

  @Route(api.addNote)
  addNote({ caller, params, body }: Call<typeof api.addNote>): Reply<typeof api.addNote> {
    return this.timeline.addNote(caller, params.id, body);
  }
}
