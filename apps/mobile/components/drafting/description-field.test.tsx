import { Refusal } from '@hiring/shared/api';
import { draftingApi, NO_COMPANY_TEXT } from '@hiring/shared/drafting';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState } from 'react';
import { streamDraft } from '@/lib/drafting/stream-draft';
import { act, fireEvent, openApp, screen, StandIn } from '@/testing/open-app';
import { DescriptionField } from './description-field';

jest.mock('@/lib/drafting/stream-draft', () => ({ streamDraft: jest.fn() }));
// The real editor needs a browser, where the browser tests drive it.
jest.mock('@/components/editor/text-editor', () => {
  const { TextInput } = jest.requireActual('react-native');
  return {
    TextEditor: ({ html, onChange }) => (
      <TextInput aria-label="Editor" value={html} onChangeText={onChange} />
    ),
  };
});

const DRAFT = '<p>Drafted words.</p>';
const OWN = '<p>My own words.</p>';
async function press(name) {
  const button = (await screen.findAllByRole('button', { name })).at(-1);
  await act(async () => fireEvent.press(button));
}
const editor = () => screen.getByLabelText('Editor');

async function openField(initial = '', facts = { title: 'Data Analyst' }) {
  const server = new StandIn().on(draftingApi.companyText, () => NO_COMPANY_TEXT);
  const saved = [];
  function Form() {
    const [value, setValue] = useState(initial);
    const onChange = (html) => {
      saved.push(html);
      setValue(html);
    };
    return <DescriptionField value={value} onChange={onChange} facts={facts} onCriteria={() => undefined} />;
  }
  await openApp(server, { as: server.recruiter, routes: { index: Form } });
  return saved;
}

async function drafted() {
  await press('Draft with AI');
  await screen.findByText('AI draft · not saved');
}

beforeEach(() => streamDraft.mockReset().mockResolvedValue({ html: DRAFT, findings: [] }));

test("an untouched draft reaches neither the form nor the device's storage", async () => {
  const saved = await openField();
  await drafted();
  expect(editor().props.value).toBe(DRAFT);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'Drafted',
  );
  await press('Back to the form');
  expect(saved).toEqual([]);
});

test('editing a draft makes it the description', async () => {
  const saved = await openField();
  await drafted();
  fireEvent.changeText(editor(), '<p>Drafted words, mended.</p>');
  expect(saved).toEqual(['<p>Drafted words, mended.</p>']);
  expect(screen.queryByText('AI draft · not saved')).toBeNull();
});

test('existing text is replaced only when asked, even by an edited draft, and that can be undone', async () => {
  const saved = await openField(OWN);
  await press('Edit description');
  await drafted();
  fireEvent.changeText(editor(), '<p>Edited.</p>');
  expect(saved).toEqual([]);
  await press('Replace my text');
  await press('Undo');
  expect(saved).toEqual(['<p>Edited.</p>', OWN]);
  await press('Back to the form');
  expect(await screen.findByText('Discard your changes to this draft?')).toBeTruthy();
});

test('with no model, the fallback shows, and an outline is never called AI', async () => {
  streamDraft.mockRejectedValue(new Refusal(503, 'draft_unavailable', '', { reason: 'not_set_up' }));
  const saved = await openField();
  await press('Draft with AI');
  await screen.findByText('Draft unavailable, write manually');
  expect(screen.getByText('An admin can set up AI drafting in Settings.')).toBeTruthy();
  await press('Start from an outline');
  await screen.findByText('Outline · not saved');
  await press('Use this outline');
  expect(saved).toEqual([expect.stringContaining('Join Example Works as our next Data Analyst')]);
});

test('a draft needs a title', async () => {
  await openField('', { title: ' ' });
  await press('Draft with AI');
  expect(screen.getByText('Enter the job’s title first.')).toBeTruthy();
  expect(streamDraft).not.toHaveBeenCalled();
});

test('the form says when the request has moved away from the description', async () => {
  await openField('<p>The role is based in Berlin.</p>', { title: 'Data Analyst', location: 'Lisbon' });
  expect(await screen.findByText('The description disagrees with the request in 1 place.')).toBeTruthy();
});
