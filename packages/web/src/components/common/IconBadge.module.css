/* Styles of IconBadge. */

.badge {
  display: grid;
  flex-shrink: 0;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: var(--radius-m);
}
