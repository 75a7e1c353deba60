/* Foreground and background pairs, shared by IconBadge and Notice. */

.accent {
  background: var(--color-accent-surface);
  color: var(--color-accent);
}

.highlight {
  background: var(--color-highlight-surface);
  color: var(--color-highlight-text);
}

.success {
  background: color-mix(
    in srgb,
    var(--color-success) 12%,
    var(--color-surface)
  );
  color: var(--color-success);
}

.danger {
  background: color-mix(in srgb, var(--color-danger) 10%, var(--color-surface));
  color: var(--color-danger);
}
