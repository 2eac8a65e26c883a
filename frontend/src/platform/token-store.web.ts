import type { TokenStore } from './capabilities';

const KEY = 'session';

// A browser has no keychain. The content security policy keeps other scripts out.
export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  save: async (secret) => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
