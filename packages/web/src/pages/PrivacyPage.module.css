/* Styles of PrivacyPage. */

.card {
  gap: 0;
  padding-block: 0;
}

.topic {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--space-m) var(--space-xxl);
  padding-block: var(--space-card);
}

.topic + .topic {
  border-top: 1px solid var(--color-divider);
}

.topic h2 {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: var(--space-l);
}

.topic p {
  line-height: 1.65;
}

.topic p + p {
  margin-top: var(--space-m);
}

@media (width >= 900px) {
  .topic {
    grid-template-columns: minmax(0, 3fr) minmax(0, 5fr);
  }
}
