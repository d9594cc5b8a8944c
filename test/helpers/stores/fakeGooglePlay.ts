import { jwtVerify } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { text as readText } from 'node:stream/consumers';
import { getBearerToken, startJsonServer } from './jsonServer';

const ACCOUNT_EMAIL = 'verifier@siteroll.example';
const PURCHASES_PATH =
  '/androidpublisher/v3/applications/app.siteroll/purchases';

const stateNames = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  expired: 'EXPIRED',
  onHold: 'ON_HOLD',
  gracePeriod: 'IN_GRACE_PERIOD',
  refunded: 'EXPIRED',
  pending: 'PENDING',
};

function buildResource(purchase) {
  const { status, renewalProductId, siteId } = purchase;
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${stateNames[status]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: purchase.linkedPurchaseToken,
    externalAccountIdentifiers: siteId && {
      obfuscatedExternalProfileId: siteId,
    },
    outOfAppPurchaseContext: purchase.outOfAppPurchaseContext,
    testPurchase: purchase.testPurchase,
    lineItems: [
      {
        productId: purchase.productId,
        expiryTime: purchase.graceEndsAt ?? purchase.expiresAt,
        autoRenewingPlan: { autoRenewEnabled: status !== 'cancelled' },
        deferredItemReplacement: renewalProductId && {
          productId: renewalProductId,
        },
      },
    ],
  };
}

/** Google's OAuth token endpoint, `purchases.subscriptionsv2.get` and `purchases.subscriptions.acknowledge`. */
export async function startFakeGooglePlay() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  const accessToken = randomUUID();
  const handlersByRequestLine = new Map();

  async function grantAccessToken(request) {
    const form = new URLSearchParams(await readText(request));
    const assertion = await jwtVerify(form.get('assertion'), publicKey, {
      algorithms: ['RS256'],
      issuer: ACCOUNT_EMAIL,
      audience: `${server.url}/token`,
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    const isValid =
      form.get('grant_type') ===
        'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      assertion?.payload.scope ===
        'https://www.googleapis.com/auth/androidpublisher';
    return isValid
      ? [
          200,
          { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' },
        ]
      : [400, { error: 'invalid_grant' }];
  }

  const server = await startJsonServer(request => {
    const requestLine = `${request.method} ${request.url}`;
    if (requestLine === 'POST /token') {
      return grantAccessToken(request);
    }
    if (getBearerToken(request) !== accessToken) {
      return [401, { error: { code: 401, status: 'UNAUTHENTICATED' } }];
    }
    return (
      handlersByRequestLine.get(requestLine)?.() ?? [
        400,
        { error: { code: 400, message: 'Invalid Value' } },
      ]
    );
  });

  /** The result is also its receipt. Mutate it to change what the store reports. */
  function addPurchase(fields) {
    const token = randomUUID();
    const purchase = {
      store: 'google_play',
      token,
      status: 'active',
      ...fields,
    };
    handlersByRequestLine.set(
      `GET ${PURCHASES_PATH}/subscriptionsv2/tokens/${token}`,
      () => [200, buildResource(purchase)],
    );
    handlersByRequestLine.set(
      `POST ${PURCHASES_PATH}/subscriptions/${purchase.productId}/tokens/${token}:acknowledge`,
      () => {
        purchase.isAcknowledged = true;
        return [204];
      },
    );
    return purchase;
  }

  const serviceAccount = {
    email: ACCOUNT_EMAIL,
    privateKey,
    tokenUrl: `${server.url}/token`,
  };
  return Object.assign(server, { addPurchase, serviceAccount });
}
