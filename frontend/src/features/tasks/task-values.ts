import type { Member, Task, TaskPlan } from '@family-care/domain';

type TaskValues = Pick<TaskPlan, 'title' | 'recurrence' | 'assigneeIds'> & {
  memberId: string;
  weekdays: number[];
  dueTime: string;
  date: string;
};

export function blankTask({
  memberId,
  today,
}: {
  memberId: string;
  today: string;
}): TaskValues {
  return {
    memberId,
    title: '',
    recurrence: 'none',
    weekdays: [],
    dueTime: '',
    date: today,
    assigneeIds: [],
  };
}

export function taskValues(
  task: Task,
  { members, today }: { members: Member[]; today: string },
): TaskValues {
  return {
    memberId: task.memberId,
    title: task.title,
    recurrence: task.recurrence,
    weekdays: task.weekdays ?? [],
    dueTime: task.dueTime ?? '',
    date: (task.recurrence === 'none' && task.date) || today,
    assigneeIds: task.assigneeIds.filter((id) =>
      members.some((member) => member.id === id),
    ),
  };
}

/** A one-off task has one doer at most. One that repeats as before keeps its first day. */
export function taskBody(values: TaskValues, saved: Task | undefined): object {
  const { memberId, recurrence, assigneeIds, date } = values;
  const isOneOff = recurrence === 'none';
  const firstDay = saved?.recurrence === recurrence ? saved.date : null;
  return {
    ...values,
    memberId: memberId || undefined,
    assigneeIds: isOneOff ? assigneeIds.slice(0, 1) : assigneeIds,
    date: isOneOff ? date : firstDay,
  };
}
