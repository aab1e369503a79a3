import { act, screen } from '@testing-library/react-native';
import { emulatorAdmin, launchSignedInPhone } from '../support/phones.js';
import { recordThroughScreens } from '../support/recordThroughScreens.js';

test('five minutes recorded in airplane mode upload as five chunks and reach ready', async () => {
  const phone = await launchSignedInPhone();
  phone.adapters.network.setOnline(false);
  const sessionId = await recordThroughScreens(phone, 300);
  await screen.findByText('Will process when online');

  await act(async () => phone.adapters.network.setOnline(true));

  expect(await screen.findByText(/rest isn.t something I have to earn/)).toBeOnTheScreen();
  const path = `users/${phone.services.uid}/sessions/${sessionId}`;
  expect(await emulatorAdmin.readDocument(path)).toMatchObject({
    status: 'ready',
    chunkCount: 5,
    chunksUploaded: 5,
  });
});
