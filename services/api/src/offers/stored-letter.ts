import { found } from '@hiring/shared/api';
import type { TemplateRules, WordedTerms } from '@hiring/shared/offers';
import type { Offer } from '../generated/client';
import type { SignatureBox } from '../letters/pdf/letter-pdf';

/** What is kept beside a letter's PDF, so that nothing later depends on the template or the application. */
export interface StoredLetter {
  html: string;
  candidateName: string;
  jobTitle: string;
  templateName: string;
  timeZone: string;
  rules: TemplateRules;
  requiresCountersignature: boolean;
  requiresCode: boolean;
  /** Missing values and unprintable characters, each as a sentence. */
  problems: string[];
  /** What the letter states, and so what the candidate may be told has changed. */
  terms: WordedTerms;
  extras: WordedTerms;
  /** A hash of the text before any values are filled in. */
  wording: string;
  signatureBox: SignatureBox;
}

/** Null once the candidate has been erased. */
export function letterIfKept({ letter }: Pick<Offer, 'letter'>): StoredLetter | null {
  return letter as unknown as StoredLetter | null;
}

export function letterOf(offer: Pick<Offer, 'letter'>): StoredLetter {
  return found(letterIfKept(offer), 'letter');
}

export function fileNameOf(offer: Pick<Offer, 'letter'>, kind: 'Offer' | 'Signed offer'): string {
  return `${kind} - ${letterOf(offer).candidateName.replace(/[\\/:*?"<>|]/g, ' ')}.pdf`;
}
