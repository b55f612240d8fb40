.map-layer,
.map-layer.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background-color: transparent;
  outline-offset: -2px;
  user-select: none;
  -webkit-touch-callout: none;
}

/* Google's logo and its link to the terms stay in sight, and take their own clicks. */
.map-google + .map-layer {
  clip-path: polygon(
    0 0,
    100% 0,
    100% calc(100% - 16px),
    76px calc(100% - 16px),
    76px calc(100% - 28px),
    0 calc(100% - 28px)
  );
}

.map-art {
  position: absolute;
  line-height: 0;
}

.map-touch {
  position: absolute;
  top: -28px;
  left: -28px;
  width: 56px;
  height: 56px;
  border: 0;
  border-radius: 50%;
  background: none;
  cursor: pointer;
  pointer-events: auto;
}

.map-touch:active {
  background: #ffffff66;
}

.map-layer .leaflet-control-scale-line {
  border-color: #5b6c89;
  border-width: 0 1.5px 1.5px;
  background: #eef1f6cc;
  color: #3d3e45;
  font: 11px/16px Inter_500Medium;
  text-shadow: none;
}

.map-layer .leaflet-bottom .leaflet-control-scale {
  margin: 0 0 10px 16px;
  pointer-events: none;
}

@media (prefers-reduced-motion) {
  .map-pin {
    transition: none !important;
  }
}
