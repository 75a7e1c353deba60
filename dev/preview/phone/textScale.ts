// Emulates the system text size, which react-native-web ignores, by overriding
// each font size and line height that the app sets.

import { TEXT_VARIANTS } from '@quadrello/mobile/src/theme/typography';
import { Dimensions } from 'react-native';

const VARIANTS = Object.values(TEXT_VARIANTS);

function buildFontSizeRule(
  selector: string,
  fontSize: number,
  textScale: number
): string {
  const variant = VARIANTS.find(other => other.fontSize === fontSize);
  const scale = Math.min(textScale, variant?.maxFontSizeMultiplier ?? Infinity);
  return `${selector} { --text-scale: ${scale}; font-size: ${fontSize * scale}px !important; }`;
}

function buildLineHeightRule(selector: string, lineHeight: number): string {
  return `${selector} { line-height: calc(${lineHeight}px * var(--text-scale, 1)) !important; }`;
}

/** Styles that are plain objects become inline styles. */
function buildInlineOverrides(textScale: number): string[] {
  return VARIANTS.flatMap(({ fontSize, lineHeight }) => [
    buildFontSizeRule(
      `[style*="font-size: ${fontSize}px"]`,
      fontSize,
      textScale
    ),
    buildLineHeightRule(`[style*="line-height: ${lineHeight}px"]`, lineHeight),
  ]);
}

/** StyleSheet.create makes one class for each property and value. */
function buildClassOverrides(rules: CSSRule[], textScale: number): string[] {
  return rules
    .filter(rule => rule instanceof CSSStyleRule)
    .filter(({ style }) => style.length === 1)
    .flatMap(({ selectorText, style: { fontSize, lineHeight } }) => {
      if (fontSize.endsWith('px')) {
        return buildFontSizeRule(selectorText, parseFloat(fontSize), textScale);
      }
      return lineHeight.endsWith('px')
        ? buildLineHeightRule(selectorText, parseFloat(lineHeight))
        : [];
    });
}

/** Makes useWindowDimensions return `textScale`, also after a resize. */
function setFontScale(textScale: number): void {
  Dimensions.get('window').fontScale = textScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = textScale;
  });
}

/** Must be called once, before the app renders. */
export function emulateTextScale(textScale: number): void {
  if (textScale === 1) {
    return;
  }
  setFontScale(textScale);
  const appSheet = document.querySelector<HTMLStyleElement>(
    '#react-native-stylesheet'
  )?.sheet;
  const overrideSheet = new CSSStyleSheet();
  document.adoptedStyleSheets.push(overrideSheet);
  let knownRuleCount = 0;
  // A screen can add classes when it first renders.
  new MutationObserver(() => {
    if (appSheet && appSheet.cssRules.length !== knownRuleCount) {
      knownRuleCount = appSheet.cssRules.length;
      const overrides = [
        ...buildClassOverrides([...appSheet.cssRules], textScale),
        ...buildInlineOverrides(textScale),
      ];
      overrideSheet.replaceSync(overrides.join('\n'));
    }
  }).observe(document.body, { childList: true, subtree: true });
}
