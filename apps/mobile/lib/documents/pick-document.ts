import { Refusal, type UploadedFile } from '@hiring/shared/api';
import { DOCX, fileSizeProblem, PDF } from '@hiring/shared/documents';
import { getDocumentAsync } from 'expo-document-picker';

export interface PickedDocument {
  file: UploadedFile;
  name: string;
}

/** Null if the person cancels. A file that is too large is refused here, before it is sent. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: [PDF, DOCX], base64: false });
  const [asset] = assets ?? [];
  if (!asset) return null;
  const { name, size, uri, file, mimeType } = asset;
  const problem = size === undefined ? undefined : fileSizeProblem(name, size);
  if (problem) throw new Refusal(413, 'too_large', problem);
  return { name, file: file ?? { uri, name, type: mimeType ?? 'application/octet-stream' } };
}
