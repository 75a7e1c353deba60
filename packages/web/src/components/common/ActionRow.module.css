/* Styles of ActionRow. */

.row {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: center;
  gap: var(--space-l) var(--space-xl);
}

@media (width >= 900px) {
  .row {
    grid-auto-flow: column;
  }
}
