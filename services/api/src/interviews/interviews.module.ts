import { Module } from '@nestjs/common';
import { SeatsModule } from '../requisitions/seats.module';
import { InterviewsOnHome } from './interviews-on-home';
import { InterviewsController } from './interviews.controller';
import { InterviewsService } from './interviews.service';
import { InvitationsService } from './invitations.service';
import { RejectionsService } from './rejections.service';
import { SchedulingService } from './scheduling.service';

@Module({
  imports: [SeatsModule],
  controllers: [InterviewsController],
  providers: [InterviewsService, SchedulingService, InvitationsService, RejectionsService, InterviewsOnHome],
})
export class InterviewsModule {}
