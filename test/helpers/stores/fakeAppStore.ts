import { jwtVerify, SignJWT } from 'jose';
import { generateKeyPairSync, randomInt } from 'node:crypto';
import { getBearerToken, startJsonServer } from './jsonServer';

const { publicKey, privateKey } = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
});

export const appStoreCredentials = {
  bundleId: 'app.siteroll',
  issuerId: 'test-issuer',
  keyId: 'TESTKEY001',
  privateKey,
};

const statusCodes = {
  active: 1,
  cancelled: 1,
  expired: 2,
  onHold: 3,
  gracePeriod: 4,
  refunded: 5,
};

async function isAuthorized(request) {
  const token = await jwtVerify(getBearerToken(request), publicKey, {
    algorithms: ['ES256'],
    typ: 'JWT',
    issuer: appStoreCredentials.issuerId,
    audience: 'appstoreconnect-v1',
    requiredClaims: ['iat', 'exp'],
  }).catch(() => null);
  return (
    token?.protectedHeader.kid === appStoreCredentials.keyId &&
    token.payload.bid === appStoreCredentials.bundleId
  );
}

function signPayload(payload) {
  return new SignJWT(payload)
    .setProtectedHeader({ alg: 'ES256' })
    .sign(privateKey);
}

async function buildGroup(purchase, environment) {
  const { originalTransactionId, productId, status } = purchase;
  const shared = { originalTransactionId, productId, environment };
  return {
    subscriptionGroupIdentifier: productId.replace(/\D/g, ''),
    lastTransactions: [
      {
        originalTransactionId,
        status: statusCodes[status],
        signedTransactionInfo: await signPayload({
          ...shared,
          transactionId: purchase.token,
          bundleId: appStoreCredentials.bundleId,
          appAccountToken: purchase.siteId,
          expiresDate: Date.parse(purchase.expiresAt),
          revocationDate: status === 'refunded' ? Date.now() : undefined,
        }),
        signedRenewalInfo: await signPayload({
          ...shared,
          autoRenewStatus: status === 'cancelled' ? 0 : 1,
          autoRenewProductId: purchase.renewalProductId ?? productId,
          gracePeriodExpiresDate:
            purchase.graceEndsAt && Date.parse(purchase.graceEndsAt),
        }),
      },
    ],
  };
}

/** One environment of the App Store Server API's Get All Subscription Statuses endpoint. */
export async function startFakeAppStore(environment = 'Production') {
  const purchases = [];
  const server = await startJsonServer(async request => {
    if (!(await isAuthorized(request))) {
      return [401];
    }
    const id = request.url.match(/^\/inApps\/v1\/subscriptions\/(\d+)$/)?.[1];
    if (!id) {
      return [
        400,
        { errorCode: 4000006, errorMessage: 'Invalid transaction id.' },
      ];
    }
    const match = purchases.find(({ token, originalTransactionId }) =>
      [token, originalTransactionId].includes(id),
    );
    if (!match) {
      return [
        404,
        { errorCode: 4040010, errorMessage: 'Transaction id not found.' },
      ];
    }
    const data = await Promise.all(
      purchases
        .filter(purchase => purchase.customerId === match.customerId)
        .map(purchase => buildGroup(purchase, environment)),
    );
    return [200, { environment, bundleId: appStoreCredentials.bundleId, data }];
  });

  /** The result is also its receipt. Mutate it to change what the store reports. */
  function addPurchase(fields) {
    const originalTransactionId = String(randomInt(2 ** 47));
    const purchase = {
      store: 'app_store',
      token: String(randomInt(2 ** 47)),
      originalTransactionId,
      customerId: originalTransactionId,
      status: 'active',
      ...fields,
    };
    purchases.push(purchase);
    return purchase;
  }

  return Object.assign(server, { addPurchase });
}
