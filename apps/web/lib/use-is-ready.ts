import { useSyncExternalStore } from 'react';

const never = (): (() => void) => () => undefined;

/** False until the page's script runs. Before that, a press would reload the page and lose what was typed. */
export function useIsReady(): boolean {
  return useSyncExternalStore(
    never,
    () => true,
    () => false,
  );
}
