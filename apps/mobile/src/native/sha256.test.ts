import { computeSha256 } from './sha256';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, data) => require('node:crypto').subtle.digest(algorithm, data),
}));

it('returns the digest as zero-padded lowercase hexadecimal', async () => {
  const hash = await computeSha256(new TextEncoder().encode('abc'));

  expect(hash).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});
