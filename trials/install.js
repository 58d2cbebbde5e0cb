// Installs the product outside the checkout, from a tarball and from a git address, and runs a hire on each.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ROOT } from '../scripts/workspace.js';
import { installation, start } from '../services/api/testing/installed.js';
import { wholeHire } from './whole-hire.js';

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'hiring-install-'));
// As on a user's machine: none of the workspace's own settings.
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^(npm_|HIRING_)/.test(name)));
const npm = (args, cwd) =>
  execFileSync('npm', args, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

const listing = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .map((file) => `${file} ${fs.lstatSync(path.join(folder, file)).mtimeMs}`);

async function prove(name, source, flags) {
  const folder = path.join(scratch, name);
  fs.mkdirSync(folder);
  fs.writeFileSync(path.join(folder, 'package.json'), '{}');
  npm(['install', ...flags, source], folder);
  const before = listing(path.join(folder, 'node_modules/hiring'));

  const installed = await installation({}, path.join(folder, 'node_modules/.bin/hiring'));
  const server = await start(installed);
  try {
    const company = await server.newCompany();
    await wholeHire(company);
    for (const page of ['/app/', '/api/docs', `/careers/${company.slug}`]) {
      assert.equal((await fetch(server.origin + page)).status, 200, page);
    }
  } finally {
    await server.stop().then(installed.remove);
  }
  assert.deepEqual(listing(path.join(folder, 'node_modules/hiring')), before);
  console.log(`From a ${name}: the hire ran, and nothing was written into the installed folder.`);
}

try {
  const tarball = npm(['pack', '--silent', '--pack-destination', scratch], ROOT).trim().split('\n').at(-1);
  await prove('tarball', path.join(scratch, tarball), ['--ignore-scripts']);
  await prove('git address', `git+file://${ROOT}`, []);
} finally {
  fs.rmSync(scratch, { recursive: true, force: true });
}
