import { isAboutFacts, newCriteria, reviewDescription } from '@hiring/shared/drafting';
import type { Criteria, Employer, Finding, JobFacts } from '@hiring/shared/drafting';
import { readBlocks, textOf } from '@hiring/shared/rich-text';
import { useMemo } from 'react';
import { useSettled } from '../debounce';

const LEAD_CHARS = 16;

export interface Review {
  /** Absent while there is nothing to check, or the company's own text has not loaded. */
  findings?: Finding[];
  criteria: Partial<Criteria>;
  highlights: { lead: string; quote: string; reason: string; severe: boolean }[];
  /** False while the text is ahead of its findings, when a fix could land on the wrong words. */
  isCurrent: boolean;
}

function reviewOf(json: string): Omit<Review, 'isCurrent'> {
  const { html, facts, employer } = JSON.parse(json) as {
    html: string;
    facts: JobFacts;
    employer?: Employer;
  };
  const lines = readBlocks(html).map(textOf);
  const findings = employer && lines.length > 0 ? reviewDescription(html, facts, employer) : undefined;
  const highlights = (findings ?? []).flatMap((finding) => {
    const { at, quote, message } = finding;
    if (!at || !quote) return [];
    const lead = lines[at.block]?.slice(Math.max(0, at.start - LEAD_CHARS), at.start) ?? '';
    return [{ lead, quote, reason: message, severe: isAboutFacts(finding) }];
  });
  return { findings, highlights, criteria: newCriteria(html, facts) };
}

/** Checks the text at each pause in typing. */
export function useReview(html: string, facts: JobFacts, employer: Employer | undefined): Review {
  // The form passes new objects on every keystroke, so they are compared by value.
  const wanted = JSON.stringify({ html, facts, employer });
  const settled = useSettled(wanted);
  return { ...useMemo(() => reviewOf(settled), [settled]), isCurrent: settled === wanted };
}
