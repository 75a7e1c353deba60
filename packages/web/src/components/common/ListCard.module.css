/* Styles of ListCard. */

.card {
  gap: var(--space-l);
  padding-bottom: var(--space-m);
}

.rows > * {
  border-top: 1px solid var(--color-divider);
}
