/* Styles of ProgressCard. */

.figures {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 var(--space-l);
  margin-bottom: var(--space-m);
  font-variant-numeric: tabular-nums;
  font-weight: 500;
}

.figures strong {
  font-size: var(--font-display);
  font-weight: 700;
  line-height: 1.1;
  letter-spacing: -0.04em;
}
