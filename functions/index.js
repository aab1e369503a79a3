// The production entry: every handler with its real adapters.
import { defineBoolean, defineSecret, defineString } from 'firebase-functions/params';
import { createAccountFunctions } from './src/account/createAccountFunctions.js';
import { createAppleRevoker } from './src/account/createAppleRevoker.js';
import { connectAdmin } from './src/firestore/connectAdmin.js';
import { createProcessingFunctions } from './src/processing/createProcessingFunctions.js';
import { extractiveAnalyzer } from './src/processing/extractiveAnalyzer.js';
import { createProfileFunctions } from './src/profile/createProfileFunctions.js';
import { createRecapFunctions } from './src/recaps/createRecapFunctions.js';
import { createMailer } from './src/signIn/createMailer.js';
import { createSignInFunctions } from './src/signIn/createSignInFunctions.js';
import { createAppStoreClient } from './src/subscriptions/createAppStoreClient.js';
import { createPlans } from './src/subscriptions/createPlans.js';
import { createPlayStoreClient } from './src/subscriptions/createPlayStoreClient.js';
import { createSubscriptionFunctions } from './src/subscriptions/createSubscriptionFunctions.js';
import { getPlayAccessToken } from './src/subscriptions/playAccessToken.js';
import { createMoonshineTranscriber } from './src/transcription/createMoonshineTranscriber.js';
import { loadRecognizer } from './src/transcription/moonshineModel.js';

const admin = connectAdmin();

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM');
const signInHashKey = defineSecret('SIGN_IN_HASH_KEY');

export const { requestSignInCode, verifySignInCode } = createSignInFunctions({
  ...admin,
  mailer: createMailer({
    getSettings: () => ({ smtpUrl: smtpUrl.value(), from: mailFrom.value(), requiresTls: true }),
  }),
  getHashKey: () => signInHashKey.value(),
  secrets: [smtpUrl, signInHashKey],
});

export const { createProfile } = createProfileFunctions(admin);
export const { generateRecap } = createRecapFunctions(admin);

const appStoreBundleId = defineString('APP_STORE_BUNDLE_ID');
const appStoreIssuerId = defineString('APP_STORE_ISSUER_ID');
const appStoreKeyId = defineString('APP_STORE_KEY_ID');
const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');
const playPackageName = defineString('PLAY_PACKAGE_NAME');
const allowSandboxPurchases = defineBoolean('ALLOW_SANDBOX_PURCHASES', { default: false });

const planSecrets = [appStorePrivateKey];
const plans = createPlans({
  ...admin,
  stores: {
    appStore: createAppStoreClient({
      getSettings: () => ({
        bundleId: appStoreBundleId.value(),
        issuerId: appStoreIssuerId.value(),
        keyId: appStoreKeyId.value(),
        privateKey: appStorePrivateKey.value(),
        isSandboxAllowed: allowSandboxPurchases.value(),
      }),
    }),
    playStore: createPlayStoreClient({
      getSettings: () => ({
        packageName: playPackageName.value(),
        isSandboxAllowed: allowSandboxPurchases.value(),
      }),
      getAccessToken: getPlayAccessToken,
    }),
  },
});

export const { verifyPurchase, refreshPlan, receiveAppStoreNotification, receivePlayNotification } =
  createSubscriptionFunctions({ ...admin, plans, secrets: planSecrets });

export const {
  createSession,
  uploadChunk,
  transcribeChunk,
  finishSession,
  analyzeSession,
  retrySession,
  deleteSession,
  resumeStalledSessions,
} = createProcessingFunctions({
  ...admin,
  getCurrentPlan: plans.getCurrentPlan,
  planSecrets,
  transcriber: createMoonshineTranscriber({ loadRecognizer }),
  analyzer: extractiveAnalyzer,
});

const authApiKey = defineString('AUTH_API_KEY');

export const { exportData, deleteAccount, getDeletionStatus, sweepDeletedAccounts } =
  createAccountFunctions({
    ...admin,
    appleRevoker: createAppleRevoker({
      getSettings: () => ({ apiKey: authApiKey.value(), bundleId: appStoreBundleId.value() }),
    }),
  });
