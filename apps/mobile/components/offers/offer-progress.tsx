import type { Offer } from '@hiring/shared/offers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row, Txt } from '@/components/ui';
import { milestonesOf } from '@/lib/offers/progress';
import { radius, useColors } from '@/lib/theme';

export function OfferProgress({ offer }: { offer: Offer }): ReactElement | null {
  const colors = useColors();
  const milestones = milestonesOf(offer);
  if (milestones.length === 0) return null;
  const reached = milestones.filter(({ isReached }) => isReached);
  const tone = reached.length === milestones.length ? 'good' : 'action';
  return (
    <Row
      top
      gap="xs"
      accessible
      role="img"
      aria-label={`${reached.at(-1)?.label}: step ${reached.length} of ${milestones.length}`}
    >
      {milestones.map(({ label, isReached }) => (
        <Column key={label} gap="xs" style={{ flexGrow: 1, flexShrink: 1 }}>
          <View
            style={{
              height: 6,
              borderRadius: radius.pill,
              backgroundColor: colors[isReached ? tone : 'line'],
            }}
          />
          <Txt kind="label" color={isReached ? tone : 'quiet'} style={{ fontSize: 12 }}>
            {label}
          </Txt>
        </Column>
      ))}
    </Row>
  );
}
