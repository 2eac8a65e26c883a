import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function TasksTab(_props: {
  circleId: string;
  memberId: string;
}): ReactElement {
  return <Screen />;
}
