/* :where() has no specificity, so a caller's class always overrides it. */

:where(.card) {
  display: flex;
  flex-direction: column;
  gap: var(--space-xl);
  min-width: 0;
  padding: var(--space-card);
  border-radius: var(--radius-xl);
  background: var(--color-surface);
}
