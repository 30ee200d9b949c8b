/* The system's text size. As on a phone, icons and the tab bar keep their size. */
[dir='auto']:not(input, textarea, [style*='Ionicons'], [role='tab'] *) {
  zoom: var(--text-scale);
  &[data-testid='capped'] {
    zoom: min(var(--text-scale), var(--largest-scale));
  }
}
:is(input, textarea)[dir='auto']:not([autocomplete='one-time-code']) {
  font-size: calc(16px * var(--text-scale));
}

.stand-in {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  overflow: clip;
}

.pad {
  background: white;
  fill: none;
  stroke: black;
  stroke-linecap: round;
  stroke-linejoin: round;
  cursor: crosshair;
  touch-action: none;
  user-select: none;
}

.viewfinder {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  background: #0b1320;
  .bars {
    width: 168px;
    height: 56px;
    border: 12px solid white;
    border-radius: 8px;
    background:
      repeating-linear-gradient(90deg, black 0 2px, transparent 2px 7px),
      repeating-linear-gradient(90deg, black 0 3px, white 3px 11px);
  }
  input {
    box-sizing: border-box;
    width: 232px;
    height: 48px;
    border: 0;
    border-radius: 12px;
    font: 16px Outfit-Regular;
    text-align: center;
  }
}

.map {
  color-scheme: light;
  background: light-dark(#e4eaf1, #141d2e);
  &[data-dark='true'] {
    color-scheme: dark;
  }
  path {
    fill: none;
    stroke: light-dark(white, #2a3852);
  }
  .lane {
    stroke-width: 3.5;
    opacity: 0.75;
  }
  .avenue {
    stroke-width: 9;
  }
  .river {
    stroke: light-dark(#bcd9f5, #15335c);
    stroke-width: 18;
  }
  .park {
    fill: light-dark(#cfe8d4, #17382e);
  }
  .pin,
  .position {
    position: absolute;
    translate: -50% -50%;
  }
  .pin {
    display: grid;
    place-content: center;
    width: 48px;
    height: 48px;
    padding: 0;
    border: 0;
    background: none;
    cursor: pointer;
  }
  .pin span,
  .position {
    border: 2.5px solid white;
    border-radius: 20px;
  }
  .pin span {
    min-width: 30px;
    color: white;
    font: 15px/30px Outfit-Bold;
    box-shadow: 0 1px 4px #0f172a40;
  }
  .position {
    width: 14px;
    height: 14px;
    background: #2563eb;
    box-shadow: 0 0 0 8px #2563eb38;
    pointer-events: none;
  }
}

.hand-off {
  position: fixed;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  padding: 14px 20px;
  border-radius: 12px;
  background: #0f172a;
  color: white;
  font: 15px Outfit-Medium;
  white-space: nowrap;
  pointer-events: none;
  animation: linger 2.5s step-end;
}

@keyframes linger {
  to {
    visibility: hidden;
  }
}
