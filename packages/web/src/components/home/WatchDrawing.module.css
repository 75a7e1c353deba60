/* Styles of WatchDrawing. */

.watch {
  margin-bottom: 2em;
  padding-block: 4.5em;
  /* The strap. */
  background: linear-gradient(
      transparent,
      var(--color-accent) 35% 65%,
      transparent
    )
    center / 52% 100% no-repeat;
}

.face {
  display: grid;
  place-content: center;
  justify-items: center;
  width: 11em;
  height: 11em;
  padding-bottom: 0.8em;
  border: 0.4em solid var(--color-divider);
  border-radius: 50%;
  background: black;
  box-shadow: var(--shadow-floating);
}

.face svg {
  color: var(--color-route);
}

.face b {
  font-size: 1.8em;
  line-height: 1;
  letter-spacing: -0.03em;
}
