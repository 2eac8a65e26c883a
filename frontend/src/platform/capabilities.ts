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
