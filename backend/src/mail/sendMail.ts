import { emailSchema, SECOND } from '@vrelo/core';
import { delay, retry } from 'es-toolkit';
import { setting } from '../config';
import { MailError, mailFaultOf } from './failures';

export interface Mail {
  /** One bare address. */
  to: string;
  subject: string;
  text: string;
  html: string;
  messageId?: string;
  /** A `prepared` value goes out unfolded and unencoded, so it must hold no outside text. */
  headers?: Record<string, string | { prepared: true; value: string }>;
}

/** Throws a `MailError` when the server does not confirm the message. */
export type SendMail = (mail: Mail) => Promise<void>;

const CONNECT_TIMEOUT = 10 * SECOND;
/** A reader who waits for a code must hear of a silent server before their call's own deadline. */
const ANSWER_TIMEOUT = { single: 20 * SECOND, bulk: 60 * SECOND };
/** Pauses double from a second, and six of them outlast a limit that is counted by the minute. */
const THROTTLED_RETRIES = 6;

const senderDomain = () => setting('MAIL_FROM').replace(/^.*@|>$/g, '');

async function connect(connections: number, answerTimeout: number) {
  const { createTransport } = await import('nodemailer');
  const url = setting('SMTP_URL');
  const from = setting('MAIL_FROM');
  const transport = createTransport({
    url,
    // A function has no host name of its own, and relays refuse a greeting from "[127.0.0.1]".
    name: senderDomain(),
    // A password never travels in the clear, even if the offer of STARTTLS is stripped.
    requireTLS: new URL(url).password !== '',
    pool: true,
    maxConnections: connections,
    maxRequeues: 1,
    dnsTimeout: CONNECT_TIMEOUT,
    connectionTimeout: CONNECT_TIMEOUT,
    greetingTimeout: CONNECT_TIMEOUT,
    socketTimeout: answerTimeout,
  });

  // Nodemailer's errors do not say whether the message had left.
  const handedOver = new Set<unknown>();
  transport.use('stream', ({ data, message }, done) => {
    message.processFunc((stream) => stream.once('end', () => handedOver.add(data.to)));
    done();
  });

  const send: SendMail = async (mail) => {
    const to = emailSchema.parse(mail.to);
    try {
      // Mail programs hide `data:` pictures, but show attached ones.
      await transport.sendMail({ ...mail, from, to, attachDataUrls: true });
    } catch (error) {
      throw new MailError(error, { wasHandedOver: handedOver.has(to) });
    } finally {
      handedOver.delete(to);
    }
  };
  return { transport, send };
}

export const sendMail: SendMail = async (mail) => {
  const { transport, send } = await connect(1, ANSWER_TIMEOUT.single);
  await send(mail).finally(() => transport.close());
};

/** Connects and logs in, but sends nothing. */
export async function checkMailLogin(): Promise<void> {
  const { transport } = await connect(1, ANSWER_TIMEOUT.single);
  await transport.verify().finally(() => transport.close());
}

/**
 * Lends `job` a sender that keeps to MAIL_RATE. When the server asks for less, all sending pauses
 * and the message is tried again, unless `signal` has ended the job.
 */
export async function withBulkMailer<T>(
  signal: AbortSignal,
  job: (send: SendMail) => Promise<T>,
): Promise<T> {
  const { transport, send } = await connect(setting('MAIL_CONNECTIONS'), ANSWER_TIMEOUT.bulk);
  const gap = SECOND / setting('MAIL_RATE');
  let nextTurn = 0;

  function pause(time: number): number {
    nextTurn = Math.max(nextTurn, performance.now() + time);
    return time;
  }

  async function sendInTurn(mail: Mail) {
    while (performance.now() < nextTurn) await delay(nextTurn - performance.now());
    pause(gap);
    await send(mail);
  }

  const sendPatiently: SendMail = (mail) =>
    retry(() => sendInTurn(mail), {
      retries: THROTTLED_RETRIES,
      shouldRetry: (error) => mailFaultOf(error) === 'throttled' && !signal.aborted,
      delay: (attempt) => pause(2 ** attempt * SECOND),
    });
  return job(sendPatiently).finally(() => transport.close());
}
