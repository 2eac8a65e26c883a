import type { ReactElement } from 'react';
import { Screen } from '../components';

export function UnbuiltScreen(): ReactElement {
  return <Screen />;
}
