import { invalid, Refusal } from '@hiring/shared/api';
import { DOCX, fileSizeProblem, PDF } from '@hiring/shared/documents';
import { Injectable } from '@nestjs/common';
import type { InCompany } from '../database/database';
import type { Upload } from '../http/route';
import { Files } from '../storage/files';
import type { StoredUpload } from './documents.service';

async function typeOf(bytes: Buffer): Promise<string | undefined> {
  const { fileTypeFromBuffer } = await import('file-type');
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  // PDF readers allow a few bytes before the header, and mail programs do put them there.
  if (type ? type.mime === PDF : /%PDF-\d\.\d/.test(bytes.toString('latin1', 0, 1024))) return PDF;
  // A DOCX that is cut short or locked is still one, and reading it then says what is wrong.
  const isCutShort =
    (!type || type.ext === 'zip') &&
    bytes.toString('latin1', 0, 2) === 'PK' &&
    bytes.includes('word/document');
  const isLocked = type?.ext === 'cfb' && bytes.includes('EncryptedPackage', 0, 'utf16le');
  return type?.mime === DOCX || isCutShort || isLocked ? DOCX : undefined;
}

/** Without a folder or invisible characters. */
function plainName(name: string): string {
  const last = name.split(/[\\/]/).at(-1) ?? '';
  return [...last.normalize().replace(/\p{C}/gu, '').trim()].slice(0, 150).join('') || 'document';
}

/** A file's type by its content, and a name that ends as that type does. */
export async function identify({ name, bytes }: Upload): Promise<Omit<StoredUpload, 'fileKey'>> {
  const given = plainName(name);
  const problem = fileSizeProblem(given, bytes.length);
  if (problem) throw bytes.length ? new Refusal(413, 'too_large', problem) : invalid({ file: problem });
  const mime = await typeOf(bytes);
  if (!mime) {
    const message = `“${given}” is not a PDF or a Word file (DOCX). Save it as one of those and try again.`;
    throw new Refusal(415, 'unsupported_type', message, { fields: { file: message } });
  }
  const ending = mime === PDF ? '.pdf' : '.docx';
  const fileName = given.toLowerCase().endsWith(ending)
    ? given
    : given.replace(/\.(pdf|docx?)$/i, '') + ending;
  return { fileName, mime, sizeBytes: bytes.length };
}

@Injectable()
export class UploadsService {
  constructor(private readonly files: Files) {}

  /** Checks and writes a file, for `DocumentsService.attach`. Call it outside a transaction. */
  async store(company: InCompany, upload: Upload): Promise<StoredUpload> {
    return { ...(await identify(upload)), fileKey: await this.files.put(company, upload.bytes) };
  }
}
