import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation';
import { useCircle } from '../../store';
import { CircleGone } from '../shared/circle-gone';
import { ReminderForm } from './reminder-form';

export function SendReminderScreen({
  route: { params },
}: ScreenProps<'SendReminder'>): ReactElement {
  const view = useCircle(params.circleId);
  const member = view?.records.members[params.memberId];
  if (!view || !member || member.leftAt) return <CircleGone />;
  return <ReminderForm view={view} first={member} />;
}
