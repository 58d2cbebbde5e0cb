import { Refusal, type UploadedFile } from '@hiring/shared/api';
import { DOCX, fileSizeProblem, PDF } from '@hiring/shared/documents';
import { getDocumentAsync } from 'expo-document-picker';

export interface PickedDocument {
  file: UploadedFile;
  name: string;
  size?: number;
}

/** A file of one of these media types, ready to upload. Null if the person cancels. */
export async function pickFile(types: string[]): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: types, base64: false });
  const [asset] = assets ?? [];
  if (!asset) return null;
  const { name, size, uri, file, mimeType } = asset;
  return { name, size, file: file ?? { uri, name, type: mimeType ?? 'application/octet-stream' } };
}

/** A PDF or a Word file. One that is too large is refused here, before it is sent. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const picked = await pickFile([PDF, DOCX]);
  const problem = picked?.size === undefined ? undefined : fileSizeProblem(picked.name, picked.size);
  if (problem) throw new Refusal(413, 'too_large', problem);
  return picked;
}
