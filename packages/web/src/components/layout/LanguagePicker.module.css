/* Styles of LanguagePicker. */

.picker {
  position: relative;
  display: flex;
  align-items: center;
}

.picker select {
  min-height: var(--touch-target);
  padding-inline: 40px;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-l);
  background: var(--color-surface);
  font-weight: 500;
  appearance: none;
  cursor: pointer;
}

.picker svg {
  position: absolute;
  color: var(--color-text-secondary);
  pointer-events: none;
}

.picker svg:first-child {
  left: var(--space-m);
}

.picker svg:last-child {
  right: var(--space-m);
}
