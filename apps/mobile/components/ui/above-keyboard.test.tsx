import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { AboveKeyboard } from './above-keyboard';

const keyboard = (event, screenY, height) =>
  act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY, height } }));
const show = () => keyboard('keyboardDidShow', 500, 252);
// Android gives a closed keyboard's top as the height between the system bars.
const hide = () => keyboard('keyboardDidHide', 728, 0);

async function open() {
  render(<AboveKeyboard />);
  const event = { persist: () => undefined, nativeEvent: { layout: { y: 0, height: 800 } } };
  await act(async () => fireEvent(screen.root, 'layout', event));
}

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  if (Keyboard.isVisible()) await hide();
});

test('on Android a closed keyboard leaves no gap', async () => {
  await open();
  await show();
  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
  await hide();
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});

test('on Android it clears a keyboard that was open before it', async () => {
  await show();
  await open();
  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});
