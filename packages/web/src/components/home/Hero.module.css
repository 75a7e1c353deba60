/* Styles of Hero. */

.hero {
  overflow: hidden;
  background: var(--color-surface);
}

.content {
  display: flex;
  flex-direction: column-reverse;
  width: var(--content-width);
  margin-inline: auto;
}

.text {
  z-index: 1;
  display: flex;
  flex-direction: column;
  gap: clamp(16px, 2vw, 24px);
  padding-bottom: var(--space-xxl);
}

.text h1 {
  font-size: var(--font-display);
  line-height: 1.06;
  letter-spacing: -0.04em;
}

.text h1 span {
  display: block;
  color: var(--color-accent);
}

.text p {
  max-width: 30rem;
  font-size: var(--font-lead);
}

.actions {
  display: flex;
  flex-direction: column;
  gap: var(--space-m);
  margin-top: var(--space-s);
}

@media (width >= 600px) {
  .actions {
    flex-flow: row wrap;
  }
}

@media (width >= 900px) {
  .content {
    display: grid;
    grid-template-columns: minmax(0, 11fr) minmax(0, 10fr);
    align-items: center;
  }

  .text {
    padding-top: var(--space-xxl);
  }
}
