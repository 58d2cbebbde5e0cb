import { offerApi, type OfferSummary } from '@hiring/shared/offers';
import { openBrowserAsync } from 'expo-web-browser';
import { api } from '../api';
import { saveFile } from '../documents/save-file';
import { showFailure } from '../toast';

export type OfferFile = 'letter' | 'signed';

export function saveOfferFile({ id, candidateName }: OfferSummary, file: OfferFile): Promise<void> {
  return api
    .call(offerApi.url, { params: { id }, query: { file } })
    .then(({ url }) =>
      saveFile(url, `${file === 'signed' ? 'Signed offer' : 'Offer'} - ${candidateName}.pdf`),
    )
    .catch(showFailure);
}

export function openSigningCopy({ id }: OfferSummary): Promise<unknown> {
  return api
    .call(offerApi.copyUrl, { params: { id } })
    .then(({ url }) => openBrowserAsync(url))
    .catch(showFailure);
}
