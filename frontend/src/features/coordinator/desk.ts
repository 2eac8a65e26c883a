import type { NamedRequest, PolicyHolder } from '@family-care/domain';
import { defineResource } from '../../store';
import { usePolling } from '../shared/use-polling';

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

export function useDeskPolling(): void {
  usePolling(queue, POLL_MS);
  usePolling(waitingPolicies, POLL_MS);
}
