// Tests the sign-in e-mail in all languages.

import { LOCALES } from '@quadrello/shared';
import { expect, it } from 'vitest';
import { renderSignInMail } from '../signInMail';
import { SIGN_IN_TEXTS } from '../signInTexts';

const LINK = 'https://quadrello.test/sign-in#token=abc';

it.each(LOCALES)('has the link in both parts in %s', locale => {
  const { text, html } = renderSignInMail(locale, LINK);

  expect(text.split('\n')).toContain(LINK);
  expect(html).toContain(`href="${LINK}"`);
});

it('repeats no text across languages', () => {
  const texts = Object.values(SIGN_IN_TEXTS).flatMap(Object.values);

  expect(new Set(texts).size).toBe(texts.length);
});

it('refers to no address other than the link', () => {
  const { html } = renderSignInMail('en', LINK);

  expect(html.replaceAll(LINK, '')).not.toMatch(/https?:|src=/);
});
