import { DARK_THEME, LIGHT_THEME } from '../theme';
import { TONES } from '../tones';

const SURFACES = ['screenBackground', 'surface', 'surfaceVariant'];
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accent',
  'highlightText',
  'danger',
];

const COLOR_PAIRS = [
  ...SURFACES.flatMap(background =>
    TEXT_COLORS.map(content => ({ content, background }))
  ),
  ...Object.values(TONES),
  ...Object.values(TONES).map(({ background }) => ({
    content: 'textSecondary',
    background,
  })),
  { content: 'onAccent', background: 'accent' },
  { content: 'onAccent', background: 'danger' },
  { content: 'onHighlight', background: 'highlight' },
  { content: 'white', background: 'banner' },
];

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const [darker, lighter] = hexColors
    .map(computeLuminance)
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

it.each([LIGHT_THEME, DARK_THEME])(
  'gives text WCAG AA contrast in the $colorScheme theme',
  ({ colors }) => {
    const weakPairs = COLOR_PAIRS.filter(
      ({ content, background }) =>
        computeContrast(colors[content], colors[background]) < 4.5
    );
    expect(weakPairs).toEqual([]);
  }
);
