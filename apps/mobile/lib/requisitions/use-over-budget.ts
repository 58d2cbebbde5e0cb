import { isRefusal } from '@hiring/shared/api';
import { overBudgetSchema, type OverBudget, type Overriding } from '@hiring/shared/requisitions';
import { useState } from 'react';

type Attempt = (overriding: Overriding) => Promise<unknown>;

export interface Blocked extends OverBudget {
  /** Tries the same thing again, with an admin's override. */
  retry: (overrideNote: string) => Promise<void>;
  close: () => void;
}

/** Runs calls that the budget may block. `blocked` is then what `OverBudgetSheet` shows; other refusals reject. */
export function useOverBudget(): { blocked: Blocked | undefined; attempt: (call: Attempt) => Promise<void> } {
  const [blocked, setBlocked] = useState<Blocked>();
  const close = (): void => setBlocked(undefined);

  async function attempt(call: Attempt, overriding: Overriding = {}): Promise<void> {
    try {
      await call(overriding);
      close();
    } catch (error) {
      if (!isRefusal(error, 'over_budget')) throw error;
      const details = overBudgetSchema.parse(error.details);
      const retry = (overrideNote: string): Promise<void> =>
        attempt(call, { overrideNote, shortfall: details.shortfall });
      setBlocked({ ...details, retry, close });
    }
  }
  return { blocked, attempt };
}
