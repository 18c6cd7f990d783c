/* The part of Leaflet's style sheet that this map uses. The whole one links to images, which Metro cannot bundle. */
.leaflet-container {
  position: absolute;
  inset: 0;
  overflow: hidden;
  outline: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}
.leaflet-pane,
.leaflet-pane > svg,
.leaflet-marker-icon {
  position: absolute;
  top: 0;
  left: 0;
}
.leaflet-pane > svg {
  pointer-events: none;
}
.leaflet-grab {
  cursor: crosshair;
  touch-action: none;
}
.leaflet-marker-draggable {
  cursor: grab;
}
