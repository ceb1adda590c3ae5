import { groupCodeSchema } from '../../../contracts/groups';
import { parseInviteLink } from './inviteLink';

declare const crypto: { getRandomValues(values: Uint32Array): Uint32Array };

/** Has no member of 0OQ, 1IL, 2Z, 5S, 6G, 8B or UV. */
const CODE_ALPHABET = 'ACDEFHJKMNPRTWXY3479';
const GENERATED_CODE_LENGTH = 10;

export function generateGroupCode(): string {
  return Array.from(
    crypto.getRandomValues(new Uint32Array(GENERATED_CODE_LENGTH)),
    value => CODE_ALPHABET[value % CODE_ALPHABET.length],
  ).join('');
}

/** Accepts a code with spaces or hyphens, or a pasted invitation. Returns null for anything else. */
export function parseCodeInput(text: string): string | null {
  return (
    parseInviteLink(text) ?? groupCodeSchema.safeParse(text.replace(/[\s-]/g, '')).data ?? null
  );
}
