import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function NotesTab(_props: {
  circleId: string;
  memberId: string;
}): ReactElement {
  return <Screen />;
}
