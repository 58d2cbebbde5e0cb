import { NO_COMPANY_TEXT, draftingApi, factsAmong, outlinePosting } from '@hiring/shared/drafting';
import type { DraftRequest, Employer, JobFacts } from '@hiring/shared/drafting';
import { useState } from 'react';
import { useMe } from '../me';
import { useRead } from '../queries';
import { useDescription, type Description } from './use-description';
import { useReview, type Review } from './use-review';
import { useWriting, type Writing } from './use-writing';

export type Brief = Pick<DraftRequest, 'tone' | 'length' | 'language'> & { notes: string };

export interface Drafting {
  /** The form's facts, with the notes. */
  facts: JobFacts & { title: string };
  brief: Brief;
  setBrief: (brief: Brief) => void;
  description: Description;
  writing: Writing;
  review: Review;
  draft: () => void;
  /** Keeps what has been written so far, as a proposal. */
  stop: () => void;
  outline: () => void;
}

/** Everything behind a requisition's description field. */
export function useDrafting(value: string, onChange: (html: string) => void, formFacts: JobFacts): Drafting {
  const { name, locale, currency } = useMe().company;
  const companyText = useRead(draftingApi.companyText).data;
  const employer: Employer = { ...NO_COMPANY_TEXT, ...companyText, name, locale, currency };
  const [brief, setBrief] = useState<Brief>({
    notes: '',
    tone: 'friendly',
    length: 'standard',
    language: 'en',
  });
  const facts = { ...factsAmong(formFacts), title: formFacts.title?.trim() ?? '', notes: brief.notes };

  const description = useDescription(value, onChange);
  const writing = useWriting(({ html }) => description.propose('ai', html));
  const review = useReview(description.html, facts, companyText && employer);
  return {
    facts,
    brief,
    setBrief,
    description,
    writing,
    review,
    draft: () => writing.start({ kind: 'draft', body: { ...facts, ...brief } }),
    stop() {
      if (writing.progress?.html && !description.proposal) description.propose('ai', writing.progress.html);
      writing.stop();
    },
    outline() {
      writing.stop();
      description.propose('outline', outlinePosting(facts, employer));
    },
  };
}
