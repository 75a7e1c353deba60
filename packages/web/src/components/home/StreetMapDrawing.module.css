/* Styles of StreetMapDrawing. */

.map {
  display: block;
  fill: none;
  stroke-width: 0.04;
}

.river {
  stroke: var(--color-route);
  stroke-opacity: 0.16;
  stroke-width: 0.4;
}

.streets {
  stroke: var(--color-surface-variant);
}

.mainRoads {
  stroke: var(--color-divider);
  stroke-width: 0.11;
}

.claimedTiles {
  fill: var(--color-accent);
  fill-opacity: 0.24;
}

.grid {
  stroke: var(--color-accent);
  stroke-opacity: 0.4;
  stroke-width: 0.02;
}

.square {
  stroke: var(--color-accent);
  stroke-width: 0.06;
}

.newTiles {
  fill: var(--color-highlight);
  fill-opacity: 0.28;
  stroke: var(--color-highlight);
}

.targetTile {
  stroke: var(--color-highlight);
  stroke-dasharray: 0.14 0.1;
}
