import { screen } from '@testing-library/react-native';
import { launchSignedInPhone } from '../support/phones.js';
import { navigate, press, renderApp } from '../support/renderApp.js';
import { storeReadySession } from '../support/sessions.js';

const INSIGHT_NAME = /Key insight, “Resting is not something I have to earn.”/;

test('deleting a session removes its moment from the timeline and its topic count', async () => {
  const phone = await launchSignedInPhone();
  await storeReadySession(phone, { id: 'kept' });
  await storeReadySession(phone, { id: 'deleted', defaultTitle: 'A hard week' });
  phone.services.clock.setNow('2026-05-12T16:00:00Z');
  await renderApp(phone, '/topics');
  await screen.findByRole('button', { name: /^Work, 2 mentions/ });
  await navigate('/timeline');
  expect(await screen.findAllByRole('button', { name: INSIGHT_NAME })).toHaveLength(2);

  await press(/A hard week/);
  await press('Session options');
  await press('Delete session');
  await screen.findByText('Delete this session?');
  await press('Delete session');
  await screen.findByText('Session deleted');

  expect(screen.getAllByRole('button', { name: INSIGHT_NAME })).toHaveLength(1);
  await press('Back');
  expect(await screen.findByRole('button', { name: /^Work, 1 mention/ })).toBeOnTheScreen();
});
