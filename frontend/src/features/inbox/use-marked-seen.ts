import type { InboxItem } from '@family-care/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { watchForeground } from '../../platform/foreground';
import { useClient } from '../../store';

/** Marks items seen while someone is looking, and returns the ids that were new. */
export function useMarkedSeen(items: InboxItem[]): ReadonlySet<string> {
  const { markSeen } = useClient();
  const isFocused = useIsFocused();
  const [isInForeground, setIsInForeground] = useState(false);
  const [wereNew, setWereNew] = useState<ReadonlySet<string>>(new Set());
  const canMark = isFocused && isInForeground;

  useEffect(() => watchForeground(setIsInForeground), []);
  useEffect(() => {
    const ids = items.filter(({ seenAt }) => !seenAt).map(({ id }) => id);
    if (!canMark || ids.length === 0) return;
    setWereNew((before) => new Set([...before, ...ids]));
    markSeen(ids);
  }, [items, canMark, markSeen]);
  return wereNew;
}
