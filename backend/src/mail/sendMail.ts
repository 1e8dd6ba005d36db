import { emailSchema, SECOND } from '@vrelo/core';
import { setting } from '../config';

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

export type SendMail = (mail: Mail) => Promise<void>;

/** Short enough that a reader hears of a silent server before their call's own deadline. */
const PATIENCE = 10 * SECOND;

/** Lends `job` a sender that reuses up to `connections` connections, and closes them after it. */
export async function withMailer<T>(
  connections: number,
  job: (send: SendMail) => Promise<T>,
): Promise<T> {
  const { createTransport } = await import('nodemailer');
  const url = setting('SMTP_URL');
  const from = setting('MAIL_FROM');
  const transport = createTransport({
    url,
    // A password never travels in the clear, even if the offer of STARTTLS is stripped.
    requireTLS: new URL(url).password !== '',
    pool: true,
    maxConnections: connections,
    maxRequeues: 1,
    dnsTimeout: PATIENCE,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: PATIENCE,
  });
  try {
    return await job(async (mail) => {
      const to = emailSchema.parse(mail.to);
      // Mail programs hide `data:` pictures, but show attached ones.
      await transport.sendMail({ ...mail, from, to, attachDataUrls: true });
    });
  } finally {
    transport.close();
  }
}

export const sendMail: SendMail = (mail) => withMailer(1, (send) => send(mail));
