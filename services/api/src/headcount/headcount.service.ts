import type { Page } from '@hiring/shared/api';
import { dayIn, fold } from '@hiring/shared/format';
import { planYearAt, type HeadcountRow } from '@hiring/shared/headcount';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Caller } from '../http/caller';
import { Files } from '../storage/files';
import { BudgetService } from './budget.service';
import { headcountCsv } from './headcount-csv';

@Injectable()
export class HeadcountService {
  constructor(
    private readonly database: Database,
    private readonly budget: BudgetService,
    private readonly files: Files,
  ) {}

  async read(caller: Caller): Promise<Page<HeadcountRow> & { planYear: string }> {
    const year = planYearAt(new Date(), caller.company);
    const rows = await this.budget.table(this.database.of(caller), year);
    const items = rows.sort((a, b) => fold(a.name).localeCompare(fold(b.name)));
    return { items, nextCursor: null, planYear: year.label };
  }

  /** The file is never claimed, so the store sweeps it away after its link has died. */
  async export(caller: Caller): Promise<{ url: string }> {
    const key = await this.files.put(caller, Buffer.from(headcountCsv((await this.read(caller)).items)));
    const name = `headcount-${dayIn(new Date(), caller.company.timeZone)}.csv`;
    return this.files.link({ key, name, mime: 'text/csv; charset=utf-8' });
  }
}
