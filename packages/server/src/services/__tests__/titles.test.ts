// Tests how the name of an activity or route becomes a title.

import { MAX_TITLE_LENGTH } from '@quadrello/shared';
import { expect, it } from 'vitest';
import { sanitizeTitle } from '../titles';

it('replaces line breaks and control characters with one space', () => {
  expect(sanitizeTitle(' Lake\r\n\0loop ')).toBe('Lake loop');
});

it('does not cut an emoji in half', () => {
  const prefix = 'a'.repeat(MAX_TITLE_LENGTH - 1);
  expect(sanitizeTitle(`${prefix}🚲`)).toBe(prefix);
});
