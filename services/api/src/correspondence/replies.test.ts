import { ImapFlow } from 'imapflow';
import MailComposer from 'nodemailer/lib/mail-composer';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { pdfCv } from '../../testing/cv-files.js';
import { DOVECOT, startDovecot } from '../../testing/dovecot.js';
import { startServer, until } from '../../testing/server.js';
import { imapOptions } from './mailbox.service';

describe.skipIf(!DOVECOT)('replies, read from Dovecot', () => {
  let dovecot, server, company, requisition;
  beforeAll(async () => {
    dovecot = await startDovecot();
    server = await startServer({ IMAP_URL: dovecot.url });
    company = await server.newCompany();
    requisition = await company.openRequisition();
  });
  afterAll(async () => {
    await server?.stop();
    await dovecot?.stop();
  });

  async function arrive(...mails) {
    for (const mail of mails) await dovecot.deliver(await new MailComposer(mail).compile().build());
    await server.tick('read-replies');
    await server.jobsDone();
  }
  const repliesOf = async ({ id }) =>
    (await company.recruiter.get(`/candidates/${id}/timeline`)).items.filter(
      ({ type }) => type === 'email_in',
    );

  test('a reply and its attachment are filed once, under the application of the email that it answers', async () => {
    const { candidate, application } = await company.applicant(requisition);
    const email = {
      subject: 'Next steps',
      body: 'Could you send a <reference>?',
      applicationId: application.id,
    };
    expect((await company.manager.try('POST', `/candidates/${candidate.id}/emails`, email)).status).toBe(403);
    await company.recruiter.post(`/candidates/${candidate.id}/emails`, email);
    const sent = await until('the email', async () => (await server.mailsTo(candidate.email))[0]);
    expect(sent.html).toContain('&lt;reference&gt;');
    const reply = {
      from: candidate.email,
      messageId: '<one@example.com>',
      inReplyTo: sent.messageId,
      subject: 'Re: Next steps',
      html: '<p>Voilà, here it is.</p>',
      attachments: [
        { filename: 'reference.pdf', content: Buffer.from(pdfCv(['To whom it may concern'])) },
        { filename: 'notes.txt', content: 'plain' },
      ],
    };
    await arrive(reply, reply, {
      from: candidate.email,
      subject: 'Not a reply',
      text: 'Anyone can write this.',
    });
    await server.db.mailboxMark.deleteMany();
    await arrive();

    expect(await repliesOf(candidate)).toMatchObject([
      {
        applicationId: application.id,
        body: expect.stringMatching(/^Voilà, here it is.*reference.pdf.*notes.txt/s),
      },
    ]);
    const { items } = await company.manager.get(`/candidates/${candidate.id}/documents`);
    expect(items.map(({ fileName }) => fileName)).toEqual(['reference.pdf']);
  });

  test('a reply to an offer is kept from the hiring team', async () => {
    const teammate = await company.invite('hiring_manager');
    const person = await company.applicant(await company.openRequisition({ teamIds: [teammate.id] }));
    const { mail } = await company.sentOffer(person);
    await arrive({ from: person.candidate.email, inReplyTo: mail.messageId, text: 'Could you do 95,000?' });
    expect(await repliesOf(person.candidate)).toMatchObject([{ body: 'Could you do 95,000?' }]);
    const { text } = await teammate.try('GET', `/candidates/${person.candidate.id}/timeline`);
    expect(text).not.toContain('95,000');
  });

  test('a reply from another address is filed by its thread, marked, and without the token that it quotes', async () => {
    const { candidate } = await company.applicant(requisition);
    const { candidate: other } = await company.applicant(requisition);
    const { id } = await company.recruiter.post('/questionnaires', {
      title: 'Basics',
      questions: [{ type: 'text', label: 'Why?' }],
    });
    await company.recruiter.post(`/questionnaires/${id}/send`, { candidateId: candidate.id });
    const { mail, token } = await server.mailedLink(candidate.email, 'questionnaire');
    await arrive({
      from: other.email,
      references: [mail.messageId, '<later@example.com>'],
      text: `Done.\n${mail.text.replace(/^/gm, '> ')}`,
    });

    const [{ body }] = await repliesOf(candidate);
    expect(body).toContain(`Sent from ${other.email}`);
    expect(body).not.toContain(token);
    expect(await repliesOf(other)).toEqual([]);
  });

  test('beyond loopback, a server without TLS is refused', async () => {
    const { doSTARTTLS } = imapOptions('imap://jobs:secret@mail.example.com');
    const client = new ImapFlow({ ...imapOptions(dovecot.url), doSTARTTLS }).on('error', () => undefined);
    await expect(client.connect()).rejects.toThrow(/STARTTLS/);
    client.close();
  });
});
