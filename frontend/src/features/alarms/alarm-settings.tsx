import type { ReactElement } from 'react';

export function AlarmSettings(): ReactElement | null {
  return null;
}
