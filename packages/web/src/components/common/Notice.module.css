/* Styles of Notice. */

.notice {
  display: flex;
  gap: var(--space-m);
  padding: var(--space-m) var(--space-l);
  border-radius: var(--radius-m);
  text-align: start;
}

.notice p {
  min-width: 0;
  color: var(--color-text-primary);
  font-size: var(--font-small);
  font-weight: 500;
  line-height: 1.45;
}
