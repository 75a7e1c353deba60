/* Shared by Button and ButtonLink. */

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-s);
  min-height: var(--touch-target);
  padding: var(--space-s) var(--space-xl);
  border: 1px solid transparent;
  border-radius: var(--radius-l);
  background: var(--button-background);
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  transition:
    background 120ms,
    scale 120ms;
}

.button:hover:not(:disabled) {
  background: color-mix(
    in srgb,
    var(--button-background),
    var(--color-text-primary) 6%
  );
}

.button:active:not(:disabled) {
  scale: 0.98;
}

.button:disabled {
  background: var(--color-surface-variant);
  color: var(--color-text-secondary);
  cursor: not-allowed;
}

.button[aria-busy='true'] {
  cursor: progress;
}

.primary {
  composes: button;
  --button-background: var(--color-accent);
  min-height: 56px;
  color: var(--color-on-accent);
}

.secondary {
  composes: button;
  --button-background: var(--color-accent-surface);
  color: var(--color-accent);
}

.outline {
  composes: button;
  --button-background: var(--color-surface);
  border-color: var(--color-divider);
  color: var(--color-text-primary);
}

.dangerOutline {
  composes: outline;
  color: var(--color-danger);
}

.danger {
  composes: button;
  --button-background: var(--color-danger);
  color: var(--color-on-accent);
}

.spinner {
  animation: spin 900ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
