import { Module } from '@nestjs/common';
import { BusyBlocksService } from './busy-blocks.service';
import { CalendarController } from './calendar.controller';
import { CalendarService } from './calendar.service';
import { FeedService } from './feed.service';
import { IcsReader } from './ics/ics-reader';
import { ScheduleController } from './schedule.controller';
import { SchedulesService } from './schedules.service';
import { SyncService } from './sync.service';

@Module({
  controllers: [CalendarController, ScheduleController],
  providers: [CalendarService, BusyBlocksService, SchedulesService, SyncService, FeedService, IcsReader],
})
export class CalendarModule {}
