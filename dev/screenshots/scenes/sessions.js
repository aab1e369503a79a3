import { SAMPLE_LINES } from '../../sample/sampleLines.js';

const RECORDING_SEC = 300;

/** Records with the fake recorder and opens the session. */
async function openNewSession({ page, navigate }, durationSec) {
  const sessionId = await page.evaluate(async (recordedSec) => {
    const { recording, recorder, appointments } = afterword.services;
    const nearest = await appointments.findNearest();
    recorder.isRealTime = false;
    recorder.rewind();
    await recording.begin({ appointmentId: nearest?.appointmentId ?? null });
    recorder.recordFor(recordedSec);
    await recording.markMoment();
    return recording.finish();
  }, durationSec);
  await navigate(`/session/${sessionId}`);
  return sessionId;
}

function setOnline(page, isOnline) {
  return page.evaluate((value) => afterword.services.network.setOnline(value), isOnline);
}

function controlTranscriber(page, controls) {
  return page.evaluate(
    (fields) => afterword.admin.writeDocument(`devControls/${afterword.services.uid}`, fields),
    controls,
  );
}

function updateSession(page, session) {
  return page.evaluate(async (record) => {
    const { uid, sync } = afterword.services;
    await afterword.admin.writeRecords(uid, 'sessions', [record]);
    await sync.syncNow();
  }, session);
}

export const scenes = {
  async ready(scene) {
    const { page, capture, signIn, navigate, press } = scene;
    await signIn({ hasHistory: true });
    await openNewSession(scene, RECORDING_SEC);
    await page.getByRole('tab', { name: 'Highlights' }).waitFor();
    await capture('highlights-whole', { height: 1900 });
    await press('Got it');
    await page
      .getByRole('button', { name: /^Play from/ })
      .nth(1)
      .click();
    await capture('highlights-playing');
    await press('Transcript', 'tab');
    await capture('transcript-playing');
    await press('Pause');
    await press('Session options');
    await capture('menu');
    await press('Rename');
    await capture('rename');
    await press('Cancel');
    await press(/^Edit the key moment/);
    await capture('edit-moment');
    await press('Cancel');
    await navigate('/settings/storage');
    await capture('storage');
    await navigate('/sessions');
    await capture('list');
  },

  async processing(scene) {
    const { page, capture, signIn, navigate, press } = scene;
    await signIn();
    await navigate('/sessions');
    await capture('list-empty');
    await navigate('/settings/storage');
    await capture('storage-empty');
    await controlTranscriber(page, { failingChunkIndex: 2, remainingFailureCount: 6 });
    await setOnline(page, false);
    await openNewSession(scene, RECORDING_SEC);
    await capture('offline');
    await setOnline(page, true);
    await press('Got it');
    await page.getByText('4 of 5 minutes').first().waitFor();
    await capture('processing');
    await press('Retry processing');
    await page.getByText('Continue without that minute').waitFor();
    await capture('failed', { height: 1100 });
  },

  async blocked(scene) {
    const { page, capture, signIn, navigate } = scene;
    await signIn({ profile: { freeSecondsUsed: 7_200 } });
    const id = await openNewSession(scene, 130);
    await page.getByText('See Plus').last().waitFor();
    await capture('needs-plus');
    await navigate('/sessions');
    await capture('list-needs-plus');
    await navigate(`/session/${id}-deleted`);
    await capture('missing');
  },

  async unavailable(scene) {
    const { page, capture, signIn, navigate, press } = scene;
    await signIn({ hasHistory: true });
    const [first, second] = await page.evaluate(() =>
      afterword.services.records.getAll('sessions'),
    );
    const counts = { chunkCount: 50, chunksUploaded: 31, chunksTranscribed: 31, durationSec: 1860 };
    await updateSession(page, { id: first.id, status: 'uploading', defaultTitle: null, ...counts });
    await navigate(`/session/${first.id}`);
    await capture('other-phone-uploading');
    await press('Finish with what’s here');
    await capture('other-phone-finish');
    await press('Cancel');
    await setOnline(page, false);
    await page.evaluate(async (id) => {
      const { transcripts } = afterword.services;
      await transcripts.stop();
      await transcripts.remove(id);
    }, second.id);
    await navigate(`/session/${second.id}?view=transcript`);
    await page.getByText('The transcript isn’t on this phone yet').waitFor();
    await capture('transcript-offline');
    await openNewSession(scene, 130);
    await page.evaluate(() =>
      afterword.services.account.store.setState({ isSignInRequired: true }),
    );
    await press(/^(Back|Close|Not now)$/);
    await page.getByText('Processing picks up where it stopped').last().waitFor();
    await capture('needs-sign-in');
  },

  async longTranscript({ page, capture, signIn, navigate }) {
    await signIn({ hasHistory: true });
    const [{ id }] = await page.evaluate(() => afterword.services.records.getAll('sessions'));
    const segments = Array.from({ length: 2_160 }, (_, index) => ({
      startSec: index * 5,
      endSec: index * 5 + 4,
      text: SAMPLE_LINES[index % SAMPLE_LINES.length].text,
    }));
    await page.evaluate(
      async (transcript) => {
        const { uid, transcripts } = afterword.services;
        await afterword.admin.writeRecords(uid, 'transcripts', [transcript]);
        await transcripts.remove(transcript.id);
      },
      { id, segments },
    );
    await navigate(`/session/${id}?view=transcript&atSec=9000`);
    await page.getByText('2:30:00').waitFor();
    await capture('long-transcript');
  },

  async otherPhone({ page, capture, signIn, navigate, press }) {
    await signIn({ hasHistory: true });
    const [{ id }] = await page.evaluate(() => afterword.services.records.getAll('sessions'));
    await updateSession(page, { id, hasSelfHarmLanguage: true, canResurface: false });
    await navigate(`/session/${id}`);
    await capture('other-phone-crisis', { height: 1200 });
    await press('Transcript', 'tab');
    await capture('other-phone-transcript', { height: 1200 });
    await updateSession(page, { id, hasSpeech: false, defaultTitle: null, durationSec: 4 });
    await capture('no-speech');
  },
};
