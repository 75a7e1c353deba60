.section {
  background: var(--color-surface);
}
