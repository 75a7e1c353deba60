/* Styles of Landscape. */

.landscape {
  fill: none;
}

.river {
  stroke: var(--color-route);
  stroke-opacity: 0.2;
  stroke-width: 0.22;
}

.road {
  stroke: color-mix(in srgb, var(--color-text-secondary), var(--color-surface));
  stroke-opacity: 0.35;
  stroke-width: 0.06;
}

.contour {
  stroke: var(--color-text-secondary);
  stroke-opacity: 0.25;
  stroke-width: 1px;
  vector-effect: non-scaling-stroke;
}
