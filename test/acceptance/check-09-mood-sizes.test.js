import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { launchSignedInPhone } from '../support/phones.js';
import { press, renderApp } from '../support/renderApp.js';

const DAY_MS = 86_400_000;

function getRadius(face) {
  return StyleSheet.flatten(screen.getByTestId(`${face}-circle`).props.style).width / 2;
}

test('good on four days is twice the radius of low on one', async () => {
  const phone = await launchSignedInPhone();
  const { clock, records } = phone.services;
  clock.setNow('2027-05-03T16:00:00Z');
  await renderApp(phone);

  for (const [index, face] of ['Good', 'Good', 'Low', 'Good', 'Good'].entries()) {
    await press(face);
    await waitFor(async () => expect(await records.getAll('moodEntries')).toHaveLength(index + 1));
    clock.advance(DAY_MS);
  }
  await press('Mood history');

  expect(await screen.findByRole('button', { name: 'Good, 4 check-ins' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Low, 1 check-in' })).toBeOnTheScreen();
  expect(getRadius('good')).toBe(2 * getRadius('low'));
});
