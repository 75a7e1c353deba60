/* Styles of ContentPage. */

.page {
  display: flex;
  flex-direction: column;
  gap: var(--space-l);
  width: var(--content-width);
  margin-inline: auto;
  padding-block: clamp(24px, 4vw, 48px) clamp(32px, 5vw, 64px);
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-l);
  margin-bottom: clamp(4px, 1.5vw, 16px);
}

.header hgroup {
  max-width: min(100%, 44rem);
}

.header h1 {
  font-size: var(--font-section);
  letter-spacing: -0.03em;
}

.header p {
  min-height: 1lh;
  margin-top: var(--space-xs);
  font-size: var(--font-lead);
}
