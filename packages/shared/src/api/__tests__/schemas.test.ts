import { expect, it } from 'vitest';
import {
  accountUpdateSchema,
  emailSchema,
  feedbackRequestSchema,
  resolveLocale,
  timeZoneQuerySchema,
} from '../..';

it('trims and lowercases an e-mail address', () => {
  expect(emailSchema.parse('  Rider@Example.COM ')).toBe('rider@example.com');
});

it.each([0, 201, 2.5])('rejects goalSquare %d', goalSquare => {
  expect(accountUpdateSchema.safeParse({ goalSquare }).success).toBe(false);
});

it('removes NUL from text', () => {
  expect(feedbackRequestSchema.parse({ kind: 'idea', text: 'a\0b' }).text).toBe(
    'ab'
  );
});

it('rejects an unknown time zone', () => {
  expect(
    timeZoneQuerySchema.safeParse({ timeZone: 'Mars/Olympus' }).success
  ).toBe(false);
});

it('resolves the first supported language', () => {
  expect(resolveLocale(['sv-SE', 'PT-br', 'de'])).toBe('pt');
});

it('resolves to English when no language is supported', () => {
  expect(resolveLocale(['ja-JP'])).toBe('en');
});
