.section {
  display: flex;
  flex-direction: column;
  align-items: start;
  gap: clamp(32px, 3.5vw, 44px);
  width: var(--content-width);
  margin-inline: auto;
  padding-block: var(--space-section);
}
