import { useSyncExternalStore } from 'react';
import type { Permission } from '../../platform/notification-types';
import { notifier } from '../../platform/notifications';

let known: Permission | undefined;
const watchers = new Set<() => void>();

function remember(permission: Permission): Permission {
  if (permission === known) return permission;
  known = permission;
  watchers.forEach((watcher) => watcher());
  return permission;
}

export function watchPermission(watcher: () => void): () => void {
  watchers.add(watcher);
  return () => void watchers.delete(watcher);
}

export function checkPermission(): Promise<Permission> {
  return notifier.permission().then(remember);
}

export function askPermission(): Promise<Permission> {
  return notifier.askPermission().then(remember);
}

/** As last checked, which happens on each return to the app. */
export function usePermission(): Permission | undefined {
  return useSyncExternalStore(watchPermission, () => known);
}
