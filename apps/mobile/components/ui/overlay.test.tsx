import { useState } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { confirm } from '@/lib/confirm';
import { fireEvent, openApp, screen, StandIn } from '@/testing/open-app';
import { Button } from './button';
import { Sheet } from './sheet';

const button = (name) => screen.queryByRole('button', { name });
const reachable = () => ['Open', 'Ask', 'Yes'].filter(button);

async function openSheet(content) {
  function Opener() {
    const [open, setOpen] = useState(false);
    return (
      <>
        <Button label="Open" onPress={() => setOpen(true)} />
        {open && (
          <Sheet title="Sheet" onClose={() => setOpen(false)}>
            {content}
          </Sheet>
        )}
      </>
    );
  }
  const server = new StandIn();
  await openApp(server, { as: server.admin, routes: { index: Opener } });
  fireEvent.press(await screen.findByText('Open'));
}

test('a screen reader reaches only what lies on top', async () => {
  await openSheet(<Button label="Ask" onPress={() => void confirm({ title: 'Sure?', yes: 'Yes' })} />);
  expect(reachable()).toEqual(['Ask']);
  fireEvent.press(button('Ask'));
  expect(reachable()).toEqual(['Yes']);
  fireEvent.press(button('Yes'));
  expect(reachable()).toEqual(['Ask']);
  fireEvent.press(button('Close'));
  expect(reachable()).toEqual(['Open']);
});

test("the keyboard is put away before a sheet's own field appears", async () => {
  const events = [];
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => events.push('dismissed'));
  await openSheet(<TextInput autoFocus ref={() => void events.push('field')} />);
  expect(events).toEqual(['dismissed', 'field']);
});
