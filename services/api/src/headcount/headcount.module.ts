import { Module } from '@nestjs/common';
import { BudgetService } from './budget.service';
import { DepartmentsController } from './departments.controller';
import { DepartmentsService } from './departments.service';
import { HeadcountController } from './headcount.controller';
import { HeadcountService } from './headcount.service';

@Module({
  controllers: [DepartmentsController, HeadcountController],
  providers: [BudgetService, DepartmentsService, HeadcountService],
  exports: [BudgetService],
})
export class HeadcountModule {}
