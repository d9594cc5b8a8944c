import type { SubscriptionState } from '@siteroll/core/subscriptions/states';
import { z } from 'zod';
import {
  createAccessTokenProvider,
  type ServiceAccount,
} from './googleAccessToken';
import type { StoreClient, StoreSubscription } from './storeClient';
import { parseStoreResponse, sendStoreRequest } from './storeRequests';

export interface GooglePlayOptions {
  url: string;
  packageName: string;
  serviceAccount: ServiceAccount;
}

/** The token is malformed, unknown, or expired for more than 60 days. */
const unknownTokenStatuses = [400, 404, 410];

const statesByName: Record<string, SubscriptionState> = {
  SUBSCRIPTION_STATE_ACTIVE: 'renewing',
  SUBSCRIPTION_STATE_CANCELED: 'cancelled',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace_period',
  SUBSCRIPTION_STATE_ON_HOLD: 'suspended',
  SUBSCRIPTION_STATE_PAUSED: 'suspended',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

const accountIdentifiersSchema = z
  .object({ obfuscatedExternalProfileId: z.string().optional() })
  .optional();

const lineItemSchema = z.object({
  productId: z.string(),
  // Absent from an item that has not started.
  expiryTime: z.coerce.date().default(new Date(0)),
  deferredItemReplacement: z.object({ productId: z.string() }).optional(),
});

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(lineItemSchema).min(1),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: accountIdentifiersSchema,
  // Present when an expired subscription is purchased again in the Play Store.
  outOfAppPurchaseContext: z
    .object({
      expiredPurchaseToken: z.string().optional(),
      expiredExternalAccountIdentifiers: accountIdentifiersSchema,
    })
    .default({}),
});

function convertToSubscription(
  token: string,
  purchase: z.infer<typeof purchaseSchema>,
): StoreSubscription {
  const currentItem = purchase.lineItems.reduce((latest, item) =>
    item.expiryTime > latest.expiryTime ? item : latest,
  );
  const { expiredPurchaseToken, expiredExternalAccountIdentifiers } =
    purchase.outOfAppPurchaseContext;
  const identifiers =
    purchase.externalAccountIdentifiers ?? expiredExternalAccountIdentifiers;
  return {
    token,
    replacedToken: purchase.linkedPurchaseToken ?? expiredPurchaseToken,
    siteId: identifiers?.obfuscatedExternalProfileId,
    productId: currentItem.productId,
    renewalProductId: currentItem.deferredItemReplacement?.productId,
    state: statesByName[purchase.subscriptionState] ?? 'ended',
    expiresAt: currentItem.expiryTime,
    isSandbox: purchase.testPurchase !== undefined,
  };
}

/** A client of the Google Play Developer API's subscription purchases. */
export function createGooglePlayClient(
  options: GooglePlayOptions,
): StoreClient {
  const getAccessToken = createAccessTokenProvider(options.serviceAccount);
  const purchasesUrl = `${options.url}/androidpublisher/v3/applications/${options.packageName}/purchases`;

  async function acknowledgePurchase({ productId, token }: StoreSubscription) {
    const response = await sendStoreRequest(
      `${purchasesUrl}/subscriptions/${productId}/tokens/${encodeURIComponent(token)}:acknowledge`,
      {
        method: 'POST',
        headers: {
          authorization: `Bearer ${await getAccessToken()}`,
          'content-type': 'application/json',
        },
        body: '{}',
      },
    );
    parseStoreResponse('Google Play acknowledgement', response);
  }

  return {
    async fetchSubscription({ token }) {
      const response = await sendStoreRequest(
        `${purchasesUrl}/subscriptionsv2/tokens/${encodeURIComponent(token)}`,
        { headers: { authorization: `Bearer ${await getAccessToken()}` } },
      );
      if (unknownTokenStatuses.includes(response.status)) {
        return null;
      }
      const purchase = purchaseSchema.parse(
        parseStoreResponse('Google Play purchase request', response),
      );
      const subscription = convertToSubscription(token, purchase);
      if (purchase.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING') {
        return subscription;
      }
      return {
        ...subscription,
        acknowledgePurchase: () => acknowledgePurchase(subscription),
      };
    },
  };
}
