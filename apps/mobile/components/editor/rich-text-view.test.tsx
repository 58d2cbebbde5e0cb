import { Linking } from 'react-native';
import { fireEvent, openApp, screen, StandIn } from '@/testing/open-app';
import { RichTextView } from './rich-text-view';

test('a link that no app opens says so', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  const server = new StandIn();
  const index = () => <RichTextView html='<p><a href="mailto:jobs@example.com">Write to us</a></p>' />;
  await openApp(server, { as: server.admin, routes: { index } });
  fireEvent.press(await screen.findByText('Write to us'));
  expect(await screen.findByText('This device has no app for that.')).toBeOnTheScreen();
});
