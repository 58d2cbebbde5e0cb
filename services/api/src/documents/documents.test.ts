import fs from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import * as awkward from '../../testing/awkward-files.js';
import { cvLines, docxCv, pdfCv } from '../../testing/cv-files.js';
import { upload } from '../../testing/hiring-steps.js';
import { MB, pdf } from '../../testing/packed-files.js';
import { download } from '../../testing/pdf-tools.js';
import { until } from '../../testing/product.js';
import { startServer } from '../../testing/server.js';

let server, company, recruiter, job;
beforeAll(async () => {
  server = await startServer();
  company = await server.newCompany();
  recruiter = company.recruiter;
  job = await company.openRequisition({ headcount: 5 });
});
afterAll(() => server.stop());

const CV = pdfCv(cvLines());
const add = ({ candidate }, bytes, name, fields = { kind: 'other' }, by = recruiter) =>
  by.try('POST', `/candidates/${candidate.id}/documents`, upload(bytes, name, fields));
const listed = async ({ candidate }, by = recruiter) =>
  (await by.get(`/candidates/${candidate.id}/documents`)).items;
const scoreOf = async ({ application }) => (await recruiter.get(`/applications/${application.id}`)).score;

test('a CV is read and scored, and its link gives the same bytes without a session', async () => {
  const person = await company.applicant(job);
  const document = await company.readCv(person, CV, 'Lebenslauf Müller.pdf');
  expect(document).toMatchObject({
    parseStatus: 'done',
    fileName: 'Lebenslauf Müller.pdf',
    uploadedBy: recruiter.id,
  });
  expect(document.parsed).toMatchObject({
    name: 'Mei Tan',
    phone: '+44 20 7946 0958',
    skills: ['SQL'],
    yearsExperience: 2,
  });
  expect(await scoreOf(person)).toBe(58);
  const { url } = await recruiter.get(`/documents/${document.id}/url`);
  expect(Buffer.from(await (await fetch(url)).arrayBuffer())).toEqual(CV);
});

test('required skills C and R do not match "React, CSS, R&D"', async () => {
  const person = await company.applicant(
    await company.openRequisition({ requiredSkills: ['C', 'R', 'css'] }),
  );
  await company.readCv(person, pdfCv(cvLines({ skills: ['React', 'CSS', 'R&D'] })));
  expect((await recruiter.get(`/applications/${person.application.id}`)).matchedSkills).toEqual(['css']);
});

test("a file's name is the same from a phone, which encodes it, as from a browser", async () => {
  const person = await company.applicant(job);
  const name = 'Zoë 100%effort.pdf';
  for (const sent of [name, encodeURIComponent(name)]) {
    expect((await add(person, CV, sent)).body.fileName).toBe(name);
  }
});

test('a file is typed by its content, and a refusal names the cause', async () => {
  const person = await company.applicant(job);
  expect((await add(person, await docxCv(cvLines()), 'cv.pdf')).body.fileName).toBe('cv.docx');
  const refusals = [
    await add(person, Buffer.from('<html>Hello</html>'), 'page.pdf'),
    await add(person, Buffer.alloc(0), 'empty.pdf'),
    await add(person, Buffer.concat([CV, Buffer.alloc(10 * 1024 * 1024)]), 'big.pdf'),
    await add(person, CV, 'offer.pdf', { kind: 'offer_signed' }),
  ];
  expect(refusals.map(({ status, body }) => `${status} ${body.message}`)).toEqual([
    expect.stringMatching(/^415 .page\.pdf. is not a PDF/),
    expect.stringMatching(/^400 .*empty\.pdf. is empty/),
    expect.stringMatching(/^413 .*10 MB/),
    expect.stringMatching(/^400 kind/),
  ]);
  expect(await listed(person)).toHaveLength(1);
});

