/* The position is a zero-length dash with round caps, so one dash offset
   animates it together with the track. */

.line {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-dashoffset: 1;
}

.animated {
  animation: draw 3s linear backwards;
}

.trackCasing,
.track {
  stroke-dasharray: 100 200;
}

.positionCasing,
.position {
  stroke-dasharray: 0 100;
}

.trackCasing {
  stroke: var(--color-surface);
  stroke-width: 15;
}

.track {
  stroke: var(--color-text-primary);
  stroke-width: 7;
}

.positionCasing {
  stroke: var(--color-surface);
  stroke-width: 44;
}

.position {
  stroke: var(--color-text-primary);
  stroke-width: 28;
}

@keyframes draw {
  from {
    stroke-dashoffset: 99;
  }
}
