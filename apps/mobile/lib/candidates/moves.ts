import type { Application, Stage } from '@hiring/shared/candidates';
import { counted } from '@hiring/shared/format';

export type Moving = Pick<Application, 'id' | 'candidateName' | 'stageId' | 'stageKind' | 'hasUnsignedOffer'>;

/** The usual move for applications that stand in one stage. It is never a rejection. */
export function nextStage(applications: Moving[], stages: Stage[]): Stage | undefined {
  const at = stages.findIndex(({ id }) => applications.every(({ stageId }) => stageId === id));
  if (stages[at]?.kind !== 'active') return undefined;
  return stages.slice(at + 1).find(({ kind }) => kind !== 'rejected');
}

/** What else a move does, to be said before it is made. */
export function consequencesOf(
  applications: Moving[],
  to: Stage | undefined,
  { upcomingInterviews, emails }: { upcomingInterviews: number; emails: boolean },
): string[] {
  if (!to) return [];
  const rejects = to.kind === 'rejected';
  const offers = applications.filter(({ hasUnsignedOffer }) => hasUnsignedOffer).length;
  const hires = applications.filter(({ stageKind }) => stageKind === 'hired').length;
  const told = emails
    ? 'Everyone invited is told.'
    : 'The interviewers are told. The candidate is not, unless you send an email.';
  return [
    rejects && offers > 0 && `${counted(offers, 'unsigned offer')} will be withdrawn.`,
    rejects &&
      upcomingInterviews > 0 &&
      `${counted(upcomingInterviews, 'upcoming interview')} will be cancelled. ${told}`,
    to.kind !== 'hired' &&
      hires > 0 &&
      `This undoes ${counted(hires, 'hire')}, and frees ${counted(hires, 'seat')}.`,
    to.kind === 'hired' && 'Each hire fills a seat. A requisition closes when its last seat is filled.',
  ].filter((line) => line !== false);
}
