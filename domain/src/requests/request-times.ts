import { priceOf } from '../services/price';
import { MINUTE } from '../time/instants';
import type { RequestStatus, ServiceRequest } from './service-request';
import { slotEnd, slotStart } from './slots';

const openStatuses = [
  'pending',
  'proposed',
  'confirmed',
] as const satisfies RequestStatus[];

export function isOpenRequest({ status }: ServiceRequest): boolean {
  return openStatuses.some((open) => open === status);
}

/** The time agreed or offered, or else the start of the slot asked for. */
export function visitStart(request: ServiceRequest): number {
  const start = request.confirmedStart ?? request.proposedStart;
  return start ? Date.parse(start) : slotStart(request);
}

export function visitEnd(request: ServiceRequest): number {
  return visitStart(request) + request.durationMinutes * MINUTE;
}

/** When the clock alone closes a request; null once it is closed. */
export function closingTime(request: ServiceRequest): number | null {
  if (request.status === 'pending') return slotEnd(request);
  if (request.status === 'proposed') return visitStart(request);
  return request.status === 'confirmed' ? visitEnd(request) : null;
}

/** The total after its requester is verified: lower if the visit is ahead. */
export function totalOnceVerified(
  request: ServiceRequest,
  now: number,
): number | null {
  const latestStart =
    request.status === 'pending' ? slotEnd(request) : visitStart(request);
  if (!isOpenRequest(request) || latestStart <= now) return request.priceQuoted;
  const { hours } = request;
  const price = priceOf({ prices: request, customerStatus: 'verified', hours });
  return price?.total ?? null;
}
