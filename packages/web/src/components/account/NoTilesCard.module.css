/* Styles of NoTilesCard. */

.card {
  align-items: center;
  padding-block: clamp(32px, 4.5vw, 56px);
  text-align: center;
}

.card p {
  max-width: 26rem;
  margin-top: var(--space-s);
}

.drawing {
  width: 200px;
}
