import { lazy, Suspense, type ReactElement } from 'react';
import { Card, Spinner } from '@/components/ui';
import { EDITOR_DOM, useEditorColors } from './editor-colors';
import type { EditorProps } from './editor-core';

// Tiptap is large, and most visits never edit rich text.
const TextEditorDom = lazy(() => import('./text-editor.dom'));

/** The rich-text editor in a card that fills its parent. */
export function TextEditor(props: Omit<EditorProps, 'colors' | 'dom'>): ReactElement {
  const colors = useEditorColors();
  return (
    <Card style={{ flex: 1, minHeight: 140, padding: 0, overflow: 'hidden' }}>
      <Suspense fallback={<Spinner />}>
        <TextEditorDom {...props} colors={colors} dom={EDITOR_DOM} />
      </Suspense>
    </Card>
  );
}
