/* Styles of NewTileBanner. */

.banner {
  display: flex;
  align-items: center;
  gap: 0.75em;
  padding: 0.75em 1.1em 0.75em 0.9em;
  border-radius: 1em;
  background: var(--color-highlight);
  box-shadow: var(--shadow-floating);
  color: var(--color-on-highlight);
}

.banner span {
  font-size: 0.85em;
  font-weight: 500;
  line-height: 1.25;
}

.banner b {
  display: block;
  font-size: 1.3em;
  font-weight: 700;
  letter-spacing: -0.02em;
}
