import { z } from 'zod';
import { endpoint, field, pageOf, pageQuery } from '../api';
import {
  answerSchema,
  MOST_QUESTIONS,
  questionnaireDraftSchema,
  questionnaireSchema,
  questionnaireSendSchema,
} from './questionnaire';

export const sendQuestionnaireSchema = z.object({
  candidateId: field.id,
  applicationId: field.id.nullish(),
  /** A fortnight from now by default. */
  expiresAt: field.instant.optional(),
});

export const answerPageSchema = questionnaireSendSchema
  .pick({ title: true, questions: true, status: true, expiresAt: true })
  .extend({ companyName: z.string(), timeZone: z.string() });
export type AnswerPage = z.output<typeof answerPageSchema>;

const needs = 'recruit';
const reply = questionnaireSchema;

export const questionnaireApi = {
  list: endpoint('GET', '/questionnaires', {
    summary: 'List questionnaires',
    needs,
    query: pageQuery,
    reply: pageOf(reply),
  }),
  create: endpoint('POST', '/questionnaires', {
    summary: 'Build a questionnaire',
    needs,
    body: questionnaireDraftSchema,
    reply,
    status: 201,
  }),
  read: endpoint('GET', '/questionnaires/:id', { summary: 'Read a questionnaire', needs, reply }),
  update: endpoint('PATCH', '/questionnaires/:id', {
    summary: 'Edit a questionnaire. Those already sent stay as they were',
    needs,
    body: questionnaireDraftSchema.partial(),
    reply,
  }),
  remove: endpoint('DELETE', '/questionnaires/:id', {
    summary: 'Delete a questionnaire. Those already sent, and their answers, stay',
    needs,
  }),
  send: endpoint('POST', '/questionnaires/:id/send', {
    summary: 'Email a candidate a link to a questionnaire, which replaces their unanswered one',
    needs,
    body: sendQuestionnaireSchema,
    reply: questionnaireSendSchema,
    status: 201,
  }),
  sent: endpoint('GET', '/candidates/:id/questionnaires', {
    summary: 'The questionnaires sent to a candidate, with their answers',
    query: pageQuery,
    reply: pageOf(questionnaireSendSchema),
  }),
  open: endpoint('GET', '/public/questionnaires/:token', {
    summary: 'The questions behind an emailed link. Changes nothing',
    public: true,
    reply: answerPageSchema,
  }),
  answer: endpoint('POST', '/public/questionnaires/:token/answers', {
    summary: 'Answer every question, once. `locale` says how numbers given as text are written',
    public: true,
    body: z.object({ answers: z.array(answerSchema).max(MOST_QUESTIONS), locale: field.locale.optional() }),
  }),
};
