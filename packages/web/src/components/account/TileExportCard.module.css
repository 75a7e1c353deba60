/* Styles of TileExportCard. */

.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-xl) var(--space-xxl);
}

@media (width >= 900px) {
  .form {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
    grid-template-rows: 1fr auto;
  }

  .form > :first-child {
    grid-row: span 2;
  }
}
