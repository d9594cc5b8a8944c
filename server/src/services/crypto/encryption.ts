import { CompactEncrypt, compactDecrypt } from 'jose';
import type { ServerKeys } from './serverKeys';

export function encryptText(keys: ServerKeys, text: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keys.encryption);
}

export async function decryptText(
  keys: ServerKeys,
  encryptedText: string,
): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedText, keys.encryption);
  return Buffer.from(plaintext).toString();
}
