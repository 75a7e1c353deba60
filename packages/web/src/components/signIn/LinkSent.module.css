/* Styles of LinkSent. */

.email {
  display: block;
  margin-bottom: var(--space-s);
}

.countdown {
  font-variant-numeric: tabular-nums;
}
