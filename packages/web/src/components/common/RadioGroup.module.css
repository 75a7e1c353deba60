/* Styles of RadioGroup. */

.legend {
  margin-bottom: var(--space-s);
  font-size: var(--font-small);
  font-weight: 600;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-s);
  font-size: var(--font-small);
}

.column {
  display: grid;
  gap: var(--space-s);
}

.option {
  display: flex;
  flex: auto;
  align-items: center;
  gap: var(--space-m);
  min-height: var(--touch-target);
  padding: var(--space-s) clamp(12px, 2vw, 16px);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-m);
  font-weight: 500;
  line-height: 1.35;
  cursor: pointer;
}

.row .option {
  gap: clamp(6px, 1.5vw, 12px);
  padding-right: var(--space-s);
}

.option:hover,
.option:has(:checked) {
  border-color: var(--color-accent);
}

.option:has(:checked) {
  background: var(--color-accent-surface);
}

.option:has(:disabled) {
  border-color: var(--color-divider);
  color: var(--color-text-secondary);
  cursor: not-allowed;
}

.option input {
  flex-shrink: 0;
  width: 18px;
  height: 18px;
  accent-color: var(--color-accent);
}

.option span {
  display: grid;
  flex: 1;
}

@media (width >= 600px) {
  .option span {
    grid-auto-flow: column;
    align-items: baseline;
    justify-content: space-between;
    gap: var(--space-m);
  }
}
