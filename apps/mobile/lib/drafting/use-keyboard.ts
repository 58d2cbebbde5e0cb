import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

export function useKeyboardIsOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => setIsOpen(true));
    const hidden = Keyboard.addListener('keyboardDidHide', () => setIsOpen(false));
    return () => [shown, hidden].forEach((listener) => listener.remove());
  }, []);
  return isOpen;
}
