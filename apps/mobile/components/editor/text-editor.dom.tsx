'use dom';

import type { ReactElement } from 'react';
import { EditorCore, type EditorProps } from './editor-core';

export default function TextEditorDom(props: EditorProps): ReactElement {
  return <EditorCore {...props} />;
}
