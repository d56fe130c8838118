:root {
  color-scheme: light dark;
  --band: #e6e6e6;
  --panel: #fff;
  --text: #000;
  --fill: #006dcb;
  --on-fill: #fff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --band: #121212;
    --panel: #1e1e1e;
    --text: #f0f0f0;
    --fill: #0089ff;
    --on-fill: #000;
  }
}

html,
body {
  height: 100%;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  background: var(--band);
  color: var(--text);
  font:
    18px system-ui,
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
  background: #fff;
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
  background: var(--fill);
  color: var(--on-fill);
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
