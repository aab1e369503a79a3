const TYPED_TEXT =
  'On Tuesday I took on the report even though I already had too much. I noticed my shoulders go tight before I answered.';
const LEVELS = [0.1, 0.3, 0.2, 0.5, 0.9, 0.6, 0.3, 0.7, 0.4, 0.15, 0.5];

function fillEditor(page, text) {
  return page.getByLabel('Your reflection', { exact: true }).last().fill(text);
}

function speak(page, text) {
  return page.evaluate(
    ({ spokenText, levels }) => {
      const { speechRecognizer } = afterword.services;
      let index = 0;
      setInterval(() => speechRecognizer.emitLevel(levels[index++ % levels.length]), 100);
      speechRecognizer.emitResult(spokenText);
    },
    { spokenText: text, levels: LEVELS },
  );
}

export const scenes = {
  async writing({ page, capture, signIn, navigate, press }) {
    await signIn({ hasHistory: true });
    await navigate('/reflection/new?promptId=sample-session-0_prompt');
    await fillEditor(page, TYPED_TEXT);
    await press('Dictate');
    await page.getByRole('button', { name: 'Stop dictating' }).waitFor();
    await speak(page, 'Next time I want to say that I’ll check and come back to');
    await page.getByText('Draft saved').waitFor();
    await capture('dictation');
    await speak(page, 'Next time I want to say that I’ll check and come back to my boss.');
    await press('Stop dictating');
    await press('Save');
    await press('Bring this up', 'switch');
    await capture('reflection');
    await navigate('/reflection/new');
    await fillEditor(page, 'I keep going back to what I said about resting, and why it felt');
    await press('Close');
    await press('Back');
    await navigate('/reflect');
    await capture('tab', { height: 1500 });
  },

  async firstUse({ page, capture, signIn, navigate, press }) {
    await signIn();
    await navigate('/reflect');
    await capture('tab-empty', { height: 1000 });
    await navigate('/reflection/new?kind=sessionNote');
    await page.evaluate(() => (afterword.services.speechRecognizer.isPermissionGranted = false));
    await press('Dictate');
    await capture('session-note');
    await navigate('/reflection/new');
    await fillEditor(page, 'This week was too much. Sometimes I think about ending my life.');
    await page.waitForTimeout(1_000);
    await capture('crisis-card');
    await capture('crisis-card-keyboard', { height: 420 });
    await press('Not now');
    await capture('editor-keyboard', { height: 320 });
  },

  async longText({ page, capture, signIn, navigate, press }) {
    const paragraphs = `${TYPED_TEXT} 🌱\n\nהיום היה יום ארוך, אבל הצלחתי לנוח קצת.\n\n`;
    await signIn();
    await capture('today-prompt', { height: 1000 });
    await navigate('/reflection/new');
    await fillEditor(page, paragraphs.repeat(640));
    await press('Save');
    await capture('over-limit');
    await fillEditor(page, paragraphs.repeat(600));
    await press('Save');
    await page.getByRole('button', { name: 'Edit' }).waitFor();
    await capture('long-reflection');
  },

  async devControls({ page, capture, signIn, navigate, press }) {
    async function runControl(label) {
      await press('Dev menu');
      await press(label);
    }
    await signIn({ hasHistory: true });
    await navigate('/reflection/new');
    await press('Dictate');
    await runControl('Dictate a sentence');
    await page.getByText(/answered my manager/).waitFor();
    await runControl('End the recognizer');
    await press('Stop dictating');
    await press('Close');
    await navigate('/settings/nudges');
    await press('Nudges', 'switch');
    await runControl('Send a test nudge in 5 seconds');
    await runControl('Deny notifications');
    await page.getByText('Nudges can’t reach you').waitFor();
    await runControl('Allow notifications');
    await runControl('Fire and open the next nudge');
    await capture('nudge-opened');
  },

  async nudges({ page, capture, signIn, navigate, press }) {
    await signIn();
    await navigate('/settings/nudges');
    await capture('nudges-off');
    await press('Nudges', 'switch');
    await press('Twice a day', 'switch');
    await press('Detailed', 'radio');
    await capture('nudges-on', { height: 900 });
    await page.evaluate(() => {
      afterword.services.nudgeSender.permission = 'denied';
      return afterword.services.nudges.refresh();
    });
    await capture('nudges-denied');
  },
};
