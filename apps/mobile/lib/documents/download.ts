import { documentApi, type CandidateDocument } from '@hiring/shared/documents';
import { api } from '../api';
import { showFailure } from '../toast';
import { saveFile } from './save-file';

/** Asks for a new link each time, since a link lasts five minutes. */
export async function download({ id, fileName }: CandidateDocument): Promise<void> {
  try {
    await saveFile((await api.call(documentApi.url, { params: { id } })).url, fileName);
  } catch (error) {
    showFailure(error);
  }
}
