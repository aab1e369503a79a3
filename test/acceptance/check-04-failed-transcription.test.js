import { screen } from '@testing-library/react-native';
import { emulatorAdmin, launchSignedInPhone } from '../support/phones.js';
import { recordThroughScreens } from '../support/recordThroughScreens.js';
import { press } from '../support/renderApp.js';
import { controlTranscriber, runWithoutBackoff } from '../support/sessions.js';

test('three failures on chunk 2 show as failed, and Retry makes the session ready', async () => {
  const phone = await launchSignedInPhone();
  await controlTranscriber(phone, { failingChunkIndex: 2, remainingFailureCount: 3 });
  const sessionId = await recordThroughScreens(phone, 150);
  await runWithoutBackoff(phone, screen.findByRole('heading', { name: 'Processing failed' }));

  await press('Retry processing');

  expect(await screen.findByRole('tab', { name: 'Highlights' })).toBeOnTheScreen();
  const path = `users/${phone.services.uid}/sessions/${sessionId}`;
  expect(await emulatorAdmin.readDocument(path)).toMatchObject({
    status: 'ready',
    skippedChunkIndexes: [],
  });
});
