import { invalid } from '../api';
import { readAmount } from '../format';
import type { Answer, Question } from './questionnaire';

const LONGEST_ANSWER = 5000;

type Reading = { value: Answer['value'] } | { problem: string };

function readNumber(typed: string, locale: string): Reading {
  const reading = readAmount(typed.replace(/^[-−]/, ''), locale);
  if ('amount' in reading) return { value: /^[-−]/.test(typed) ? -reading.amount : reading.amount };
  return /^\d+[.,]\d{3}$/.test(typed) ? reading : { problem: 'Enter a number in figures, such as 3 or 2.5.' };
}

function readAnswer({ type, options }: Question, given: Answer['value'], locale: string): Reading {
  const typed = String(given).trim();
  if (!typed) return { problem: type === 'single_choice' ? 'Choose one.' : 'Answer this question.' };
  if (type === 'number') return typeof given === 'number' ? { value: given } : readNumber(typed, locale);
  if (type === 'single_choice' && !options?.includes(typed)) return { problem: 'Choose one of the options.' };
  return typed.length > LONGEST_ANSWER ? { problem: 'Use at most 5,000 characters.' } : { value: typed };
}

/** One answer to every question, in the questions' order. A refusal names each question at fault by its id. */
export function readAnswers(questions: Question[], given: Answer[], locale: string): Answer[] {
  const answers: Answer[] = [];
  const problems: [string, string][] = [];
  for (const question of questions) {
    const value = given.find(({ questionId }) => questionId === question.id)?.value ?? '';
    const reading = readAnswer(question, value, locale);
    if ('problem' in reading) problems.push([question.id, reading.problem]);
    else answers.push({ questionId: question.id, value: reading.value });
  }
  if (problems.length > 0) throw invalid(Object.fromEntries(problems));
  return answers;
}
