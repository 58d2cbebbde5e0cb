'use dom';

import type { TemplateField } from '@hiring/shared/letters';
import type { Editor } from '@tiptap/core';
import { useState, type ReactElement } from 'react';
import { EditorCore, type EditorProps } from '../../editor/editor-core';
import { letterCss } from './letter-css';
import { letterNodes } from './letter-nodes';
import { LetterTools } from './letter-tools';

/** `fields` is read once, when the editor opens. */
export default function LetterEditorDom({
  fields,
  ...props
}: EditorProps & { fields: TemplateField[] }): ReactElement {
  const [extensions] = useState(() => letterNodes(fields));
  const [editor, setEditor] = useState<Editor>();
  return (
    <EditorCore
      {...props}
      extensions={extensions}
      onEditor={setEditor}
      css={letterCss(props.colors)}
      tools={editor && <LetterTools editor={editor} fields={fields} />}
    />
  );
}
