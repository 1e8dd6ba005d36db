import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished, vi } from 'vitest';

/** From a reply such as "550 No mailbox". */
const errorFor = (reply) =>
  reply ? Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) }) : null;

/**
 * A real SMTP server that this process's mail goes to until the test ends. It refuses a recipient
 * with the reply that `refusalFor` gives, and answers a message only once `beforeAnswer` has settled.
 */
export async function startSmtpServer({ needsLogin = false } = {}) {
  const smtp = {
    received: [],
    refusalFor: () => null,
    loginRefusal: null,
    loginCount: 0,
    beforeAnswer: async () => {},
    start,
    stop,
  };
  let server;

  async function start() {
    server = new SMTPServer({
      disabledCommands: needsLogin ? [] : ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onAuth({ username }, _session, answer) {
        smtp.loginCount++;
        answer(errorFor(smtp.loginRefusal), { user: username });
      },
      onRcptTo: ({ address }, _session, answer) => answer(errorFor(smtp.refusalFor(address))),
      async onData(stream, { envelope, hostNameAppearsAs: greeting }, answer) {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        const mail = await simpleParser(stream).catch(() => null);
        if (!mail) return answer(errorFor('451 The message was cut off'));
        smtp.received.push({ ...mail, recipients, greeting });
        await smtp.beforeAnswer();
        answer();
      },
    });
    // A client that a test kills resets its connections.
    server.on('error', () => {});
    const socket = server.listen(0, '127.0.0.1');
    await once(socket, 'listening');
    const host = `127.0.0.1:${socket.address().port}`;
    vi.stubEnv(
      'SMTP_URL',
      needsLogin ? `smtp://vrelo:tajna@${host}?tls.rejectUnauthorized=false` : `smtp://${host}`,
    );
  }

  function stop() {
    return new Promise((resolve) => server.close(resolve));
  }

  await start();
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    await stop();
  });
  return smtp;
}

/** Makes the server take each message and never answer, and the client give up early. */
export function fallSilentAfterData(smtp) {
  smtp.beforeAnswer = () => new Promise(() => {});
  vi.stubEnv('SMTP_URL', `${process.env.SMTP_URL}?socketTimeout=2000`);
}
