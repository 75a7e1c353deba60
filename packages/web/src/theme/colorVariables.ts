// Turns the shared colour tokens into CSS variables: `accentSurface` becomes
// `--color-accent-surface`. `data-scheme="dark"` keeps an element dark.

import {
  DARK_COLORS,
  HEADLINE_GRADIENT,
  LIGHT_COLORS,
  type ColorTokens,
} from '@quadrello/shared';

function buildDeclarations(colors: ColorTokens): string {
  return Object.entries(colors)
    .map(([token, color]) => {
      const name = token.replace(/[A-Z]/g, '-$&').toLowerCase();
      return `--color-${name}: ${color};`;
    })
    .join('');
}

/** Uses a constructed stylesheet, because the CSP forbids inline styles. */
export function applyColorVariables(): void {
  const darkDeclarations = buildDeclarations(DARK_COLORS);
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    :root {
      ${buildDeclarations(LIGHT_COLORS)}
      --gradient-headline: linear-gradient(135deg, ${HEADLINE_GRADIENT.join()});
    }
    @media (prefers-color-scheme: dark) { :root { ${darkDeclarations} } }
    [data-scheme='dark'] { ${darkDeclarations} }
  `);
  document.adoptedStyleSheets = [styleSheet];
}
