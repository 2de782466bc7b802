// A loopback SMTP server that keeps its mail in memory and serves it over HTTP.

import { once } from 'node:events';
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, MAILBOX_PORT, MAILBOX_URL, SMTP_PORT } from './addresses';

/** Prints the recipient and subject of an e-mail. A sign-in code is in the subject. */
export function printMessage({ to, subject }) {
  console.log(`Mail to ${to}: ${subject}`);
}

/**
 * Starts the sink and returns the function that stops it. `onMessage` receives each
 * `{ to, subject, text }`, and `GET /?to=<address>` lists an address's messages, oldest first.
 */
export async function startMailSink(onMessage) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text }) => {
        for (const { address } of session.envelope.rcptTo) {
          messages.push({ to: address, subject, text });
          onMessage?.(messages.at(-1));
        }
        callback();
      }, callback);
    },
  });
  const httpServer = createServer((request, response) => {
    const recipient = new URL(request.url, MAILBOX_URL).searchParams.get('to');
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(messages.filter(({ to }) => to === recipient)));
  });
  smtpServer.on('error', (error) => console.error(`Mail sink: ${error.message}`));
  await Promise.all([
    once(smtpServer.listen(SMTP_PORT, LOOPBACK_HOST), 'listening'),
    once(httpServer.listen(MAILBOX_PORT, LOOPBACK_HOST), 'listening'),
  ]);
  return function stopMailSink() {
    smtpServer.close();
    httpServer.close();
  };
}
