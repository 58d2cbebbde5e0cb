import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { fault, undo } from '../support/trial.js';

const CAP_MB = 2048;

function megabytesOf(pid) {
  try {
    const status = fs.readFileSync(`/proc/${pid}/status`, 'utf8');
    return /^Name:\s*postgres/.test(status) ? 0 : Math.round(/VmRSS:\s*(\d+)/.exec(status)[1] / 1024);
  } catch {
    return 0;
  }
}

/** Stops the server once it and its child processes pass the cap. PostgreSQL is left out. */
export function capMemory(pid) {
  const [lately, overall] = [
    { server: 0, all: 0 },
    { server: 0, all: 0 },
  ];
  let [ticks, children] = [0, []];
  const watch = setInterval(() => {
    if (++ticks % 5 === 0) execFile('pgrep', ['-P', `${pid}`], (_, found) => (children = found.split('\n')));
    const server = megabytesOf(pid);
    const all = children.reduce((sum, child) => sum + megabytesOf(child), server);
    for (const peak of [lately, overall])
      Object.assign(peak, { server: Math.max(peak.server, server), all: Math.max(peak.all, all) });
    if (all <= CAP_MB) return;
    fault(`The server took ${all} MB, and was stopped.`);
    clearInterval(watch);
    process.kill(pid, 'SIGTERM');
  }, 50);
  undo(() => clearInterval(watch));
  const words = ({ server, all }) => `${server} MB, ${all} with its children.`;
  return {
    lately() {
      const text = words(lately);
      Object.assign(lately, { server: 0, all: 0 });
      return text;
    },
    overall: () => `Under a cap of ${CAP_MB} MB, the server took at most ${words(overall)}`,
  };
}
