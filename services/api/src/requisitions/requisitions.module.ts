import { Module } from '@nestjs/common';
import { ApprovalsModule } from '../approvals/approvals.module';
import { HeadcountModule } from '../headcount/headcount.module';
import { BackfillsService } from './backfills.service';
import { BudgetCheckService } from './budget-check.service';
import { ChangesService } from './changes.service';
import { DecisionsService } from './decisions.service';
import { DetailService } from './detail.service';
import { DraftsService } from './drafts.service';
import { EditsService } from './edits.service';
import { HistoryService } from './history.service';
import { LifecycleService } from './lifecycle.service';
import { ListService } from './list.service';
import { MovesController } from './moves.controller';
import { OverridesService } from './overrides.service';
import { RequisitionsController } from './requisitions.controller';
import { RoutingService } from './routing.service';
import { SeatsModule } from './seats.module';
import { SubmissionsService } from './submissions.service';
import { TodosService } from './todos.service';
import { WorkbenchService } from './workbench.service';

@Module({
  imports: [SeatsModule, ApprovalsModule, HeadcountModule],
  controllers: [RequisitionsController, MovesController],
  providers: [
    BackfillsService,
    BudgetCheckService,
    ChangesService,
    DecisionsService,
    DetailService,
    DraftsService,
    EditsService,
    HistoryService,
    LifecycleService,
    ListService,
    OverridesService,
    RoutingService,
    SubmissionsService,
    TodosService,
    WorkbenchService,
  ],
})
export class RequisitionsModule {}
