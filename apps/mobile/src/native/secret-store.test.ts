import { secretStore } from './secret-store';

const mockKeychain = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  // The library asks for its module at import, before `mockKeychain` is initialized.
  const keychain = new Proxy({}, { get: (_target, methodName) => mockKeychain[methodName] });
  return {
    ...registry,
    getEnforcing: (name) => (name === 'RNKeychainManager' ? keychain : registry.getEnforcing(name)),
  };
});

it('stores a secret for this device only, readable after the first unlock and without a prompt', async () => {
  mockKeychain.setGenericPasswordForOptions.mockResolvedValue({ service: 'tokens' });

  await secretStore.setSecret('tokens', 'abc');

  const [{ authenticationPrompt, ...options }, , password] =
    mockKeychain.setGenericPasswordForOptions.mock.lastCall;
  expect({ ...options, password }).toEqual({
    service: 'tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
    password: 'abc',
  });
});

it('rejects when the keychain does not store the secret', async () => {
  mockKeychain.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(secretStore.setSecret('tokens', 'abc')).rejects.toThrow('did not store');
});

it('returns the secret of the key', async () => {
  mockKeychain.getGenericPasswordForOptions.mockImplementation(async ({ service }) => ({
    password: `secret of ${service}`,
  }));

  expect(await secretStore.getSecret('tokens')).toBe('secret of tokens');
});

it('returns null for a missing secret', async () => {
  mockKeychain.getGenericPasswordForOptions.mockResolvedValue(false);

  expect(await secretStore.getSecret('tokens')).toBeNull();
});

it('returns null for a secret that Android restored without its key', async () => {
  mockKeychain.getGenericPasswordForOptions.mockRejectedValue(
    new Error('Decryption failed: Authentication tag verification failed. This usually indicates…'),
  );

  expect(await secretStore.getSecret('tokens')).toBeNull();
});

it('passes on any other read failure', async () => {
  mockKeychain.getGenericPasswordForOptions.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(secretStore.getSecret('tokens')).rejects.toThrow('not allowed');
});

it('deletes the secret of the key', async () => {
  await secretStore.deleteSecret('tokens');

  expect(mockKeychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({ service: 'tokens' });
});
