import { dotted } from '@hiring/shared/format';
import type { Offer } from '@hiring/shared/offers';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ApprovalSteps } from '@/components/approvals/approval-steps';
import { CommentThread } from '@/components/approvals/comment-thread';
import { OnboardingCard } from '@/components/onboarding/onboarding-card';
import { MoreMenu, Page, Row } from '@/components/ui';
import { RecordHeadline } from '@/components/ui/record-headline';
import { useMe } from '@/lib/me';
import { OfferBadge } from './offer-card';
import { OfferEvents } from './offer-events';
import { OfferFiles } from './offer-files';
import { OfferNotices } from './offer-notices';
import { OfferProgress } from './offer-progress';
import { OfferTerms } from './offer-terms';
import { useOfferButtons } from './use-offer-buttons';

/** All that there is to read of an offer, for its own screen and for the candidate's Offer tab. */
export function OfferStory({ offer, buttons }: { offer: Offer; buttons?: ReactNode }): ReactElement {
  const { review, status, voidedAt, pdfKey } = offer;
  const isAccepted = status === 'signed' && !voidedAt && pdfKey !== null;
  const recruits = useMe().can('recruit');
  return (
    <>
      <OfferProgress offer={offer} />
      <OfferNotices offer={offer} />
      {buttons && <Row>{buttons}</Row>}
      <OfferTerms offer={offer} />
      {isAccepted && recruits && <OnboardingCard applicationId={offer.applicationId} />}
      <OfferFiles offer={offer} />
      {review && status === 'draft' && (
        <>
          <ApprovalSteps approval={review} />
          <CommentThread approvalId={review.id} />
        </>
      )}
      <OfferEvents offer={offer} />
    </>
  );
}

export function OfferDetail({ offer }: { offer: Offer }): ReactElement {
  const { footer, menu, sheet } = useOfferButtons(offer, { showsLetter: false });
  // An approver may read the offer, and not the candidate.
  const toCandidate = useMe().can('recruit') && {
    label: "Open the candidate's record",
    icon: 'person' as const,
    onPress: () => router.push(`/candidates/${offer.candidateId}?applicationId=${offer.applicationId}`),
  };
  return (
    <Page title="Offer" actions={<MoreMenu items={[toCandidate, ...menu]} />} footer={footer}>
      <RecordHeadline
        title={offer.candidateName}
        kicker={dotted(offer.jobTitle, offer.version > 1 && `version ${offer.version}`)}
        badge={<OfferBadge offer={offer} />}
      />
      <OfferStory offer={offer} />
      {sheet}
    </Page>
  );
}
