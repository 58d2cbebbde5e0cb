import type { Db } from '../database/scope';

/** Those of the applications whose onboarding has been started. */
export async function onboardingStarted(db: Db, applicationIds: string[]): Promise<Set<string>> {
  if (applicationIds.length === 0) return new Set();
  const started = await db.onboarding.findMany({ where: { applicationId: { in: applicationIds } } });
  return new Set(started.map(({ applicationId }) => applicationId));
}
