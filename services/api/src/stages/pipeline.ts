import { found } from '@hiring/shared/api';
import type { Db } from '../database/scope';
import type { Stage } from '../generated/client';

export function allStages(db: Db): Promise<Stage[]> {
  return db.stage.findMany({ orderBy: { order: 'asc' } });
}

/** A company always has a stage of each kind. New applications start in its first active one. */
export async function firstStage(db: Db, kind: Stage['kind'] = 'active'): Promise<Stage> {
  return found(await db.stage.findFirst({ where: { kind }, orderBy: { order: 'asc' } }), 'stage');
}
