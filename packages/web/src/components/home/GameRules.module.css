/* Styles of GameRules. */

.section {
  width: var(--content-width);
  margin-inline: auto;
  padding-block: var(--space-section);
}

.steps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 14rem), 1fr));
  gap: var(--space-l);
  margin-top: clamp(24px, 4vw, 48px);
}

.step {
  padding: var(--space-xl);
}

.step p {
  margin-top: var(--space-s);
}
