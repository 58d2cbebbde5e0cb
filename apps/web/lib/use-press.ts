import { useState, useTransition } from 'react';

interface Press<Result> {
  result?: Result;
  error?: Error;
  busy: boolean;
  press: (work: () => Promise<Result>) => void;
}

/** The state of the one call that a page's button makes. */
export function usePress<Result>(): Press<Result> {
  const [state, setState] = useState<{ result?: Result; error?: Error }>({});
  const [busy, start] = useTransition();
  const press = (work: () => Promise<Result>): void =>
    start(() =>
      work().then(
        (result) => setState({ result }),
        (error: Error) => setState({ error }),
      ),
    );
  return { ...state, busy, press };
}
