import type { EditorColors } from '../../editor/editor-css';

export function letterCss({ card, field, outline, title, quiet, action, bad }: EditorColors): string {
  const strong = 'font-family: JakartaBold, system-ui, sans-serif';
  return `
.letter-chip { padding: 1px 8px; border-radius: 10px; background: ${action}1f; color: ${action}; font-size: 14px; white-space: nowrap; }
.writing section .letter-chip { background: ${card}; }
.writing .tiptap section { margin: 0 0 8px; padding: 8px 12px 1px; border-left: 3px solid ${action}; border-radius: 4px 10px 10px 4px; background: ${field}; }
.letter-rule { color: ${quiet}; font-size: 12px; ${strong}; user-select: none; }
.letter-terms { margin: 0 0 12px; padding: 16px; border: 1px dashed ${quiet}; border-radius: 10px; color: ${quiet}; font-size: 14px; text-align: center; }
.writing .stray { color: ${bad}; }
.writing .ProseMirror-selectednode { outline: 2px solid ${action}; }
.writing-tools button.letter-tool { padding: 0 10px; color: ${action}; font-size: 14px; ${strong}; }
.letter-picker { position: absolute; inset: 0; z-index: 1; display: flex; flex-direction: column; background: ${card}; }
.letter-picker header { display: flex; align-items: center; justify-content: space-between; padding: 4px 6px 4px 16px; border-bottom: 1px solid ${outline}; color: ${title}; ${strong}; }
.letter-picker > div { overflow-y: auto; padding: 0 16px 16px; }
.letter-picker h4 { margin: 16px 0 8px; color: ${quiet}; font-size: 12px; letter-spacing: 0.08em; text-transform: uppercase; ${strong}; font-weight: 400; }
.letter-picker ul { display: flex; flex-wrap: wrap; gap: 8px; margin: 0; padding: 0; list-style: none; }
.writing-tools .letter-picker li button { height: auto; min-height: 44px; padding: 4px 14px; border: 1px solid ${outline}; border-radius: 22px; background: ${field}; font-size: 14px; text-align: start; }
`;
}
