import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Column } from '../../components';
import { space } from '../../theme';

export const GUARD_MS = 400;

/** Ignores taps for a moment after `layout` changes: what slid under the finger was not what it aimed at. */
export function TapGuard({
  layout,
  children,
}: {
  layout: string;
  children: ReactNode;
}): ReactElement {
  const [steady, setSteady] = useState(layout);
  useEffect(() => {
    const timer = setTimeout(() => setSteady(layout), GUARD_MS);
    return () => clearTimeout(timer);
  }, [layout]);
  return (
    <Column
      gap={space.block}
      style={{ pointerEvents: steady === layout ? 'auto' : 'none' }}
    >
      {children}
    </Column>
  );
}
