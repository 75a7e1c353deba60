// Turns the name that a file or platform gives an activity or route into a title.

import { MAX_TITLE_LENGTH } from '@quadrello/shared';

const WHITESPACE_OR_CONTROL_PATTERN = /[\s\p{Control}]+/gu;
const LONE_SURROGATE_PATTERN = /\p{Surrogate}/gu;

/** Returns one line of at most MAX_TITLE_LENGTH, never cut inside a character. */
export function sanitizeTitle(text: string): string {
  return text
    .replace(WHITESPACE_OR_CONTROL_PATTERN, ' ')
    .trimStart()
    .slice(0, MAX_TITLE_LENGTH)
    .replace(LONE_SURROGATE_PATTERN, '')
    .trimEnd();
}
