// Colour tokens of the phone app, the website and the e-mails.

export const LIGHT_COLORS = {
  accent: '#3B4BE0',
  onAccent: '#FFFFFF',
  accentSurface: '#EBEDFD',
  highlight: '#FF8A1F',
  onHighlight: '#12141F',
  highlightText: '#A84B00',
  highlightSurface: '#FFF0E0',
  screenBackground: '#F4F5F9',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F2F7',
  textPrimary: '#12141F',
  textSecondary: '#62677A',
  divider: '#E3E5EC',
  route: '#0B9486',
  success: '#157A47',
  danger: '#CC2F2F',
};

export type ColorTokens = typeof LIGHT_COLORS;

export const DARK_COLORS: ColorTokens = {
  accent: '#8F9BFF',
  onAccent: '#0F1118',
  accentSurface: '#272C52',
  highlight: '#FFA040',
  onHighlight: '#12141F',
  highlightText: '#FFB566',
  highlightSurface: '#3D2A14',
  screenBackground: '#0F1118',
  surface: '#1B1E29',
  surfaceVariant: '#272B39',
  textPrimary: '#F5F6FA',
  textSecondary: '#A2A7BA',
  divider: '#303444',
  route: '#3DD6C3',
  success: '#4FD08A',
  danger: '#FF7A70',
};

/** Start and end colour of the headline card, in both colour schemes. */
export const HEADLINE_GRADIENT = ['#12141F', '#2B3060'] as const;
