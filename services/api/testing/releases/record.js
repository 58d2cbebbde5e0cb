// `node record.js [CLI]` keeps a sample of a release's stored data: the demo's backup, and what its API answered.
// CLI is that release's services/api/dist/cli.js, by default this checkout's. Never record a release twice.
import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { installation, start } from '../installed.js';
import { download } from '../pdf-tools.js';
import { PASSWORD } from '../product.js';

const LISTS =
  `/members /departments /stages /requisitions /approval-policies /candidates /interviews /questionnaires
  /offer-templates /offers /busy-blocks /deletion-requests`.split(/\s+/);

// What people entered or were told. Statuses and the like move on with the clock, so they are left out.
const FIELDS =
  `items id name email phone role title body subject text budgetHeadcount kind order headcount filled
  location salaryMin salaryMax currency descriptionHtml requiredSkills skills yearsExperience educationLevel source
  score stageId candidateId requisitionId applicationId fileName sizeBytes start durationMin interviewerIds feedback
  rating questions label options answers questionId value salary startDate signedAt signerName ownerId due funnel
  count sources applicants hires`.split(/\s+/);

const lasting = (reply) => JSON.parse(JSON.stringify(reply, FIELDS));

/** The demo has no passwords, so its admin sets one. */
async function signIn(server) {
  const { email } = (await server.anyone.post('/public/demo/sign-in', { role: 'admin' })).member;
  await server.anyone.post('/auth/forgot-password', { email });
  const { token } = await server.mailedLink(email, 'reset');
  await server.anyone.post('/auth/reset-password', { token, password: PASSWORD });
  return server.signedIn(await server.anyone.post('/auth/login', { email, password: PASSWORD }));
}

async function record(server) {
  const admin = await signIn(server);
  const all = async (list) => (await admin.get(`${list}?limit=100`)).items;
  // An open deletion request would complete itself, in some later month's test.
  for (const { id } of await all('/deletion-requests'))
    await admin.post(`/deletion-requests/${id}/complete`, {});
  const offers = await all('/offers');
  const { applicationId } = offers.find(({ status }) => status === 'signed');
  await admin.post(`/applications/${applicationId}/onboarding`, {});
  const { candidateId } = await admin.get(`/applications/${applicationId}`);
  await admin.post(`/candidates/${candidateId}/notes`, {
    id: randomUUID(),
    body: 'Zoë says: “早く始めたい”.',
  });

  const candidates = await all('/candidates');
  const routes = [
    ...LISTS.map((list) => `${list}?limit=100`),
    '/analytics',
    '/candidates?q=tan&skills=SQL',
    `/applications/${applicationId}/onboarding`,
    ...offers.map(({ id }) => `/offers/${id}`),
    ...(await all('/interviews')).map(({ id }) => `/interviews/${id}`),
    ...(await all('/requisitions')).flatMap(({ id }) => [
      `/requisitions/${id}`,
      `/requisitions/${id}/history`,
      `/applications?requisitionId=${id}`,
    ]),
    ...candidates.flatMap(({ id }) =>
      ['timeline', 'documents', 'questionnaires'].map((part) => `/candidates/${id}/${part}`),
    ),
  ];
  const replies = {};
  for (const route of routes) {
    const reply = lasting(await admin.get(route));
    if (reply.items?.length !== 0) replies[route] = reply;
  }
  const files = {};
  for (const { id, kind } of Object.values(replies).flatMap(({ items = [] }) =>
    items.filter((each) => each.fileName),
  )) {
    const bytes = await download(await admin.get(`/documents/${id}/url`));
    files[id] = { kind, sha256: createHash('sha256').update(bytes).digest('hex') };
  }
  const seal = (await server.anyone.try('GET', '/public/seal-certificate')).text;
  return { login: { email: admin.email, password: PASSWORD }, seal, files, replies };
}

const installed = await installation({}, process.argv[2]);
const { version } = JSON.parse(fs.readFileSync(path.join(installed.cli, '../../../../package.json'), 'utf8'));
const target = fileURLToPath(new URL(version, import.meta.url));
const server = await start(installed, ['--demo']);
try {
  const recorded = await record(server);
  const demo = await installation({ DATA_DIR: server.dataDir }, installed.cli);
  console.log(await demo.hiring(['backup', `${target}.tar.gz`]));
  fs.writeFileSync(`${target}.jsonl`, `${JSON.stringify(recorded)}\n`);
} finally {
  await server.stop().then(installed.remove);
}
