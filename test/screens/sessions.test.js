import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { launchSignedInPhone } from '../support/phones.js';
import { navigate, press, renderApp, typeText } from '../support/renderApp.js';
import {
  controlTranscriber,
  recordSession,
  runWithoutBackoff,
  storePlayableSession,
  storeReadySession,
} from '../support/sessions.js';

const QUOTE = '“Resting is not something I have to earn.”';
const MOMENT_MENU = 'Options for the moment at 1:05';

async function openSession({ storeSession = storePlayableSession, query = '', ...fields } = {}) {
  const phone = await launchSignedInPhone();
  const sessionId = await storeSession(phone, fields);
  await renderApp(phone, `/session/${sessionId}${query}`);
  return { ...phone.services, sessionId };
}

/** Resolves once the only record of `collection` has `fields`. */
function expectOnlyRecord(records, collection, fields) {
  return waitFor(async () => expect(await records.getAll(collection)).toMatchObject([fields]));
}

describe('playback', () => {
  test('a key moment plays from its offset', async () => {
    const { playback } = await openSession();

    await press('Play from 1:05');

    expect(playback.store.getState()).toMatchObject({ positionSec: 65, isPlaying: true });
  });

  test('a link opens the transcript, playing its line', async () => {
    await openSession({ query: '?atSec=66&view=transcript&play=1' });

    expect(
      await screen.findByRole('button', { name: /^1:05, /, selected: true }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('a link does not start the audio while the app is locked', async () => {
    const { lock, biometrics, playback, sessionId } = await openSession();
    await act(() => lock.setEnabled(true));
    biometrics.result = 'failed';
    await act(async () => lock.lockNow());

    await navigate(`/session/${sessionId}?atSec=66&play=1`);

    expect(playback.store.getState()).toMatchObject({ positionSec: 66, isPlaying: false });
  });

  test('the transcript follows a skip', async () => {
    await openSession({ query: '?atSec=66&view=transcript' });

    await press('Back 15 seconds');

    expect(
      await screen.findByRole('button', { name: /^0:02, /, selected: true }),
    ).toBeOnTheScreen();
  });

  test('a drag stops the transcript from following, and offers the way back', async () => {
    await openSession({ query: '?atSec=66&view=transcript' });
    const line = await screen.findByRole('button', { name: /^1:05, / });

    fireEvent(line, 'scrollBeginDrag');
    fireEvent.scroll(line, { nativeEvent: { contentOffset: { x: 0, y: 300 } } });

    expect(await screen.findByRole('button', { name: 'Go to the current line' })).toBeOnTheScreen();
  });

  test('scrubbing moves the position', async () => {
    const { playback } = await openSession();
    const slider = await screen.findByLabelText('Playback position');
    await act(async () => fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 260 } } }));

    await act(async () => fireGestureHandler(getByGestureTestId('scrubber'), [{ x: 130 }]));

    expect(playback.store.getState().positionSec).toBeCloseTo(65, 0);
  });

  test('leaving the session stops the audio', async () => {
    const { playback } = await openSession({ query: '?play=1' });
    await screen.findByRole('button', { name: 'Pause' });

    await press('Back');

    expect(playback.store.getState().isPlaying).toBe(false);
  });

  test('another phone explains why the session does not play', async () => {
    await openSession({ storeSession: storeReadySession });

    expect(await screen.findByText(/audio stays on the phone that recorded it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
  });
});

describe('key moments', () => {
  test('a quote can be corrected', async () => {
    await openSession();
    await press(MOMENT_MENU);
    await press('Edit quote or note');

    await typeText('Quote', 'Rest is not earned.');
    await press('Save');

    expect(await screen.findByText('“Rest is not earned.”')).toBeOnTheScreen();
  });

  test("Android's Back asks before it discards an edited note", async () => {
    const { backButton } = await openSession();
    await press(MOMENT_MENU);
    await press('Edit quote or note');
    await typeText('Note', 'Say this to Mum');

    await act(async () => void backButton.press());
    await press('Keep writing');

    expect(await screen.findByDisplayValue('Say this to Mum')).toBeOnTheScreen();
  });

  test('Undo restores a removed moment', async () => {
    await openSession();
    await press(MOMENT_MENU);
    await press('Remove moment');
    await screen.findByText('No key moments yet');

    await press('Undo');

    expect(await screen.findByText(QUOTE)).toBeOnTheScreen();
  });

  test('a moment can be marked to bring up', async () => {
    const { records } = await openSession();
    await press(MOMENT_MENU);

    await press('Bring this up');

    await expectOnlyRecord(records, 'keyMoments', { bringUpAt: expect.any(String) });
  });

  test('a transcript line becomes a key moment', async () => {
    await openSession({ query: '?view=transcript' });

    await press('Save the line at 0:02 as a key moment');
    await press('Highlights', 'tab');

    expect(await screen.findByText('“How has the week been?”')).toBeOnTheScreen();
  });
});

describe('a ready session', () => {
  test.each([
    ['Accept', 'open'],
    ['Dismiss', 'dismissed'],
  ])('%s makes suggested homework %s', async (label, status) => {
    const { records } = await openSession();

    await press(label);

    await expectOnlyRecord(records, 'homework', { status });
  });

  test('can be renamed', async () => {
    await openSession();
    await press('Session options');
    await press('Rename');

    await typeText('Title', ' A turning point ');
    await press('Save');

    expect(await screen.findByRole('heading', { name: 'A turning point' })).toBeOnTheScreen();
  });

  test('can be kept from coming back', async () => {
    const { records } = await openSession();
    await press('Session options');

    await press('Don’t bring this back');

    await expectOnlyRecord(records, 'sessions', { canResurface: false });
  });

  test('loses the mention of a removed topic', async () => {
    const { records } = await openSession();
    await screen.findByRole('button', { name: 'Work' });
    await press('Session options');
    await press('Remove a topic');

    await press('Work');

    await screen.findByText('Topic removed');
    expect(await records.getAll('topicMentions')).toEqual([]);
  });

  test('with self-harm language shows the crisis card until it is dismissed', async () => {
    const { records } = await openSession({ hasSelfHarmLanguage: true });

    await press('Not now');

    await expectOnlyRecord(records, 'sessions', { isCrisisCardDismissed: true });
  });

  test('of three hours renders only the lines in view', async () => {
    const segments = Array.from({ length: 2_700 }, (_, index) => ({
      startSec: index * 4,
      endSec: index * 4 + 3,
      text: `Line ${index}`,
    }));

    await openSession({ storeSession: storeReadySession, query: '?view=transcript', segments });

    expect((await screen.findAllByText(/^Line \d+$/)).length).toBeLessThan(60);
  });

  test('with no speech says so', async () => {
    await openSession({ hasSpeech: false });

    expect(await screen.findByRole('heading', { name: 'No speech found' })).toBeOnTheScreen();
  });
});

test('a session deleted offline leaves the Sessions tab', async () => {
  const phone = await launchSignedInPhone();
  await storePlayableSession(phone);
  await renderApp(phone, '/sessions');
  await act(async () => phone.adapters.network.setOnline(false));
  await press(/^Work and rest/);
  await press('Session options');

  await press('Delete session');
  await screen.findByText('Delete this session?');
  await press('Delete session');

  expect(await screen.findByText('Your sessions will gather here')).toBeOnTheScreen();
});

test('a phone that is still restoring does not claim to have no sessions', async () => {
  const phone = await launchSignedInPhone();
  await renderApp(phone, '/sessions');
  await screen.findByText('Your sessions will gather here');
  await act(async () => phone.adapters.network.setOnline(false));

  await act(() => phone.services.sync.refetch('sessions'));

  expect(screen.queryByText('Your sessions will gather here')).toBeNull();
});

test('a recording past the allowance plays and leads to the paywall', async () => {
  const phone = await launchSignedInPhone({ profile: { freeSecondsUsed: 7_200 } });
  await renderApp(phone, `/session/${await recordSession(phone, 5)}`);
  await screen.findByRole('button', { name: 'Play', disabled: false });

  await press('See Plus');

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});

test('a chunk that fails again after Retry can be left out', async () => {
  const phone = await launchSignedInPhone();
  await controlTranscriber(phone, { failingChunkIndex: 1, remainingFailureCount: 6 });
  await renderApp(phone, `/session/${await recordSession(phone, 65)}?view=transcript`);
  await runWithoutBackoff(phone, press('Retry processing'));

  await runWithoutBackoff(phone, press('Continue without that minute'));
  await press('Continue');

  expect(await screen.findByText(/minute from 1:00 .* is left out/)).toBeOnTheScreen();
});

test('the storage screen deletes audio and keeps the text', async () => {
  const phone = await launchSignedInPhone();
  const sessionId = await storePlayableSession(phone);
  await renderApp(phone, '/settings/storage');

  await press('Delete the audio of Work and rest');
  await press('Delete audio');

  await screen.findByText('No audio on this phone');
  expect(phone.adapters.fileSystem.listPaths('document')).toEqual([]);
  expect(await phone.services.transcripts.get(sessionId)).toHaveLength(2);
});
