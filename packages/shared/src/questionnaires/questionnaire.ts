import { z } from 'zod';
import { field, out } from '../api';
import { fold, type Moment } from '../format';
import { deliverySchema } from '../mail';

const QUESTION_TYPES = ['text', 'single_choice', 'number'] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];
export const QUESTION_TYPE_LABELS: Record<QuestionType, string> = {
  text: 'Text',
  single_choice: 'Single choice',
  number: 'Number',
};

export const MOST_QUESTIONS = 50;
export const DAYS_TO_ANSWER = 14;

const isDistinct = (values: string[]): boolean => new Set(values).size === values.length;

const newQuestionSchema = z
  .object({
    id: field.text(64).optional(),
    type: z.enum(QUESTION_TYPES),
    label: field.text(500),
    options: z
      .array(field.prose(200))
      .max(30, 'Give at most 30 options.')
      .overwrite((options) => options.filter(Boolean))
      .nullish(),
  })
  .refine(({ type, options }) => type !== 'single_choice' || (options?.length ?? 0) >= 2, {
    path: ['options'],
    error: 'Give at least two options.',
  })
  .refine(({ type, options }) => type !== 'single_choice' || isDistinct((options ?? []).map(fold)), {
    path: ['options'],
    error: 'Two options are the same.',
  });

export const questionnaireDraftSchema = z.object({
  title: field.text(120),
  questions: z
    .array(newQuestionSchema)
    .min(1, 'Add at least one question.')
    .max(MOST_QUESTIONS, `Ask at most ${MOST_QUESTIONS} questions.`)
    .refine((all) => isDistinct(all.flatMap(({ id }) => id ?? [])), 'Two questions have the same id.'),
});
export type QuestionnaireDraft = z.output<typeof questionnaireDraftSchema>;

const questionSchema = z.object({
  id: z.string(),
  type: z.enum(QUESTION_TYPES),
  label: z.string(),
  options: z.array(z.string()).optional(),
});
export type Question = z.output<typeof questionSchema>;

export const questionnaireSchema = z.object({
  id: out.id,
  companyId: out.id,
  title: z.string(),
  questions: z.array(questionSchema),
});
export type Questionnaire = z.output<typeof questionnaireSchema>;

export const answerSchema = z.object({
  questionId: z.string().max(64),
  value: z.union([z.string(), z.number()]),
});
export type Answer = z.output<typeof answerSchema>;

const SEND_STATUSES = ['sent', 'answered', 'expired'] as const;
export type SendStatus = (typeof SEND_STATUSES)[number];

export const questionnaireSendSchema = z.object({
  id: out.id,
  questionnaireId: out.id.nullable(),
  candidateId: out.id,
  applicationId: out.id.nullable(),
  /** The title and questions as they were sent. */
  title: z.string(),
  questions: z.array(questionSchema),
  status: z.enum(SEND_STATUSES),
  answers: z.array(answerSchema),
  sentAt: out.instant,
  expiresAt: out.instant,
  answeredAt: out.instant.nullable(),
  delivery: deliverySchema.nullable(),
});
export type QuestionnaireSend = z.output<typeof questionnaireSendSchema>;

export function sendStatus(send: { answeredAt: Moment | null; expiresAt: Moment }): SendStatus {
  if (send.answeredAt) return 'answered';
  return new Date(send.expiresAt) <= new Date() ? 'expired' : 'sent';
}
