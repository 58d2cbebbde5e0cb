import { readBlocks, type Block, type Span } from '@hiring/shared/rich-text';
import { useMemo, type ReactElement } from 'react';
import { Text } from 'react-native';
import { Column, Row, Txt } from '@/components/ui';
import { openLink } from '@/lib/open-link';
import { font, space, useColors } from '@/lib/theme';

function Run({ span: { text, bold, italic, href } }: { span: Span }): ReactElement {
  const colors = useColors();
  return (
    <Text
      {...(href && { role: 'link', onPress: () => void openLink(href) })}
      style={[
        bold && { fontFamily: font.bold, color: colors.title },
        italic && { fontStyle: 'italic' },
        href ? { color: colors.action, textDecorationLine: 'underline' } : null,
      ]}
    >
      {text}
    </Text>
  );
}

function Line({ block, isFirst }: { block: Block; isFirst: boolean }): ReactElement {
  const runs = block.spans.map((span, index) => <Run key={index} span={span} />);
  if (block.kind === 'paragraph') return <Txt>{runs}</Txt>;
  if (block.kind === 'heading')
    return (
      <Txt kind="strong" role="heading" style={!isFirst && { marginTop: space.sm }}>
        {runs}
      </Txt>
    );
  return (
    <Row top gap="xs" style={{ paddingLeft: block.depth * space.md }}>
      <Txt center style={{ minWidth: space.md }}>
        {block.number ? `${block.number}.` : '•'}
      </Txt>
      <Txt grow>{runs}</Txt>
    </Row>
  );
}

/** Rich text to read, drawn with native views. `maxBlocks` shows only its beginning. */
export function RichTextView({ html, maxBlocks }: { html: string; maxBlocks?: number }): ReactElement {
  const blocks = useMemo(() => readBlocks(html), [html]);
  const shown = blocks.slice(0, maxBlocks);
  if (shown.length < blocks.length && shown.at(-1)?.kind === 'heading') shown.pop();
  return (
    <Column gap="xs">
      {shown.map((block, index) => (
        <Line key={index} block={block} isFirst={index === 0} />
      ))}
      {shown.length < blocks.length && <Txt color="quiet">…</Txt>}
    </Column>
  );
}
