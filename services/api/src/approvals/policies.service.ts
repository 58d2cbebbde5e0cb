import { notFound } from '@hiring/shared/api';
import type { Policy, PolicyInput, PolicyStep } from '@hiring/shared/approvals';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { takeTurns } from '../database/locks';
import type { ApprovalPolicy } from '../generated/client';
import type { Caller } from '../http/caller';
import { requireActiveMembers } from '../members/directory';

const policyOf = (row: ApprovalPolicy): Policy => ({ ...row, steps: row.steps as PolicyStep[] });

@Injectable()
export class PoliciesService {
  constructor(private readonly database: Database) {}

  async list(caller: Caller): Promise<Policy[]> {
    return (await this.database.of(caller).approvalPolicy.findMany({ orderBy: { id: 'asc' } })).map(policyOf);
  }

  save(caller: Caller, { departmentId, steps }: PolicyInput): Promise<Policy> {
    return this.database.transaction(caller, async (db) => {
      for (const [index, { memberIds }] of steps.entries()) {
        await requireActiveMembers(db, `steps.${index}.memberIds`, memberIds);
      }
      await takeTurns(db, 'approval policies');
      const existing = await db.approvalPolicy.findFirst({ where: { departmentId } });
      return policyOf(
        await (existing
          ? db.approvalPolicy.update({ where: { id: existing.id }, data: { steps } })
          : db.approvalPolicy.create({ data: { companyId: db.companyId, departmentId, steps } })),
      );
    });
  }

  async remove(caller: Caller, id: string): Promise<void> {
    const { count } = await this.database.of(caller).approvalPolicy.deleteMany({ where: { id } });
    if (count === 0) throw notFound('policy');
  }
}
