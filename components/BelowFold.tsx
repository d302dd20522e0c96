import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` after the screen's first frame, for content that starts out of view. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
