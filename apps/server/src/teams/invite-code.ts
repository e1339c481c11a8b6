import { randomInt } from 'node:crypto';

/** Capital letters and digits without 0, 1, I, L, O and U, which are easy to misread. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_LENGTH = 5;

function formatInviteCode(characters: string): string {
  return `${characters.slice(0, GROUP_LENGTH)}-${characters.slice(GROUP_LENGTH)}`;
}

/** Returns a code such as "K7MQ2-XW9RD", with 49 random bits. */
export function createInviteCode(): string {
  const characters = Array.from({ length: 2 * GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]);
  return formatInviteCode(characters.join(''));
}

/** Returns typed `text` in the form that `createInviteCode` returns. */
export function normalizeInviteCode(text: string): string {
  return formatInviteCode(text.toUpperCase().replace(/[^A-Z0-9]/g, ''));
}
