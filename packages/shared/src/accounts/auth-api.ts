import { z } from 'zod';
import { ROLES } from '../access';
import { endpoint, field, out } from '../api';
import { companySchema } from './company';
import { memberSchema } from './member';

/** Why a known person is kept out; the `reason` of a 403. */
export const LOCKOUT_MESSAGES = {
  no_active_membership: 'No active company account',
  company_suspended: "Your company's account is suspended. Ask the person who runs your Hiring server.",
} as const;
export type Lockout = keyof typeof LOCKOUT_MESSAGES;

export const MIN_PASSWORD_LENGTH = 10;

export const newPassword = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  // bcrypt would silently ignore the rest.
  .refine((value) => new TextEncoder().encode(value).length <= 72, 'Use at most 72 plain characters.');

const typedPassword = z.string().min(1, 'Enter your password.').max(1000);
const token = z.string().min(1).max(200);

export const signInCode = z
  .string()
  .overwrite((value) => value.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the email.');

export const credentialsSchema = z.object({ email: field.email, password: typedPassword });
export const passwordChangeSchema = z.object({ current: typedPassword, password: newPassword });

export const newCompanySchema = z.object({
  name: field.text(120),
  timeZone: field.timeZone.default('UTC'),
  currency: field.currency.default('USD'),
  locale: field.locale.default('en-GB'),
  adminName: field.text(120),
  adminEmail: field.email,
  password: newPassword,
});
export type NewCompany = z.output<typeof newCompanySchema>;

const identitySchema = z.object({ member: memberSchema, company: companySchema });
export type Identity = z.output<typeof identitySchema>;

export const sessionSchema = identitySchema.extend({ token: z.string() });
export type Session = z.output<typeof sessionSchema>;

export const serverApi = {
  health: endpoint('GET', '/health', {
    summary: 'Answers 200 once everything is ready, and names a file store or mail server that is away',
    public: true,
    reply: z.object({ status: z.literal('ok'), unavailable: z.array(z.string()).optional() }),
  }),
  timeZones: endpoint('GET', '/public/time-zones', {
    summary: 'The names of the time zones',
    public: true,
    reply: z.object({ items: z.array(z.string()) }),
  }),
  about: endpoint('GET', '/public/server', {
    summary: 'What the sign-in screen needs to know about this server',
    public: true,
    reply: z.object({ needsSetup: z.boolean(), mailIsSetUp: z.boolean(), demo: z.boolean() }),
  }),
};

export const authApi = {
  setUp: endpoint('POST', '/auth/setup', {
    summary: 'Create the first company and its admin, with the link that the server printed',
    public: true,
    body: newCompanySchema.extend({ token }),
    reply: sessionSchema,
  }),
  login: endpoint('POST', '/auth/login', {
    summary: 'Sign in with a password',
    public: true,
    body: credentialsSchema,
    reply: sessionSchema,
  }),
  magicLink: endpoint('POST', '/auth/magic-link', {
    summary: 'Ask for a sign-in email with {email} (202), or redeem it with {token} or {email, code}',
    public: true,
    body: z.object({ email: field.email, code: signInCode, token }).partial(),
    reply: sessionSchema.partial(),
  }),
  invitation: endpoint('GET', '/auth/invitations/:token', {
    summary: 'Read an invitation without using it',
    public: true,
    reply: z.object({
      companyName: z.string(),
      name: z.string(),
      email: z.string(),
      role: z.enum(ROLES),
      hasPassword: z.boolean(),
    }),
  }),
  acceptInvite: endpoint('POST', '/auth/accept-invite', {
    summary: 'Accept an invitation. The password is set only for a person who has none',
    public: true,
    body: z.object({ token, password: newPassword.optional() }),
    reply: sessionSchema,
  }),
  forgotPassword: endpoint('POST', '/auth/forgot-password', {
    summary: 'Ask for a password reset email',
    public: true,
    body: z.object({ email: field.email }),
    status: 202,
  }),
  resetPassword: endpoint('POST', '/auth/reset-password', {
    summary: 'Set a new password from a reset email, and end every other session',
    public: true,
    body: z.object({ token, password: newPassword }),
    reply: sessionSchema,
  }),
  logout: endpoint('POST', '/auth/logout', { summary: 'End the session of the bearer token', public: true }),
  me: endpoint('GET', '/me', { summary: 'Who is signed in', reply: identitySchema }),
  companies: endpoint('GET', '/me/companies', {
    summary: 'The companies that you can switch to',
    reply: z.object({ items: z.array(z.object({ id: out.id, name: z.string(), role: z.enum(ROLES) })) }),
  }),
  switchCompany: endpoint('POST', '/me/company', {
    summary: 'Exchange this session for one in another of your companies',
    body: z.object({ companyId: field.id }),
    reply: sessionSchema,
  }),
  changePassword: endpoint('POST', '/me/password', {
    summary: 'Change your password, and end every other session',
    body: passwordChangeSchema,
  }),
};
