import type { OfferBasis } from '@hiring/shared/offers';
import type { FullApplication } from '../candidates/access';
import type { Db } from '../database/scope';
import { memberNames } from '../members/directory';

/** What a letter takes from the application. */
export async function jobFacts(
  db: Db,
  { candidate, requisition }: FullApplication,
): Promise<OfferBasis['facts']> {
  const [department, nameOf] = await Promise.all([
    requisition.departmentId ? db.department.findUnique({ where: { id: requisition.departmentId } }) : null,
    memberNames(db, [requisition.hiringManagerId]),
  ]);
  return {
    candidateName: candidate.name,
    candidateEmail: candidate.email,
    jobTitle: requisition.title,
    department: department?.name ?? null,
    location: requisition.location,
    workplace: requisition.workplace,
    employmentType: requisition.employmentType,
    managerName: nameOf(requisition.hiringManagerId),
  };
}
