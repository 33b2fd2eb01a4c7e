main {
  position: absolute;
  inset: 0;
  /* Leaflet allows native panning while a pin's drag has disabled its own. */
  touch-action: none !important;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

main.leaflet-container {
  background: var(--color-mapWater);
  font: inherit;
  outline: none;
}

.leaflet-top.leaflet-left .leaflet-control-scale {
  margin: var(--spacing-md) var(--spacing-gutter);
  pointer-events: none;
}

.leaflet-control-scale-line {
  padding: 0 0 var(--spacing-xxs);
  border: 0;
  background: none;
  color: var(--color-mapLabel);
  font-size: 0.75rem;
  text-shadow: none;
}

.leaflet-control-scale-line::after {
  content: '';
  display: block;
  height: var(--spacing-xs);
  margin-top: var(--spacing-xxs);
  border: solid;
  border-width: 0 1px 1px;
}

.pin {
  position: absolute;
  bottom: 0;
  left: calc(var(--size-touchTarget) / -2);
  display: flex;
  align-items: flex-end;
  justify-content: center;
  width: var(--size-touchTarget);
  height: var(--size-touchTarget);
  padding: 0;
  border: 0;
  background: none;
  color: var(--color-mapPin);
}

.pin svg {
  width: 24px;
  height: 30px;
  transform-origin: bottom;
}

.pin path {
  fill: currentColor;
  stroke: var(--color-surface);
  stroke-width: 1.5;
  stroke-linejoin: round;
}

.pin circle {
  fill: var(--color-surface);
}

.pin[aria-pressed='true'] {
  color: var(--color-primaryStrong);
}

.pin[aria-pressed='true'] svg {
  transform: scale(1.33);
}

.pin.dragging svg {
  transform: scale(1.8);
}

.pin-label {
  position: absolute;
  max-width: 10rem;
  padding: var(--spacing-xxs) 6px;
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-sm);
  background: var(--color-surface);
  font-size: 0.75rem;
  font-weight: 500;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.pin[aria-pressed='true'] + .pin-label {
  border-color: currentColor;
  color: var(--color-primaryStrong);
  font-weight: 600;
}

.place-label {
  position: absolute;
  color: var(--color-mapLabel);
  white-space: nowrap;
  transform: translate(-50%, -50%);
}

.country,
.city {
  text-shadow: 0 0 2px var(--color-mapLand), 0 0 2px var(--color-mapLand);
}

.city {
  transform: translate(6px, -50%);
}

.city::before {
  content: '';
  position: absolute;
  top: calc(50% - 2px);
  left: -8px;
  width: 4px;
  height: 4px;
  border-radius: 50%;
  background: currentColor;
}

.graticule {
  transform: translate(6px, 2px);
}

@media (prefers-reduced-motion: no-preference) {
  .pin svg {
    animation: drop-in 200ms ease-out;
    transition: transform 120ms ease-out;
  }

  .place-label {
    animation: fade-in 200ms;
  }
}

@keyframes drop-in {
  from {
    opacity: 0;
    transform: translateY(-20px);
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
