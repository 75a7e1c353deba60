/* Styles of JobRow. */

.row {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: var(--space-m);
  padding-block: var(--space-m);
  color: var(--color-text-secondary);
  line-height: 1.35;
  text-decoration: none;
}

.row strong {
  display: block;
}

.row time {
  white-space: nowrap;
}

.row:hover strong {
  color: var(--color-accent);
}
