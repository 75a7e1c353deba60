/* Styles of SiteFooter. */

.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 var(--space-xl);
  width: var(--content-width);
  margin-inline: auto;
  padding-block: var(--space-l) var(--space-xl);
  border-top: 1px solid var(--color-divider);
}

.footer p {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 var(--space-s);
  font-size: var(--font-small);
}

.footer a {
  font-weight: 600;
  line-height: var(--touch-target);
}
