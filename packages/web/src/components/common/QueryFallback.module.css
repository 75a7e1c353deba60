/* Styles of QueryFallback. */

.skeleton {
  display: grid;
  grid-template-rows: 24px 16px 148px;
  gap: var(--space-l);
  animation: pulse 900ms ease-in-out infinite alternate;
}

.skeleton span {
  border-radius: var(--radius-m);
  background: var(--color-surface-variant);
}

.skeleton :nth-child(1) {
  width: 35%;
}

.skeleton :nth-child(2) {
  width: 60%;
}

.error {
  align-items: center;
  justify-content: center;
  gap: var(--space-l);
  min-height: 280px;
  text-align: center;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
