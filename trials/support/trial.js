// What the fault trials share: a server to try, steps to undo, and a report that lists every fault.
import { startProduct } from '../../services/api/testing/installed.js';

const undoing = [];
const faults = new Set();

export const undo = (step) => void undoing.unshift(step);

export function fault(text) {
  if (!faults.has(text)) console.log(`FAULT ${text}`);
  faults.add(text);
}

export async function serverWith(settings) {
  const guard = new URL('only-loopback.js', import.meta.url);
  const server = await startProduct({ NODE_OPTIONS: `--import=${guard}`, ...settings });
  undo(server.stop);
  return server;
}

/** `ONLY=PATTERN` narrows a trial to the checks whose names match. */
export const isChosen = (name) => new RegExp(process.env.ONLY ?? '').test(name);

/** Runs one named check. A failed one is a fault, and the trial goes on. */
export async function check(name, work) {
  if (!isChosen(name)) return;
  const started = Date.now();
  try {
    const remark = await work();
    console.log(`ok    ${name} (${((Date.now() - started) / 1000).toFixed(1)} s) ${remark ?? ''}`);
  } catch (error) {
    fault(`${name}: ${error.message}`);
  }
}

/** Runs a trial, which returns its summary, and then undoes what it started. */
export async function trial(work) {
  const cleanUp = async () => {
    for (const step of undoing.splice(0)) await step();
  };
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => cleanUp().then(() => process.exit(1)));
  const summary = await work().finally(cleanUp);
  console.log(`${summary} Faults: ${faults.size}.`);
  process.exit(faults.size ? 1 : 0);
}
