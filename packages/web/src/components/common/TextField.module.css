/* Styles of TextField. */

.field {
  display: grid;
  gap: var(--space-s);
}

.field label {
  font-size: var(--font-small);
  font-weight: 600;
}

.field input {
  width: 100%;
  min-height: 56px;
  padding: 0 var(--space-l);
  border: 1px solid
    color-mix(in srgb, var(--color-text-secondary) 75%, transparent);
  border-radius: var(--radius-l);
  background: var(--color-surface);
  outline-offset: -1px;
}

.field input[aria-invalid='true'] {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}

.field p {
  color: var(--color-danger);
  font-size: var(--font-small);
  font-weight: 500;
}
