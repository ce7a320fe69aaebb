/* The app's theme sets the colour variables. markerLayout.ts repeats the sizes. */

* {
  box-sizing: border-box;
}

body,
#map {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: hidden;
  background: var(--land);
  font-family: Roboto, system-ui, sans-serif;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

canvas {
  position: absolute;
  outline: none;
}

.maplibregl-canvas-container {
  touch-action: none;
}

svg {
  display: block;
  fill: currentColor;
}

.marker,
.pin {
  position: absolute;
  top: 0;
  left: 0;
  will-change: transform;
}

.marker {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
  transform: var(--position) translate(-50%, -50%);
}

.focused {
  z-index: 1;
}

.avatar {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 42px;
  height: 42px;
  border: 3px solid var(--onFill);
  border-radius: 50%;
  background: var(--avatar, var(--inactive));
  box-shadow: 0 2px 6px rgb(0 0 0 / 30%);
  color: var(--onFill);
  font-size: 15px;
  font-weight: 700;
  pointer-events: none;
}

.avatar + .avatar {
  margin-left: -8px;
}

.avatar.stale {
  opacity: 0.5;
}

.avatar.paused {
  background: var(--inactive);
}

.avatar.private {
  border: 3px dashed var(--avatar);
  background: var(--surface);
  color: var(--text);
}

.avatar.arrived {
  animation: scale-in 450ms cubic-bezier(0.3, 1.8, 0.5, 1);
}

.group .avatar {
  width: 36px;
  height: 36px;
  border-width: 2px;
  font-size: 12px;
}

.at-pin {
  justify-content: flex-start;
  transform: var(--position) translate(12px, -68px);
}

.at-pin .avatar {
  width: 28px;
  height: 28px;
  border-width: 2px;
  font-size: 10px;
}

.at-pin .avatar + .avatar {
  margin-left: -4px;
}

.badge {
  position: absolute;
  z-index: 1;
  right: -6px;
  bottom: -7px;
  width: 15px;
  height: 15px;
  padding: 2px;
  border-radius: 50%;
  background: var(--text);
  color: var(--surface);
}

.arrived .badge {
  background: var(--success);
}

.arrived .badge path {
  stroke-width: 80px;
}

.pointer {
  position: absolute;
  inset: -9px;
  background: var(--pointer);
  clip-path: polygon(50% 0, 66% 22%, 34% 22%);
  transform: rotate(var(--heading));
}

.label {
  position: absolute;
  left: 50%;
  padding: 0 8px;
  border-radius: 11px;
  background: var(--surface);
  box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
  color: var(--text);
  font-size: 12px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  line-height: 22px;
  white-space: nowrap;
  transform: translateX(-50%);
}

.label.below {
  top: 45px;
}

.label.above {
  bottom: 45px;
}

.at-pin .label {
  left: -12px;
}

.at-pin .label.below {
  top: 70px;
}

.pin {
  padding-bottom: 10px;
  transform: var(--position) translate(-50%, -100%);
}

.pin-head {
  display: block;
  width: 42px;
  height: 42px;
  padding: 8px;
  border: 3px solid var(--onFill);
  border-radius: 50% 50% 4px;
  background: var(--pin);
  box-shadow: 2px 2px 6px rgb(0 0 0 / 30%);
  color: var(--onFill);
  transform: rotate(45deg);
}

.pin-head svg {
  transform: rotate(-45deg);
}

@keyframes scale-in {
  from {
    transform: scale(0.3);
  }
}

@media (prefers-reduced-motion) {
  .avatar.arrived {
    animation: none;
  }
}
