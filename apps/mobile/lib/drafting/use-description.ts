import { isBlank } from '@hiring/shared/rich-text';
import { useEffect, useRef, useState } from 'react';

export type ProposalSource = 'ai' | 'outline' | 'reused';

export interface Proposal {
  source: ProposalSource;
  html: string;
  /** The person changed it, but it still waits for their word to replace their own text. */
  isEdited: boolean;
}

export interface Description {
  /** What the editor shows: the proposal if there is one. */
  html: string;
  /** Changes whenever the editor must load `html` again. */
  revision: number;
  proposal?: Proposal;
  hasOwnText: boolean;
  propose: (source: ProposalSource, html: string) => void;
  accept: () => void;
  discard: () => void;
  /** The person typed. */
  type: (html: string) => void;
  /** The person took a fix or a rewritten section. */
  change: (html: string) => void;
  /** Present until the next keystroke: takes back the last accepted proposal, fix or rewrite. */
  undo?: () => void;
}

/**
 * Keeps a proposal apart from the form's value. The form saves whatever reaches `onChange`,
 * so a proposal gets there only by the person's edit or acceptance.
 */
export function useDescription(value: string, onChange: (html: string) => void): Description {
  const [proposal, setProposal] = useState<Proposal>();
  const [earlier, setEarlier] = useState<{ value: string; proposal?: Proposal }>();
  const [revision, setRevision] = useState(0);
  // Keystrokes can arrive from the web view faster than the screen renders.
  const isAdopted = useRef(false);
  const hasOwnText = !isBlank(value);

  // A value that did not come from here is a colleague's. Left unloaded, the next keystroke would overwrite it.
  const given = useRef(new Set([value]));
  useEffect(() => {
    if (!given.current.delete(value)) setRevision((count) => count + 1);
  }, [value]);

  function give(html: string): void {
    given.current.add(html);
    onChange(html);
  }

  function show(next: Proposal | undefined): void {
    isAdopted.current = false;
    setProposal(next);
    setRevision((count) => count + 1);
  }

  function edit(html: string): void {
    if (proposal && hasOwnText && !isAdopted.current)
      return setProposal({ ...proposal, html, isEdited: true });
    isAdopted.current = true;
    setProposal(undefined);
    give(html);
  }

  return {
    html: proposal?.html ?? value,
    revision,
    proposal,
    hasOwnText,
    propose(source, html) {
      setEarlier(undefined);
      show({ source, html, isEdited: false });
    },
    accept() {
      if (!proposal) return;
      setEarlier({ value, proposal });
      show(undefined);
      give(proposal.html);
    },
    discard() {
      setEarlier(undefined);
      show(undefined);
    },
    type(html) {
      setEarlier(undefined);
      edit(html);
    },
    change(html) {
      setEarlier({ value, proposal });
      edit(html);
      setRevision((count) => count + 1);
    },
    undo:
      earlier &&
      (() => {
        setEarlier(undefined);
        show(earlier.proposal);
        if (earlier.value !== value) give(earlier.value);
      }),
  };
}
