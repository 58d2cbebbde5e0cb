import { can, type Permission } from '@hiring/shared/access';
import type { Company, Identity, Member } from '@hiring/shared/accounts';
import { createContext, use } from 'react';

export interface Me extends Member {
  company: Company;
  /** The member's own, or else the company's. */
  timeZone: string;
  locale: string;
  can: (permission: Permission) => boolean;
}

export const IdentityContext = createContext<Identity | null>(null);

/** The signed-in member. Every screen but the sign-in ones has one. */
export function useMe(): Me {
  const identity = use(IdentityContext);
  if (!identity) throw new Error('Nobody is signed in');
  const { member, company } = identity;
  return {
    ...member,
    company,
    timeZone: member.timeZone ?? company.timeZone,
    locale: member.locale ?? company.locale,
    can: (permission) => can(member, permission),
  };
}
