import { expect, test } from 'vitest';
import { FairQueue } from './fair-queue';

/** A name such as `a1` is member 1 of company a. */
function queueOf(names, signals = {}) {
  const queue = new FairQueue();
  const order = [];
  const runs = names.map((name) =>
    queue.run(
      {
        asker: { companyId: name[0], id: name },
        signal: signals[name] ?? new AbortController().signal,
        onQueued() {},
      },
      async () => void order.push(name),
    ),
  );
  return { order, settled: Promise.allSettled(runs) };
}

test('companies take turns, and so do their members', async () => {
  const { order, settled } = queueOf(['a1', 'a1', 'a1', 'a2', 'b1', 'b1']);
  await settled;
  expect(order).toEqual(['a1', 'b1', 'a2', 'b1', 'a1', 'a1']);
});

test('someone who stops while waiting gives up their place', async () => {
  const stop = new AbortController();
  const { order, settled } = queueOf(['a1', 'a2', 'a3'], { a2: stop.signal });
  stop.abort();
  await settled;
  expect(order).toEqual(['a1', 'a3']);
});

test('one member cannot fill the queue', async () => {
  const results = await queueOf(['a1', 'a1', 'a1', 'a1', 'a1', 'a2']).settled;
  expect(results.map(({ reason }) => reason?.code)).toEqual([
    undefined,
    undefined,
    undefined,
    undefined,
    'busy',
    undefined,
  ]);
});
