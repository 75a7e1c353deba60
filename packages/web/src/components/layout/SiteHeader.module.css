/* Styles of SiteHeader. */

.header {
  border-bottom: 1px solid var(--color-divider);
  background: var(--color-surface);
}

.content {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  width: var(--content-width);
  margin-inline: auto;
  padding-block: clamp(8px, 1vw, 12px);
}

.brand {
  display: flex;
  align-items: center;
  gap: clamp(8px, 1vw, 12px);
  min-height: var(--touch-target);
  border-radius: var(--radius-s);
  color: inherit;
  font-size: var(--font-heading);
  font-weight: 700;
  letter-spacing: -0.02em;
  text-decoration: none;
}

.brand small {
  padding: 2px var(--space-s);
  border-radius: var(--radius-s);
  background: var(--color-surface-variant);
  font-weight: 600;
  letter-spacing: 0;
}

.navigation {
  display: flex;
}

.navigation a {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding-inline: clamp(14px, 2vw, 20px);
  border-radius: var(--radius-m);
  color: var(--color-text-secondary);
  font-weight: 600;
  text-decoration: none;
}

.navigation a:hover {
  color: var(--color-text-primary);
}

.navigation .signIn,
.navigation [aria-current] {
  background: var(--color-accent-surface);
  color: var(--color-accent);
}

@media (width < 600px) {
  .brand small {
    display: none;
  }

  .navigation {
    font-size: var(--font-small);
  }
}
