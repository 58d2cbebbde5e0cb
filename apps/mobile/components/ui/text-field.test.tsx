import { useState } from 'react';
import { Commands } from 'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent';
import { act, openApp, screen, StandIn } from '@/testing/open-app';
import { Sheet } from './sheet';
import { TextField } from './text-field';

// The real one, which corrects the native text whenever it differs from `value`.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

const inSheet = (content) => (
  <Sheet title="Sheet" onClose={() => undefined}>
    {content}
  </Sheet>
);

/** The texts that are written over the native one after a keystroke. */
async function corrections(place, tidy = (text) => text) {
  const setText = jest
    .spyOn(Commands, 'setTextAndSelection')
    .mockReset()
    .mockImplementation(() => undefined);
  function Form() {
    const [name, setName] = useState('Me');
    return place(<TextField label="Name" value={name} onChange={(text) => setName(tidy(text))} />);
  }
  const server = new StandIn();
  await openApp(server, { as: server.admin, routes: { index: Form } });
  const input = await screen.findByLabelText('Name');
  await act(async () => input.props.onChange({ nativeEvent: { text: 'Mei', eventCount: 1 } }));
  expect(screen.getByLabelText('Name').props.text).toBe(tidy('Mei'));
  return setText.mock.calls.map(([, , text]) => text);
}

test.each([
  ['a sheet', inSheet],
  ['a sheet over another', (field) => inSheet(inSheet(field))],
])('a keystroke in %s is not undone', async (_, place) => {
  expect(await corrections(place)).toEqual([]);
});

test.each(['MEI', 'Me'])('a form can still turn what was typed into "%s"', async (text) => {
  expect(await corrections(inSheet, () => text)).toEqual([text]);
});
