import { Module } from '@nestjs/common';
import { ApprovalNoticesService } from './approval-notices.service';
import { ApprovalsService } from './approvals.service';

@Module({
  providers: [ApprovalsService, ApprovalNoticesService],
  exports: [ApprovalsService],
})
export class ApprovalsModule {}
