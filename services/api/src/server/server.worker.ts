// One of several serving processes: see workers.ts.
import { Config } from '../config/config';
import { Listener } from './listener';
import { untilStopped } from './shutdown';
import { startApp } from './start-app';
import { welcome } from './welcome';
import type { FromWorker, Orders, ToWorker } from './workers';

const { settings, greets } = JSON.parse(process.env.HIRING_WORKER ?? '') as Orders;
// It holds the keys, and the programs that this one starts inherit the rest.
delete process.env.HIRING_WORKER;

await untilStopped(async (shutdown) => {
  const running = await startApp(new Config(settings));
  shutdown.add(running.close);
  const greeting = greets ? await welcome(running, settings) : '';
  const admitted = new Promise<boolean>((resolve) =>
    process.on('message', ({ type }: ToWorker) => type === 'listen' && resolve(true)),
  );
  process.send?.({ type: 'ready', greeting } satisfies FromWorker);
  if (!(await Promise.race([admitted, shutdown.asked]))) return;
  const listener = await Listener.open(settings, running.handler);
  shutdown.add(() => listener.close());
});
