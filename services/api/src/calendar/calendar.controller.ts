import { calendarApi as api } from '@hiring/shared/calendar';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { BusyBlocksService } from './busy-blocks.service';
import { CalendarService } from './calendar.service';

@Controller()
export class CalendarController {
  constructor(
    private readonly calendar: CalendarService,
    private readonly blocks: BusyBlocksService,
  ) {}

  @Route(api.read)
  read({ caller, query }: Call<typeof api.read>): Reply<typeof api.read> {
    return this.calendar.read(caller, query);
  }

  @Route(api.busyBlocks)
  list({ caller, query }: Call<typeof api.busyBlocks>): Reply<typeof api.busyBlocks> {
    return this.blocks.list(caller, query);
  }

  @Route(api.addBusyBlock)
  add({ caller, body }: Call<typeof api.addBusyBlock>): Reply<typeof api.addBusyBlock> {
    return this.blocks.add(caller, body);
  }

  @Route(api.removeBusyBlock)
  remove({ caller, params }: Call<typeof api.removeBusyBlock>): Reply<typeof api.removeBusyBlock> {
    return this.blocks.remove(caller, params.id);
  }
}
