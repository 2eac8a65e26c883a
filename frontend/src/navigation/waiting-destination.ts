import type { Destination } from './route';

/** Where someone was going when they had to sign up or join a circle first. */
export const waiting: { destination?: Destination } = {};
