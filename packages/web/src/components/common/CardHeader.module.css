/* Styles of CardHeader. */

.header {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: var(--space-m);
}

.header p {
  grid-column: 1 / -1;
}

@media (width >= 600px) {
  .header {
    align-items: start;
    gap: 2px var(--space-l);
  }

  .header > :first-child {
    grid-row: span 2;
  }

  .header p {
    grid-column: 2;
  }
}
