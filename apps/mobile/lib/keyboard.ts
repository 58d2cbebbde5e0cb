import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function watch(changed: () => void): () => void {
  const shown = Keyboard.addListener('keyboardDidShow', changed);
  const hidden = Keyboard.addListener('keyboardDidHide', changed);
  return () => [shown, hidden].forEach((listener) => listener.remove());
}

/** How far down the screen the keyboard starts, while it is open. */
export function useKeyboardTop(): number | undefined {
  return useSyncExternalStore(watch, () => (Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined));
}

export function useKeyboardIsOpen(): boolean {
  return useKeyboardTop() !== undefined;
}
