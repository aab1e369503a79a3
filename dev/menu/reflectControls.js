const SPOKEN_TEXT = 'I noticed my shoulders go tight before I answered my manager.';
const WORD_INTERVAL_MS = 250;
const TEST_NUDGE_DELAY_MS = 5_000;

/** Feeds the preview's fake recognizer word by word. A phone uses its microphone instead. */
function speakSentence({ services: { speechRecognizer } }) {
  if (!speechRecognizer.isListening?.()) throw new Error('the fake recognizer must be listening');
  const words = SPOKEN_TEXT.split(' ');
  words.forEach((_, index) => {
    setTimeout(() => {
      const isFinal = index === words.length - 1;
      speechRecognizer.emitLevel(isFinal ? 0 : Math.random());
      speechRecognizer.emitResult(words.slice(0, index + 1).join(' '), { isFinal });
    }, index * WORD_INTERVAL_MS);
  });
}

async function fireNextNudge({ services: { nudgeSender, nudges } }) {
  if (!nudgeSender.fireNext) throw new Error('only the fake sender fires on demand');
  await nudges.refresh();
  const nudge = nudgeSender.fireNext();
  console.info(`Nudge for ${nudge.scheduledFor}: ${nudge.title}. ${nudge.body}`);
  nudgeSender.open(nudge);
}

/** Exercises a phone's real sender. Stay in the app, since leaving it reschedules. */
function sendTestNudge({ services: { nudgeSender } }) {
  return nudgeSender.schedule({
    id: 'test-nudge',
    title: 'Test nudge',
    body: 'Opens the Reflect tab.',
    url: '/reflect',
    scheduledFor: new Date(Date.now() + TEST_NUDGE_DELAY_MS).toISOString(),
  });
}

function setPermission({ services: { nudgeSender, nudges } }, permission) {
  if (!nudgeSender.fireNext) throw new Error('only the fake sender has a settable permission');
  nudgeSender.permission = permission;
  return nudges.refresh();
}

export const REFLECT_CONTROLS = [
  { label: 'Dictate a sentence', run: speakSentence },
  { label: 'End the recognizer', run: ({ services }) => services.speechRecognizer.emitEnd() },
  { label: 'Fire and open the next nudge', run: fireNextNudge },
  { label: 'Send a test nudge in 5 seconds', run: sendTestNudge },
  { label: 'Deny notifications', run: (context) => setPermission(context, 'denied') },
  { label: 'Allow notifications', run: (context) => setPermission(context, 'granted') },
];
