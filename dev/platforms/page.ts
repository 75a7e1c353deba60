// The HTML frame of the stand-ins' consent and control pages.

import { PLATFORM_NAMES, type Platform } from '@quadrello/shared';

const ACCENT_COLORS: Record<Platform, string> = {
  strava: '#CC4200',
  ridewithgps: '#1C6B54',
};

const STYLESHEET = `
  * { box-sizing: border-box; }
  body { margin: 0; background: #F5F5F4; color: #1C1917; font: 16px/1.45 system-ui, sans-serif; }
  header { display: flex; justify-content: space-between; align-items: center; padding: 16px 20px; background: var(--accent); color: #FFF; }
  header strong { font-size: 20px; }
  header span { padding: 2px 10px; border: 1px solid; border-radius: 12px; font-size: 13px; }
  main { max-width: 440px; margin: 0 auto; padding: 8px 20px 24px; }
  h1 { margin: 20px 0 8px; font-size: 24px; line-height: 1.2; }
  h2 { margin: 0; font-size: 18px; overflow-wrap: anywhere; }
  p { margin: 0; color: #57534E; }
  form { display: grid; gap: 12px; margin-top: 20px; padding: 20px; border: 1px solid #E7E5E4; border-radius: 12px; background: #FFF; }
  input[type=text], button { width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid #A8A29E; border-radius: 8px; background: #FFF; color: inherit; font: inherit; }
  input[type=text] { margin-top: 4px; }
  button { font-weight: 600; cursor: pointer; }
  button:active { opacity: 0.7; }
  button.primary { border-color: var(--accent); background: var(--accent); color: #FFF; }
  .scope { display: flex; gap: 12px; align-items: center; min-height: 44px; }
  .scope input { flex: none; width: 22px; height: 22px; margin: 0; accent-color: var(--accent); }
`;

/** The caller escapes `title` and `contentHtml`. */
export function renderPage(
  platform: Platform,
  title: string,
  contentHtml: string
): string {
  return `<!doctype html>
    <html lang="en" style="--accent: ${ACCENT_COLORS[platform]}">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <link rel="icon" href="data:,">
      <title>${title}</title>
      <style>${STYLESHEET}</style>
      <header><strong>${PLATFORM_NAMES[platform]}</strong><span>Local stand-in</span></header>
      <main><h1>${title}</h1>${contentHtml}</main>
    </html>`;
}
