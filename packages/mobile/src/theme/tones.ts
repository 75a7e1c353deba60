// Pairs of a tinted background and a content colour with AA contrast on it.

import type { ColorName } from './theme';

export interface ColorPair {
  background: ColorName;
  content: ColorName;
}

export const TONES = {
  accent: { background: 'accentSurface', content: 'accent' },
  highlight: { background: 'highlightSurface', content: 'highlightText' },
  neutral: { background: 'surfaceVariant', content: 'textSecondary' },
  success: { background: 'surfaceVariant', content: 'success' },
  danger: { background: 'dangerSurface', content: 'danger' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;
