import fc from 'fast-check';
import { DomUtils, parseDocument } from 'htmlparser2';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { startSmtpServer } from '../../test/smtpServer';
import { html } from './html';
import { brandedPage } from './layout';
import { sendMail } from './sendMail';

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
    await expect(sendMail(mail)).rejects.toMatchObject({ code: 'ETLS' });
  });
});
