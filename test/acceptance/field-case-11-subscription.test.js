import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  addPurchaseFromOtherPhone,
  setSubscriptionStatus,
} from '../../dev/subscriptions/fakeStoreControls.js';
import { emulatorAdmin, launchSignedInPhone, waitForState } from '../support/phones.js';
import { press, renderApp } from '../support/renderApp.js';

const SUBSCRIBE = 'Subscribe for $69.99 a year';

let phone;
let context;

beforeEach(async () => {
  phone = await launchSignedInPhone({ profile: { freeSecondsUsed: 7_200 } });
  context = { services: phone.services, admin: emulatorAdmin };
});

describe('on a new phone', () => {
  test('the answer "already owned" restores Plus', async () => {
    addPurchaseFromOtherPhone(context);
    await renderApp(phone, '/paywall');

    await press(SUBSCRIBE);

    expect(await screen.findByText('You already have Plus')).toBeOnTheScreen();
  });

  test('a store that never answers times out with a message', async () => {
    await renderApp(phone, '/paywall');
    const button = await screen.findByRole('button', { name: SUBSCRIBE });
    phone.adapters.billing.setMode('unresponsive');

    await act(async () => {
      jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
      fireEvent.press(button);
      jest.advanceTimersByTime(30_000);
      jest.useRealTimers();
    });

    expect(await screen.findByText('No answer from the App Store yet')).toBeOnTheScreen();
  });
});

describe('after a renewal fails', () => {
  let sessionId;

  beforeEach(async () => {
    const { checkout, recording, recorder, records } = phone.services;
    await checkout.purchase('monthly');
    await recording.begin({ appointmentId: null });
    await recorder.recordFor(60);
    sessionId = await recording.finish();
    const isReady = () => records.getLoaded('sessions', sessionId).status === 'ready';
    await waitForState(records.getStore('sessions'), isReady);
    await setSubscriptionStatus(context, 'billingRetry');
  });

  test('Record opens the paywall, which names the payment problem', async () => {
    await renderApp(phone, '/record');

    await screen.findByRole('button', { name: SUBSCRIBE });

    expect(screen.getByText('Your Plus payment didn’t go through')).toBeOnTheScreen();
  });

  test('the plan screen links to the store', async () => {
    await renderApp(phone, '/settings/plan');

    await press(/^Manage in the App Store/, 'link');

    expect(phone.adapters.linking.openedUrls).toEqual([
      'https://apps.apple.com/account/subscriptions',
    ]);
  });

  test('a past session still opens and plays', async () => {
    await renderApp(phone, `/session/${sessionId}`);

    await press('Play');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('a past session can still be deleted', async () => {
    await renderApp(phone, `/session/${sessionId}`);

    await press('Session options');
    await press('Delete session');
    await screen.findByText('Delete this session?');
    await press('Delete session');

    await waitFor(() => expect(phone.services.records.isDeleted('sessions', sessionId)).toBe(true));
  });
});

test('a subscription that is paused on Google Play is resumed there, not bought again', async () => {
  const subscription = { store: 'playStore', planId: 'monthly', status: 'paused', expiresAt: null };
  await emulatorAdmin.writeRecords(phone.services.uid, 'profile', [{ subscription }]);
  await phone.services.sync.pull(['profile']);
  await renderApp(phone, '/record');

  await press('Resume Plus in Google Play');

  expect(phone.adapters.linking.openedUrls).toEqual([
    'https://play.google.com/store/account/subscriptions',
  ]);
});
