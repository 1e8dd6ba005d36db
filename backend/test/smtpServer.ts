import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished, vi } from 'vitest';

/**
 * A real SMTP server that this process's mail goes to until the test ends. It refuses the addresses
 * in `refused`, and answers a message only once `beforeAnswer` has settled.
 */
export async function startSmtpServer() {
  const smtp = {
    received: [],
    refused: new Set(),
    refusalCode: 550,
    beforeAnswer: async () => {},
    start,
    stop,
  };
  let server;

  async function start() {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onRcptTo({ address }, _session, answer) {
        const refusal = Object.assign(new Error(`No mailbox ${address}`), {
          responseCode: smtp.refusalCode,
        });
        answer(smtp.refused.has(address) ? refusal : null);
      },
      async onData(stream, { envelope }, answer) {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        smtp.received.push({ ...(await simpleParser(stream)), recipients });
        await smtp.beforeAnswer();
        answer();
      },
    });
    // A client that a test kills resets its connections.
    server.on('error', () => {});
    const socket = server.listen(0, '127.0.0.1');
    await once(socket, 'listening');
    vi.stubEnv('SMTP_URL', `smtp://127.0.0.1:${socket.address().port}`);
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
