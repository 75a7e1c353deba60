/* Styles of RiderTileMap. */

.card {
  gap: var(--space-m);
  padding: clamp(16px, 2vw, 24px);
}

.legend {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs) var(--space-xl);
  margin-top: var(--space-xs);
  font-size: var(--font-small);
  font-weight: 500;
}

.legend li {
  display: grid;
  grid-template-columns: 18px auto;
  align-items: center;
  gap: var(--space-s);
}
