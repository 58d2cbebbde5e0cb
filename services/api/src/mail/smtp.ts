import nodemailer, { type SendMailOptions } from 'nodemailer';
import { bareHost } from '../config/bare-host';
import { isLoopback } from '../config/loopback';

/** SMTP's answer from a server that is shutting down. */
const CLOSING = 421;

export function smtpOptions(smtpUrl: string): object {
  const url = new URL(smtpUrl);
  const secure = url.protocol === 'smtps:';
  const local = isLoopback(url.hostname);
  return {
    host: bareHost(url.hostname),
    port: Number(url.port) || (secure ? 465 : 587),
    secure,
    requireTLS: !local,
    ignoreTLS: local,
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 60_000,
  };
}

interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** An address that no mail server could take, such as `.@example.com`. */
const isMisaddressed = ({ code, command }: SmtpError): boolean => code === 'EENVELOPE' && command === 'API';

const concernsOneEmail = (error: SmtpError): boolean =>
  isMisaddressed(error) ||
  (['RCPT TO', 'DATA'].includes(error.command ?? '') && error.responseCode !== CLOSING);

export const isFinal = (error: SmtpError): boolean =>
  isMisaddressed(error) || (concernsOneEmail(error) && (error.responseCode ?? 0) >= 500);

/** Gives back a refusal of this recipient or message. Any other failure, of our own login too, stops every email. */
export async function handOver(smtpUrl: string, email: SendMailOptions): Promise<SmtpError | undefined> {
  try {
    await nodemailer.createTransport(smtpOptions(smtpUrl)).sendMail(email);
    return undefined;
  } catch (error) {
    if (concernsOneEmail(error as SmtpError)) return error as SmtpError;
    throw error;
  }
}
