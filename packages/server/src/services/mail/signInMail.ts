// Renders the sign-in e-mail. Mail clients need tables and inline styles; the
// logo is table cells, so that opening the mail loads nothing.

import { DARK_COLORS, LIGHT_COLORS, type Locale } from '@quadrello/shared';
import { escapeMarkup } from '../markup';
import type { Mail } from './mailer';
import { SIGN_IN_TEXTS, type SignInTexts } from './signInTexts';

const FONT_FAMILY =
  "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const LAYOUT_TABLE = 'role="presentation" cellpadding="0" cellspacing="0"';

const DARK_MODE_STYLE = `
  @media (prefers-color-scheme: dark) {
    .page { background: ${DARK_COLORS.screenBackground} !important; }
    .card { background: ${DARK_COLORS.surface} !important; }
    .primary { color: ${DARK_COLORS.textPrimary} !important; }
    .secondary { color: ${DARK_COLORS.textSecondary} !important; border-color: ${DARK_COLORS.divider} !important; }
    .link { color: ${DARK_COLORS.accent} !important; }
    .button { background: ${DARK_COLORS.accent} !important; color: ${DARK_COLORS.onAccent} !important; }
  }`;

function renderLogoTile(style: string): string {
  return `<td style="padding: 1px"><div style="width: 11px; height: 11px; border-radius: 3px; ${style}"></div></td>`;
}

function renderHeader(): string {
  const whiteTile = renderLogoTile(`background: ${LIGHT_COLORS.onAccent}`);
  const orangeTile = renderLogoTile(
    `background: ${LIGHT_COLORS.highlight}; transform: translate(1px, 1px) rotate(12deg)`
  );
  return `
    <table ${LAYOUT_TABLE}><tr>
      <td style="padding: 7px; border-radius: 10px; background: ${LIGHT_COLORS.accent}">
        <table ${LAYOUT_TABLE}>
          <tr>${whiteTile}${whiteTile}</tr>
          <tr>${whiteTile}${orangeTile}</tr>
        </table>
      </td>
      <td class="primary" style="padding-left: 12px; font-size: 20px; font-weight: 700; color: ${LIGHT_COLORS.textPrimary}">Quadrello</td>
    </tr></table>`;
}

function renderCardContent(texts: SignInTexts, link: string): string {
  const href = escapeMarkup(link);
  return `
    <h1 class="primary" style="margin: 0 0 12px; font-size: 28px; line-height: 34px; color: ${LIGHT_COLORS.textPrimary}">${texts.heading}</h1>
    <p class="secondary" style="margin: 0 0 24px; font-size: 16px; line-height: 24px">${texts.instruction}</p>
    <table ${LAYOUT_TABLE} width="100%"><tr>
      <td class="button" align="center" style="border-radius: 16px; background: ${LIGHT_COLORS.accent}">
        <a class="button" href="${href}" style="display: block; padding: 16px; border-radius: 16px; font-size: 16px; line-height: 24px; font-weight: 600; text-decoration: none; color: ${LIGHT_COLORS.onAccent}">${texts.button}</a>
      </td>
    </tr></table>
    <p class="secondary" style="margin: 12px 0 24px; text-align: center">${texts.validity}</p>
    <p class="secondary" style="margin: 0; padding-top: 24px; border-top: 1px solid ${LIGHT_COLORS.divider}">
      ${texts.linkFallback}<br>
      <a class="link" href="${href}" style="word-break: break-all; color: ${LIGHT_COLORS.accent}">${href}</a>
    </p>`;
}

function renderHtml(locale: Locale, link: string): string {
  const texts = SIGN_IN_TEXTS[locale];
  return `<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta name="color-scheme" content="light dark">
        <title>${texts.subject}</title>
        <style>${DARK_MODE_STYLE}</style>
      </head>
      <body class="page" style="margin: 0; padding: 32px 16px; background: ${LIGHT_COLORS.screenBackground}">
        <table ${LAYOUT_TABLE} align="center" width="100%" style="max-width: 480px; font-family: ${FONT_FAMILY}; font-size: 13px; line-height: 20px; color: ${LIGHT_COLORS.textSecondary}">
          <tr><td style="padding: 0 24px 24px">${renderHeader()}</td></tr>
          <tr><td class="card" style="padding: 32px 24px; border-radius: 22px; background: ${LIGHT_COLORS.surface}">${renderCardContent(texts, link)}</td></tr>
          <tr><td class="secondary" style="padding: 24px 24px 0">${texts.unrequestedNotice}</td></tr>
        </table>
      </body>
    </html>`;
}

export function renderSignInMail(
  locale: Locale,
  link: string
): Omit<Mail, 'to'> {
  const { subject, heading, instruction, validity, unrequestedNotice } =
    SIGN_IN_TEXTS[locale];
  const paragraphs = [heading, instruction, link, validity, unrequestedNotice];
  return {
    subject,
    text: paragraphs.join('\n\n'),
    html: renderHtml(locale, link),
  };
}
