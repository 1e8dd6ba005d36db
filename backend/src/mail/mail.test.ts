import fc from 'fast-check';
import { DomUtils, parseDocument } from 'htmlparser2';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { startSmtpServer } from '../../test/smtpServer';
import { html } from './html';
import { brandedPage } from './layout';
import { sendMail, withBulkMailer } from './sendMail';

test('any text stays text, in an element, an attribute and a nested template', () => {
  const markupLike = fc.string({
    unit: fc.constantFrom(...'<>&"\'/= ač;', '&amp;', '</p>', '<!--'),
  });
  fc.assert(
    fc.property(markupLike, (text) => {
      const { children } = parseDocument(
        html`<p title="${text}">${[html`<b>${text}</b>`]}</p>`.markup,
      );
      expect(DomUtils.findAll(() => true, children).map(({ name }) => name)).toEqual(['p', 'b']);
      expect(children[0].attribs).toEqual({ title: text });
      expect(DomUtils.textContent(children)).toBe(text);
    }),
  );
});

describe('sending', () => {
  const mail = {
    to: 'amra@example.com',
    subject: 'Naslov',
    text: 'Tekst',
    html: brandedPage({ language: 'bs', title: 'Naslov', body: html`<p>Tekst</p>` }),
  };
  let smtp;

  beforeEach(async () => {
    vi.stubEnv('MAIL_FROM', 'vijesti@example.com');
    smtp = await startSmtpServer();
  });

  test('a subject starts no header, and the logo travels with the message', async () => {
    await sendMail({ ...mail, subject: 'Čestitka\r\nBcc: drugi@example.com' });
    expect(smtp.received).toMatchObject([
      {
        recipients: [mail.to],
        subject: 'Čestitka Bcc: drugi@example.com',
        attachments: [{ contentType: 'image/png', related: true }],
      },
    ]);
  });

  test('a message has one recipient', async () => {
    await expect(sendMail({ ...mail, to: `${mail.to}, drugi@example.com` })).rejects.toThrow(
      'email',
    );
    expect(smtp.received).toEqual([]);
  });

  test('a password is not sent to a server without TLS', async () => {
    vi.stubEnv('SMTP_URL', process.env.SMTP_URL.replace('//', '//vrelo:tajna@'));
    await expect(sendMail(mail)).rejects.toThrow('ETLS');
  });

  test("the greeting names the sender's domain", async () => {
    vi.stubEnv('MAIL_FROM', 'Vrelo <vijesti@posta.example.com>');
    await sendMail(mail);
    expect(smtp.received).toMatchObject([{ greeting: 'posta.example.com' }]);
  });

  test.each([
    ['550 No such user', 'mailbox'],
    ['550 5.1.1 <sender@privaterelay.example>: User unknown in relay recipient table', 'mailbox'],
    ['550 5.4.1 Recipient address rejected: Access denied', 'mailbox'],
    ['501 5.1.3 Bad recipient address syntax', 'mailbox'],
    ['554 5.1.1 Recipient address rejected: User unknown', 'mailbox'],
    ['550 5.2.1 This mailbox has been blocked due to inactivity', 'mailbox'],
    ['550 Unrouteable address', 'mailbox'],
    ['552 5.2.2 Mailbox full', 'mailboxBusy'],
    ['550 5.2.2 Over quota', 'mailboxBusy'],
    ['450 4.2.1 The user is receiving mail at too high a rate', 'mailboxBusy'],
    ['450 4.1.2 Recipient address rejected: Domain not found', 'mailboxBusy'],
    ['553 5.7.1 Sender address rejected: not owned by user', 'server'],
    ['550 5.1.0 Sender address rejected: User unknown', 'server'],
    ['550 5.7.1 Relaying denied', 'server'],
    ['550 relay not permitted', 'server'],
    ['550 5.4.5 Daily sending quota exceeded', 'server'],
    ['550 Daily message limit exceeded', 'server'],
    ['550 The From address is not verified', 'server'],
    ['550 Access denied - Invalid HELO name', 'server'],
    ['550 Your IP address is on a blacklist', 'server'],
    ["553 sorry, that domain isn't in my list of allowed rcpthosts (#5.7.1)", 'server'],
    ['530 Authentication required', 'server'],
    ['452 4.3.1 Insufficient system storage', 'throttled'],
    ['454 Throttling failure', 'throttled'],
    ['451 4.7.1 Rate limit reached', 'throttled'],
    ['421 Service not available', 'throttled'],
  ])('"%s" is the fault %s', async (reply, fault) => {
    smtp.refusalFor = () => reply;
    await expect(sendMail(mail)).rejects.toMatchObject({ fault });
  });

  test('many messages leave no faster than MAIL_RATE', async () => {
    vi.stubEnv('MAIL_RATE', '10');
    const start = performance.now();
    await withBulkMailer(new AbortController().signal, (send) =>
      Promise.all(Array.from({ length: 6 }, () => send(mail))),
    );
    expect(performance.now() - start).toBeGreaterThanOrEqual(500);
    expect(smtp.received).toHaveLength(6);
  });
});
