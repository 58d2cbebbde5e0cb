import { useDeferredValue, type ReactNode } from 'react';

/** For what starts below the fold: it is drawn just after the screen's first frame. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
