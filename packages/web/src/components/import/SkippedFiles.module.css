/* Styles of SkippedFiles. */

.files {
  max-height: 14rem;
  padding: var(--space-m) var(--space-l);
  overflow-y: auto;
  border-radius: var(--radius-m);
  background: var(--color-surface-variant);
  font-size: var(--font-small);
  line-height: 1.8;
}
