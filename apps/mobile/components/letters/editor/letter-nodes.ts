// The editor's side of the three elements in `@hiring/shared/letters`. Labels are drawn by node views, so they are never saved.
import { clauseRules, fieldLabels, type TemplateField } from '@hiring/shared/letters';
import { Node, type Attributes, type Extensions } from '@tiptap/core';

function dataAttribute(name: string, attribute: string): Attributes {
  return {
    [name]: {
      default: '',
      parseHTML: (element) => element.getAttribute(attribute),
      renderHTML: (values) => ({ [attribute]: values[name] as string }),
    },
  };
}

function labelled(tag: string, className: string, label: string | undefined, orElse = ''): HTMLElement {
  const element = document.createElement(tag);
  element.className = label ? className : `${className} stray`;
  element.textContent = label ?? orElse;
  element.contentEditable = 'false';
  return element;
}

export function letterNodes(fields: TemplateField[]): Extensions {
  const [labels, rules] = [fieldLabels(fields), clauseRules(fields)];
  return [
    Node.create({
      name: 'field',
      group: 'inline',
      inline: true,
      atom: true,
      addAttributes: () => dataAttribute('key', 'data-field'),
      parseHTML: () => [{ tag: 'span[data-field]' }],
      renderHTML: ({ HTMLAttributes }) => ['span', HTMLAttributes],
      renderText: ({ node }) => labels.get(node.attrs.key as string) ?? '',
      addNodeView:
        () =>
        ({ node }) => ({
          dom: labelled('span', 'letter-chip', labels.get(node.attrs.key as string), 'Removed field'),
        }),
    }),
    Node.create({
      name: 'clause',
      group: 'block',
      content: 'block+',
      defining: true,
      addAttributes: () => dataAttribute('rule', 'data-when'),
      parseHTML: () => [{ tag: 'section[data-when]' }],
      renderHTML: ({ HTMLAttributes }) => ['section', HTMLAttributes, 0],
      addNodeView:
        () =>
        ({ node }) => {
          const [dom, contentDOM] = [document.createElement('section'), document.createElement('div')];
          dom.append(
            labelled(
              'div',
              'letter-rule',
              rules.get(node.attrs.rule as string),
              'Depends on a removed field',
            ),
            contentDOM,
          );
          return { dom, contentDOM };
        },
    }),
    Node.create({
      name: 'terms',
      group: 'block',
      atom: true,
      parseHTML: () => [{ tag: 'div[data-terms]' }],
      renderHTML: () => ['div', { 'data-terms': '' }],
      addNodeView: () => () => ({ dom: labelled('div', 'letter-terms', 'Table of terms') }),
    }),
  ];
}
