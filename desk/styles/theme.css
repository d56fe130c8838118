:root {
  color-scheme: light dark;
  --brand: #0089ff;
  --action: #006dcb;
  --on-action: #fff;
  --danger: #d00;
  --good: #1b7a3a;
  --warning: #ffc400;
  --text: #000;
  --muted: #595959;
  --page: #fff;
  --panel: #fff;
  --band: #f0f0f0;
  --rule: #ccc;
  --radius: 7px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --action: #0089ff;
    --on-action: #000;
    --danger: #ff6b6b;
    --good: #4cc777;
    --text: #f0f0f0;
    --muted: #b7b7b7;
    --page: #121212;
    --panel: #1e1e1e;
    --band: #1e1e1e;
    --rule: #444;
  }
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.35 -apple-system,
    BlinkMacSystemFont,
    "Segoe UI",
    Roboto,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

:where(body, h1, h2, h3, p, ul, dl, dd, fieldset, legend) {
  margin: 0;
  padding: 0;
}

h1,
h2,
h3 {
  color: var(--action);
  font-size: 1rem;
  font-weight: 800;
  text-transform: uppercase;
}

h1 {
  font-size: 1.25rem;
}

:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 1px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 10px;
  min-width: 0;
}

.muted {
  color: var(--muted);
}

.top {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 52px;
  padding: 0 15px;
  border-bottom: 1px solid var(--rule);
  background: var(--panel);
}

.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px 15px;
  background: var(--warning);
  color: #000;
}

/* Isolated, so that the map's own layers stay under the rest of the page. */
.map {
  position: relative;
  overflow: hidden;
  isolation: isolate;
}
