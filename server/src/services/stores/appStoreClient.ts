import type { Receipt } from '@siteroll/core/contracts/subscriptions';
import { parseProductId } from '@siteroll/core/subscriptions/products';
import type { SubscriptionState } from '@siteroll/core/subscriptions/states';
import { decodeJwt, SignJWT } from 'jose';
import type { KeyObject } from 'node:crypto';
import { z } from 'zod';
import type { StoreClient, StoreSubscription } from './storeClient';
import {
  parseStoreResponse,
  sendStoreRequest,
  type StoreResponse,
} from './storeRequests';

export interface AppStoreOptions {
  url: string;
  /** Without it, sandbox purchases are not found. */
  sandboxUrl?: string;
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

const statusCodes = { active: 1, billingRetry: 3, gracePeriod: 4 };

// Each JWS comes from Apple over TLS and never from the app, so its certificate chain is not verified.
const jwsPayloadSchema = z.string().transform((jws): unknown => decodeJwt(jws));

const lastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: jwsPayloadSchema.pipe(
    z.object({
      productId: z.string(),
      expiresDate: z.number(),
      environment: z.string(),
      appAccountToken: z.string().toLowerCase().optional(),
      revocationDate: z.number().optional(),
    }),
  ),
  signedRenewalInfo: jwsPayloadSchema.pipe(
    z.object({
      autoRenewStatus: z.number(),
      autoRenewProductId: z.string().optional(),
      gracePeriodExpiresDate: z.number().default(0),
    }),
  ),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

type LastTransaction = z.infer<typeof lastTransactionSchema>;

function getState(item: LastTransaction): SubscriptionState {
  if (item.signedTransactionInfo.revocationDate !== undefined) {
    return 'ended';
  }
  switch (item.status) {
    case statusCodes.active:
      return item.signedRenewalInfo.autoRenewStatus === 1
        ? 'renewing'
        : 'cancelled';
    case statusCodes.gracePeriod:
      return 'grace_period';
    case statusCodes.billingRetry:
      return 'suspended';
    default:
      return 'ended';
  }
}

function convertToSubscription(item: LastTransaction): StoreSubscription {
  const { signedTransactionInfo: transaction, signedRenewalInfo: renewal } =
    item;
  return {
    token: item.originalTransactionId,
    siteId: transaction.appAccountToken,
    productId: transaction.productId,
    renewalProductId: renewal.autoRenewProductId,
    state: getState(item),
    expiresAt: new Date(
      Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate),
    ),
    isSandbox: transaction.environment !== 'Production',
  };
}

/** The response lists every subscription group of the customer. */
function findSubscription(
  response: StoreResponse,
  receipt: Receipt,
): StoreSubscription | null {
  const subscriptions = statusResponseSchema
    .parse(parseStoreResponse('App Store status request', response))
    .data.flatMap(group => group.lastTransactions)
    .map(convertToSubscription)
    .sort(
      (left, right) => right.expiresAt.getTime() - left.expiresAt.getTime(),
    );
  const slot = parseProductId(receipt.productId)?.slot;
  return (
    subscriptions.find(({ token }) => token === receipt.token) ??
    subscriptions.find(
      ({ productId }) => parseProductId(productId)?.slot === slot,
    ) ??
    null
  );
}

/** 400 is InvalidTransactionIdError, and 404 is TransactionIdNotFoundError unless its code marks it as retryable. */
function isUnknownTransaction({ status, body }: StoreResponse): boolean {
  const retryableErrorCodes = [4040002, 4040004, 4040006];
  return (
    status === 400 ||
    (status === 404 &&
      !retryableErrorCodes.includes(JSON.parse(body).errorCode))
  );
}

/** A client of the App Store Server API's Get All Subscription Statuses endpoint. */
export function createAppStoreClient(options: AppStoreOptions): StoreClient {
  async function requestStatuses(baseUrl: string, transactionId: string) {
    const bearerToken = await new SignJWT({ bid: options.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId, typ: 'JWT' })
      .setIssuer(options.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(options.privateKey);
    return sendStoreRequest(
      `${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`,
      { headers: { authorization: `Bearer ${bearerToken}` } },
    );
  }

  return {
    async fetchSubscription(receipt) {
      const response = await requestStatuses(options.url, receipt.token);
      const isUnknown = isUnknownTransaction(response);
      // App Review purchases in the sandbox, and production returns 401 until the app's first release.
      if (options.sandboxUrl && (isUnknown || response.status === 401)) {
        const sandboxResponse = await requestStatuses(
          options.sandboxUrl,
          receipt.token,
        );
        if (!isUnknownTransaction(sandboxResponse)) {
          return findSubscription(sandboxResponse, receipt);
        }
      }
      return isUnknown ? null : findSubscription(response, receipt);
    },
  };
}
