import { dotted } from '@hiring/shared/format';
import { STANDING_LABELS, standingOf, type OfferSummary } from '@hiring/shared/offers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge, Card, Column, Divider, Row, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { payText, progressText, STANDING_TONES, startText } from '@/lib/offers/wording';

export function OfferBadge({ offer }: { offer: OfferSummary }): ReactElement {
  const standing = standingOf(offer);
  return <Badge label={STANDING_LABELS[standing]} tone={STANDING_TONES[standing]} />;
}

export function OfferCard({ offer }: { offer: OfferSummary }): ReactElement {
  const { locale, timeZone } = useMe();
  return (
    <Card accent onPress={() => router.push(`/offers/${offer.id}`)}>
      <Column gap="xs">
        <Row top>
          <Txt kind="heading" grow>
            {offer.candidateName}
          </Txt>
          <OfferBadge offer={offer} />
        </Row>
        <Txt kind="quiet">
          {dotted(offer.jobTitle, payText(offer, locale), offer.version > 1 && `version ${offer.version}`)}
        </Txt>
      </Column>
      <Divider />
      <Row spread wrap>
        <Txt kind="quiet">{startText(offer)}</Txt>
        <Txt kind="quiet">{progressText(offer, timeZone)}</Txt>
      </Row>
    </Card>
  );
}
