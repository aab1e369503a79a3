import { randomUUID } from 'node:crypto';
import { admin, callFunction, createServerUser } from '../../support/adminEmulators.js';
import { readSignInCode } from '../../support/inbox.js';

function requestCode(email) {
  return callFunction('requestSignInCode', { params: { email } });
}

async function signInByCode(email) {
  await requestCode(email);
  return callFunction('verifySignInCode', { params: { email, code: await readSignInCode(email) } });
}

test('known and unknown addresses get the same answer', async () => {
  const { email } = await createServerUser();

  const answers = [await requestCode(email), await requestCode(`${randomUUID()}@example.com`)];

  expect(answers).toEqual([
    { status: 200, body: {} },
    { status: 200, body: {} },
  ]);
});

test('an address and a code work with capitals and stray spaces', async () => {
  const email = `${randomUUID()}@example.com`;
  await requestCode(` ${email.toUpperCase()}\u00A0`);
  const code = await readSignInCode(email);

  const { body } = await callFunction('verifySignInCode', {
    params: { email: `${email} `, code: ` ${code.slice(0, 3)} ${code.slice(3)} ` },
  });

  expect(body).toEqual({ customToken: expect.any(String) });
});

test('a malformed address is refused by parameter name', async () => {
  const { status, body } = await requestCode('not-an-address');

  expect(status).toBe(400);
  expect(body.error.message).toMatch(/^email: /);
});

test('a verified account keeps its user ID', async () => {
  const { email, uid } = await createServerUser();

  await signInByCode(email);

  expect((await admin.auth.getUserByEmail(email)).uid).toBe(uid);
});

test('an unverified account is replaced by a verified one with no password', async () => {
  const { email, uid } = await createServerUser({ emailVerified: false });

  await signInByCode(email);

  const user = await admin.auth.getUserByEmail(email);
  expect(user.uid).not.toBe(uid);
  expect(user).toMatchObject({ emailVerified: true, passwordHash: undefined });
});
