import { conflict, invalid, LIMITS, validated, type ParsedInputOf, type ReplyOf } from '@hiring/shared/api';
import { fold } from '@hiring/shared/format';
import {
  contentOf,
  MAX_TEMPLATES,
  sampleFacts,
  templateChanges,
  templateContentSchema,
} from '@hiring/shared/letters';
import type { OfferTemplate, templateApi, TemplateContent, TemplateVersion } from '@hiring/shared/letters';
import { Injectable } from '@nestjs/common';
import { v7 as uuid } from 'uuid';
import { Database } from '../database/database';
import { COMPANY, type Db } from '../database/scope';
import { Events } from '../events/events';
import type { Caller } from '../http/caller';
import { memberNames } from '../members/directory';
import { Files } from '../storage/files';
import { LettersService } from './letters.service';
import { STANDARD_LETTERS } from './standard-letters';
import { cleanLetterHtml, listTemplates, readTemplate, templateOf } from './template-rows';

type Preview = typeof templateApi.preview;

/** Checked again once it is clean, since cleaning may have removed part of it. */
const cleaned = (content: TemplateContent): TemplateContent =>
  validated(templateContentSchema, { ...content, bodyHtml: cleanLetterHtml(content.bodyHtml) });

const isTaken = (name: string, others: OfferTemplate[]): boolean =>
  others.some((other) => fold(other.name) === fold(name));

function requireRoom(name: string, others: OfferTemplate[]): void {
  if (isTaken(name, others)) throw invalid({ name: `Another template is called ${name}.` });
  if (others.length >= MAX_TEMPLATES) {
    throw conflict(
      'too_many_templates',
      `At most ${MAX_TEMPLATES} templates can be in use. Archive one first.`,
    );
  }
}

async function addTemplate(
  db: Db,
  content: TemplateContent,
  authorId: string | null,
): Promise<OfferTemplate> {
  const { companyId } = db;
  // These ids rise even within a millisecond, and the list is in their order.
  const { id, version } = await db.offerTemplate.create({ data: { companyId, id: uuid() } });
  const data = { ...content, companyId, templateId: id, version, authorId };
  return templateOf(await db.offerTemplateVersion.create({ data }), false);
}

@Injectable()
export class TemplatesService {
  constructor(
    private readonly database: Database,
    private readonly files: Files,
    private readonly letters: LettersService,
    events: Events,
  ) {
    events.on('companyCreated', async (db) => {
      for (const letter of STANDARD_LETTERS) await addTemplate(db, cleaned(letter), null);
    });
  }

  async create(caller: Caller, given: TemplateContent): Promise<OfferTemplate> {
    const content = await this.checked(given);
    return this.change(caller, (db, inUse) => {
      requireRoom(content.name, inUse);
      return addTemplate(db, content, caller.id);
    });
  }

  async save(caller: Caller, id: string, edited: number, given: TemplateContent): Promise<OfferTemplate> {
    const content = await this.checked(given);
    return this.change(caller, async (db, inUse) => {
      const current = await readTemplate(db, id);
      if (current.archived) throw conflict('archived', 'This template is archived. Restore it to edit it.');
      if (current.version !== edited) {
        const message = `Someone saved version ${current.version} while you were editing.`;
        throw conflict('stale', message, { version: current.version });
      }
      const changes = templateChanges(current, content);
      if (changes.length === 0) return current;
      requireRoom(
        content.name,
        inUse.filter((other) => other.id !== id),
      );

      const { version, companyId } = await db.offerTemplate.update({
        where: { id },
        data: { version: edited + 1 },
      });
      const data = { ...content, companyId, templateId: id, version, changes, authorId: caller.id };
      return templateOf(await db.offerTemplateVersion.create({ data }), false);
    });
  }

  duplicate(caller: Caller, id: string): Promise<OfferTemplate> {
    return this.change(caller, async (db, inUse) => {
      const content = contentOf(await readTemplate(db, id));
      const stem = content.name.slice(0, 68).replace(/\p{Cs}$/u, '');
      let name = `${stem} (copy)`;
      for (let count = 2; isTaken(name, inUse); count++) name = `${stem} (copy ${count})`;
      requireRoom(name, inUse);
      return addTemplate(db, { ...content, name }, caller.id);
    });
  }

  setArchived(caller: Caller, id: string, archived: boolean): Promise<OfferTemplate> {
    return this.change(caller, async (db, inUse) => {
      const { name } = await readTemplate(db, id);
      const others = inUse.filter((other) => other.id !== id);
      if (!archived) requireRoom(name, others);
      else if (others.length === 0) {
        throw conflict('last_template', 'Offers need a template. Add another before archiving this one.');
      }
      await db.offerTemplate.update({ where: { id }, data: { archived } });
      return readTemplate(db, id);
    });
  }

  async versions(caller: Caller, id: string): Promise<TemplateVersion[]> {
    const db = this.database.of(caller);
    await readTemplate(db, id);
    const rows = await db.offerTemplateVersion.findMany({
      where: { templateId: id },
      select: { version: true, savedAt: true, authorId: true, changes: true },
      orderBy: { version: 'desc' },
      take: LIMITS.pageRows,
    });
    const nameOf = await memberNames(
      db,
      rows.map(({ authorId }) => authorId),
    );
    return rows.map((row) => ({ ...row, savedAt: row.savedAt.toISOString(), savedBy: nameOf(row.authorId) }));
  }

  async preview(
    caller: Caller,
    { template, withOptional, employmentType }: ParsedInputOf<Preview>['body'],
  ): Promise<ReplyOf<Preview>> {
    const facts = sampleFacts(template.fields, caller.company, {
      employmentType: employmentType ?? template.employmentType ?? 'full_time',
      withOptional,
    });
    const letter = await this.letters.compose(this.database.of(caller), cleaned(template), facts);
    const { pdf, pages, problems } = await this.letters.render(letter);
    // Never claimed, so it is swept away.
    const key = await this.files.put(caller, pdf);
    return {
      ...this.files.link({ key, name: 'Sample letter.pdf', mime: 'application/pdf' }),
      pages,
      problems,
    };
  }

  private async checked(given: TemplateContent): Promise<TemplateContent> {
    const content = cleaned(given);
    const fields = content.fields.map(({ label }) => label).join(' ');
    await this.letters.requirePrintable({ title: content.title, bodyHtml: content.bodyHtml, fields });
    return content;
  }

  /** Changes to a company's templates take turns, so that each sees the names and versions left by the last. */
  private change(
    caller: Caller,
    work: (db: Db, inUse: OfferTemplate[]) => Promise<OfferTemplate>,
  ): Promise<OfferTemplate> {
    return this.database.transaction(caller, async (db) => {
      await db.sql`SELECT 1 FROM "Letterhead" WHERE "companyId" = ${COMPANY} FOR NO KEY UPDATE`;
      return work(db, await listTemplates(db, false));
    });
  }
}
