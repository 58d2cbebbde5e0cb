// `npm run dev`: the server restarts on change, the applicants' pages reload, and Expo serves the staff app.
import { spawn } from 'node:child_process';
import path from 'node:path';
import { build, ROOT, TOOL_ENV } from './workspace.js';

build(['api']);
const origin = `http://localhost:${process.env.PORT ?? 3000}`;
const watch = (cwd, command, args, env) =>
  spawn(command, args, {
    cwd: path.join(ROOT, cwd),
    env: { ...TOOL_ENV, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });

const server = [
  '--watch-path=dist',
  '--watch-preserve-output',
  '--enable-source-maps',
  'dist/cli.js',
  'start',
];
const children = [
  watch('services/api', 'node_modules/.bin/rolldown', ['-c', '--watch']),
  watch('services/api', process.execPath, [...server, ...process.argv.slice(2)], { NODE_ENV: 'development' }),
  watch('apps/mobile', 'node_modules/.bin/expo', ['start', '--localhost'], {
    EXPO_PUBLIC_SERVER_URL: origin,
  }),
];
console.log(
  `The staff app reloads at http://localhost:8081; the API and the applicants' pages are at ${origin}.`,
);
for (const signal of ['SIGINT', 'SIGTERM'])
  process.on(signal, () => children.forEach((child) => child.kill()));
