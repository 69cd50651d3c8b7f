import type { Storage, TokenStore } from '@frostlane/app/src/services/device';

/** Phones share the browser's storage, each under its own name. */
export function phoneStorage(phone: string): Storage {
  return {
    getItem: async (key) => localStorage.getItem(`${phone}/${key}`),
    setItem: async (key, value) => localStorage.setItem(`${phone}/${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${phone}/${key}`),
  };
}

export function phoneTokenStore(phone: string): TokenStore {
  const storage = phoneStorage(phone);
  return {
    read: () => storage.getItem('token'),
    write: (token) => storage.setItem('token', token),
    clear: () => storage.removeItem('token'),
  };
}
