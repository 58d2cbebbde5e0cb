import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback. Set `refusal` to a status code to have it turn recipients away. */
export async function startMailServer() {
  const mail = { received: [], refusal: undefined };
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_, __, done) =>
      done(mail.refusal && Object.assign(new Error('No'), { responseCode: mail.refusal })),
    onData: (stream, _, done) => simpleParser(stream).then((email) => mail.received.push(email) && done()),
  });
  await once(smtp.on('error', () => undefined).listen(0, '127.0.0.1'), 'listening');
  return Object.assign(mail, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    stop: () => smtp.close(),
  });
}
