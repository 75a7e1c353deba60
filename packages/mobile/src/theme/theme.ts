// Design tokens: the light and dark themes, spacing, radii and control sizes.

import { DARK_COLORS, LIGHT_COLORS } from '@quadrello/shared';

export const SPACING = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };

export const RADII = { s: 8, m: 12, l: 16, xl: 22, round: 999 };

export const CONTROL_SIZES = { regular: 48, main: 56, ride: 64 };

export const ICON_SIZES = { s: 14, m: 20, l: 24, xl: 32, xxl: 44 };

/** The light ring outlines the element on a dark map, where no shadow shows. */
export const FLOATING_SHADOW =
  '0 0 0 1px rgba(255, 255, 255, 0.1), 0 2px 12px rgba(15, 17, 24, 0.16)';

/** Fixed by the providers' brand rules. */
const BRAND_COLORS = {
  strava: '#FC5200',
  onStrava: '#FFFFFF',
  googleBlue: '#4285F4',
  googleGreen: '#34A853',
  googleYellow: '#FBBC05',
  googleRed: '#EA4335',
};

const lightColors = {
  ...LIGHT_COLORS,
  ...BRAND_COLORS,
  transparent: 'transparent',
  backdrop: 'rgba(15, 17, 24, 0.5)',
  outline: '#8A8FA3',
  drawingBackground: '#E9EBF2',
  banner: LIGHT_COLORS.textPrimary,
  progressTrack: 'rgba(138, 143, 163, 0.28)',
  dangerSurface: '#FDF0F0',
  targetOutline: '#DB6A00',
  white: '#FFFFFF',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: ThemeColors;
}

export const LIGHT_THEME: Theme = { colorScheme: 'light', colors: lightColors };

export const DARK_THEME: Theme = {
  colorScheme: 'dark',
  colors: {
    ...lightColors,
    ...DARK_COLORS,
    backdrop: 'rgba(0, 0, 0, 0.66)',
    outline: '#6B7188',
    drawingBackground: DARK_COLORS.surfaceVariant,
    banner: DARK_COLORS.divider,
    dangerSurface: '#3A2024',
    targetOutline: DARK_COLORS.highlight,
  },
};
