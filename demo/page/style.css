:root {
  color-scheme: light dark;
  --table: var(--map-land);
  --bezel: #14181d;
}

@media (prefers-color-scheme: dark) {
  :root {
    --table: #000;
    --bezel: var(--rule);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 3px solid var(--action);
  outline-offset: 2px;
}

body {
  display: grid;
  grid-template: "phone guide" auto "phone controls" auto "phone desk" 1fr / auto minmax(0, 1fr);
  gap: 10px 20px;
  height: 100dvh;
  min-height: 600px;
  padding: 15px 20px;
  background: var(--table);
  color: var(--text);
  font:
    16px/1.3 -apple-system,
    BlinkMacSystemFont,
    "Segoe UI",
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

main {
  display: contents;
}

#phone {
  grid-area: phone;
  align-self: center;
  width: 391px;
  height: 100%;
  max-height: 860px;
  border: 8px solid var(--bezel);
  border-radius: 28px;
  background: var(--panel);
  box-shadow: 0 6px 20px #0003;
}

#desk {
  grid-area: desk;
  width: 100%;
  height: 100%;
  border: 1px solid var(--rule);
  border-radius: 10px;
  background: var(--panel);
}

.guide {
  grid-area: guide;
  display: flex;
  align-items: center;
  gap: 15px;
  min-height: 58px;
  padding: 5px 15px;
  border-radius: 7px;
  background: var(--action);
  color: var(--on-action);
  font-size: 18px;
}

.guide h1 {
  padding: 3px 10px;
  border-radius: 5px;
  background: var(--on-action);
  color: var(--action);
  font-size: 14px;
  font-weight: 800;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}

.controls {
  grid-area: controls;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}

.signal,
#send {
  min-height: 48px;
  padding: 0 15px;
  border: 3px solid var(--brand);
  border-radius: 7px;
  background: var(--panel);
  color: var(--action);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

#send:enabled {
  border-color: var(--action);
  background: var(--action);
  color: var(--on-action);
}
#send:disabled {
  border-color: var(--rule);
  background: none;
  color: var(--muted);
  cursor: not-allowed;
}
#send:enabled:active,
.signal:active {
  filter: brightness(0.85);
}

.signal {
  display: flex;
  align-items: center;
  gap: 10px;
}
.signal:has(:checked) {
  border-color: var(--warning);
  background: var(--warning);
  color: var(--on-warning);
}

.signal input {
  appearance: none;
  width: 42px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, #fff 8px, transparent 9px) left / 24px no-repeat #767676;
  cursor: inherit;
  transition: background-position 0.15s;
}

.signal input:checked {
  background-color: #000;
  background-position: right;
}

dl {
  display: flex;
  flex: 1;
  gap: 20px;
  padding-left: 10px;
  white-space: nowrap;
}
dt {
  color: var(--muted);
  font-size: 14px;
}
dd {
  font-weight: 700;
}
#password {
  user-select: all;
}

a {
  padding: 13px 0;
  color: var(--text);
}

@media (max-width: 899px) {
  body {
    display: flex;
    flex-direction: column;
    height: auto;
    padding: 0 0 10px;
  }

  .guide {
    position: sticky;
    top: 0;
    z-index: 1;
    min-height: 74px;
    border-radius: 0;
    font-size: 16px;
  }
  .controls {
    padding: 0 10px;
  }
  .signal,
  #send {
    flex: auto;
    justify-content: center;
    padding: 0 8px;
  }
  dl {
    padding: 0;
  }

  #phone {
    max-width: 100%;
    height: clamp(520px, 100dvh - 150px, 780px);
  }
  #desk {
    height: calc(100dvh - 94px);
    border-inline: 0;
    border-radius: 0;
  }
}
