import { act, screen } from '@testing-library/react-native';
import { launchSignedInPhone } from '../support/phones.js';
import { press, renderApp, typeText } from '../support/renderApp.js';

let recognizer;
let clock;

beforeEach(async () => {
  const phone = await launchSignedInPhone();
  ({ speechRecognizer: recognizer, clock } = phone.adapters);
  await renderApp(phone, '/reflection/new');
});

async function startDictation() {
  await press('Dictate');
  await screen.findByRole('button', { name: 'Stop dictating' });
}

async function stopDictation() {
  await press('Stop dictating');
  return screen.findByLabelText('Your reflection');
}

test('words appear while they are spoken', async () => {
  await startDictation();

  await act(async () => recognizer.emitResult('I noticed'));

  expect(screen.getByText('I noticed')).toBeOnTheScreen();
});

test.each([
  ['final', true],
  ['interim', false],
])('a %s result, a pause and a new result give both texts once', async (_, isFinal) => {
  await startDictation();

  await act(async () => {
    recognizer.emitResult('The morning was hard.', { isFinal });
    clock.advance(3_000);
    recognizer.emitResult('Then I went outside.');
  });

  expect(await stopDictation()).toHaveDisplayValue('The morning was hard. Then I went outside.');
});

test('a recognizer that ends every minute for ten minutes loses and repeats nothing', async () => {
  await startDictation();

  await act(async () => {
    for (let minute = 1; minute <= 10; minute += 1) {
      recognizer.emitResult('Part');
      recognizer.emitResult(`Part ${minute}.`, { isFinal: minute % 2 === 0 });
      clock.advance(60_000);
      recognizer.emitEnd();
    }
  });

  expect(await stopDictation()).toHaveDisplayValue(
    'Part 1. Part 2. Part 3. Part 4. Part 5. Part 6. Part 7. Part 8. Part 9. Part 10.',
  );
});

test('dictation continues typed text, and a tap on the text returns to typing', async () => {
  await typeText('Your reflection', 'Typed.');
  await startDictation();
  await act(async () => recognizer.emitResult('Spoken.'));

  await press('Typed. Spoken.');

  expect(await screen.findByLabelText('Your reflection')).toHaveDisplayValue('Typed. Spoken.');
});
