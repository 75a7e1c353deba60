/* Styles of FeatureList. */

.list {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 19rem), 1fr));
  gap: var(--space-xl) var(--space-xxl);
  width: 100%;
}

.list li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: var(--space-l);
}

.list h3 {
  margin-bottom: var(--space-xs);
  font-size: var(--font-lead);
  font-weight: 600;
}
