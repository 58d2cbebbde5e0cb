// A template is rich text with three more elements, and no code:
//   <span data-field="KEY"></span>       a field's value
//   <section data-when="RULE">…</section> a clause, kept when its rule holds
//   <div data-terms></div>               the table of terms
import { Parser } from 'htmlparser2';
import { escapeHtml } from '../format';
import { plainText } from '../rich-text';
import { EMPLOYMENT_LABELS, EMPLOYMENT_TYPES } from '../terms';
import { fieldLabels, STANDARD_FIELDS, type StandardKey, type TemplateField } from './fields';

export const chip = (key: string): string => `<span data-field="${key}"></span>`;
export const clause = (rule: string, html: string): string =>
  `<section data-when="${rule}">${html}</section>`;
export const TERMS_TABLE = '<div data-terms></div>';

const MAY_BE_EMPTY: StandardKey[] = ['job.manager', 'job.department', 'job.location', 'company.address'];

/** Every rule that a clause of this template can have, with its wording. */
export function clauseRules(fields: Pick<TemplateField, 'key' | 'label' | 'type'>[]): Map<string, string> {
  const optional = MAY_BE_EMPTY.map((key) => ({ key, label: STANDARD_FIELDS[key], type: 'text' }));
  const bothWays = ({
    key,
    label,
    type,
  }: (typeof optional)[number] | (typeof fields)[number]): [string, string][] => [
    [`set:${key}`, `Only if ${label} is ${type === 'yes_no' ? 'yes' : 'set'}`],
    [`unset:${key}`, `Only if ${label} is ${type === 'yes_no' ? 'no' : 'not set'}`],
  ];
  return new Map([
    ...fields.flatMap(bothWays),
    ...EMPLOYMENT_TYPES.map((type): [string, string] => [
      `type:${type}`,
      `Only for ${EMPLOYMENT_LABELS[type].toLowerCase()} jobs`,
    ]),
    ...optional.flatMap(bothWays),
  ]);
}

export interface Expansion {
  valueOf: (key: string) => string;
  holds: (rule: string) => boolean;
}

/** The text as plain rich text, cut in parts wherever a table of terms stands. Values stay text. */
export function expand(html: string, { valueOf, holds }: Expansion): string[] {
  const parts: string[] = [];
  const open: { hides: boolean; closing: string }[] = [];
  let part = '';
  const isHidden = (): boolean => open.at(-1)?.hides ?? false;

  new Parser({
    onopentag(tag, { 'data-field': key, 'data-when': rule, 'data-terms': terms, href }) {
      if (isHidden() || (rule !== undefined && !holds(rule))) open.push({ hides: true, closing: '' });
      else if (key !== undefined) {
        part += escapeHtml(valueOf(key));
        open.push({ hides: true, closing: '' });
      } else if (terms !== undefined) {
        parts.push(part);
        part = '';
        open.push({ hides: true, closing: '' });
      } else {
        const name = tag === 'section' ? 'div' : tag;
        part += href ? `<${name} href="${escapeHtml(href)}">` : `<${name}>`;
        open.push({ hides: false, closing: tag === 'br' ? '' : `</${name}>` });
      }
    },
    ontext(text) {
      if (!isHidden()) part += escapeHtml(text);
    },
    onclosetag() {
      part += open.pop()?.closing ?? '';
    },
  }).end(html);
  return [...parts, part];
}

/** What the text refers to, in all of its clauses. */
function usesOf(html: string): { keys: Set<string>; rules: Set<string>; parts: string[] } {
  const [keys, rules] = [new Set<string>(), new Set<string>()];
  const parts = expand(html, {
    valueOf: (key) => (keys.add(key), '…'),
    holds: (rule) => Boolean(rules.add(rule)),
  });
  return { keys, rules, parts };
}

export function usesField(html: string, key: string): boolean {
  const { keys, rules } = usesOf(html);
  return keys.has(key) || rules.has(`set:${key}`) || rules.has(`unset:${key}`);
}

/** As other tools write a merge field, in text that was pasted from them. */
const TYPED_PLACEHOLDER =
  /\$?\{{1,2}[^{}]{0,60}\}{1,2}|\[\[[^[\]]{0,60}\]\]|<<[^<>]{0,60}>>|\[\p{L}[^[\]]{3,60}\]/u;

export function placeholderProblem(text: string): string | undefined {
  const typed = TYPED_PLACEHOLDER.exec(text)?.[0];
  return typed && `“${typed}” would be printed as it stands. If you mean that, use round brackets.`;
}

/** Why this text cannot be a letter's, if it cannot. */
export function markupProblem(html: string, fields: TemplateField[]): string | undefined {
  const { keys, rules, parts } = usesOf(html);
  const [labels, known] = [fieldLabels(fields), clauseRules(fields)];
  const words = plainText(parts.join(''));
  const stray = [...keys].find((key) => !labels.has(key));
  const typed = placeholderProblem(words);
  if (!words) return 'Write the text of the letter.';
  if (stray !== undefined)
    return `The text uses “${stray.slice(0, 48)}”, which is not a field of this template.`;
  if ([...rules].some((rule) => !known.has(rule)))
    return 'A clause depends on a field that this template does not have.';
  if (parts.length > 2) return 'The table of terms can appear only once.';
  return typed && `${typed} For a value, insert a field from the picker.`;
}
