import { mkdirSync } from 'node:fs';
import path from 'node:path';
import envPaths from 'env-paths';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { keptSecret } from './kept-secret';
import { isLoopback } from './loopback';
import { OperatorError } from './operator-error';

const address = (protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional();
const whole = (min: number, max: number): z.ZodCoercedNumber => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};
const flag = z.stringbool({ error: 'must be true or false' }).default(false);

const isProxyAddress = (text: string): boolean =>
  text === 'loopback' || ipaddr.isValid(text) || ipaddr.isValidCIDR(text);

/** The driver's default is no TLS, which the operator must not get without choosing it. */
function isTransportSettled({ hostname, searchParams }: URL): boolean {
  const host = searchParams.get('host') ?? hostname;
  const isSocket = /^(\/|%2f|$)/i.test(host);
  return isSocket || isLoopback(host) || Boolean(searchParams.get('sslmode') || searchParams.get('ssl'));
}

const variables = z.object({
  PORT: whole(1, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PROCESSES: whole(1, 64).default(1),
  PUBLIC_URL: address(/^https?$/, 'https://hiring.example.com').refine(
    (url) => !url || !URL.canParse(url) || new URL(url).pathname === '/',
    'must not have a path',
  ),
  DATA_DIR: z.string().default(envPaths('hiring', { suffix: '' }).data),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgresql://user:password@host/hiring').refine(
    (url) => !url || !URL.canParse(url) || isTransportSettled(new URL(url)),
    'names another machine, so add ?sslmode=verify-full for TLS, or ?sslmode=disable if the network is private',
  ),
  SECRET_KEY: z.string().min(32, 'must have at least 32 characters').optional(),
  STORAGE_URL: address(/^https?$/, 'https://KEY:SECRET@s3.example.com/bucket').refine(
    (url) => !url?.startsWith('http:') || !URL.canParse(url) || isLoopback(new URL(url).hostname),
    'must use https, unless the store is on this machine',
  ),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().includes('@', 'must be an email address').optional(),
  IMAP_URL: address(/^imaps?$/, 'imaps://user:password@mail.example.com/INBOX'),
  AI_BASE_URL: address(/^https?$/, 'http://localhost:8080/v1'),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  SEAL_CERTIFICATE: z.string().optional(),
  SEAL_PASSWORD: z.string().optional(),
  ALLOW_PRIVATE_CALENDARS: flag,
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TLS_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((each) => isProxyAddress(each.trim())),
      "must be the proxy's address, a range such as 10.0.0.0/8, or loopback",
    )
    .optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be a team and a bundle id, such as ABCDE12345.com.example.hiring')
    .optional(),
  ANDROID_APP_ID: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be a package name such as com.example.hiring')
    .optional(),
  ANDROID_FINGERPRINTS: z
    .string()
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .refine(
      (list) => list.every((each) => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/.test(each)),
      'must be SHA-256 fingerprints with colons, separated by commas',
    )
    .optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
});

type Variables = z.output<typeof variables>;
export type Settings = Variables &
  Required<Pick<Variables, 'PUBLIC_URL' | 'SECRET_KEY' | 'MAIL_FROM'>> & {
    demo: boolean;
    isKeyGiven: boolean;
  };

/** The first of each pair is no use without the second. */
const PARTNERS = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['TLS_CERT', 'TLS_KEY'],
  ['TLS_KEY', 'TLS_CERT'],
  ['ANDROID_APP_ID', 'ANDROID_FINGERPRINTS'],
  ['ANDROID_FINGERPRINTS', 'ANDROID_APP_ID'],
] as const;

/** The demo must never reach real data or real people, whatever the environment names. */
const IGNORED_BY_DEMO = [
  'DATABASE_URL',
  'STORAGE_URL',
  'SMTP_URL',
  'IMAP_URL',
  'SECRET_KEY',
  'SEAL_CERTIFICATE',
];

export function readSettings(env: NodeJS.ProcessEnv, { demo = false } = {}): Settings {
  const given = Object.entries(env).filter(
    ([name, value]) => value && !(demo && IGNORED_BY_DEMO.includes(name)),
  );
  const result = variables.safeParse(Object.fromEntries(given));
  if (!result.success) {
    throw new OperatorError(
      result.error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`).join(' '),
    );
  }

  const { data } = result;
  for (const [name, partner] of PARTNERS) {
    if (data[name] && !data[partner])
      throw new OperatorError(`${partner} must be set together with ${name}.`);
  }
  const DATA_DIR = path.resolve(data.DATA_DIR, demo ? 'demo' : '');
  try {
    mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
    return {
      ...data,
      demo,
      isKeyGiven: Boolean(data.SECRET_KEY),
      DATA_DIR,
      PUBLIC_URL: new URL(data.PUBLIC_URL ?? `${data.TLS_CERT ? 'https' : 'http'}://localhost:${data.PORT}`)
        .origin,
      SECRET_KEY: data.SECRET_KEY ?? keptSecret(path.join(DATA_DIR, 'secret-key')),
      MAIL_FROM: data.MAIL_FROM ?? 'hiring@localhost',
    };
  } catch (error) {
    throw new OperatorError(`DATA_DIR ${DATA_DIR} cannot be used: ${(error as Error).message}.`);
  }
}
