/* Styles of DeleteAccountDialog. */

.dialog {
  width: var(--content-width);
  max-width: 29rem;
  margin: auto;
  padding: var(--space-card);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-xl);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
  color: inherit;
}

.dialog::backdrop {
  background: rgb(0 0 0 / 55%);
}

.dialog form {
  display: flex;
  flex-direction: column;
  gap: var(--space-l);
}

.dialog footer {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-m);
  margin-top: var(--space-s);
}

.dialog footer > * {
  flex: auto;
}
