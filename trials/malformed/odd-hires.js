// A value that one route accepts can break a later one, so each odd text also goes through a whole hire.
import assert from 'node:assert/strict';
import { upload } from '../../services/api/testing/hiring-steps.js';
import { address, inDays } from '../../services/api/testing/product.js';
import { check } from '../support/trial.js';
import { cvOf } from '../whole-hire.js';
import { ODD_TEXTS } from './odd-values.js';

const LONG = [`x${'😀'.repeat(49)}`, '\ufdfa'.repeat(100), 'W'.repeat(100)];

async function hire(server, company, text) {
  const { recruiter, admin } = company;
  const attempt = async (client, method, route, body) => {
    const reply = await client.try(method, route, body);
    assert(reply.status < 500, `${method} ${route} gave ${reply.status}`);
    return reply.body;
  };
  await attempt(admin, 'PATCH', '/company', { name: text });
  await attempt(recruiter, 'PATCH', '/me', { name: text });
  const requisition = await company.openRequisition({
    title: text,
    location: text,
    requiredSkills: [text.slice(0, 41)],
  });
  const form = upload(await cvOf({ name: text, email: text }), text, {
    name: text,
    email: address('odd'),
    consent: 'true',
  });
  await attempt(
    server.anyone,
    'POST',
    `/public/companies/${company.slug}/jobs/${requisition.id}/apply`,
    form,
  );
  const applicant = await company.applicant(requisition, { name: text, skills: [text.slice(0, 41)] });
  const applicationId = applicant.application.id;
  const time = { start: inDays(2), durationMin: 30, confirm: true };
  await attempt(recruiter, 'POST', '/interviews', {
    ...time,
    applicationId,
    interviewerIds: [recruiter.id],
    location: text,
  });
  await attempt(server.anyone, 'GET', (await recruiter.post('/me/schedule/feed')).url.split('/api/v1')[1]);
  await company.signedOffer(applicant);
  await recruiter.post(`/applications/${applicationId}/onboarding`);
  await company.move(applicant, 'Hired');
}

export async function oddHires(server) {
  const company = await server.newCompany();
  for (const text of [...ODD_TEXTS, ...LONG]) {
    await check(`a hire named ${JSON.stringify(text.slice(0, 21))}`, () =>
      hire(server, company, text).catch((error) => {
        // A step may refuse the text, which ends this hire.
        const [refused] = /^\w+ \S+ gave 4\d\d/.exec(error.message) ?? [];
        if (!refused) throw error;
        return refused;
      }),
    );
  }
}
