// Runs in a browser: the page itself on the web, a web view on phones. Import it only from a 'use dom' file.
import type { Editor, Extensions } from '@tiptap/core';
import { Placeholder } from '@tiptap/extensions';
import { EditorState } from '@tiptap/pm/state';
import { EditorContent, useEditor } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { isSafeLink } from '@hiring/shared/rich-text';
import type { DOMProps } from 'expo/dom';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { cleanPastedHtml } from './clean-paste';
import { editorCss, type EditorColors } from './editor-css';
import { EditorToolbar } from './editor-toolbar';
import { Highlights, showHighlights, type Highlight } from './highlights';

/** All of it crosses to the web view as JSON. */
export interface EditorProps {
  html: string;
  /** `html` is loaded again only when this changes, so a late echo of `onChange` never undoes typing. */
  revision: number;
  /** Called for the person's own edits only, never for loading. */
  onChange: (html: string) => void | Promise<void>;
  label: string;
  placeholder?: string;
  colors: EditorColors;
  highlights?: Highlight[];
  /** A sheet lies over the editor. */
  covered: boolean;
  dom?: DOMProps;
}

interface CoreProps extends EditorProps {
  extensions?: Extensions;
  onEditor?: (editor: Editor) => void;
  /** Further toolbar buttons. */
  tools?: ReactNode;
  css?: string;
}

/** Only what the server's allow-list keeps. */
const BASICS = StarterKit.configure({
  heading: { levels: [2, 3] },
  link: {
    openOnClick: false,
    defaultProtocol: 'https',
    isAllowedUri: (url) => isSafeLink(url) || !url.includes(':'),
  },
  blockquote: false,
  code: false,
  codeBlock: false,
  horizontalRule: false,
  strike: false,
  underline: false,
  // It would add a paragraph on focus, which counts as an edit.
  trailingNode: false,
});

export function EditorCore(props: CoreProps): ReactElement {
  const {
    html,
    revision,
    label,
    placeholder,
    colors,
    highlights,
    covered,
    extensions = [],
    onEditor,
    tools,
    css,
  } = props;
  const [fixed] = useState(() => ({
    extensions: [BASICS, Highlights, Placeholder.configure({ placeholder }), ...extensions],
    content: html,
    editorProps: {
      attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': label, dir: 'auto' },
      transformPastedHTML: cleanPastedHtml,
    },
  }));
  const editor = useEditor({
    ...fixed,
    onUpdate: ({ editor: changed }) => void props.onChange(changed.isEmpty ? '' : changed.getHTML()),
  });

  const loaded = useRef(revision);
  useEffect(() => {
    if (loaded.current === revision) return;
    loaded.current = revision;
    editor.commands.setContent(html, { emitUpdate: false });
    // A new history, or Undo would bring back a discarded proposal as if it had been typed.
    const { doc, plugins } = editor.state;
    editor.view.updateState(EditorState.create({ doc, plugins }));
  }, [editor, html, revision]);
  useEffect(() => showHighlights(editor, highlights ?? []), [editor, highlights, revision]);
  useEffect(() => void onEditor?.(editor), [editor, onEditor]);
  // `Keyboard.dismiss` does not reach into a web view.
  useEffect(() => {
    if (covered) (document.activeElement as HTMLElement | null)?.blur();
  }, [covered]);

  return (
    <div className="writing">
      <style>{editorCss(colors) + (css ?? '')}</style>
      <EditorContent editor={editor} className="writing-page" />
      <EditorToolbar editor={editor}>{tools}</EditorToolbar>
    </div>
  );
}
