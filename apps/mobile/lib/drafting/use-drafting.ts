import { factsAmong, outlinePosting } from '@hiring/shared/drafting';
import type { DraftRequest, JobFacts } from '@hiring/shared/drafting';
import { useState } from 'react';
import { useDescription, type Description } from './use-description';
import { useEmployer } from './use-employer';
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
  const { employer, isLoaded } = useEmployer();
  const [brief, setBrief] = useState<Brief>({
    notes: '',
    tone: 'friendly',
    length: 'standard',
    language: 'en',
  });
  const facts = { ...factsAmong(formFacts), title: formFacts.title?.trim() ?? '', notes: brief.notes };

  const description = useDescription(value, onChange);
  const writing = useWriting(({ html }) => description.propose('ai', html));
  const review = useReview(description.html, facts, isLoaded ? employer : undefined);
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
