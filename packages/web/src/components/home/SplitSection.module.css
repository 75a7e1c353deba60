/* Styles of SplitSection. */

.columns {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  align-items: center;
  gap: clamp(40px, 6vw, 80px);
  width: var(--content-width);
  margin-inline: auto;
  padding-block: var(--space-section);
}

.text {
  display: flex;
  flex-direction: column;
  align-items: start;
  gap: var(--space-xxl);
}

.aside {
  width: min(100%, 540px);
  margin-inline: auto;
  container-type: inline-size;
}

@media (width >= 900px) {
  .columns {
    grid-auto-flow: column;
  }

  .left {
    order: -1;
  }
}
