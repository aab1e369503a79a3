import { randomUUID } from 'node:crypto';
import { createSignInCodes } from 'afterword-functions/src/signIn/createSignInCodes';
import { createFakeClock } from '../../fakes/system.js';
import { admin } from '../../support/adminEmulators.js';

const MINUTE_MS = 60_000;

function createFixture() {
  const clock = createFakeClock();
  const codes = createSignInCodes({ ...admin, clock, getHashKey: () => 'test-key' });
  const email = `${randomUUID()}@example.com`;
  const callerId = randomUUID();
  return {
    clock,
    email,
    issueCode: (overrides) => codes.issueCode({ email, callerId, ...overrides }),
    revokeCode: () => codes.revokeCode(email),
    redeemCode: (code) => codes.redeemCode({ email, code }),
  };
}

function getIncorrectCode(code) {
  return code === '000000' ? '111111' : '000000';
}

async function guessIncorrectly({ redeemCode }, code, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await expect(redeemCode(getIncorrectCode(code))).rejects.toMatchObject({ status: 400 });
  }
}

test('a code works only once', async () => {
  const { issueCode, redeemCode } = createFixture();
  const code = await issueCode();
  await redeemCode(code);

  await expect(redeemCode(code)).rejects.toMatchObject({ code: 'code-expired' });
});

test('a code works after 9 minutes', async () => {
  const { clock, issueCode, redeemCode } = createFixture();
  const code = await issueCode();
  clock.advance(9 * MINUTE_MS);

  await expect(redeemCode(code)).resolves.toBeUndefined();
});

test('a code expires after 10 minutes', async () => {
  const { clock, issueCode, redeemCode } = createFixture();
  const code = await issueCode();
  clock.advance(10 * MINUTE_MS);

  await expect(redeemCode(code)).rejects.toMatchObject({ code: 'code-expired' });
});

test('the correct code works on the fifth attempt', async () => {
  const fixture = createFixture();
  const code = await fixture.issueCode();
  await guessIncorrectly(fixture, code, 4);

  await expect(fixture.redeemCode(code)).resolves.toBeUndefined();
});

test('the correct code is refused after five incorrect ones', async () => {
  const fixture = createFixture();
  const code = await fixture.issueCode();
  await guessIncorrectly(fixture, code, 5);

  await expect(fixture.redeemCode(code)).rejects.toMatchObject({ code: 'too-many-attempts' });
});

test('a second code within 30 seconds is refused', async () => {
  const { issueCode } = createFixture();
  await issueCode();

  await expect(issueCode()).rejects.toMatchObject({ status: 429, code: 'resend-too-soon' });
});

test('a code whose email failed can be replaced at once', async () => {
  const { issueCode, revokeCode } = createFixture();
  await issueCode();
  await revokeCode();

  await expect(issueCode()).resolves.toMatch(/^\d{6}$/);
});

test('a used code can be replaced at once', async () => {
  const { issueCode, redeemCode } = createFixture();
  await redeemCode(await issueCode());

  await expect(issueCode()).resolves.toMatch(/^\d{6}$/);
});

test('an address gets five codes an hour, from any callers', async () => {
  const { clock, issueCode } = createFixture();
  for (let count = 0; count < 5; count += 1) {
    await issueCode({ callerId: randomUUID() });
    clock.advance(MINUTE_MS);
  }

  await expect(issueCode()).rejects.toMatchObject({ status: 429, code: 'too-many-codes' });
});

test('a caller gets twenty codes an hour, for any addresses', async () => {
  const { issueCode } = createFixture();
  for (let count = 0; count < 20; count += 1) await issueCode({ email: randomUUID() });

  await expect(issueCode()).rejects.toMatchObject({ status: 429, code: 'too-many-codes' });
});

test('neither the code nor the address is stored', async () => {
  const { email, issueCode } = createFixture();
  const code = await issueCode();

  const { docs } = await admin.firestore.collection('signInCodes').get();

  const storedText = JSON.stringify(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
  expect(storedText).not.toContain(email);
  expect(storedText).not.toContain(`"${code}"`);
});
