import { crc32, deflateSync } from 'node:zlib';
import { chip } from '@hiring/shared/letters';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { upload } from '../../testing/hiring-steps.js';
import { startServer } from '../../testing/server.js';

let server, company;
beforeAll(async () => {
  server = await startServer();
  company = await server.newCompany({ locale: 'de-DE' });
});
afterAll(() => server.stop());

let made = 0;
const content = (more = {}) => ({
  name: `Letter ${++made}`,
  bodyHtml: `<p>Dear ${chip('candidate.name')},</p>`,
  ...more,
});
const add = (more) => company.recruiter.post('/offer-templates', content(more));
const preview = async (template) => {
  const reply = await company.recruiter.post('/offer-templates/preview', { template });
  return { ...reply, pdf: await (await fetch(reply.url)).text() };
};

/** A transparent square. `pixels` replaces its compressed data. */
function png(side, pixels = deflateSync(Buffer.alloc(side * (side * 4 + 1)))) {
  const word = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const chunk = (type, data) => {
    const body = Buffer.concat([Buffer.from(type), data]);
    return Buffer.concat([word(data.length), body, word(crc32(body))]);
  };
  const header = Buffer.concat([word(side), word(side), Buffer.from([8, 6, 0, 0, 0])]);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', header),
    chunk('IDAT', pixels),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

test('a new company has three standard letters in English, the full-time one first', async () => {
  const { items } = await company.recruiter.get('/offer-templates');
  expect(items.map(({ employmentType }) => employmentType)).toEqual(['full_time', 'part_time', 'contract']);
  expect(items[0].fields.filter((field) => field.needsApproval).map(({ key }) => key)).toEqual([
    'bonus',
    'equity',
  ]);
  expect(await company.recruiter.get('/letterhead')).toMatchObject({
    locale: 'en-GB',
    signatoryName: 'Ada Admin',
  });
  expect(await preview(items[0])).toMatchObject({
    pages: 2,
    problems: [],
    pdf: expect.stringMatching(/^%PDF[^]*FontFile2/),
  });
});

test('saving adds a version and keeps the earlier one; saving no change adds none', async () => {
  const first = await add({ fields: [{ key: 'bonus', label: 'Bonus', type: 'money' }] });
  const path = `/offer-templates/${first.id}`;
  expect(await company.recruiter.put(path, first)).toEqual(first);
  expect(
    (await company.admin.put(path, { ...first, bodyHtml: '<p>New</p>', requiresCode: true })).version,
  ).toBe(2);
  expect((await company.recruiter.get(`${path}?version=1`)).bodyHtml).toBe(first.bodyHtml);
  expect((await company.recruiter.get(`${path}/versions`)).items).toMatchObject([
    { version: 2, savedBy: 'Ada Admin', changes: ['Text', 'Emailed code'] },
    { version: 1, savedBy: 'Rita Recruiter' },
  ]);
});

test('of two edits of one version, exactly one is saved', async () => {
  const template = await add();
  const replies = await Promise.all(
    ['A', 'B'].map((title) =>
      company.recruiter.try('PUT', `/offer-templates/${template.id}`, { ...template, title }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a template keeps only fields, clauses and rich text, and nothing that loads or runs', async () => {
  const bodyHtml = `<p onclick="x()">A<img src="logo.png"><script>x()</script><a href="javascript:x()">B</a>${chip('job.title')}</p>`;
  expect((await add({ bodyHtml })).bodyHtml).toBe(`<p>A<a>B</a>${chip('job.title')}</p>`);
});

test.each([
  [{ bodyHtml: chip('bonus') }, 'bodyHtml', /bonus/],
  [{ bodyHtml: '<p>Welcome 🎉</p>' }, 'bodyHtml', /“🎉” \(U\+1F389\)/],
  [{ name: 'standard FULL-TIME letter' }, 'name', /Another template/],
])('an unfit template is refused under its field: %j', async (more, field, reason) => {
  const { status, body } = await company.recruiter.try('POST', '/offer-templates', content(more));
  expect([status, body.fields[field]]).toEqual([400, expect.stringMatching(reason)]);
});

test('a letter of more than 50 pages is refused', async () => {
  const template = content({ bodyHtml: '<p>a</p>'.repeat(3000) });
  const { body } = await company.recruiter.try('POST', '/offer-templates/preview', { template });
  expect(body.fields.bodyHtml).toMatch(/at most 50 pages/);
});

test('copies get names of their own; an archived template leaves the list, but never the last one', async () => {
  const { recruiter } = await server.newCompany();
  const act = ({ id }, action) => recruiter.try('POST', `/offer-templates/${id}/${action}`, {});
  const [first, ...others] = (await recruiter.get('/offer-templates')).items;
  for (const template of others) await act(template, 'archive');
  expect((await act(first, 'archive')).body.code).toBe('last_template');
  expect((await recruiter.try('PUT', `/offer-templates/${others[0].id}`, others[0])).body.code).toBe(
    'archived',
  );

  await act(first, 'duplicate');
  await act(first, 'duplicate');
  await act(others[1], 'restore');
  expect((await recruiter.get('/offer-templates')).items.map(({ name }) => name)).toEqual([
    first.name,
    others[1].name,
    `${first.name} (copy)`,
    `${first.name} (copy 2)`,
  ]);
  expect((await recruiter.get('/offer-templates?archived=true')).items).toMatchObject([{ id: others[0].id }]);
  expect((await act(await add(), 'duplicate')).status).toBe(404);
});

test('hiring managers have no templates, and only admins change the letterhead', async () => {
  expect((await company.manager.try('GET', '/offer-templates')).status).toBe(403);
  expect((await company.recruiter.try('PATCH', '/letterhead', { paper: 'LETTER' })).status).toBe(403);
  expect(await company.admin.patch('/letterhead', { paper: 'LETTER' })).toMatchObject({
    paper: 'LETTER',
    locale: 'en-GB',
  });
  expect((await preview(content())).pdf).toContain('/MediaBox [0 0 612 792]');
});

test('a logo is printed; one that is damaged, too large or no picture is refused and changes nothing', async () => {
  const send = (bytes) => company.admin.try('POST', '/letterhead/logo', upload(bytes, 'logo.png'));
  const { logo } = (await send(png(64))).body;
  expect((await send(Buffer.from('<svg/>'))).status).toBe(415);
  expect((await send(png(64, Buffer.from('not compressed')))).status).toBe(415);
  expect((await send(png(64).subarray(0, 60))).status).toBe(415);
  expect((await send(png(2001))).body.message).toMatch(/2,000 pixels/);
  expect((await company.admin.get('/letterhead')).logo).toBe(logo);
  expect((await preview(content())).pdf).toContain('/Subtype /Image');
  expect((await company.admin.delete('/letterhead/logo')).logo).toBeNull();
});
