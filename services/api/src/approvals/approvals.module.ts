import { Module } from '@nestjs/common';
import { ApprovalNoticesService } from './approval-notices.service';
import { ApprovalsController } from './approvals.controller';
import { ApprovalsService } from './approvals.service';
import { CommentsService } from './comments.service';
import { CoversService } from './covers.service';
import { PoliciesService } from './policies.service';
import { QueueService } from './queue.service';
import { RemindersService } from './reminders.service';
import { ReroutingService } from './rerouting.service';
import { ApprovalSettingsController } from './settings.controller';

@Module({
  controllers: [ApprovalsController, ApprovalSettingsController],
  providers: [
    ApprovalsService,
    ApprovalNoticesService,
    CommentsService,
    CoversService,
    PoliciesService,
    QueueService,
    RemindersService,
    ReroutingService,
  ],
  exports: [ApprovalsService],
})
export class ApprovalsModule {}
