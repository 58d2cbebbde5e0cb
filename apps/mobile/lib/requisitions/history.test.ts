import { foldDraftEdits } from './history';

const edit = (actorId, before, after, toStatus = 'draft') => ({
  kind: 'edit',
  toStatus,
  actorId,
  differences: [{ term: 'title', before, after }],
});

test("one person's run of draft edits reads as one, from the first value to the last", () => {
  const others = [edit('lee', 'A', 'B'), edit('lee', 'X', 'A', 'open')];
  expect(foldDraftEdits([edit('sam', 'C', 'D'), edit('sam', 'B', 'C'), ...others])).toEqual([
    edit('sam', 'B', 'D'),
    ...others,
  ]);
});
