import { act, screen } from '@testing-library/react-native';
import { launchSignedInPhone } from '../support/phones.js';
import { press, renderApp, typeText } from '../support/renderApp.js';

const TEXTS = ['Written on the first phone', 'Written on the second phone'];

async function editOffline(phone, text) {
  phone.adapters.network.setOnline(false);
  await renderApp(phone);
  await press('Reflect', 'tab');
  await press(/The original text/);
  await press('Edit');
  await typeText('Your reflection', text);
  await press('Save');
  await screen.findByRole('button', { name: 'Edit' });
  screen.unmount();
}

test.each([
  ['first', [0, 1, 0]],
  ['second', [1, 0, 1]],
])('both edits survive when the %s phone reconnects first', async (_, syncOrder) => {
  const firstPhone = await launchSignedInPhone();
  await firstPhone.services.reflections.create({ body: 'The original text' });
  await firstPhone.services.sync.syncNow();
  const phones = [firstPhone, await launchSignedInPhone({ email: firstPhone.services.user.email })];
  await editOffline(phones[0], TEXTS[0]);
  await editOffline(phones[1], TEXTS[1]);

  for (const index of syncOrder) {
    await act(async () => phones[index].adapters.network.setOnline(true));
    await phones[index].services.sync.syncNow();
  }

  for (const phone of phones) {
    await renderApp(phone, '/reflect');
    expect(await screen.findByText(TEXTS[0])).toBeOnTheScreen();
    expect(screen.getByText(TEXTS[1])).toBeOnTheScreen();
    screen.unmount();
  }
});
