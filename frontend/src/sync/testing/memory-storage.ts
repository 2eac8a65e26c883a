import type { KeyValueStorage } from '../../platform/capabilities';

type Access = { isWrite: boolean; key: string };

/** Like AsyncStorage at its weakest: a batch can fail halfway. */
export class MemoryStorage implements KeyValueStorage {
  fails: (access: Access) => boolean = () => false;

  constructor(readonly items = new Map<string, string>()) {}

  keys(prefix: string) {
    return [...this.items.keys()].filter((key) => key.startsWith(prefix));
  }

  async getAllKeys() {
    this.check(false, '');
    return [...this.items.keys()];
  }

  async getItem(key: string) {
    this.check(false, key);
    return this.items.get(key) ?? null;
  }

  setItem(key: string, value: string) {
    return this.multiSet([[key, value]]);
  }

  async multiGet(keys: string[]) {
    for (const key of keys) this.check(false, key);
    return keys.map((key): [string, string | null] => [
      key,
      this.items.get(key),
    ]);
  }

  async multiSet(pairs: [string, string][]) {
    if (!pairs.length) throw new Error('AsyncStorage refuses an empty batch.');
    for (const [key, value] of pairs) {
      this.check(true, key);
      this.items.set(key, value);
    }
  }

  async multiRemove(keys: string[]) {
    if (!keys.length) throw new Error('AsyncStorage refuses an empty batch.');
    for (const key of keys) {
      this.check(true, key);
      this.items.delete(key);
    }
  }

  private check(isWrite: boolean, key: string) {
    if (this.fails({ isWrite, key })) throw new Error('The disk failed.');
  }
}
