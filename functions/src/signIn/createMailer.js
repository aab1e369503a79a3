import { CODE_LIFETIME_MINUTES } from '../../domain/signInInput.js';

const SMTP_TIMEOUT_MS = 15_000;

/** Sends mail by SMTP. `getSettings` returns `{ smtpUrl, from, requiresTls }`. */
export function createMailer({ getSettings }) {
  async function sendSignInCode({ email, code }) {
    const { createTransport } = await import('nodemailer');
    const { smtpUrl, from, requiresTls } = getSettings();
    const url = new URL(smtpUrl);
    // Nodemailer reads the options of a connection URL from its query.
    url.searchParams.set('requireTLS', requiresTls);
    url.searchParams.set('connectionTimeout', SMTP_TIMEOUT_MS);
    url.searchParams.set('socketTimeout', SMTP_TIMEOUT_MS);
    // The message does not mention therapy, since others may see the inbox.
    await createTransport(url.href).sendMail({
      from,
      to: email,
      subject: 'Your Afterword sign-in code',
      text: [
        `Your code is ${code}`,
        `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, you can ignore this email.`,
      ].join('\n\n'),
    });
  }

  return { sendSignInCode };
}
