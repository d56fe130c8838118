:root {
  color-scheme: light dark;
}

html,
body {
  height: 100%;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  background: var(--bubble);
  color: var(--text);
  font:
    1.125rem system-ui,
    sans-serif;
}

main {
  flex: 1;
  overflow: auto;
  overflow-anchor: none;
  touch-action: pan-x pan-y;
}

/* Gaps are in percent, so that zooming scales the whole column evenly. */
#sheets > div {
  position: relative;
  margin: 0 0 2%;
  background: var(--white);
}

canvas {
  position: absolute;
  top: 0;
  width: 100%;
  height: 100%;
}

footer {
  display: flex;
  align-items: center;
  padding: 8px 16px;
  background: var(--panel);
}

output {
  flex: 1;
}

button {
  width: 64px;
  height: 56px;
  margin-left: 12px;
  border: 0;
  border-radius: 7px;
  background: var(--action);
  color: var(--on-action);
  font: inherit;
  font-size: 32px;
  font-weight: 700;
  touch-action: manipulation;
}

button:active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.35;
}
