/* Styles of HeroDrawing. */

.frame {
  position: relative;
  align-self: center;
  width: min(130%, 560px);
  margin-block: -16px -24px;
  container-type: inline-size;
}

.map {
  mask-image: radial-gradient(closest-side, black 70%, transparent 102%);
}

.squareGrowth {
  fill: var(--color-accent);
  animation: fade-in 500ms 3.1s backwards;
}

.newTile {
  fill: var(--color-highlight);
  stroke: var(--color-highlight);
  stroke-width: 0.05;
  transform-box: fill-box;
  transform-origin: center;
  animation: pulse 450ms ease-out backwards;
}

.banner {
  position: absolute;
  top: 12%;
  right: 13%;
  font-size: max(2.5cqi, 13px);
  animation: slide-in 400ms 3.2s ease-out backwards;
}

@media (width >= 900px) {
  .frame {
    width: 130%;
    margin: 0 0 0 -13%;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@keyframes pulse {
  from {
    opacity: 0;
    scale: 0.6;
  }

  60% {
    opacity: 1;
    scale: 1.15;
  }
}

@keyframes slide-in {
  from {
    opacity: 0;
    translate: 0 -30%;
  }
}
