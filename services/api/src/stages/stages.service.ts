import { conflict, invalid } from '@hiring/shared/api';
import { DEFAULT_STAGES, MAX_STAGES, replacementsFor } from '@hiring/shared/candidates';
import { fold } from '@hiring/shared/format';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { takeTurns } from '../database/locks';
import { COMPANY, type Db } from '../database/scope';
import { Events } from '../events/events';
import type { Stage } from '../generated/client';
import type { Caller } from '../http/caller';
import { allStages, stageIn } from './pipeline';

function refuseTakenName(others: Stage[], name: string): void {
  if (!others.some((stage) => fold(stage.name) === fold(name))) return;
  const message = `There is already a stage called ${name}.`;
  throw conflict('duplicate_stage', message, { fields: { name: message } });
}

async function saveOrder(db: Db, stages: Stage[]): Promise<Stage[]> {
  if (stages[0]?.kind !== 'active') {
    throw conflict('first_stage', 'New applicants start in the first stage, so it must be one in progress.');
  }
  await db.sql`
    UPDATE "Stage" SET "order" = array_position(${stages.map(({ id }) => id)}::uuid[], id) - 1
    WHERE "companyId" = ${COMPANY}`;
  return stages.map((stage, order) => ({ ...stage, order }));
}

/** One statement, since a stage can hold tens of thousands of applications. */
async function moveAllOn(db: Db, actorId: string, from: Stage, to: Stage): Promise<void> {
  const body = `Moved from ${from.name} to ${to.name}, because ${from.name} was removed.`;
  await db.sql`
    WITH moved AS (
      UPDATE "Application" SET "stageId" = ${to.id}::uuid
      WHERE "companyId" = ${COMPANY} AND "stageId" = ${from.id}::uuid
      RETURNING id, "companyId", "candidateId"
    ), moves AS (
      INSERT INTO "StageMove" (id, "companyId", "applicationId", "toStageId", "memberId")
      SELECT gen_random_uuid(), "companyId", id, ${to.id}::uuid, ${actorId}::uuid FROM moved
    )
    INSERT INTO "TimelineEntry" (id, "companyId", "candidateId", "applicationId", type, body, "authorId")
    SELECT gen_random_uuid(), m."companyId", m."candidateId", m.id, 'stage_change', ${body}::text, ${actorId}::uuid
    FROM moved m JOIN "Candidate" c ON c.id = m."candidateId" AND c."deletedAt" IS NULL`;
}

@Injectable()
export class StagesService {
  constructor(
    private readonly database: Database,
    events: Events,
  ) {
    events.on('companyCreated', async (db) =>
      db.stage.createMany({
        data: DEFAULT_STAGES.map((stage, order) => ({ ...stage, order, companyId: db.companyId })),
      }),
    );
  }

  create(caller: Caller, { name, kind }: Pick<Stage, 'name' | 'kind'>): Promise<Stage> {
    return this.change(caller, async (db, stages) => {
      if (stages.length >= MAX_STAGES) {
        throw conflict('too_many_stages', `A pipeline has at most ${MAX_STAGES} stages.`);
      }
      refuseTakenName(stages, name);
      const order = stages.map((stage) => stage.kind).lastIndexOf(kind) + 1;
      const stage = await db.stage.create({ data: { companyId: db.companyId, name, kind, order } });
      await saveOrder(db, [...stages.slice(0, order), stage, ...stages.slice(order)]);
      return stage;
    });
  }

  rename(caller: Caller, id: string, name: string): Promise<Stage> {
    return this.change(caller, (db, stages) => {
      const stage = stageIn(stages, id);
      refuseTakenName(
        stages.filter((other) => other !== stage),
        name,
      );
      return db.stage.update({ where: { id }, data: { name } });
    });
  }

  reorder(caller: Caller, stageIds: string[]): Promise<Stage[]> {
    return this.change(caller, (db, stages) => {
      const ordered = stageIds.map((id) => stageIn(stages, id));
      if (ordered.length !== stages.length || new Set(ordered).size !== stages.length) {
        throw invalid({
          stageIds: 'List every stage once. The stages may have changed since you read them.',
        });
      }
      return saveOrder(db, ordered);
    });
  }

  remove(caller: Caller, id: string, moveTo?: string): Promise<Stage[]> {
    return this.change(caller, async (db, stages) => {
      const stage = stageIn(stages, id);
      const target = moveTo && stageIn(stages, moveTo);
      const replacements = replacementsFor(stage, stages);
      if (replacements.length === 0) {
        throw conflict('last_stage', `${stage.name} is the only stage of its kind. Rename it instead.`);
      }
      if (target && !replacements.includes(target)) {
        throw invalid({ moveTo: 'Choose another stage of the same kind.' });
      }
      // Waits for moves into the stage that are under way, and holds off new ones.
      await db.sql`SELECT 1 FROM "Stage" WHERE "companyId" = ${COMPANY} AND id = ${id}::uuid FOR UPDATE`;
      if (target) await moveAllOn(db, caller.id, stage, target);
      else if (await db.application.findFirst({ where: { stageId: id }, select: { id: true } })) {
        throw conflict('stage_in_use', `${stage.name} has applications. Choose a stage to move them to.`);
      }
      await db.stage.delete({ where: { id } });
      return saveOrder(
        db,
        stages.filter((other) => other !== stage),
      );
    });
  }

  private change<Result>(
    caller: Caller,
    work: (db: Db, stages: Stage[]) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(caller, async (db) => {
      await takeTurns(db, 'stages');
      return work(db, await allStages(db));
    });
  }
}
