import type { Settling } from '@hiring/shared/requisitions';

/** `actorId` is the member who acted, or null for an applicant or a timer. */
export interface DomainEvents {
  companyCreated: { adminId: string };
  memberDeactivated: { memberId: string; actorId: string | null };
  /** Each feature removes what it holds about the person; their decisions stay. */
  memberErased: { memberId: string };

  /** Required skills, years or education changed, so scores are stale. */
  requirementsChanged: { requisitionId: string };
  /** Closed by a person, or a person settled the applications of one that had closed itself. */
  requisitionClosed: Settling & { requisitionId: string; actorId: string };

  /** `emailed` says whether the candidates were sent a rejection. */
  applicationsRejected: { applicationIds: string[]; actorId: string | null; emailed: boolean };
  /** A CV's text and facts are now on its document, or it failed. */
  cvRead: { documentId: string; candidateId: string };

  /** Sent before `fromId` is deleted. Each feature moves its rows to `intoId`. */
  applicationsMerged: { fromId: string; intoId: string };
  candidatesMerged: { fromId: string; intoId: string };
  /** Each feature removes what it holds about the person, and keeps its counts. */
  candidateErased: { candidateId: string; applicationIds: string[] };
}
