import { INBOX_URL } from '../../dev/emulatorSettings.js';

/** Returns the code in the latest message that the local mail server received for `email`. */
export async function readSignInCode(email) {
  const response = await fetch(`${INBOX_URL}/?${new URLSearchParams({ to: email })}`);
  const messages = await response.json();
  return /\b\d{6}\b/.exec(messages.at(-1).text)[0];
}
