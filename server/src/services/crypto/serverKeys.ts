import { hkdfSync, webcrypto } from 'node:crypto';

export interface ServerKeys {
  accessToken: webcrypto.CryptoKey;
  refreshToken: Buffer;
  oneTimeCode: Buffer;
  encryption: Buffer;
}

/** Derives an independent key for each purpose from the one configured secret. */
export async function deriveServerKeys(secretKey: string): Promise<ServerKeys> {
  const deriveKey = (purpose: string) =>
    Buffer.from(hkdfSync('sha256', secretKey, 'siteroll', purpose, 32));
  return {
    accessToken: await webcrypto.subtle.importKey(
      'raw',
      deriveKey('access-token'),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    ),
    refreshToken: deriveKey('refresh-token'),
    oneTimeCode: deriveKey('one-time-code'),
    encryption: deriveKey('encryption'),
  };
}
