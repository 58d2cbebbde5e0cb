import { Extension, type Editor } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin, PluginKey } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';

/** Words to mark. They are found by the text before them, since positions shift as the person types. */
export interface Highlight {
  lead: string;
  quote: string;
  reason: string;
  severe: boolean;
}

const key = new PluginKey<DecorationSet>('highlights');

function decorate(doc: Node, highlights: Highlight[]): DecorationSet {
  const marks: Decoration[] = [];
  doc.descendants((node, position) => {
    if (!node.isTextblock) return true;
    const text = node.textBetween(0, node.content.size, undefined, '\n');
    for (const { lead, quote, reason, severe } of highlights) {
      const index = text.indexOf(lead + quote);
      if (index < 0 || (!lead && text.slice(0, index).trim())) continue;
      const from = position + 1 + index + lead.length;
      marks.push(
        Decoration.inline(from, from + quote.length, {
          nodeName: 'mark',
          class: severe ? 'severe' : '',
          title: reason,
        }),
      );
    }
    return false;
  });
  return DecorationSet.create(doc, marks);
}

/** Decorations only: they never enter the saved text. */
export const Highlights = Extension.create({
  name: 'highlights',
  addProseMirrorPlugins: () => [
    new Plugin<DecorationSet>({
      key,
      state: {
        init: () => DecorationSet.empty,
        apply(change, marks) {
          const next = change.getMeta(key) as Highlight[] | undefined;
          return next ? decorate(change.doc, next) : marks.map(change.mapping, change.doc);
        },
      },
      props: { decorations: (state) => key.getState(state) },
    }),
  ],
});

export function showHighlights(editor: Editor, highlights: Highlight[]): void {
  if (!editor.isDestroyed) editor.view.dispatch(editor.state.tr.setMeta(key, highlights));
}
