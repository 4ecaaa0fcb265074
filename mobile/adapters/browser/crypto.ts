import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

// A page served over plain HTTP has neither crypto.randomUUID nor crypto.subtle, which expo-crypto calls.

export function createId(): string {
  return bytesToHex(randomBytes(15)).replace(/^(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-');
}

export async function hashText(text: string): Promise<string> {
  return bytesToHex(sha256(utf8ToBytes(text)));
}
