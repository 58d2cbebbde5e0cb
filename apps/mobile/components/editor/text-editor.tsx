import type { ReactElement } from 'react';
import { TextEditorDom } from '@/components/shell/on-demand';
import { Card, useIsCovered } from '@/components/ui';
import { EDITOR_DOM, useEditorColors } from './editor-colors';
import type { EditorProps } from './editor-core';

/** The rich-text editor in a card that fills its parent. */
export function TextEditor(props: Omit<EditorProps, 'colors' | 'covered' | 'dom'>): ReactElement {
  const colors = useEditorColors();
  const covered = useIsCovered();
  return (
    <Card style={{ flex: 1, minHeight: 140, padding: 0, overflow: 'hidden' }}>
      <TextEditorDom {...props} colors={colors} covered={covered} dom={EDITOR_DOM} />
    </Card>
  );
}
