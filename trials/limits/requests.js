import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { brotliCompressSync, constants, deflateSync, gzipSync } from 'node:zlib';
import { upload } from '../../services/api/testing/hiring-steps.js';
import { MB, pdf } from '../../services/api/testing/packed-files.js';
import { address, PASSWORD } from '../../services/api/testing/product.js';
import { accepted, cutShort, raw, refused } from './answers.js';

const quickBrotli = (bytes) => brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } });

export function requestChecks({ server, company, requisition, applicant, savesNothing }) {
  const { recruiter } = company;
  const onRecord = `/candidates/${applicant.candidate.id}`;
  const note = (body, headers) => raw(server, recruiter, `${onRecord}/notes`, body, headers);
  const noteOf = (bytes) => Buffer.from('{"body":"Spoke today"}'.padEnd(bytes));
  const form = (body, type = 'multipart/form-data; boundary=b') =>
    raw(server, recruiter, `${onRecord}/documents`, body, { 'content-type': type });
  const apply = (email, bytes = pdf()) =>
    server.anyone.try(
      'POST',
      `/public/companies/${company.slug}/jobs/${requisition.id}/apply`,
      upload(bytes, 'cv.pdf', { name: 'Noor', email, consent: 'true' }),
    );
  async function allows(count, call, status) {
    for (let done = 0; done < count; done++) assert.equal((await call()).status, status);
    refused(await savesNothing(call), 429, /^Too many .* Try again in/);
  }

  return {
    async 'JSON of 1 MB, and a byte more'() {
      accepted(await note(noteOf(MB)));
      refused(await savesNothing(() => note(noteOf(MB + 1))), 413, /1 MB/);
      const unannounced = Readable.from(Array(100).fill(noteOf(MB)));
      refused(await note(unannounced), 413, /1 MB/);
    },
    async 'JSON that is packed, cut short or mislabelled'() {
      for (const [name, pack] of Object.entries({ gzip: gzipSync, deflate: deflateSync, br: quickBrotli })) {
        const packed = (bytes) => savesNothing(() => note(bytes, { 'content-encoding': name }));
        refused(await packed(pack(noteOf(200 * MB))), 413, /1 MB/);
        refused(await packed(cutShort(pack(noteOf(99)))), 400, /could not be read/);
      }
      refused(await note('{"body":"Spo'), 400, /could not be read/);
      refused(await note(noteOf(99), { 'content-encoding': 'rot13' }), 415, /JSON/);
      refused(await note(noteOf(99), { 'content-type': 'text/plain' }), 415, /JSON/);
    },
    async 'forms that are cut short or overfull'() {
      const part = (name, value, more = '') =>
        `--b\r\nContent-Disposition: form-data; name="${name}"${more}\r\n\r\n${value}\r\n`;
      const file = part('file', pdf(), '; filename="cv.pdf"');
      const bodies = [
        file,
        '--b\r\nContent-Dis',
        '--b\r\n\0\r\n\r\n',
        `${file}${file}--b--`,
        `${part('', 'x')}--b--`,
      ];
      for (const body of [
        ...bodies,
        `${part('a', 'x').repeat(99)}${file}--b--`,
        `${part('a', 'x'.repeat(MB))}--b--`,
      ]) {
        refused(await savesNothing(() => form(body)), 400, /could not be read/);
      }
      refused(await form(`${part('kind[999999999]', 'x')}${file}--b--`), 400, /./);
      refused(await form(file, 'multipart/form-data'), 400, /could not be read/);
    },
    async 'rich text of 100,000 characters and a note of 20,000, and one more'() {
      const describe = (length) =>
        recruiter.try('POST', '/requisitions', {
          title: 'Analyst',
          descriptionHtml: `<p>${'é'.repeat(length - 7)}</p>`,
        });
      accepted(await describe(100_000));
      refused(await savesNothing(() => describe(100_001)), 400, /100,000/);
      accepted(await note(JSON.stringify({ body: '王'.repeat(20_000) })));
      refused(await savesNothing(() => note(JSON.stringify({ body: '王'.repeat(20_001) }))), 400, /20,000/);
    },
    async 'pages of 25 and 100 rows, and one more'() {
      for (let count = 0; count < 101; count++) await note(noteOf(0));
      const page = (query) => recruiter.try('GET', `${onRecord}/timeline${query}`);
      assert.equal((await page('')).body.items.length, 25);
      assert.equal((await page('?limit=100')).body.items.length, 100);
      refused(await page('?limit=101'), 400, /100/);
    },
    async 'failed sign-ins, magic links and applications, up to their limits'() {
      const email = address('noor');
      await allows(10, () => server.anyone.try('POST', '/auth/login', { email, password: PASSWORD }), 401);
      await allows(5, () => server.anyone.try('POST', '/auth/magic-link', { email }), 202);
      await allows(10, () => apply(email), 202);
    },
    async '80 applications of 10 MB at once'() {
      const cv = pdf({ bytes: 10 * MB });
      const replies = await Promise.all(Array.from({ length: 80 }, () => apply(address('noor'), cv)));
      replies.forEach(accepted);
    },
  };
}
