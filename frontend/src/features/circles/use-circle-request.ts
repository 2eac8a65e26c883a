import { useCallback } from 'react';
import type { Method } from '../../api/api';
import { useClient } from '../../store';

type CircleRequest = <Reply>(
  method: Method,
  path: string,
  body?: unknown,
) => Promise<Reply>;

/** Calls one of the circle's own routes, then pulls what it changed. */
export function useCircleRequest(circleId: string): CircleRequest {
  const { request, refreshCircle } = useClient();
  return useCallback(
    async <Reply>(method: Method, path: string, body?: unknown) => {
      const reply = await request<Reply>(
        method,
        `/circles/${circleId}${path}`,
        body,
      );
      await refreshCircle(circleId);
      return reply;
    },
    [request, refreshCircle, circleId],
  );
}
