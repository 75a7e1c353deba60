/* Styles of ExportGuide. */

.steps {
  display: grid;
  gap: var(--space-m);
  color: var(--color-text-secondary);
  counter-reset: step;
}

.steps li {
  display: grid;
  grid-template-columns: 1.5rem minmax(0, 1fr);
  align-items: start;
  gap: var(--space-m);
  counter-increment: step;
}

.steps li::before {
  content: counter(step);
  border-radius: var(--radius-s);
  background: var(--color-accent-surface);
  color: var(--color-accent);
  font-size: var(--font-small);
  font-weight: 700;
  line-height: 1.5rem;
  text-align: center;
}

.link {
  display: flex;
  align-items: center;
  align-self: start;
  gap: var(--space-s);
  min-height: var(--touch-target);
  margin-block: calc(-1 * var(--space-s));
  margin-left: calc(1.5rem + var(--space-m));
  font-weight: 600;
}
