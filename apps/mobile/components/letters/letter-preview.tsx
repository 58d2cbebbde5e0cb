import type { Letter } from '@hiring/shared/letters';
import { writeBlocks } from '@hiring/shared/rich-text';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { RichTextView } from '@/components/editor/rich-text-view';
import { Button, Card, Column, Divider, Row, Txt } from '@/components/ui';
import { space } from '@/lib/theme';

/** A letter's words at a size that a phone can read. It needs no server, so it follows the form as it is typed. */
export function LetterPreview({ letter }: { letter: Letter }): ReactElement {
  const { letterhead, title, date, opening, terms, closing } = letter;
  const [showsAll, setShowsAll] = useState(false);
  return (
    <Card>
      <Txt kind="strong">{letterhead.companyName}</Txt>
      <View style={{ height: 2, backgroundColor: letterhead.color }} />
      <Column gap={0}>
        <Txt kind="heading">{title}</Txt>
        <Txt kind="quiet">{date}</Txt>
      </Column>
      <RichTextView html={writeBlocks(opening)} />
      <Column gap={0}>
        {terms.map(([label, value], index) => (
          <View key={index}>
            <Divider />
            <Row top spread gap="gap" style={{ paddingVertical: space.sm }}>
              <Txt kind="quiet" style={{ maxWidth: '50%' }}>
                {label}
              </Txt>
              <Txt kind="label" grow style={{ textAlign: 'right' }}>
                {value}
              </Txt>
            </Row>
          </View>
        ))}
        <Divider />
      </Column>
      {showsAll && <RichTextView html={writeBlocks(closing)} />}
      {!showsAll && closing.length > 0 && (
        <Button label="Read it all" icon="chevron-down" look="link" onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}
