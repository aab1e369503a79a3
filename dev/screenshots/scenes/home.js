const LONG_HOMEWORK =
  'Each evening, write down one moment when you said yes and meant no, what you felt in your body, and what you would have liked to say. '.repeat(
    3,
  );

/** Sets the phone's clock to `dayCount` days from now, at `hour` in the phone's zone. */
function moveClock(page, { dayCount, hour }) {
  return page.evaluate(
    ([days, targetHour]) => {
      const { clock, appState, getTimeZone } = afterword.services;
      const options = { timeZone: getTimeZone(), hour: 'numeric', hourCycle: 'h23' };
      const currentHour = Number(new Intl.DateTimeFormat('en', options).format(clock.now()));
      clock.setNow(clock.now().getTime() + (days * 24 + targetHour - currentHour) * 3_600_000);
      appState.setState('background');
      appState.setState('active');
    },
    [dayCount, hour],
  );
}

function createSchedule(page) {
  return page.evaluate(() =>
    afterword.services.appointments.createSchedule({
      therapistLabel: 'Dr. K',
      weekday: 4,
      time: '16:00',
    }),
  );
}

export const scenes = {
  async empty({ page, capture, signIn, navigate, press }) {
    await signIn();
    await navigate('/settings/appointments');
    await capture('appointments-empty');
    await press('Back');
    await createSchedule(page);
    await page.getByText('Record your first session').waitFor();
    await capture('empty', { height: 1250 });
    await navigate('/recap');
    await page.getByText('Nothing new since last session').waitFor();
    await capture('recap-nothing-new');
    await navigate('/homework');
    await capture('homework-empty');
  },

  async recap({ page, capture, signIn, press }) {
    await signIn({ hasHistory: true });
    await page.evaluate(() => afterword.services.network.setOnline(false));
    await moveClock(page, { dayCount: 0, hour: 19 });
    await page.evaluate(async () => {
      const { records, clock, homework } = afterword.services;
      await homework.complete({ id: 'sample-session-1_homework' });
      await records.update('reflections', 'sample-reflection-1', {
        bringUpAt: clock.now().toISOString(),
      });
    });
    await press('Read recap');
    await capture('recap-offline');
    await page.route('**/generateRecap*', (route) => route.abort());
    await page.evaluate(() => afterword.services.network.setOnline(true));
    await page.getByText('Can’t update your recap right now').waitFor();
    await capture('recap-failed');
    await page.unrouteAll();
    await page.evaluate(() => afterword.services.recaps.refresh());
    await page.getByText(/^Mostly about/).waitFor();
    await capture('recap', { height: 1100 });
    await press(/^Back$/);
    await capture('home', { height: 1100 });
  },

  async homework({ page, capture, signIn, navigate, press }) {
    await signIn({ hasHistory: true });
    await moveClock(page, { dayCount: 2, hour: 9 });
    await navigate('/homework/sample-session-1_homework');
    await capture('homework-sheet');
    await press('Mark done');
    await capture('homework-done');
    await press(/^Done$/);
    await navigate('/homework');
    await capture('homework-list');
    await press(/Late/);
    await capture('homework-late');
    await press('Edit');
    await capture('homework-edit');
    await capture('homework-edit-keyboard', { height: 320 });
    await page.getByLabel('What do you want to try?').fill(LONG_HOMEWORK);
    await press('Save');
    await press(/^Each evening/);
    await capture('homework-long');
    await navigate('/homework/missing');
    await capture('homework-missing');
  },

  async appointments({ page, capture, signIn, navigate, press }) {
    await signIn();
    await createSchedule(page);
    await navigate('/settings/appointments');
    await press(/^Thursday, /);
    await capture('appointment-menu');
    await press('Skip this one');
    await press(/^Thursday, .* with/);
    await press('Move this one');
    await capture('appointment-move');
    await press('Cancel');
    await capture('appointments');
    await press('Take a break');
    await capture('appointment-break');
    await press('Cancel');
    await press(/^Thursdays/);
    await capture('appointment-edit');
  },
};
