import type { NamedRequest, PolicyHolder } from '@family-care/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { defineResource, useClient } from '../../store';

const POLL_MS = 15_000;
const listedStatuses = ['pending', 'proposed', 'confirmed', 'cancelled'];

export const queue = defineResource<NamedRequest[]>({
  name: 'coordinatorQueue',
  async load({ request, user }) {
    if (user?.role !== 'coordinator') return undefined;
    const lists = await Promise.all(
      listedStatuses.map((status) =>
        request<NamedRequest[]>('GET', `/requests/queue?status=${status}`),
      ),
    );
    // A request that moved between two of the calls is in both lists.
    const oldestFirst = lists.flat().sort((a, b) => a.version - b.version);
    return [...new Map(oldestFirst.map((each) => [each.id, each])).values()];
  },
});

export const waitingPolicies = defineResource({
  name: 'waitingPolicies',
  load: ({ request, user }) =>
    user?.role === 'coordinator'
      ? request<PolicyHolder[]>('GET', '/requests/policies')
      : undefined,
});

/** No socket hint tells a coordinator of new work, so the screen in view asks. */
export function useDeskPolling(): void {
  const { refreshResource } = useClient();
  useFocusEffect(
    useCallback(() => {
      const poll = (): unknown =>
        Promise.allSettled([queue, waitingPolicies].map(refreshResource));
      const timer = setInterval(poll, POLL_MS);
      return () => clearInterval(timer);
    }, [refreshResource]),
  );
}
