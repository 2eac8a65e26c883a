import type { UnknownAction } from '@reduxjs/toolkit';
import type { Request } from '../api/api';
import type { State } from '../state/store';
import type { Link } from './link';
import type { Surroundings } from './surroundings';

/**
 * What the parts of one signed-in session share. Once it has ended, `request`
 * throws and `dispatch` does nothing, so no late reply reaches the next user.
 */
export type Scope = Surroundings & {
  userId: string;
  link: Link;
  request: Request;
  state(): State;
  dispatch(action: UnknownAction): void;
  hasEnded(): boolean;
};
