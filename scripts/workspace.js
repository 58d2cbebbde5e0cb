// Shared by the npm scripts. It runs before anything is installed, so it uses Node alone.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const PACKAGES = { api: 'services/api', mobile: 'apps/mobile', web: 'apps/web' };
const OUTPUTS = { api: 'dist/cli.js', mobile: 'dist/index.html', web: '.next/BUILD_ID' };
const NOT_SOURCE =
  /^(\.|node_modules$|dist$|generated$|ios$|android$|testing$)|\.(test\.tsx?|tsbuildinfo)$|-env\.d\.ts$/;

export const TOOL_ENV = {
  ...process.env,
  PATH: [path.join(ROOT, 'node_modules', '.bin'), process.env.PATH].join(path.delimiter),
  HIRING_WORKSPACE: '1',
  DO_NOT_TRACK: '1',
  CHECKPOINT_DISABLE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  NEXT_TELEMETRY_DISABLED: '1',
  TURBO_TELEMETRY_DISABLED: '1',
};

/** Runs a tool, and says whether it succeeded. */
export function attempt(command, args, { cwd = '.', env = {}, stdio = 'inherit' } = {}) {
  const options = {
    cwd: path.join(ROOT, cwd),
    env: { ...TOOL_ENV, ...env },
    stdio,
    shell: process.platform === 'win32',
  };
  return spawnSync(command, args, options).status === 0;
}

export function run(command, args, options) {
  if (attempt(command, args, options)) return;
  console.error(`Failed: ${command} ${args.join(' ')}`);
  process.exit(1);
}

// Standard input and output belong to the command that follows.
const AS_PROGRESS = { stdio: ['ignore', 2, 2] };

export function turbo(tasks, options) {
  run('turbo', ['run', ...tasks, '--ui=stream', '--output-logs=errors-only'], options);
}

function fingerprint(paths, hash = createHash('sha256')) {
  for (const each of paths) {
    const file = path.join(ROOT, each);
    if (fs.statSync(file).isDirectory()) {
      const names = fs.readdirSync(file).filter((name) => !NOT_SOURCE.test(name));
      fingerprint(
        names.map((name) => path.join(each, name)),
        hash,
      );
    } else {
      hash.update(each).update(fs.readFileSync(file));
    }
  }
  return hash;
}

/** Remembers which sources a step last ran on, so that an unchanged start launches no tool at all. */
function stamp(name, sources) {
  const file = path.join(ROOT, 'node_modules', '.cache', 'hiring', name);
  const now = fingerprint(['pnpm-lock.yaml', ...sources]).digest('hex');
  return {
    isCurrent: fs.existsSync(file) && fs.readFileSync(file, 'utf8') === now,
    save() {
      fs.mkdirSync(path.dirname(file), { recursive: true });
      fs.writeFileSync(file, now);
    },
  };
}

export function install() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    console.error(`Hiring needs Node 20.19 or later; this is ${process.versions.node}.`);
    process.exit(1);
  }
  const installed = stamp('install', ['pnpm-workspace.yaml']);
  if (installed.isCurrent) return;
  console.error('Installing libraries…');
  const { packageManager } = JSON.parse(fs.readFileSync(path.join(ROOT, 'package.json'), 'utf8'));
  const flags = [
    '--frozen-lockfile',
    '--prod=false',
    '--config.confirmModulesPurge=false',
    '--loglevel=warn',
  ];
  run('npx', ['--yes', packageManager, 'install', ...flags], AS_PROGRESS);
  installed.save();
}

/** Builds those of `api`, `mobile` and `web` that are missing or stale. */
export function build(names = Object.keys(PACKAGES)) {
  install();
  const stale = names
    .map((name) => ({ name, ...stamp(name, [PACKAGES[name], 'packages/shared/src']) }))
    .filter(
      ({ name, isCurrent }) => !isCurrent || !fs.existsSync(path.join(ROOT, PACKAGES[name], OUTPUTS[name])),
    );
  if (stale.length === 0) return;
  console.error(
    `Building ${stale.map(({ name }) => PACKAGES[name]).join(', ')}… (a few minutes the first time)`,
  );
  turbo(['build', ...stale.map(({ name }) => `--filter=@hiring/${name}`)], AS_PROGRESS);
  for (const { save } of stale) save();
}
