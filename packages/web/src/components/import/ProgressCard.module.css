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

.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-l);
}

.footer p {
  flex: 1 1 16rem;
}
