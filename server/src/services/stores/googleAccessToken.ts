import { SignJWT } from 'jose';
import type { KeyObject } from 'node:crypto';
import { z } from 'zod';
import { parseStoreResponse, sendStoreRequest } from './storeRequests';

export interface ServiceAccount {
  email: string;
  privateKey: KeyObject;
  tokenUrl: string;
}

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const EXPIRY_MARGIN_SECONDS = 60;

const tokenResponseSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

async function requestAccessToken(account: ServiceAccount) {
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.email)
    .setAudience(account.tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(account.privateKey);
  const response = await sendStoreRequest(account.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  const token = tokenResponseSchema.parse(
    parseStoreResponse('Google access token request', response),
  );
  return {
    value: token.access_token,
    expiresAtMs: Date.now() + (token.expires_in - EXPIRY_MARGIN_SECONDS) * 1000,
  };
}

/** The OAuth 2.0 JWT bearer grant. A token is reused until shortly before it expires. */
export function createAccessTokenProvider(
  account: ServiceAccount,
): () => Promise<string> {
  let cachedToken = { value: '', expiresAtMs: 0 };
  return async () => {
    if (cachedToken.expiresAtMs <= Date.now()) {
      cachedToken = await requestAccessToken(account);
    }
    return cachedToken.value;
  };
}
