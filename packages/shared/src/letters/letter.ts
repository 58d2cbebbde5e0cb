import type { Block } from '../rich-text';
import type { EmploymentType, PayPeriod, Workplace } from '../terms';
import type { Letterhead } from './letterhead';
import type { FieldValues } from './values';

/** What one offer brings to a template. */
export interface LetterFacts {
  candidateName: string;
  candidateEmail?: string | null;
  jobTitle: string;
  department?: string | null;
  location?: string | null;
  workplace?: Workplace | null;
  employmentType: EmploymentType;
  managerName?: string | null;
  salary: number;
  currency: string;
  payPeriod: PayPeriod;
  startDate: string;
  expiresAt: string;
  timeZone: string;
  /** The plain date at the top of the letter. */
  date: string;
  fieldValues: FieldValues;
  /** The template's text as adjusted for this offer. */
  bodyHtml?: string | null;
  countersignature?: { name: string; at: string } | null;
}

export type TermRow = [label: string, text: string];

/** A letter with every word decided. The PDF, the text version and the local preview only lay it out. */
export interface Letter {
  letterhead: Letterhead;
  title: string;
  date: string;
  candidateName: string;
  /** The text above the table of terms. */
  opening: Block[];
  terms: TermRow[];
  closing: Block[];
  /** All of the template's own fields that have a value, in the table or not. */
  extras: TermRow[];
  /** Those of them that the text shows: by their value, or by a clause that a yes or no switches. */
  inText: TermRow[];
  signatory: { name: string; title: string; signed: string | null };
  /** The labels of fields that need a value and have none. */
  missing: string[];
}

export const ACCEPTANCE = 'I accept this offer on the terms of this letter.';
