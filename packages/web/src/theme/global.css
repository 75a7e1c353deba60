/* Size tokens and element defaults. The colours come from colorVariables.ts. */

:root {
  --space-xs: 4px;
  --space-s: 8px;
  --space-m: 12px;
  --space-l: 16px;
  --space-xl: 24px;
  --space-xxl: 32px;
  --space-card: clamp(20px, 3vw, 32px);
  --space-section: clamp(56px, 9vw, 112px);

  --radius-s: 8px;
  --radius-m: 12px;
  --radius-l: 16px;
  --radius-xl: 22px;

  --font-display: clamp(2.125rem, 4.6vw, 3.625rem);
  --font-section: clamp(1.75rem, 3.6vw, 2.75rem);
  --font-title: clamp(1.75rem, 3vw, 2rem);
  --font-figure: clamp(1.375rem, 5.5vw, 1.75rem);
  --font-heading: 1.25rem;
  --font-lead: clamp(1.0625rem, 1.6vw, 1.1875rem);
  --font-body: 1rem;
  --font-small: 0.875rem;

  --content-width: min(100% - 2 * clamp(16px, 4vw, 32px), 1120px);
  --touch-target: 48px;
  --shadow-floating: 0 12px 32px -8px rgb(0 0 0 / 28%);
}

*,
*::before,
*::after {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--color-screen-background);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.55;
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
}

body,
[data-scheme] {
  color: var(--color-text-primary);
}

h1,
h2,
h3 {
  font-weight: 700;
  line-height: 1.2;
  letter-spacing: -0.02em;
  text-wrap: balance;
}

h1 {
  font-size: var(--font-title);
}

h2,
h3 {
  font-size: var(--font-heading);
}

p {
  color: var(--color-text-secondary);
  text-wrap: pretty;
}

strong {
  color: var(--color-text-primary);
  font-weight: 600;
}

small {
  color: var(--color-text-secondary);
  font-size: var(--font-small);
}

a {
  color: var(--color-accent);
  text-underline-offset: 0.2em;
}

ul,
ol {
  list-style: none;
}

button,
input,
select {
  color: inherit;
  font: inherit;
}

fieldset {
  min-width: 0;
  border: 0;
}

svg {
  flex-shrink: 0;
}

:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

@media (prefers-reduced-motion: reduce) {
  *,
  *::before,
  *::after {
    animation: none !important;
    transition: none !important;
  }
}
