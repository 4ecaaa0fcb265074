import { bytesToHex } from '@noble/hashes/utils.js';
import type { AppAdapters } from '../api/adapters';

export type HashText = AppAdapters['hashText'];

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const SALT_BYTE_COUNT = 16;

/** Returns `salt:hash` in hex. The hash is the SHA-256 of the salt's hex text followed by the PIN. */
export async function createPinHash(pin: string, saltBytes: Uint8Array, hashText: HashText): Promise<string> {
  const salt = bytesToHex(saltBytes);
  return `${salt}:${await hashText(salt + pin)}`;
}

export async function verifyPin(pin: string, pinHash: string, hashText: HashText): Promise<boolean> {
  const [salt = '', expectedHash = ''] = pinHash.split(':');
  return (await hashText(salt + pin)) === expectedHash.toLowerCase();
}
