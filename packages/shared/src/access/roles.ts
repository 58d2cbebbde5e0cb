export const ROLES = ['admin', 'recruiter', 'hiring_manager'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Admin',
  recruiter: 'Recruiter',
  hiring_manager: 'Hiring manager',
};

const HOLDERS = {
  /** Budgets, overrides, policies, members, stages, company settings and completing deletions. */
  administer: ['admin'],
  /** Every requisition and candidate: opening and closing, stage moves, interviews, offers and templates. */
  recruit: ['admin', 'recruiter'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof HOLDERS;

export interface Actor {
  id: string;
  role: Role;
}

export function can({ role }: Pick<Actor, 'role'>, permission: Permission): boolean {
  return rolesThatCan(permission).includes(role);
}

export function rolesThatCan(permission: Permission): Role[] {
  return HOLDERS[permission];
}
