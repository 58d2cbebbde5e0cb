import fs from 'node:fs';

/** What Linux tells of a process. Other systems tell nothing. */
function statusOf(pid: number): string | undefined {
  try {
    return fs.readFileSync(`/proc/${pid}/stat`, 'utf8');
  } catch {
    return undefined;
  }
}

/** Whether the id is taken, even by a process that is dead and not yet collected. */
export function exists(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** In a container without an init process, a killed orphan is never collected. */
export function isAlive(pid: number): boolean {
  return exists(pid) && !statusOf(pid)?.includes(') Z ');
}

function worksOutside(pid: number, folder: string): boolean {
  try {
    const [own, given] = [fs.statSync(`/proc/${pid}/cwd`), fs.statSync(folder)];
    return own.dev !== given.dev || own.ino !== given.ino;
  } catch {
    // A container may hide this even from its root.
    return false;
  }
}

/** After a power cut, any program may have the id that a cluster's server had. */
export function servesCluster(pid: number, folder: string): boolean {
  if (!isAlive(pid)) return false;
  const status = statusOf(pid);
  return !status || (/\(post(gres|master)\)/.test(status) && !worksOutside(pid, folder));
}

/** Names the processes that can see each other: those of one container, since one boot. */
export function processSpace(): string {
  try {
    const boot = fs.readFileSync('/proc/sys/kernel/random/boot_id', 'utf8').trim();
    return `${boot}-${fs.statSync('/proc/self/ns/pid').ino}`;
  } catch {
    return process.platform;
  }
}
