import type { ReactElement } from 'react';

export function PolicyPanel(): ReactElement | null {
  return null;
}
