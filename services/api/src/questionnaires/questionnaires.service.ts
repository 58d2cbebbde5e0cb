import { randomUUID } from 'node:crypto';
import { found, type Page, type PageQuery } from '@hiring/shared/api';
import type { Question, Questionnaire, QuestionnaireDraft } from '@hiring/shared/questionnaires';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { pageById } from '../database/paging';
import type { Questionnaire as Row } from '../generated/client';
import type { Caller } from '../http/caller';

const described = (row: Row): Questionnaire => ({ ...row, questions: row.questions as Question[] });

function stored(questions: QuestionnaireDraft['questions']): Question[] {
  return questions.map(({ id = randomUUID(), type, label, options }) => ({
    id,
    type,
    label,
    ...(type === 'single_choice' && { options: options ?? [] }),
  }));
}

@Injectable()
export class QuestionnairesService {
  constructor(private readonly database: Database) {}

  list(caller: Caller, query: PageQuery): Promise<Page<Questionnaire>> {
    const { questionnaire } = this.database.of(caller);
    return pageById(query, 'asc', async (page) => (await questionnaire.findMany(page)).map(described));
  }

  async read(caller: Caller, id: string): Promise<Questionnaire> {
    const row = await this.database.of(caller).questionnaire.findUnique({ where: { id } });
    return described(found(row, 'questionnaire'));
  }

  async create(caller: Caller, { title, questions }: QuestionnaireDraft): Promise<Questionnaire> {
    const data = { companyId: caller.companyId, title, questions: stored(questions) };
    return described(await this.database.of(caller).questionnaire.create({ data }));
  }

  async update(
    caller: Caller,
    id: string,
    { title, questions }: Partial<QuestionnaireDraft>,
  ): Promise<Questionnaire> {
    const data = { title, questions: questions && stored(questions) };
    return described(await this.database.of(caller).questionnaire.update({ where: { id }, data }));
  }

  async remove(caller: Caller, id: string): Promise<void> {
    await this.database.of(caller).questionnaire.delete({ where: { id } });
  }
}
