import { isSafeLink } from '@hiring/shared/rich-text';
import type { ChainedCommands, Editor } from '@tiptap/core';
import { useEditorState } from '@tiptap/react';
import { useState, type ReactElement, type ReactNode } from 'react';

interface Tool {
  label: string;
  /** An SVG path on a 24-point square. */
  icon: string;
  mark: string;
  run: (chain: ChainedCommands) => ChainedCommands;
}

const TOOLS: Tool[] = [
  {
    label: 'Bold',
    mark: 'bold',
    icon: 'M7 5h6a3.5 3.5 0 0 1 0 7H7zM7 12h7a3.5 3.5 0 0 1 0 7H7z',
    run: (chain) => chain.toggleBold(),
  },
  {
    label: 'Italic',
    mark: 'italic',
    icon: 'M10 5h8M6 19h8M14 5l-4 14',
    run: (chain) => chain.toggleItalic(),
  },
  {
    label: 'Heading',
    mark: 'heading',
    icon: 'M6 5v14M18 5v14M6 12h12',
    run: (chain) => chain.toggleHeading({ level: 2 }),
  },
  {
    label: 'Bulleted list',
    mark: 'bulletList',
    icon: 'M9 6h11M9 12h11M9 18h11M4 6h.5M4 12h.5M4 18h.5',
    run: (chain) => chain.toggleBulletList(),
  },
  {
    label: 'Numbered list',
    mark: 'orderedList',
    icon: 'M11 6h9M11 12h9M11 18h9M4 5l1.5-1v6M4 15c0-2 3-2 3 0l-3 4h3',
    run: (chain) => chain.toggleOrderedList(),
  },
];
const LINK_ICON = 'M9 12h6M10 7H8a5 5 0 0 0 0 10h2M14 7h2a5 5 0 0 1 0 10h-2';
const UNDO_ICON = 'M9 5 4 10l5 5M4 10h10a5 5 0 0 1 0 10h-2';
const REDO_ICON = 'm15 5 5 5-5 5M20 10H10a5 5 0 0 0 0 10h2';

interface ToolButtonProps {
  label: string;
  icon: string;
  pressed?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function ToolButton({ label, icon, pressed, disabled, onPress }: ToolButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      aria-pressed={pressed}
      title={label}
      disabled={disabled}
      // Keeps the caret in the text, and the keyboard open.
      onMouseDown={(event) => event.preventDefault()}
      onClick={onPress}
    >
      <svg viewBox="0 0 24 24" aria-hidden="true">
        <path d={icon} />
      </svg>
    </button>
  );
}

/** People type `example.com` or `jobs@example.com`, without a scheme. */
function addressFrom(typed: string): string {
  if (/^[a-z]+:(?!\d)/i.test(typed)) return typed;
  return /^[^/]+@/.test(typed) ? `mailto:${typed}` : `https://${typed}`;
}

function LinkForm({ editor, onDone }: { editor: Editor; onDone: () => void }): ReactElement {
  const [typed, setTyped] = useState((editor.getAttributes('link').href as string | undefined) ?? '');
  const [refused, setRefused] = useState(false);

  function apply(): void {
    const text = typed.trim();
    const href = addressFrom(text);
    if (text && !isSafeLink(href)) return setRefused(true);
    const chain = editor.chain().focus().extendMarkRange('link');
    if (!text) chain.unsetLink().run();
    else if (editor.state.selection.empty && !editor.isActive('link'))
      chain.insertContent({ type: 'text', text, marks: [{ type: 'link', attrs: { href } }] }).run();
    else chain.setLink({ href }).run();
    onDone();
  }

  return (
    <form
      className="writing-tools writing-link"
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        apply();
      }}
    >
      <input
        autoFocus
        inputMode="url"
        autoCapitalize="none"
        aria-label="Link address"
        aria-invalid={refused}
        placeholder="Address, or empty for no link"
        value={typed}
        onChange={(event) => setTyped(event.target.value)}
      />
      <button type="submit">Apply</button>
      <ToolButton label="Cancel link" icon="M6 6l12 12M18 6 6 18" onPress={onDone} />
      {refused && <p role="alert">Enter a web or email address.</p>}
    </form>
  );
}

/** It sits under the text, so on a phone it rides just above the keyboard. */
export function EditorToolbar({ editor, children }: { editor: Editor; children?: ReactNode }): ReactElement {
  const [linking, setLinking] = useState(false);
  const state = useEditorState({
    editor,
    selector: () => ({
      active: TOOLS.map(({ mark }) => editor.isFocused && editor.isActive(mark)),
      link: editor.isActive('link'),
      undo: editor.can().undo(),
      redo: editor.can().redo(),
    }),
  });
  if (linking) return <LinkForm editor={editor} onDone={() => setLinking(false)} />;
  return (
    <div className="writing-tools" role="toolbar" aria-label="Formatting">
      {children}
      {TOOLS.map(({ label, icon, run }, index) => (
        <ToolButton
          key={label}
          label={label}
          icon={icon}
          pressed={state.active[index]}
          onPress={() => run(editor.chain().focus()).run()}
        />
      ))}
      <ToolButton label="Link" icon={LINK_ICON} pressed={state.link} onPress={() => setLinking(true)} />
      <ToolButton
        label="Undo typing"
        icon={UNDO_ICON}
        disabled={!state.undo}
        onPress={() => editor.chain().focus().undo().run()}
      />
      <ToolButton
        label="Redo typing"
        icon={REDO_ICON}
        disabled={!state.redo}
        onPress={() => editor.chain().focus().redo().run()}
      />
    </div>
  );
}
