import '../../src/platform/intlPolyfills.js';
import { screen } from '@testing-library/react-native';
import { launchSignedInPhone } from '../support/phones.js';
import { press, renderApp, typeText } from '../support/renderApp.js';

test.each([
  ['spring', '2027-03-13T15:00:00.000Z', ['2027-03-14T01:00:00.000Z', '2027-03-15T00:00:00.000Z']],
  ['autumn', '2027-11-06T15:00:00.000Z', ['2027-11-07T00:00:00.000Z', '2027-11-08T01:00:00.000Z']],
])('a 20:00 nudge in New York stays at 20:00 across the %s change', async (_, now, expected) => {
  const phone = await launchSignedInPhone();
  const { network, clock, locale, nudgeSender, records } = phone.services;
  network.setOnline(false);
  clock.setNow(now);
  // The profile's zone decides, not the phone's.
  locale.timeZone = 'Asia/Kathmandu';
  await records.create('homework', { text: 'Take a walk', status: 'open', createdAt: now });
  await renderApp(phone, '/settings/nudges');

  await press('Nudges', 'switch');
  await press(/^Time/);
  await typeText('Time picker', '20:00');

  await screen.findByText(/Next nudge: Today at 8:00\spm/);
  const instants = nudgeSender.getScheduled().map((nudge) => nudge.scheduledFor);
  expect(instants.slice(0, 2)).toEqual(expected);
});
