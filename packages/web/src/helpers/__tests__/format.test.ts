// Tests of the formatting of figures.

import { BYTES_PER_GB, BYTES_PER_MB } from '@quadrello/shared';
import { describe, expect, it } from 'vitest';
import { formatFileSize, formatPercent } from '../format';

describe('formatFileSize', () => {
  it.each([
    [512, '0.5 kB'],
    [25 * BYTES_PER_MB, '25 MB'],
    [2.5 * BYTES_PER_GB, '2.5 GB'],
  ])('formats %d bytes as %s', (sizeBytes, expectedText) => {
    expect(formatFileSize(sizeBytes, 'en')).toBe(expectedText);
  });
});

describe('formatPercent', () => {
  it('stays below 100% until the fraction is 1', () => {
    expect(formatPercent(0.999, 'en')).toBe('99%');
  });
});
