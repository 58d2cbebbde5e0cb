import { clauseRules, STANDARD_FIELDS, type TemplateField } from '@hiring/shared/letters';
import type { Editor } from '@tiptap/core';
import { useState, type ReactElement } from 'react';
import { ToolButton } from '../../editor/editor-toolbar';

interface Choice {
  group: string;
  label: string;
  apply: () => void;
}

const GROUPS: Record<string, string> = {
  candidate: 'Candidate',
  job: 'Job',
  pay: 'Pay',
  date: 'Dates',
  company: 'Company',
};
const OWN = "This template's fields";

function fieldChoices(editor: Editor, fields: TemplateField[]): Choice[] {
  const insert =
    (type: string, attrs = {}) =>
    () =>
      void editor.chain().focus().insertContent({ type, attrs }).run();
  const hasTable = editor.getHTML().includes('<div data-terms');
  return [
    ...fields.map(({ key, label }) => ({ group: OWN, label, apply: insert('field', { key }) })),
    ...Object.entries(STANDARD_FIELDS).map(([key, label]) => ({
      group: GROUPS[key.split('.')[0] ?? ''] ?? '',
      label,
      apply: insert('field', { key }),
    })),
    ...(hasTable ? [] : [{ group: 'Table', label: 'Table of terms', apply: insert('terms') }]),
  ];
}

function clauseChoices(editor: Editor, fields: TemplateField[]): Choice[] {
  const isInside = editor.isActive('clause');
  const { $from, $to } = editor.state.selection;
  const set = (rule: string) => (): void => {
    const chain = editor.chain().focus();
    if (isInside) return void chain.updateAttributes('clause', { rule }).run();
    // A list item cannot start with a clause, so the whole list goes inside one.
    const range = $from.blockRange($to, ({ type }) => type.name === 'doc');
    const type = editor.schema.nodes.clause;
    if (range && type) chain.command(({ tr }) => Boolean(tr.wrap(range, [{ type, attrs: { rule } }]))).run();
  };
  const unwrap = (): void => {
    let depth = $from.depth;
    while (depth > 0 && $from.node(depth).type.name !== 'clause') depth--;
    const [start, clause] =
      depth > 0 ? [$from.before(depth), $from.node(depth)] : [$from.pos, $from.nodeAfter];
    if (clause)
      editor
        .chain()
        .focus()
        .command(({ tr }) => Boolean(tr.replaceWith(start, start + clause.nodeSize, clause.content)))
        .run();
  };
  const groupOf = (rule: string): string =>
    rule.startsWith('type:') ? 'Employment type' : rule.includes('.') ? 'Job and company' : OWN;
  return [
    ...(isInside ? [{ group: 'No condition', label: 'Always show it', apply: unwrap }] : []),
    ...[...clauseRules(fields)].map(([rule, label]) => ({ group: groupOf(rule), label, apply: set(rule) })),
  ];
}

function Picker({
  title,
  choices,
  onClose,
}: {
  title: string;
  choices: Choice[];
  onClose: () => void;
}): ReactElement {
  const groups = [...new Set(choices.map(({ group }) => group))];
  return (
    <div className="letter-picker" role="group" aria-label={title}>
      <header>
        {title}
        <ToolButton label="Back to the text" icon="M6 6l12 12M18 6 6 18" onPress={onClose} />
      </header>
      <div>
        {groups.map((name) => (
          <div key={name}>
            <h4>{name}</h4>
            <ul>
              {choices
                .filter(({ group }) => group === name)
                .map((choice) => (
                  <li key={choice.label}>
                    <button
                      type="button"
                      autoFocus={choice === choices[0]}
                      onClick={() => {
                        onClose();
                        choice.apply();
                      }}
                    >
                      {choice.label}
                    </button>
                  </li>
                ))}
            </ul>
          </div>
        ))}
      </div>
    </div>
  );
}

const PICKERS = [
  { name: 'Field', title: 'Insert a field', choicesOf: fieldChoices },
  { name: 'Clause', title: 'When should this paragraph appear?', choicesOf: clauseChoices },
];

export function LetterTools({ editor, fields }: { editor: Editor; fields: TemplateField[] }): ReactElement {
  const [open, setOpen] = useState<{ title: string; choices: Choice[] }>();
  return (
    <>
      {PICKERS.map(({ name, title, choicesOf }) => (
        <button
          key={name}
          type="button"
          className="letter-tool"
          onClick={() => setOpen({ title, choices: choicesOf(editor, fields) })}
        >
          {name}
        </button>
      ))}
      {open && <Picker {...open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
