// The Apple Watch palette repeats the shared dark colour tokens.

import { DARK_COLORS } from '@quadrello/shared';
import { expect, it } from 'vitest';
import { readIosFile } from '../iosFiles';

const COLOR_PATTERN = /let (\w+) = Color\(rgb: 0x(\w+)\)/g;

const colors = [
  ...readIosFile('QuadrelloWatchShared/Palette.swift').matchAll(COLOR_PATTERN),
];

it.each(colors.map(([, token, hex]) => [token, hex]))(
  'gives %s its shared value',
  (token, hex) => {
    expect(`#${hex}`).toBe(DARK_COLORS[token]);
  }
);
