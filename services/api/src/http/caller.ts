import type { Actor } from '@hiring/shared/access';
import type { Company } from '../generated/client';

/** The signed-in member, as the database has them at this call. */
export interface Caller extends Actor {
  companyId: string;
  userId: string;
  sessionId: string;
  name: string;
  email: string;
  /** The member's own, or else the company's. */
  timeZone: string;
  locale: string;
  company: Pick<Company, 'name' | 'slug' | 'timeZone' | 'currency' | 'locale' | 'planYearStartMonth'>;
}
