import type { NamedRequest, RequestAction } from '@family-care/domain';
import { ApiError, type Client, type Resource } from '../../store';
import { keepRequest } from './my-requests';

type Attempt = {
  /** As the person saw it, so that a change made meanwhile is a 409. */
  request: NamedRequest;
  action: RequestAction;
  list: Resource<NamedRequest[]>;
  body?: object;
};

export function hasMovedOn(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 409;
}

export async function sendAction(
  client: Client,
  { request: { id, version }, action, list, body }: Attempt,
): Promise<void> {
  try {
    const path = `/requests/${id}/${action}`;
    keepRequest(
      client,
      list,
      await client.request<NamedRequest>('POST', path, { ...body, version }),
    );
  } catch (error) {
    if (hasMovedOn(error)) await client.refresh();
    throw error;
  }
}
