/** The theme's colours, handed over because a web view cannot read the app's context. */
export type EditorColors = Record<
  'card' | 'field' | 'outline' | 'title' | 'body' | 'quiet' | 'action' | 'waiting' | 'bad',
  string
>;

export function editorCss({
  card,
  field,
  outline,
  title,
  body,
  quiet,
  action,
  waiting,
  bad,
}: EditorColors): string {
  return `
.writing { position: absolute; inset: 0; display: flex; flex-direction: column; background: ${card}; color: ${body};
  font: 16px/1.5 JakartaRegular, system-ui, sans-serif; }
.writing-page { flex: 1; min-height: 0; overflow-y: auto; display: flex; flex-direction: column; }
.writing .tiptap { flex: 1 0 auto; padding: 16px; outline: none; overflow-wrap: anywhere; caret-color: ${action}; }
.writing .tiptap > :first-child { margin-top: 0; }
.writing .tiptap p { margin: 0 0 8px; }
.writing .tiptap li p { margin: 0 0 4px; }
.writing .tiptap :is(h2, h3, strong) { color: ${title}; font-family: JakartaBold, system-ui, sans-serif; font-synthesis-weight: none; }
.writing .tiptap h2 { font-size: 17px; margin: 16px 0 4px; }
.writing .tiptap h3 { font-size: 16px; margin: 12px 0 4px; }
.writing .tiptap :is(ul, ol) { margin: 0 0 8px; padding-inline-start: 24px; }
.writing .tiptap a { color: ${action}; }
.writing mark { color: inherit; background: ${waiting}26; border-bottom: 2px solid ${waiting}; }
.writing mark.severe { background: ${bad}26; border-color: ${bad}; }
.writing .is-editor-empty:first-child::before { content: attr(data-placeholder); color: ${quiet}; float: left; height: 0; pointer-events: none; }
.writing-tools { display: flex; flex: none; align-items: center; overflow-x: auto; margin: 0; padding: 2px; border-top: 1px solid ${outline}; }
.writing-tools button { flex: none; min-width: 44px; height: 44px; display: grid; place-items: center; border: 0; border-radius: 10px;
  background: none; color: ${title}; font: inherit; cursor: pointer; }
.writing-tools button:is(:active, [aria-pressed='true']) { background: ${action}26; color: ${action}; }
/* On the narrowest phones the standard tools share the width. A longer bar scrolls. */
.writing-tools:not(:has(> :nth-child(9))) > button:has(svg) { flex: 0 1 44px; min-width: 38px; padding: 0; }
.writing-tools button:disabled { opacity: 0.35; cursor: default; }
.writing-tools svg { width: 20px; height: 20px; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.writing-link { flex-wrap: wrap; gap: 4px; padding: 4px 8px; }
.writing-link input { flex: 1; width: 0; height: 40px; padding: 0 12px; border: 1px solid ${outline}; border-radius: 10px; background: ${field}; color: ${title}; font: inherit; }
.writing-link p { flex-basis: 100%; margin: 0 4px; color: ${bad}; font-size: 13px; }
`;
}
