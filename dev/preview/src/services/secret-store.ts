import type { SecretStore } from '@sop/client';
import { clear, createStore, del, get, set } from 'idb-keyval';

/** Stores secrets unencrypted, in an IndexedDB database of their own. */
export async function openSecretStore(shouldErase: boolean): Promise<SecretStore> {
  const store = createStore('keychain', 'secrets');
  if (shouldErase) await clear(store);
  return {
    getSecret: async (key) => (await get<string>(key, store)) ?? null,
    setSecret: (key, value) => set(key, value, store),
    deleteSecret: (key) => del(key, store),
  };
}
