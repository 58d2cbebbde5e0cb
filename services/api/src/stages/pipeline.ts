import { found } from '@hiring/shared/api';
import { COMPANY, type Db } from '../database/scope';
import type { Stage } from '../generated/client';

export function allStages(db: Db): Promise<Stage[]> {
  return db.prepared<Stage>`SELECT * FROM "Stage" WHERE "companyId" = ${COMPANY} ORDER BY "order"`;
}

/** A company always has a stage of each kind. New applications start in its first active one. */
export async function firstStage(db: Db, kind: Stage['kind'] = 'active'): Promise<Stage> {
  return found(
    (await allStages(db)).find((stage) => stage.kind === kind),
    'stage',
  );
}

export function stageIn(stages: Stage[], id: string): Stage {
  return found(
    stages.find((stage) => stage.id === id),
    'stage',
  );
}
