import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createAppStoreClient } from 'afterword-functions/src/subscriptions/createAppStoreClient';
import { createPlayStoreClient } from 'afterword-functions/src/subscriptions/createPlayStoreClient';
import { jwtVerify, SignJWT } from 'jose';

const APP_ID = 'com.example.afterword';
const PLAY_ACCESS_TOKEN = 'play-access-token';
const PLAY_PATH = new RegExp(
  `^/androidpublisher/v3/applications/${APP_ID}/purchases/` +
    '(?:subscriptionsv2|subscriptions/(?<productId>\\w+))/tokens/(?<token>[^:]+)(?<acknowledge>:acknowledge)?$',
);
const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export function signPayload(payload) {
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);
}

/** `getResponse(request)` resolves to `[status, body]`. `server.failure` overrides it. */
async function startServer(getResponse) {
  const server = { failure: null, requestCount: 0 };
  const httpServer = createServer(async (request, response) => {
    server.requestCount += 1;
    const [status, body] = server.failure ?? (await getResponse(request));
    response.writeHead(status, body ? { 'Content-Type': 'application/json' } : {});
    response.end(JSON.stringify(body));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  function close() {
    httpServer.closeAllConnections();
    httpServer.close();
  }
  return Object.assign(server, { url: `http://127.0.0.1:${httpServer.address().port}`, close });
}

async function isAppleTokenValid(authorization) {
  const options = { issuer: 'issuer-id', audience: 'appstoreconnect-v1', maxTokenAge: '1h' };
  const token = authorization.replace('Bearer ', '');
  const { payload, protectedHeader } = await jwtVerify(token, publicKey, options);
  return payload.bid === APP_ID && protectedHeader.kid === 'key-id';
}

async function buildStatusResponse(originalTransactionId, purchase) {
  const {
    status,
    bundleId = APP_ID,
    autoRenewStatus = 1,
    gracePeriodExpiresDate,
    ...fields
  } = purchase;
  const transaction = { originalTransactionId, productId: 'afterword_plus_yearly', ...fields };
  const item = {
    originalTransactionId,
    status,
    signedTransactionInfo: await signPayload(transaction),
    signedRenewalInfo: await signPayload({ autoRenewStatus, gracePeriodExpiresDate }),
  };
  return { bundleId, data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [item] }] };
}

/** Serves "Get All Subscription Statuses" for the entries of `server.purchases`. */
async function startAppStoreServer() {
  const purchases = new Map();
  const server = await startServer(async ({ url, headers }) => {
    if (!(await isAppleTokenValid(headers.authorization))) return [401];
    const [, transactionId] = /^\/inApps\/v1\/subscriptions\/(\d+)$/.exec(url);
    if (!purchases.has(transactionId)) {
      return [404, { errorCode: 4040010, errorMessage: 'Transaction id not found.' }];
    }
    return [200, await buildStatusResponse(transactionId, purchases.get(transactionId))];
  });
  return Object.assign(server, { purchases });
}

/** Serves purchases.subscriptionsv2.get and purchases.subscriptions.acknowledge. */
async function startPlayServer() {
  const purchases = new Map();
  const server = await startServer(({ method, url, headers }) => {
    if (headers.authorization !== `Bearer ${PLAY_ACCESS_TOKEN}`) return [401];
    const { token, productId, acknowledge } = PLAY_PATH.exec(url).groups;
    const purchase = purchases.get(token);
    if (!purchase) return [400, { error: { code: 400, errors: [{ reason: 'invalid' }] } }];
    if (!acknowledge) return [200, purchase];
    if (server.isAcknowledgementFailing) return [503];
    if (method !== 'POST' || productId !== purchase.lineItems[0].productId) return [400];
    purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return [204];
  });
  return Object.assign(server, { purchases });
}

/** Starts local servers with the stores' documented responses, and the real clients for them. */
export async function startStoreServers() {
  const [appStore, sandbox, play] = await Promise.all([
    startAppStoreServer(),
    startAppStoreServer(),
    startPlayServer(),
  ]);
  const settings = {
    bundleId: APP_ID,
    packageName: APP_ID,
    issuerId: 'issuer-id',
    keyId: 'key-id',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    isSandboxAllowed: false,
  };
  const getSettings = () => settings;
  const stores = {
    appStore: createAppStoreClient({
      getSettings,
      baseUrls: { production: appStore.url, sandbox: sandbox.url },
    }),
    playStore: createPlayStoreClient({
      getSettings,
      getAccessToken: async () => PLAY_ACCESS_TOKEN,
      baseUrl: play.url,
    }),
  };
  const close = () => [appStore, sandbox, play].forEach((server) => server.close());
  return { appStore, sandbox, play, settings, stores, close };
}
