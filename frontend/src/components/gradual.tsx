import { Children, useDeferredValue, type ReactNode } from 'react';

type Props = { first?: number; children: ReactNode };

/** Draws its `first` children at once, and a moment later the rest, which lie below the window. */
export function Gradual({ first = 0, children }: Props): ReactNode {
  const count = useDeferredValue(Infinity, first);
  return Children.toArray(children).slice(0, count);
}
