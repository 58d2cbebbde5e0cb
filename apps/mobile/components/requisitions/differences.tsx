import type { Difference } from '@hiring/shared/requisitions';
import type { ReactElement } from 'react';
import { Row, Txt } from '@/components/ui';

export function Differences({ differences }: { differences: Difference[] }): ReactElement[] {
  return differences.map(({ term, label, before, after }) => (
    <Row
      key={term}
      spread
      wrap
      accessible
      role="group"
      aria-label={`${label}: from ${before} to ${after}`}
      style={{ rowGap: 0 }}
    >
      <Txt kind="quiet">{label}</Txt>
      {before === after ? (
        <Txt kind="strong">Changed</Txt>
      ) : (
        <Txt style={{ flexShrink: 1 }}>
          <Txt kind="quiet" style={{ textDecorationLine: 'line-through' }}>
            {before}
          </Txt>
          {' → '}
          <Txt kind="strong">{after}</Txt>
        </Txt>
      )}
    </Row>
  ));
}
