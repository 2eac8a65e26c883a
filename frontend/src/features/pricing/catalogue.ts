import {
  MINUTE,
  type OperatorContact,
  type Service,
} from '@family-care/domain';
import { defineResource, useResource } from '../../store';
import { usePolling } from '../shared/use-polling';

export const catalogue = defineResource({
  name: 'catalogue',
  load: ({ request }) => request<Service[]>('GET', '/requests/services'),
});

export const operatorContact = defineResource({
  name: 'operatorContact',
  load: ({ request }) => request<OperatorContact>('GET', '/requests/contact'),
});

/** The catalogue, following a coordinator's new prices while it is in view. */
export function useCatalogue(): ReturnType<typeof useResource<Service[]>> {
  usePolling(catalogue, MINUTE);
  return useResource(catalogue);
}
