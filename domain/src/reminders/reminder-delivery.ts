import type { z } from 'zod';
import type { inboxReceiptInput } from '../inbox/inbox-item';
import { memberOfUser } from '../members/membership';
import type { CircleRecords } from '../records/kinds';
import { toIso } from '../time/instants';
import type { Reminder } from './reminder';

export type Receipt = z.output<typeof inboxReceiptInput>['receipt'];

/** What a scheduled reminder's status should be by now. */
export function statusBy(
  { toMemberId, fromUserId, sendAt }: Reminder,
  { records, now }: { records: Pick<CircleRecords, 'members'>; now: number },
): Reminder['status'] {
  const recipient = records.members[toMemberId];
  const sender = memberOfUser(records, fromUserId);
  if (!recipient || recipient.leftAt || !sender || sender.leftAt) {
    return 'cancelled';
  }
  if (Date.parse(sendAt) > now) return 'scheduled';
  return recipient.userId ? 'sent' : 'failed';
}

/** The first receipt says whether the push worked; a later one can't fail it. */
export function withReceipt(
  reminder: Reminder,
  { receipt, now }: { receipt: Receipt; now: number },
): Reminder {
  const { status, receivedAt, seenAt } = reminder;
  return {
    ...reminder,
    status: receipt === 'denied' && !receivedAt ? 'failed' : status,
    receivedAt: receivedAt ?? toIso(now),
    seenAt: seenAt ?? (receipt === 'seen' ? toIso(now) : null),
  };
}

export type ReminderProgress =
  | 'scheduled'
  | 'cancelled'
  | 'noPhone'
  | 'sent'
  | 'onPhone'
  | 'inboxOnly'
  | 'seen';

/** How far a reminder is known to have come. Only a receipt takes it past `sent`. */
export function progressOf(reminder: Reminder): ReminderProgress {
  const { status, receivedAt, seenAt } = reminder;
  if (seenAt) return 'seen';
  if (status === 'failed') return receivedAt ? 'inboxOnly' : 'noPhone';
  return receivedAt ? 'onPhone' : status;
}
