import { setTimeout } from 'node:timers/promises';
import { io, type Socket } from 'socket.io-client';

/** Waits for something that a socket will bring; Jest's timeout bounds it. */
export async function until(holds: () => unknown) {
  while (!(await holds())) await setTimeout(5);
}

/** Connects as the app does. Sockets are closed after each test. */
export function useSockets() {
  const opened: Socket[] = [];
  afterEach(() => opened.splice(0).forEach((socket) => socket.close()));

  return async function connect(url: string, token: unknown) {
    const socket = io(url, {
      transports: ['websocket'],
      auth: { token },
      forceNew: true,
      reconnectionDelay: 10,
    });
    opened.push(socket);
    const heard = {
      circles: [] as { circleId: string; version: number }[],
      inbox: 0,
      connections: 0,
      refusal: undefined as string | undefined,
    };
    socket.on('circle', (hint) => heard.circles.push(hint));
    socket.on('inbox', () => heard.inbox++);
    socket.on('connect', () => heard.connections++);
    socket.on('connect_error', ({ message }) => {
      if (!socket.active) heard.refusal = message;
    });
    await until(() => heard.connections || heard.refusal);
    return heard;
  };
}
