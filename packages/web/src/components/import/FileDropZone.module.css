/* Styles of FileDropZone. */

.card {
  gap: var(--space-m);
  padding: var(--space-m);
}

.zone {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-l);
  padding: clamp(24px, 4.5vw, 56px) var(--space-l);
  border: 2px dashed color-mix(in srgb, var(--color-accent) 35%, transparent);
  border-radius: var(--radius-m);
  text-align: center;
  transition:
    border-color 120ms,
    background 120ms;
}

.active {
  border-color: var(--color-accent);
  background: var(--color-accent-surface);
}

.zone small {
  max-width: 22rem;
  text-wrap: balance;
}

.drawing {
  width: clamp(150px, 16vw, 200px);
  margin-bottom: var(--space-s);
}
