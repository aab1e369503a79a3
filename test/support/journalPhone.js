import { emulatorAdmin, launchSignedInPhone } from './phones.js';

/** Launches a phone at the instant `now`, with `journal`, records by collection, synced to it. */
export async function launchPhoneWithJournal({ journal, now, ...options }) {
  const phone = await launchSignedInPhone(options);
  const { uid, sync, clock } = phone.services;
  await Promise.all(
    Object.entries(journal).map(([name, records]) =>
      emulatorAdmin.writeRecords(uid, name, records),
    ),
  );
  await sync.syncNow();
  clock.setNow(now);
  return phone;
}

/** Puts the app in the background and brings it back at the instant `now`. */
export function reopenAt(phone, now) {
  const { appState, clock } = phone.adapters;
  appState.setState('background');
  clock.setNow(now);
  appState.setState('active');
}
