import type { Language } from '@vrelo/core';
import { html, type Html } from './html';
import logo from './logo.json' with { type: 'json' };

const SANS = "'DM Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

/**
 * Many mail programs drop style sheets, so the light look is inline. Give an element the class of
 * the same name too, and it follows the dark theme wherever the sheet survives.
 */
export const STYLES = {
  card: 'background:#FFFFFF;border:1px solid #E4E4E7;border-radius:20px;padding:24px;',
  heading: `margin:0 0 12px;font:700 24px/30px Syne,${SANS};color:#18181B;`,
  text: `margin:0;font:16px/24px ${SANS};color:#18181B;`,
  muted: `margin:0;font:14px/21px ${SANS};color:#52525B;`,
  link: 'color:#0059CC;',
  tint: 'background:#E6F0FF;color:#0059CC;border-radius:16px;',
  button: `display:inline-block;padding:17px 24px;border:0;border-radius:16px;background:#0059CC;color:#FFFFFF;font:700 16px/22px ${SANS};text-decoration:none;cursor:pointer;`,
};

const DARK_THEME = html`<style>
  @media (prefers-color-scheme: dark) {
    .page {
      background: #000000 !important;
    }
    .card {
      background: #18181b !important;
      border-color: #27272a !important;
    }
    .heading,
    .text {
      color: #ffffff !important;
    }
    .muted {
      color: #a1a1aa !important;
    }
    .link {
      color: #66a7ff !important;
    }
    .tint {
      background: #002c66 !important;
      color: #ffffff !important;
    }
    .button {
      background: #66a7ff !important;
      color: #09090b !important;
    }
  }
</style>`;

interface Page {
  language: Language;
  title: string;
  body: Html;
  /** Small print under the body. */
  footer?: Html | string;
}

/** A whole document in Vrelo's look, for an e-mail or for a page that one links to. */
export function brandedPage({ language, title, body, footer = '' }: Page): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}</title>
        ${DARK_THEME}
      </head>
      <body class="page" style="margin:0;background:#FAFAFA">
        <div role="main" style="${`padding:24px 16px;font-family:${SANS};overflow-wrap:anywhere`}">
          <table
            role="presentation"
            align="center"
            width="600"
            cellpadding="0"
            cellspacing="0"
            style="width:100%;max-width:600px"
          >
            <tr>
              <td width="46">
                <img src="${logo}" alt="" width="36" height="36" style="display:block" />
              </td>
              <td class="heading" style="${STYLES.heading}">Vrelo</td>
            </tr>
            <tr>
              <td colspan="2" style="padding:20px 0 16px">${body}</td>
            </tr>
            <tr>
              <td colspan="2" class="muted" style="${STYLES.muted}">${footer}</td>
            </tr>
          </table>
        </div>
      </body>
    </html>`.markup;
}
