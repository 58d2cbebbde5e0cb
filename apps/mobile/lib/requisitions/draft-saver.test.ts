import { conflict } from '@hiring/shared/api';
import { blankTerms } from '@hiring/shared/requisitions';
import { DraftSaver } from './draft-saver';

function setUp({ saved = true, yielded = [] } = {}) {
  const terms = { ...blankTerms('EUR'), title: saved ? 'Analyst' : '' };
  const server = { record: { ...terms, id: 'r1', version: 1 }, writes: [] };
  const api = {
    async call({ method }, { body: { version, ...edit } = {} }) {
      if (method === 'GET') return server.record;
      if (method === 'PATCH' && version !== server.record.version) throw conflict('stale_version', 'Stale');
      server.writes.push(method);
      edit.title &&= edit.title.trim();
      return (server.record = { ...server.record, ...edit, version: server.record.version + 1 });
    },
  };
  const typed = { ...terms };
  const form = {
    read: () => ({ ...typed }),
    write: (edit) => Object.assign(typed, edit),
    onClash: jest.fn(async () => yielded),
  };
  const saver = new DraftSaver(api, form, { id: saved ? 'r1' : undefined, version: 1, terms });
  return { server, typed, form, saver };
}

test('a new request is created once, and only when it has a title', async () => {
  const { server, typed, saver } = setUp({ saved: false });
  typed.location = 'Berlin';
  await saver.save();
  expect(server.writes).toEqual([]);
  typed.title = 'Analyst';
  await Promise.all([saver.save(), saver.save()]);
  expect(server.writes).toEqual(['POST']);
  expect(saver.isDirty).toBe(false);
});

test('a half-typed pay range does not hold back the rest', async () => {
  const { server, typed, saver } = setUp();
  Object.assign(typed, { salaryMin: 60_000, salaryMax: 7, location: 'Berlin' });
  await saver.save();
  expect(server.record).toMatchObject({ location: 'Berlin', salaryMin: null, salaryMax: null });
  expect(saver.isDirty).toBe(true);
});

test("someone else's edit of another field is joined without a question", async () => {
  const { server, typed, form, saver } = setUp();
  server.record = { ...server.record, location: 'Lisbon', version: 2 };
  typed.headcount = 3;
  await saver.save();
  expect(form.onClash).not.toHaveBeenCalled();
  expect([server.record, typed]).toMatchObject([
    { location: 'Lisbon', headcount: 3 },
    { location: 'Lisbon' },
  ]);
});

test('where both changed a field, the person chooses', async () => {
  const { server, typed, form, saver } = setUp({ yielded: ['title'] });
  server.record = { ...server.record, title: 'Theirs', headcount: 2, version: 2 };
  Object.assign(typed, { title: 'Mine', headcount: 3 });
  await saver.save();
  expect(form.onClash.mock.calls[0][0].names).toEqual(['title', 'headcount']);
  expect([server.record, typed]).toMatchObject([{ title: 'Theirs', headcount: 3 }, { title: 'Theirs' }]);
});

test("text that the server tidied is not taken for someone else's edit", async () => {
  const { server, typed, form, saver } = setUp();
  typed.title = 'Data ';
  await saver.save();
  server.record = { ...server.record, headcount: 2, version: 3 };
  typed.title = 'Data Analyst';
  await saver.save();
  expect(form.onClash).not.toHaveBeenCalled();
  expect(server.record).toMatchObject({ title: 'Data Analyst', headcount: 2 });
});
