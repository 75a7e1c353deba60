/* Styles of PhoneDrawing. */

.phone {
  position: relative;
  flex-shrink: 0;
  width: 18.5em;
  height: 37em;
  overflow: hidden;
  border: 0.5em solid black;
  border-radius: 3em;
  background: var(--color-screen-background);
  box-shadow:
    0 0 0 0.15em var(--color-divider),
    var(--shadow-floating);
}

.phone::after {
  content: '';
  position: absolute;
  inset: 0.6em 35% auto;
  height: 1.4em;
  border-radius: 1em;
  background: black;
}

.banner {
  position: absolute;
  inset: 2.8em 0.7em auto;
}

.sheet {
  position: absolute;
  inset: auto 0 0;
  display: grid;
  grid-template-columns: 2fr 1fr;
  gap: 0.6em;
  padding: 1em 1em 1.5em;
  border-radius: 1.4em 1.4em 0 0;
  background: var(--color-surface);
}

.distance {
  grid-column: 1 / -1;
  color: var(--color-text-secondary);
  font-weight: 600;
}

.distance b {
  color: var(--color-text-primary);
  font-size: 3.4em;
  font-weight: 700;
  line-height: 1.15;
  letter-spacing: -0.04em;
}

.pause,
.stop {
  display: grid;
  place-items: center;
  height: 3.2em;
  border-radius: 1em;
}

.pause {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.stop {
  background: var(--color-surface-variant);
  color: var(--color-danger);
}
