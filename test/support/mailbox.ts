import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox(port = 0, serverOptions = {}) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, callback) {
      messages.push({
        recipient: session.envelope.rcptTo[0].address,
        source: await text(stream),
        isSecure: session.secure,
      });
      callback();
    },
    ...serverOptions,
  });
  // A client that refuses the certificate drops the handshake, which the server emits as an error.
  server.on('error', () => undefined);
  const listener = server.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    port: listener.address().port,
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    findLatestCode: (email) =>
      /^Subject:.*(\d{6})/m.exec(messages.findLast(({ recipient }) => recipient === email)?.source)?.[1],
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
