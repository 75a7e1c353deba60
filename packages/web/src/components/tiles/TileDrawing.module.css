/* Styles of TileDrawing. */

.drawing {
  display: block;
  width: 100%;
}

.denseDrawing {
  composes: drawing;
  border-radius: var(--radius-m);
  background: var(--color-surface-variant);
  shape-rendering: crispEdges;
}

.empty {
  fill: var(--color-surface-variant);
}

.claimed {
  fill: color-mix(in srgb, var(--color-accent) 36%, var(--color-surface));
}

.square {
  fill: var(--color-accent);
}

.new {
  fill: var(--color-highlight);
}

.target {
  fill: color-mix(in srgb, var(--color-highlight) 30%, var(--color-surface));
  stroke: var(--color-highlight);
  stroke-width: 0.05;
  stroke-dasharray: 0.12 0.083;
}

.denseDrawing .target {
  fill: var(--color-highlight);
  stroke-width: 5px;
  stroke-linejoin: round;
  stroke-dasharray: none;
  vector-effect: non-scaling-stroke;
}
