/* Layout of the preview map and its attribution. */

.map {
  position: absolute;
  inset: 0;
}

.map-canvas {
  height: 100%;
}

.map-canvas canvas {
  outline: none;
}

.map-attribution {
  position: absolute;
  left: 0;
  margin: 6px 12px;
  color: light-dark(#5b6072, #9a9fb3);
  font: 9px Inter-Regular;
  pointer-events: none;
}