test.each([
  ['a scan', awkward.scannedPdf, /no text/],
  ['an empty DOCX', awkward.emptyDocx, /no text/],
  ['a locked PDF', awkward.lockedPdf, /password/],
  ['a PDF cut short', () => awkward.cutShort(CV), /damaged/],
  ['a DOCX cut short', async () => awkward.cutShort(await docxCv(cvLines())), /damaged/],
  ['51 pages', () => awkward.longPdf(51), /50 pages/],
  ['a highly compressed PDF', awkward.overpackedPdf, /100 MB/],
  ['a highly compressed DOCX', awkward.overpackedDocx, /100 MB/],
])('%s fails with its reason, an empty score and Retry', async (_, make, reason) => {
  const person = await company.applicant(job);
  const document = await company.readCv(person, await make());
  expect(document).toMatchObject({
    parseStatus: 'failed',
    parseError: expect.stringMatching(reason),
    parsed: null,
  });
  expect(document.actions).toContain('retry');
  expect(await scoreOf(person)).toBeNull();
});

test('only a failed CV is read again', async () => {
  const person = await company.applicant(job);
  const [failed, done] = [
    await company.readCv(person, awkward.scannedPdf()),
    await company.readCv(person, CV),
  ];
  expect(await recruiter.post(`/documents/${failed.id}/retry`)).toMatchObject({
    parseStatus: 'pending',
    parseError: null,
  });
  await until(
    'the second reading',
    async () => (await recruiter.get(`/documents/${failed.id}`)).parseStatus === 'failed',
  );
  expect((await recruiter.try('POST', `/documents/${done.id}/retry`)).status).toBe(409);
});

test('reading a CV for a form gives its facts, or the reason why not', async () => {
  expect(await recruiter.post('/cv/read', upload(CV, 'cv.pdf'))).toMatchObject({
    email: 'mei.tan@example.com',
  });
  expect((await recruiter.try('POST', '/cv/read', upload(awkward.scannedPdf(), 'cv.pdf'))).body.code).toBe(
    'unreadable',
  );
});

test("a DOCX is readable as HTML in which the writer's text stays text", async () => {
  const { body } = await add(
    await company.applicant(job),
    await docxCv(['Mei Tan', '# Skills', '<b>SQL</b>']),
    'cv.docx',
  );
  expect((await recruiter.get(`/documents/${body.id}/html`)).html).toBe(
    '<h2>Mei Tan</h2><h3>Skills</h3><p>&lt;b&gt;SQL&lt;/b&gt;</p>',
  );
});

test('a hiring manager sees only the files of their own application, and changes none', async () => {
  const [other, person] = [await company.invite('hiring_manager'), await company.applicant(job)];
  const otherJob = await company.openRequisition({ hiringManagerId: other.id });
  const second = await recruiter.post('/applications', {
    candidateId: person.candidate.id,
    requisitionId: otherJob.id,
  });
  const { body: mine } = await add(person, CV, 'mine.pdf', {
    kind: 'other',
    applicationId: person.application.id,
  });
  const hidden = [
    await add(person, CV, 'theirs.pdf', { kind: 'other', applicationId: second.id }),
    await add(person, CV, 'general.pdf'),
  ];
  const { manager } = company;
  expect(await listed(person, manager)).toMatchObject([{ id: mine.id, actions: [] }]);
  for (const { body } of hidden) {
    for (const end of ['', '/url', '/html'])
      expect((await manager.try('GET', `/documents/${body.id}${end}`)).status).toBe(404);
  }
  expect((await add(person, CV, 'cv.pdf', {}, manager)).status).toBe(403);
  expect((await manager.try('DELETE', `/documents/${mine.id}`)).status).toBe(403);
});

test("another company's document, or another candidate's application, is not found", async () => {
  const [one, two, stranger] = [
    await company.applicant(job),
    await company.applicant(job),
    await server.newCompany(),
  ];
  const { body } = await add(one, CV, 'cv.pdf');
  expect((await stranger.admin.try('GET', `/documents/${body.id}/url`)).status).toBe(404);
  expect((await add(one, CV, 'cv.pdf', { applicationId: two.application.id })).status).toBe(404);
});

