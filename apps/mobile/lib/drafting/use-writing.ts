import { isRefusal, type Refusal } from '@hiring/shared/api';
import type { Draft } from '@hiring/shared/drafting';
import { useEffect, useRef, useState } from 'react';
import { streamDraft, type WritingCall } from './stream-draft';

export interface Progress {
  html: string;
  /** Drafts before this one in the model's queue. */
  ahead: number;
}

export interface Writing {
  /** Present while the model works. */
  progress?: Progress;
  failure?: Refusal;
  start: (call: WritingCall) => void;
  stop: () => void;
}

/**
 * One piece of writing at a time. It bypasses the query cache on purpose: that cache is kept on
 * the device, and a draft must not be.
 */
export function useWriting(onDone: (draft: Draft) => void): Writing {
  const [progress, setProgress] = useState<Progress>();
  const [failure, setFailure] = useState<Refusal>();
  const running = useRef<AbortController>(undefined);
  const latest = useRef(onDone);
  useEffect(() => {
    latest.current = onDone;
  });
  useEffect(() => () => running.current?.abort(), []);

  function stop(): void {
    running.current?.abort();
    setProgress(undefined);
    setFailure(undefined);
  }

  async function run(call: WritingCall, { signal }: AbortController): Promise<void> {
    try {
      const draft = await streamDraft(call, signal, (next) => !signal.aborted && setProgress(next));
      if (!signal.aborted) latest.current(draft);
    } catch (error) {
      if (!signal.aborted && isRefusal(error)) setFailure(error);
    }
    if (!signal.aborted) setProgress(undefined);
  }

  return {
    progress,
    failure,
    start(call) {
      stop();
      running.current = new AbortController();
      setProgress({ html: '', ahead: 0 });
      void run(call, running.current);
    },
    stop,
  };
}
