import { z } from 'zod';
import { ROLES } from '../access';
import { endpoint, field, out, pageOf, pageQuery } from '../api';
import { deliverySchema } from '../mail';

export const memberSchema = z.object({
  id: out.id,
  companyId: out.id,
  userId: out.id.nullable(),
  name: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  active: z.boolean(),
  timeZone: z.string().nullable(),
  locale: z.string().nullable(),
  /** Empty until the person first signs in to this company. */
  joinedAt: out.instant.nullable(),
  invitationDelivery: deliverySchema.nullish(),
});
export type Member = z.output<typeof memberSchema>;

export const invitationSchema = z.object({ name: field.text(120), email: field.email, role: z.enum(ROLES) });

/** An empty zone or locale follows the company's. */
export const profileSchema = z.object({
  name: field.text(120),
  timeZone: field.timeZone.nullable(),
  locale: field.locale.nullable(),
});

export const memberApi = {
  list: endpoint('GET', '/members', {
    summary: 'List members',
    query: pageQuery,
    reply: pageOf(memberSchema),
  }),
  invite: endpoint('POST', '/members', {
    summary: 'Invite a member by email',
    needs: 'administer',
    body: invitationSchema,
    reply: memberSchema,
    status: 201,
  }),
  update: endpoint('PATCH', '/members/:id', {
    summary: "Change a member's role, or end or restore their access",
    needs: 'administer',
    body: z.object({ role: z.enum(ROLES), active: z.boolean() }).partial(),
    reply: memberSchema,
  }),
  reinvite: endpoint('POST', '/members/:id/invite', {
    summary: 'Send a new invitation, which replaces the earlier one',
    needs: 'administer',
    reply: memberSchema,
  }),
  updateProfile: endpoint('PATCH', '/me', {
    summary: 'Change your own name, time zone or locale',
    body: profileSchema.partial(),
    reply: memberSchema,
  }),
};
