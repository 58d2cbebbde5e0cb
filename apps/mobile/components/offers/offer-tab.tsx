import { isLiveOffer, offerApi, type Offer, type OfferSummary } from '@hiring/shared/offers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Column, Loaded, MoreMenu, Row, Section, Txt, type ButtonProps } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useOffer } from '@/lib/offers/use-offer';
import { useAll } from '@/lib/queries';
import { OfferBadge, OfferCard } from './offer-card';
import { OfferStory } from './offer-detail';
import { useOfferButtons } from './use-offer-buttons';

interface OfferTabProps {
  candidateId: string;
  candidateName: string;
  applicationId?: string;
}

const isInPlay = (offer: OfferSummary): boolean => offer.status === 'draft' || isLiveOffer(offer);

function CurrentOffer({ offer }: { offer: Offer }): ReactElement {
  const { footer, menu, sheet } = useOfferButtons(offer, { showsLetter: false });
  return (
    <Column>
      <Row>
        <Txt kind="heading" role="heading" grow>
          {offer.version > 1 ? `Offer, version ${offer.version}` : 'Offer'}
        </Txt>
        <OfferBadge offer={offer} />
        <MoreMenu label="Offer actions" items={menu} />
      </Row>
      <OfferStory offer={offer} buttons={footer} />
      {sheet}
    </Column>
  );
}

function Offers({
  offers,
  newOffer,
}: {
  offers: OfferSummary[];
  newOffer: ButtonProps | false;
}): ReactElement {
  const current = offers.find(isLiveOffer) ?? offers.find(isInPlay) ?? offers[0];
  const others = offers.filter((offer) => offer !== current);
  return (
    <Column>
      <Loaded query={useOffer(current?.id ?? '')}>{(offer) => <CurrentOffer offer={offer} />}</Loaded>
      {newOffer && !offers.some(isInPlay) && <Button look="plain" {...newOffer} />}
      {others.length > 0 && (
        <Section title="Other versions">
          {others.map((offer) => (
            <OfferCard key={offer.id} offer={offer} />
          ))}
        </Section>
      )}
    </Column>
  );
}

export function OfferTab({ candidateId, candidateName, applicationId }: OfferTabProps): ReactElement {
  const recruits = useMe().can('recruit');
  const newOffer: ButtonProps | false = recruits &&
    applicationId !== undefined && {
      label: 'New offer',
      icon: 'add',
      writes: true,
      onPress: () => router.push(`/offers/new?applicationId=${applicationId}`),
    };
  const advice = newOffer
    ? `Write ${candidateName} a letter to sign on their phone.`
    : `Add ${candidateName} to a requisition first.`;
  return (
    <Loaded
      query={useAll(offerApi.list, { query: { candidateId, applicationId } })}
      empty={{
        icon: 'document-text-outline',
        title: recruits ? 'No offer yet' : 'No offer to show',
        message: recruits
          ? advice
          : 'Recruiters make offers, and the hiring manager of the job can read them.',
        action: newOffer,
      }}
    >
      {(offers) => <Offers offers={offers} newOffer={newOffer} />}
    </Loaded>
  );
}
