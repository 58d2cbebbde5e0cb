// Which record lets each route's handler run. A route that nothing here fits is reported as never reached.
import { randomUUID } from 'node:crypto';
import { address, inDays, PASSWORD } from '../../services/api/testing/product.js';
import { letterNamed, someDay } from './records.js';

const firstMatch = (table, text) => table.find(([pattern]) => pattern.test(text))?.[1];

/** The record that a path names, by the route's method and path. */
const IN_PATH = [
  [/members/, 'member'],
  [/departments/, 'department'],
  [/approvals/, 'approval'],
  [/policies/, 'policy'],
  [/covers/, 'cover'],
  [/DELETE \/requisitions|submit/, 'draft'],
  [/ask-admin/, 'overBudget'],
  [/override/, 'askedAdmin'],
  [/requisitions.*(approve|reject|withdraw)/, 'pending'],
  [/requisitions.*revise/, 'rejected'],
  [/reopen/, 'closed'],
  [/open/, 'approved'],
  [/settle/, 'filled'],
  [/requisitions|jobs/, 'open'],
  [/ \/stages/, 'stage'],
  [/ \/candidates/, 'candidate'],
  [/POST.*onboarding$/, 'hire'],
  [/onboarding$/, 'onboarded'],
  [/ \/applications/, 'application'],
  [/retry/, 'unreadable'],
  [/documents/, 'document'],
  [/public\/files/, 'download'],
  [/public\/questionnaires/, 'questionnaireLink'],
  [/questionnaires/, 'questionnaire'],
  [/interviews/, 'interview'],
  [/busy-blocks/, 'busyBlock'],
  [/calendar-feeds/, 'feed'],
  [/restore/, 'archivedTemplate'],
  [/templates/, 'template'],
  [/public\/offers.*code/, 'linkWithCode'],
  [/public\/offers/, 'signingLink'],
  [/offer-copies/, 'copyLink'],
  [/request-approval/, 'highOffer'],
  [/offers.*(approve|reject)/, 'pendingOffer'],
  [/countersign/, 'offerToCountersign'],
  [/offers.*(resend|extend|withdraw|revise)/, 'sentOffer'],
  [/void|copy-url/, 'signedOffer'],
  [/offers/, 'draftOffer'],
  [/onboarding-tasks/, 'task'],
  [/public\/deletions/, 'deletionLink'],
  [/deletion-requests/, 'deletionRequest'],
  [/invitations/, 'invitation'],
];

/** The record that a field names, by the route and then the field's name. */
const IN_FIELD = [
  [/departmentId$/, 'department'],
  [/^POST \/applications requisitionId|details requisitionId/, 'otherOpen'],
  [/requisitionId$/, 'open'],
  [/duplicateId$/, 'otherCandidate'],
  [/candidateId$/, 'candidate'],
  [/onboarding-tasks applicationId/, 'onboarded'],
  [/applicationIds?$/i, 'application'],
  [/(stageIds?|moveTo)$/, 'screening'],
  [/templateId$/, 'standardTemplate'],
  [/interviewId$/, 'interview'],
  [/companyId$/, 'company'],
  [/ id$/, 'note'],
  [/(toId|delegateId)$/, 'member'],
  [/./, 'manager'],
];

/** The record, or the text, that a path's part or a field stands for. */
export function named(the, route, name, inPath) {
  if (!inPath) return the[firstMatch(IN_FIELD, `${route} ${name}`)];
  return (
    { folder: 'scripts', file: 'pdf.min.mjs' }[name] ??
    the[name === 'slug' ? name : firstMatch(IN_PATH, route)]
  );
}

const person = () => ({ email: address('new') });
const offerTerms = () => ({ salary: 60_000, startDate: inDays(45).slice(0, 10), expiresAt: inDays(9) });
const versionOf =
  (record) =>
  async ({ the }) => ({ version: (await the[record]).version });

/** What a plain value from the schema would get wrong. */
const FIELDS = [
  [/login/, ({ company }) => ({ email: company.manager.email, password: PASSWORD })],
  [/magic-link/, async ({ the }) => ({ token: await the.magicLink })],
  [/reset-password/, async ({ the }) => ({ token: await the.resetLink, password: PASSWORD })],
  [/accept-invite/, async ({ the }) => ({ token: await the.invitation, password: PASSWORD })],
  [/me\/password/, () => ({ current: PASSWORD, password: PASSWORD })],
  [/POST \/(members|candidates)$/, person],
  [/details/, async ({ the }) => ({ email: (await the.candidate).email })],
  [/apply/, () => ({ ...person(), consent: 'true' })],
  [/(POST|PATCH) \/(departments|stages)/, () => ({ name: randomUUID().slice(0, 8) })],
  [
    /stages\/order/,
    async ({ company }) => ({ stageIds: (await company.admin.get('/stages')).items.map(({ id }) => id) }),
  ],
  [/reassign/, ({ company }) => ({ toId: company.admin.id })],
  [
    /POST \/covers/,
    ({ company }) => ({ memberId: company.manager.id, delegateId: company.recruiter.id, ...someDay() }),
  ],
  [/PUT \/approval-policies/, () => ({ steps: [{ name: 'Finance', memberIds: ['@own:memberIds'] }] })],
  [/PATCH \/requisitions/, versionOf('open')],
  [/requisitions.*(approve|reject)/, versionOf('pending')],
  [/PATCH \/me\/notifications/, () => ({ applicant: { inbox: true, email: true } })],
  [/section/, () => ({ html: '<p>Own the numbers.</p>' })],
  [/answers/, () => ({ answers: [{ questionId: 'q', value: 'Yes' }] })],
  [/POST \/interviews$|PATCH \/interviews/, () => ({ start: inDays(3), durationMin: 30, confirm: true })],
  [/POST \/busy-blocks/, () => ({ start: inDays(1), end: inDays(2) })],
  [/GET \/calendar/, () => ({ from: inDays(-9), to: inDays(9) })],
  [/PUT \/me\/schedule\/calendar/, ({ calendar }) => ({ address: calendar })],
  [
    /schedule\/sync/,
    ({ company, calendar }) =>
      company.admin.put('/me/schedule/calendar', { address: calendar }).then(() => ({})),
  ],
  [/templates\/preview$/, () => ({ template: letterNamed('Preview') })],
  [/(POST|PUT) \/offer-templates(\/{id})?$/, () => letterNamed(randomUUID())],
  [/POST \/offers$|offers.*revise/, offerTerms],
  [/extend/, () => ({ expiresAt: inDays(20) })],
  [/offers.*(approve|reject)/, async ({ the }) => ({ revision: (await the.pendingOffer).revision })],
  [/POST \/deletion-requests$/, () => ({ candidateId: '@own:candidateId' })],
];

export const fieldsFor = async (route, context) => firstMatch(FIELDS, route)?.(context);

/** This ends the session that it is sent with. */
export const endsSession = (route) => route === 'POST /me/company';

/** These change a company so that records can no longer be made in it, so each gets one of its own. */
export const spoilsCompany = (route) =>
  /^(?!GET)\w+ \/(company|me|auth|approval-policies|covers|stages|signing|letterhead|onboarding-check|offer-templates)\b/.test(
    route,
  ) || route === 'POST /deletion-requests';

/** The first is closed once a company exists, and the second where the settings name a model. */
export const CLOSED = ['POST /auth/setup', 'POST /ai/model/download'];
