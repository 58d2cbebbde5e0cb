import type { ReactElement } from 'react';
import { Badge, FieldFrame, Row, Tap, Txt, type FieldProps } from '@/components/ui';
import { radius, space, useColors } from '@/lib/theme';

const WORDS = ['Strong no', 'No', 'Unsure', 'Yes', 'Strong yes'];

export function RatingBadge({ rating }: { rating: number }): ReactElement {
  const tone = rating > 3 ? 'good' : rating < 3 ? 'bad' : 'quiet';
  return <Badge tone={tone} label={`${rating} of 5 · ${WORDS[rating - 1]}`} />;
}

export function RatingField({
  value,
  onChange,
  ...field
}: FieldProps & { value: number | undefined; onChange: (rating: number) => void }): ReactElement {
  const colors = useColors();
  return (
    <FieldFrame {...field}>
      <Row role="group" aria-label={field.label} gap="xs" style={{ alignItems: 'stretch' }}>
        {WORDS.map((word, index) => {
          const rating = index + 1;
          const isChosen = rating === value;
          return (
            <Tap
              key={word}
              aria-label={`${rating} · ${word}`}
              aria-pressed={isChosen}
              onPress={() => onChange(rating)}
              style={{
                flex: 1,
                paddingVertical: space.sm,
                borderRadius: radius.field,
                borderWidth: 1,
                borderColor: isChosen ? colors.action : colors.line,
                backgroundColor: isChosen ? colors.action : colors.card,
              }}
            >
              <Txt kind="heading" color={isChosen ? 'onAction' : 'title'} center>
                {rating}
              </Txt>
              <Txt kind="quiet" color={isChosen ? 'onAction' : 'quiet'} center style={{ fontSize: 11 }}>
                {word}
              </Txt>
            </Tap>
          );
        })}
      </Row>
    </FieldFrame>
  );
}
