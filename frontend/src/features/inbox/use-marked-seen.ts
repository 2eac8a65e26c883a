import type { InboxItem } from '@family-care/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { watchForeground } from '../../platform/foreground';
import { useClient, useConnection } from '../../store';
import { ignore } from '../../sync/turns';

/** Marks items seen while someone is looking, and returns the ids that were new. */
export function useMarkedSeen(items: InboxItem[]): ReadonlySet<string> {
  const { sendReceipt } = useClient();
  const { isOnline } = useConnection();
  const isFocused = useIsFocused();
  const [isInForeground, setIsInForeground] = useState(false);
  const [wereNew, setWereNew] = useState<ReadonlySet<string>>(new Set());
  const canMark = isOnline && isFocused && isInForeground;

  useEffect(() => watchForeground(setIsInForeground), []);
  useEffect(() => {
    const ids = items.filter(({ seenAt }) => !seenAt).map(({ id }) => id);
    if (!canMark || ids.length === 0) return;
    setWereNew((before) => new Set([...before, ...ids]));
    // One that fails is unseen again after the next fetch, and is sent again.
    for (const id of ids) sendReceipt(id, 'seen').catch(ignore);
  }, [items, canMark, sendReceipt]);
  return wereNew;
}
