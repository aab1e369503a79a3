import { resolve } from 'node:path';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';
import { Switch } from 'react-native';
import { AppRoot } from '../../src/components/shell/AppRoot.js';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker.js';
import { stopPhones } from './phones.js';

configure({ asyncUtilTimeout: 60_000 });

// Screens follow real requests to the emulators, which end outside any act() scope.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(stopPhones);

// React records a stack for every element, and Jest raises the depth to 100 frames.
Error.stackTraceLimit = 12;

// Loading the routes now keeps their first compilation out of a test's timeout.
export const routes = requireContext(resolve('app'));
routes.keys().forEach((key) => routes(key));

export async function navigate(url) {
  await act(async () => router.push(url));
}

/** Renders the real routes on a phone from test/support/phones.js, and opens `url`. */
export async function renderApp(phone, url) {
  const getServices = async () => ({
    ...phone.appServices,
    DateTimePicker: FakeDateTimePicker,
    Switch,
  });
  render(<AppRoot adapters={phone.adapters} getServices={getServices} routes={routes} />);
  // Inside act, an error in the first render of the routes fails the test with its own message.
  await act(getServices);
  await screen.findAllByRole('button');
  if (url) await navigate(url);
}

/** Presses the control with this accessible `name` once it is on screen and enabled. */
export async function press(name, role = 'button') {
  const control = await waitFor(() => screen.getByRole(role, { name, disabled: false }));
  // The handler's promise is not awaited, since it may be waiting for the answer to a dialog.
  await act(async () => void fireEvent.press(control));
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
