import { conflict, Refusal, UNREACHABLE } from '@hiring/shared/api';
import { queueNote, readNotes, replayNotes, requeueNote, useNoteQueue } from './note-queue';

let members = 0;

/** A member with notes written in this order, and a server that fails as `trouble` says. */
async function memberWith(...bodies) {
  const memberId = `member-${++members}`;
  for (const body of bodies) {
    await queueNote({
      id: body,
      body,
      memberId,
      candidateId: 'mei',
      candidateName: 'Mei',
      applicationId: null,
    });
  }
  const received = [];
  const replay = (trouble = {}) =>
    replayNotes({
      memberId,
      onSent: async () => undefined,
      api: {
        async call(_, { body }) {
          if (trouble[body.id]) throw trouble[body.id];
          received.push(body.id);
        },
      },
    });
  const kept = async () => (await readNotes(memberId)).map(({ body, refusal }) => [body, refusal]);
  return { memberId, received, replay, kept };
}

test('notes outlive a restart, and replays that overlap send each once, in order', async () => {
  const { received, replay, kept } = await memberWith('c', 'a', 'b');
  useNoteQueue.setState({ notes: [] });
  await Promise.all([replay(), replay()]);
  expect(received).toEqual(['c', 'a', 'b']);
  expect(await kept()).toEqual([]);
});

test.each([
  ['no connection', new Refusal(UNREACHABLE, 'unreachable', 'No answer.')],
  ['an expired session', new Refusal(401, 'signed_out', 'Sign in again.')],
  ['a suspended company', new Refusal(403, 'no_access', 'Suspended.', { reason: 'company_suspended' })],
  ['a failing server', new Refusal(503, 'unavailable', 'Try again.')],
])('%s holds a note back, and those after it', async (_, error) => {
  const { received, replay } = await memberWith('a', 'b', 'c');
  await replay({ b: error });
  expect(received).toEqual(['a']);
  await replay();
  expect(received).toEqual(['a', 'b', 'c']);
});

test('a refused note is kept with the reason until its author sends it again, and holds nothing up', async () => {
  const { memberId, received, replay, kept } = await memberWith('a', 'b');
  await replay({ a: conflict('candidate_erased', 'The data has been deleted.') });
  await replay();
  expect(received).toEqual(['b']);
  expect(await kept()).toEqual([['a', 'The data has been deleted.']]);

  await requeueNote((await readNotes(memberId))[0]);
  await replay();
  expect(received).toEqual(['b', 'a']);
});

test("one member never sends another's notes", async () => {
  const first = await memberWith('private');
  const second = await memberWith('mine');
  await second.replay();
  expect(second.received).toEqual(['mine']);
  expect(await first.kept()).toEqual([['private', undefined]]);
});
