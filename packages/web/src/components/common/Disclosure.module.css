/* Styles of Disclosure. */

.disclosure summary {
  display: flex;
  align-items: center;
  gap: var(--space-m);
  min-height: 56px;
  padding-block: var(--space-s);
  border-radius: var(--radius-s);
  color: var(--color-text-secondary);
  cursor: pointer;
}

.disclosure summary::-webkit-details-marker {
  display: none;
}

.disclosure summary strong {
  flex: 1;
  min-width: 0;
}

.disclosure summary:hover strong {
  color: var(--color-accent);
}

.disclosure summary svg {
  transition: rotate 150ms;
}

.disclosure[open] summary svg {
  rotate: 180deg;
}

.content {
  display: flex;
  flex-direction: column;
  gap: var(--space-m);
  padding-bottom: var(--space-l);
}
