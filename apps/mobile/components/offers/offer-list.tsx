import { offerApi, type OfferStatus } from '@hiring/shared/offers';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Chip, ChipStrip, PagedList } from '@/components/ui';
import { usePaged } from '@/lib/queries';
import { OfferCard } from './offer-card';

const GROUPS = {
  All: undefined,
  Drafts: ['draft'],
  Sent: ['sent', 'viewed'],
  Signed: ['signed'],
  Declined: ['declined'],
  Expired: ['expired'],
  Withdrawn: ['withdrawn'],
} satisfies Record<string, OfferStatus[] | undefined>;
type Group = keyof typeof GROUPS;

export function OfferList(): ReactElement {
  const [group, setGroup] = useState<Group>('All');
  return (
    <PagedList
      query={usePaged(offerApi.list, { query: { status: GROUPS[group] } })}
      header={
        <ChipStrip>
          {(Object.keys(GROUPS) as Group[]).map((name) => (
            <Chip key={name} label={name} selected={name === group} onPress={() => setGroup(name)} />
          ))}
        </ChipStrip>
      }
      empty={{
        icon: 'document-text-outline',
        title: group === 'All' ? 'No offers yet' : 'No offers with this status',
        message: "An offer starts on the Offer tab of a candidate's record.",
        action: { label: 'Choose a candidate', onPress: () => router.navigate('/candidates') },
      }}
    >
      {(offer) => <OfferCard offer={offer} />}
    </PagedList>
  );
}
