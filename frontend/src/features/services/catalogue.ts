import type { OperatorContact, Service } from '@family-care/domain';
import { defineResource } from '../../store';

export const catalogue = defineResource({
  name: 'catalogue',
  load: ({ request }) => request<Service[]>('GET', '/requests/services'),
});

export const operatorContact = defineResource({
  name: 'operatorContact',
  load: ({ request }) => request<OperatorContact>('GET', '/requests/contact'),
});
