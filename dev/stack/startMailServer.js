import { once } from 'node:events';
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { INBOX_URL, LOOPBACK_HOST, PORTS } from '../emulatorSettings.js';

/**
 * Accepts mail over SMTP and passes each `{ to, subject, text }` to `onMessage`.
 * `GET <INBOX_URL>/?to=<address>` returns the messages of one address, oldest first.
 */
export function startMailServer({ onMessage }) {
  const messages = [];

  async function receiveMessage(stream, session) {
    const { subject, text } = await simpleParser(stream);
    const message = { to: session.envelope.rcptTo[0].address, subject, text };
    messages.push(message);
    onMessage(message);
  }

  const smtpServer = new SMTPServer({
    closeTimeout: 100,
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, done) => receiveMessage(stream, session).then(done, done),
  });
  const inboxServer = createServer((request, response) => {
    const address = new URL(request.url, INBOX_URL).searchParams.get('to');
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(messages.filter((message) => message.to === address)));
  });
  const listeners = [
    smtpServer.listen(PORTS.smtp, LOOPBACK_HOST),
    inboxServer.listen(PORTS.inbox, LOOPBACK_HOST),
  ];

  return {
    ready: Promise.all(listeners.map((listener) => once(listener, 'listening'))),
    exited: once(inboxServer, 'close'),
    async stop() {
      inboxServer.closeAllConnections();
      inboxServer.close();
      await new Promise((resolve) => smtpServer.close(resolve));
    },
  };
}
