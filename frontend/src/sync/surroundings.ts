import type { Locale } from '@family-care/domain';
import type { Api } from '../api/api';
import type { ConnectLive } from '../api/live';

export type Stop = () => void;

/** The part of AsyncStorage that the app uses. Every call may fail. */
export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** For a missing key, phones give undefined in spite of this type. */
  multiGet(keys: string[]): Promise<readonly [string, string | null][]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
};

/** Holds one secret text. */
export type TokenStore = {
  read(): Promise<string | null>;
  save(secret: string): Promise<void>;
  clear(): Promise<void>;
};

/** Reports a condition as it is now, and then each change of it. */
export type Watch = (listener: (holds: boolean) => void) => Stop;

export type Clock = {
  /** The phone's own time, which may be wrong. */
  now(): number;
  after(ms: number, run: () => void): Stop;
};

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

/** All that the store and its sync need from the phone and the network. */
export type Surroundings = {
  api: Api;
  connectLive: ConnectLive;
  storage: KeyValueStorage;
  tokens: TokenStore;
  watchNetwork: Watch;
  watchForeground: Watch;
  clock: Clock;
  random(): number;
  newId(): string;
  phoneLocale(): Locale;
};
