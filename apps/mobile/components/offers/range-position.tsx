import { describePosition, rangePosition, type Pay, type PayRange } from '@hiring/shared/offers';
import type { ReactElement } from 'react';
import { Column, Icon, Meter, Row, TONE_ICONS, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';

/** Where a salary sits in the range that was approved. */
export function RangePosition({ pay, range }: { pay: Pay; range: PayRange }): ReactElement {
  const position = rangePosition(pay, range);
  const words = describePosition(position, range, useMe().locale);
  const tone = position.place === 'within' ? 'good' : 'waiting';
  return (
    <Column gap="sm">
      {position.share !== undefined && (
        <Meter
          total={1}
          parts={[{ value: Math.max(position.share, 0.02), color: tone === 'good' ? 'accent' : tone }]}
          label={`${Math.round(position.share * 100)}% of the way up the range`}
        />
      )}
      <Row gap="xs" aria-live="polite">
        <Icon name={TONE_ICONS[tone]} color={tone} size={16} />
        <Txt kind="quiet" grow>
          {words}
        </Txt>
      </Row>
    </Column>
  );
}
