import { expect, inject, test } from 'vitest';
import { readSettings } from './settings';

const read = (env) => () => readSettings({ DATA_DIR: inject('cluster').folder, ...env });

test.each([
  'db.example.com/hiring?sslmode=verify-full',
  'db.example.com/hiring?sslmode=disable',
  '[::1]/hiring',
  '%2Frun%2Fpostgresql/hiring',
])('allows the database at %s', (place) =>
  expect(read({ DATABASE_URL: `postgresql://hiring@${place}` })).not.toThrow(),
);

test.each([
  [{ DATABASE_URL: 'postgresql://db.example.com/hiring' }, /sslmode=verify-full.*sslmode=disable/],
  [{ DATABASE_URL: 'postgresql://localhost/hiring?host=db.example.com' }, /sslmode/],
  [{ STORAGE_URL: 'http://key:secret@s3.example.com/bucket' }, /must use https/],
  [{ TLS_CERT: 'cert.pem' }, /TLS_KEY must be set together/],
  [{ ANDROID_APP_ID: 'com.example.hiring', ANDROID_FINGERPRINTS: 'AB:CD' }, /SHA-256/],
])('refuses %j', (env, reason) => expect(read(env)).toThrow(reason));
