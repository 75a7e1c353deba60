/* Styles of ScoreOverview. */

.overview {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-l);
}

.score {
  display: flex;
  flex-direction: column;
  gap: var(--space-m);
}

.headline {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-s);
  padding: var(--space-card);
  border-radius: var(--radius-xl);
  background: var(--gradient-headline);
  box-shadow: inset 0 0 0 1px var(--color-divider);
  container-type: inline-size;
}

.headline h2 {
  color: var(--color-text-secondary);
  font-size: var(--font-body);
  font-weight: 500;
  letter-spacing: 0;
}

.headline h2 strong {
  display: block;
  font-size: min(22cqi, 5.5rem);
  font-weight: 700;
  letter-spacing: -0.04em;
}

.nextSquare {
  display: flex;
  align-items: center;
  gap: var(--space-s);
  color: var(--color-highlight-text);
  font-size: var(--font-lead);
  font-weight: 600;
}

.headline footer {
  display: grid;
  gap: var(--space-m);
  margin-top: auto;
  padding-top: var(--space-xl);
}

@media (width >= 900px) {
  .overview {
    grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  }
}
