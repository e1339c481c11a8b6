import type { SecretStore } from '@sop/client';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

/** The keychain holds one entry per service, so the key is the service. Android rejects an empty user name. */
const USER_NAME = 'sop-builder';

/**
 * Android's system backup restores an entry without its Keystore key. The library gives that failure
 * the generic code E_INTERNAL_ERROR, so only the message identifies it.
 */
function isKeyLostError(error: unknown): boolean {
  return error instanceof Error && error.message.includes('Authentication tag verification failed');
}

export const secretStore: SecretStore = {
  async getSecret(key) {
    try {
      const credentials = await getGenericPassword({ service: key });
      return credentials === false ? null : credentials.password;
    } catch (error) {
      if (isKeyLostError(error)) return null;
      throw error;
    }
  },

  async setSecret(key, value) {
    const result = await setGenericPassword(USER_NAME, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // With this cipher, Android uses no biometric API and so needs no permission.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) throw new Error(`The keychain did not store the secret with key "${key}"`);
  },

  async deleteSecret(key) {
    await resetGenericPassword({ service: key });
  },
};
