/* Styles of FigureList. */

.list {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-m);
}

.list div {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  justify-content: start;
  gap: 2px;
  padding: var(--space-l) clamp(12px, 1.5vw, 20px);
  border-radius: var(--radius-l);
  background: var(--color-surface);
}

.list dt {
  color: var(--color-text-secondary);
  font-size: var(--font-small);
  font-weight: 500;
  line-height: 1.3;
}

.list dd {
  font-size: var(--font-figure);
  font-weight: 700;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
