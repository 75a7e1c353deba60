/* Styles of MessagePage. */

.page {
  width: var(--content-width);
  max-width: 29rem;
  margin: auto;
  padding-block: var(--space-card);
}

.card hgroup p {
  margin-top: var(--space-s);
}

.actions,
.actions form {
  display: flex;
  flex-direction: column;
  gap: var(--space-m);
}

.claimed {
  color: var(--color-on-highlight);
}

.unclaimed,
.empty {
  color: var(--color-highlight-text);
}
