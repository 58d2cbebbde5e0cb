import { offerApi, type Offer } from '@hiring/shared/offers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PdfView } from '@/components/documents/pdf-view';
import { Column, IconButton, Loaded, MoreMenu, Page } from '@/components/ui';
import { copyText } from '@/lib/clipboard';
import { saveOfferFile, type OfferFile } from '@/lib/offers/open-files';
import { useRead } from '@/lib/queries';
import { space } from '@/lib/theme';
import { OfferNotices } from './offer-notices';
import { useOfferButtons } from './use-offer-buttons';

/** The server's own PDF, with the draft's next step below it. */
export function OfferLetter({ offer, file }: { offer: Offer; file: OfferFile }): ReactElement {
  const link = useRead(offerApi.url, { params: { id: offer.id }, query: { file } }, { fresh: true });
  const { footer, menu, sheet } = useOfferButtons(offer, { showsLetter: true });
  const isDraft = offer.status === 'draft';
  const hasNotices =
    offer.problems.length > 0 || offer.approvalReasons.length > 0 || offer.needsCountersignature;
  const toOffer = {
    label: 'Terms and events',
    icon: 'list' as const,
    onPress: () => router.dismissTo(`/offers/${offer.id}`),
  };
  const sha256 = (file === 'signed' ? offer.signedSha256 : offer.letterSha256) ?? '';
  const copyHash = {
    label: 'Copy its SHA-256',
    detail: sha256,
    icon: 'finger-print' as const,
    onPress: () => copyText(sha256),
  };
  return (
    <Page
      title={`${file === 'signed' ? 'Signed by' : 'Letter to'} ${offer.candidateName}`}
      scroll={false}
      footer={isDraft && link.data && footer}
      actions={
        <>
          <IconButton icon="download-outline" label="Download" onPress={() => saveOfferFile(offer, file)} />
          <MoreMenu items={isDraft ? [toOffer, ...menu] : [toOffer, copyHash]} />
        </>
      }
    >
      {hasNotices && (
        <Column gap="sm" style={{ padding: space.md, paddingBottom: 0 }}>
          <OfferNotices offer={offer} />
        </Column>
      )}
      <Column grow>
        <Loaded query={link}>{({ url }) => <PdfView url={url} />}</Loaded>
      </Column>
      {sheet}
    </Page>
  );
}
