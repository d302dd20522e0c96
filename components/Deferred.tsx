import { useDeferredValue, type ReactNode } from 'react';

/** Updates `children` in a later, interruptible render, so that a typed digit is drawn first. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}
