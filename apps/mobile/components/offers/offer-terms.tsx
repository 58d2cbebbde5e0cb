import { formatDay, formatInstant } from '@hiring/shared/format';
import { describeChange, type Offer } from '@hiring/shared/offers';
import type { ReactElement } from 'react';
import { Card, Column, Facts, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { payText } from '@/lib/offers/wording';
import { RangePosition } from './range-position';

export function OfferTerms({ offer }: { offer: Offer }): ReactElement {
  const { locale, timeZone } = useMe();
  return (
    <>
      <Card>
        <Facts
          facts={[
            ['Salary', payText(offer, locale)],
            ['Start date', formatDay(offer.startDate)],
            ...offer.extras,
            offer.signedAt
              ? ['Signed on', formatInstant(offer.signedAt, timeZone)]
              : ['Expires', formatInstant(offer.expiresAt, timeZone)],
            ['Signed as', offer.signerName !== offer.candidateName && offer.signerName],
            ['Countersigned by', offer.countersignerName],
            [
              'Template',
              offer.templateName && offer.templateName + (offer.bodyHtml === null ? '' : ', adjusted'),
            ],
          ]}
        />
        {offer.status === 'draft' && offer.approval !== 'approved' && (
          <RangePosition pay={offer} range={offer.range} />
        )}
      </Card>
      {offer.changes.length > 0 && (
        <Card title={`Changed since version ${offer.version - 1}`}>
          {offer.changes.map((change) => (
            <Column key={change.label} gap={0}>
              <Txt kind="quiet">{change.label}</Txt>
              <Txt kind="strong">{describeChange(change)}</Txt>
            </Column>
          ))}
        </Card>
      )}
    </>
  );
}
