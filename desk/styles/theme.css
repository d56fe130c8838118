/* The colours come from the rules' palette, which the build puts first. */
:root {
  color-scheme: light dark;
  --radius: 7px;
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
  color: var(--on-warning);
}

/* Isolated, so that the map's own layers stay under the rest of the page. */
.map {
  position: relative;
  overflow: hidden;
  isolation: isolate;
}
