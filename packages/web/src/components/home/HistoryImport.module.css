/* Styles of HistoryImport. */

.section {
  background: var(--color-surface);
}
