import { Refusal } from '@hiring/shared/api';
import {
  firstLetterhead,
  LOGO_LIMITS,
  type Letterhead,
  type LetterheadSettings,
} from '@hiring/shared/letters';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Db } from '../database/scope';
import { Events } from '../events/events';
import type { Caller } from '../http/caller';
import { readLetterhead } from './letterhead-rows';
import { LettersService } from './letters.service';
import { Press } from './press';

const notALogo = (message: string, status = 415): Refusal =>
  new Refusal(status, status === 415 ? 'unsupported_type' : 'too_large', message, {
    fields: { file: message },
  });

@Injectable()
export class LetterheadService {
  constructor(
    private readonly database: Database,
    private readonly letters: LettersService,
    private readonly press: Press,
    events: Events,
  ) {
    events.on('companyCreated', (db, { adminId }) => this.start(db, adminId));
  }

  async update(caller: Caller, changes: Partial<LetterheadSettings>): Promise<Letterhead> {
    const { address, signatoryName, signatoryTitle } = changes;
    await this.letters.requirePrintable({ address, signatoryName, signatoryTitle });
    return this.write(caller, changes);
  }

  async setLogo(caller: Caller, bytes: Buffer): Promise<Letterhead> {
    if (bytes.length > LOGO_LIMITS.bytes) throw notALogo('A logo can be at most 500 KB.', 413);
    const { fileTypeFromBuffer } = await import('file-type');
    const mime = (await fileTypeFromBuffer(bytes))?.mime;
    if (mime !== 'image/png' && mime !== 'image/jpeg') throw notALogo('Use a PNG or JPEG picture.');

    const logo = `data:${mime};base64,${bytes.toString('base64')}`;
    // Drawn once now, so that a damaged file is refused here and never stops a letter.
    const size = await this.press.run('logoSize', logo).catch(() => undefined);
    if (!size) throw notALogo('That picture could not be read. Save it again as a PNG or JPEG.');
    if (Math.max(size.width, size.height) > LOGO_LIMITS.side) {
      throw notALogo('A logo can be at most 2,000 pixels wide and high.', 413);
    }
    return this.write(caller, { logo });
  }

  removeLogo(caller: Caller): Promise<Letterhead> {
    return this.write(caller, { logo: null });
  }

  private async write(caller: Caller, data: Partial<Letterhead>): Promise<Letterhead> {
    const db = this.database.of(caller);
    await db.letterhead.updateMany({ data });
    return readLetterhead(db);
  }

  private async start(db: Db, adminId: string): Promise<void> {
    const { name, company } = await db.member.findUniqueOrThrow({
      where: { id: adminId },
      include: { company: true },
    });
    await db.letterhead.create({
      data: { companyId: db.companyId, ...firstLetterhead(company.locale, name) },
    });
  }
}
