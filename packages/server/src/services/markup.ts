// Embeds text in HTML and XML.

import escapeHtml from 'escape-html';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

const INVALID_XML_CHARACTER_PATTERN = /[^\t\n\r -\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Also removes the characters that XML 1.0 cannot represent. */
export function escapeMarkup(text: string): string {
  return escapeHtml(text.replace(INVALID_XML_CHARACTER_PATTERN, ''));
}