test('a signed offer is hidden from the rest of the hiring team, and cannot be deleted', async () => {
  const teammate = await company.invite('hiring_manager');
  const person = await company.applicant(await company.openRequisition({ teamIds: [teammate.id] }));
  await company.signedOffer(person);
  const [signed] = await listed(person, company.manager);
  expect(signed.kind).toBe('offer_signed');
  expect(await listed(person, teammate)).toEqual([]);
  expect((await teammate.try('GET', `/documents/${signed.id}/url`)).status).toBe(404);
  expect((await company.admin.try('DELETE', `/documents/${signed.id}`)).status).toBe(409);
});

test('deleting a CV removes its file, and the score follows the CV before it', async () => {
  const person = await company.applicant(job);
  await company.readCv(person, CV);
  const newer = await company.readCv(person, pdfCv(cvLines({ skills: ['SQL', 'Python'], years: 4 })));
  const { url } = await recruiter.get(`/documents/${newer.id}/url`);
  expect(await scoreOf(person)).toBe(100);
  await recruiter.delete(`/documents/${newer.id}`);
  expect(await scoreOf(person)).toBe(58);
  await until('the file to go', async () => (await fetch(url)).status === 404);
});

test("deleting the only CV takes its facts off the record, and leaves staff's own", async () => {
  const person = await company.applicant(job, { yearsExperience: 9 });
  await recruiter.delete(`/documents/${(await company.readCv(person, CV)).id}`);
  expect(await recruiter.get(`/candidates/${person.candidate.id}`)).toMatchObject({
    skills: [],
    yearsExperience: 9,
    educationLevel: null,
  });
  expect(await scoreOf(person)).toBe(25);
});

test('a merge keeps the files of both records, and an erasure removes them all', async () => {
  const [kept, merged] = [await company.applicant(job), await company.applicant(job)];
  await company.readCv(kept, CV);
  const { id } = await company.readCv(merged, CV);
  await recruiter.post(`/candidates/${kept.candidate.id}/merge`, { duplicateId: merged.candidate.id });
  expect(await listed(kept)).toHaveLength(2);
  const { url } = await recruiter.get(`/documents/${id}/url`);
  const request = await company.admin.post('/deletion-requests', { candidateId: kept.candidate.id });
  await company.admin.post(`/deletion-requests/${request.id}/complete`, {});
  expect(await listed(kept)).toEqual([]);
  await until('the file to go', async () => (await fetch(url)).status === 404);
  expect((await add(kept, CV, 'cv.pdf')).status).toBe(409);
});

test("the viewer's scripts are served, and nothing outside their folder", async () => {
  const status = async (file) => (await server.anyone.try('GET', `/public/pdf-viewer/${file}`)).status;
  const files = [
    'scripts/pdf.min.mjs',
    'scripts/missing.mjs',
    'scripts/..%2F..%2Fpackage.json',
    'web/viewer.css',
  ];
  expect(await Promise.all(files.map(status))).toEqual([200, 404, 404, 404]);
});

test('while the disk is not mounted, calls say so, and a queued CV waits for it however long that takes', async () => {
  const person = await company.applicant(job);
  const { id } = await company.readCv(person, CV);
  const { url } = await recruiter.get(`/documents/${id}/url`);
  await server.db.document.update({ where: { id }, data: { parseStatus: 'failed' } });
  const root = path.join(server.dataDir, 'files');
  fs.renameSync(root, `${root}-away`);

  expect(await (await fetch(url)).json()).toMatchObject({ code: 'storage_unavailable' });
  await recruiter.post(`/documents/${id}/retry`);
  for (let tries = 0; tries < 6; tries++) await server.hurry('read-cv').then(server.jobsDone);
  fs.renameSync(`${root}-away`, root);
  await server.hurry('read-cv').then(server.jobsDone);
  expect(await recruiter.get(`/documents/${id}`)).toMatchObject({ parseStatus: 'done' });
});

test('large files that arrive together are each stored whole', async () => {
  const person = await company.applicant(job);
  const files = [1, 2, 3, 4, 5, 6].map((extra) => pdf({ bytes: MB + extra }));
  const stored = files.map(async (bytes) => {
    const { body } = await add(person, bytes, 'large.pdf');
    return (await download(await recruiter.get(`/documents/${body.id}/url`))).equals(bytes);
  });
  expect(await Promise.all(stored)).toEqual(files.map(() => true));
});
