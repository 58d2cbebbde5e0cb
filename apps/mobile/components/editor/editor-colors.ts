import { useMemo } from 'react';
import { useColors } from '@/lib/theme';
import type { EditorColors } from './editor-css';

export function useEditorColors(): EditorColors {
  const colors = useColors();
  return useMemo(() => ({ ...colors, outline: colors.line }), [colors]);
}

/** For a `'use dom'` editor's web view, which fills its parent and scrolls inside. */
export const EDITOR_DOM = {
  style: { flex: 1, backgroundColor: 'transparent' },
  scrollEnabled: false,
  hideKeyboardAccessoryView: true,
  keyboardDisplayRequiresUserAction: false,
};
