// Also field case 12, which exports after Plus has expired.
import { screen } from '@testing-library/react-native';
import { readSharedArchive } from '../support/exportArchive.js';
import { launchSignedInPhone } from '../support/phones.js';
import { navigate, press, renderApp, typeText } from '../support/renderApp.js';
import { storePlayableSession } from '../support/sessions.js';

async function createExport() {
  await navigate('/settings');
  await press('Export data');
  await press('Create export');
  await screen.findByText('Your export is ready');
}

describe('field case 9', () => {
  async function exportAfterWritingOffline() {
    const phone = await launchSignedInPhone();
    await phone.services.reflections.create({ body: 'Written online' });
    await phone.services.sync.pushNow();
    phone.adapters.network.setOnline(false);
    await renderApp(phone, '/reflection/new');
    await typeText('Your reflection', 'Written offline');
    await press('Save');
    await screen.findByText('Written offline');
    await createExport();
    return phone;
  }

  test('a reflection written offline is in the export, and the counts match the app', async () => {
    const phone = await exportAfterWritingOffline();

    const archive = readSharedArchive(phone);
    const bodies = archive.readJson('data/reflections.json').map(({ body }) => body);
    expect(bodies.sort()).toEqual(['Written offline', 'Written online']);
    expect(archive.readText('journal.html')).toContain('Reflections (2)');
    expect(screen.getByLabelText('Reflections, 2')).toBeOnTheScreen();
    expect(screen.getByText('From this phone only')).toBeOnTheScreen();
  });

  test('leaving the export removes its file', async () => {
    const phone = await exportAfterWritingOffline();

    await press('Done');

    await screen.findByRole('switch', { name: 'Face lock' });
    expect(phone.adapters.fileSystem.listPaths('cache/export')).toEqual([]);
  });
});

describe('field case 12: after Plus has expired and its renewal has failed, a past session', () => {
  const subscription = {
    store: 'appStore',
    planId: 'monthly',
    status: 'billingRetry',
    expiresAt: '2026-05-01T00:00:00.000Z',
  };
  let phone;
  let sessionId;

  beforeEach(async () => {
    phone = await launchSignedInPhone({ profile: { freeSecondsUsed: 7_200, subscription } });
    sessionId = await storePlayableSession(phone);
    await renderApp(phone, `/session/${sessionId}`);
  });

  test('opens and plays', async () => {
    await screen.findByText(/Resting is not something I have to earn/);

    await press('Play');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('exports with its transcript and audio', async () => {
    await createExport();

    expect(Object.keys(readSharedArchive(phone).files)).toEqual(
      expect.arrayContaining([
        'transcripts/2026-05-07-session-1.txt',
        'audio/2026-05-07-session-1.aac',
      ]),
    );
  });

  test('can be deleted', async () => {
    await press('Session options');
    await press('Delete session');
    await screen.findByText('Delete this session?');
    await press('Delete session');

    await screen.findByText('Session deleted');
    expect(await phone.services.records.get('sessions', sessionId)).toBeNull();
  });
});
