import { CV_LIMITS, formatFileSize } from '@hiring/shared/documents';

export const REASONS = {
  scan: 'This file has no text to read. It may be a scan or a photo.',
  garbled: 'The text in this file is stored in a way that cannot be read.',
  locked: 'This file is locked with a password.',
  broken: 'This file is damaged or incomplete.',
  pages: `This file has more than ${CV_LIMITS.pages} pages.`,
  unpacked: `This file unpacks to more than ${formatFileSize(CV_LIMITS.unpackedBytes)}.`,
  time: `This file took more than ${CV_LIMITS.seconds} seconds to read.`,
  memory: 'This file needs too much memory to read.',
  server: 'The server could not read this file just now.',
} as const;

export type Reason = keyof typeof REASONS;

export class Unreadable extends Error {
  constructor(readonly reason: Reason) {
    super(REASONS[reason]);
  }
}
