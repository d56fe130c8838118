a {
  color: var(--action);
}

ul {
  list-style: none;
}

small,
dt {
  display: block;
  font-size: 0.875rem;
}

dt {
  color: var(--muted);
}

.error {
  color: var(--danger);
}

.good {
  color: var(--good);
}

.busy {
  color: var(--action);
}

button:not(.map *),
.file-face b,
.field :is(input, select, textarea):not([type="file"]) {
  min-height: 44px;
  padding: 7px 10px;
  border: 3px solid var(--edge, var(--brand));
  border-radius: var(--radius);
  background: var(--fill, transparent);
  color: var(--label, var(--text));
  font: inherit;
}

button:not(.map *),
.file-face b {
  color: var(--label, var(--action));
  overflow-wrap: normal;
  font-weight: 700;
  cursor: pointer;
}

button:hover {
  text-decoration: underline;
}

button:active,
button[aria-disabled="true"] {
  opacity: 0.6;
}

.solid {
  --edge: var(--action);
  --fill: var(--action);
  --label: var(--on-action);
}

.danger {
  --edge: var(--danger);
  --label: var(--danger);
}

.quiet {
  --edge: transparent;
}

.notice .error {
  color: inherit;
}

.notice button {
  --edge: var(--on-warning);
  --label: var(--on-warning);
}

/* The input lies unseen over its face, and takes the clicks and the dropped files. */
.field [type="file"],
.file-face {
  grid-area: 2 / 1;
}

.field [type="file"] {
  z-index: 1;
  opacity: 0;
  cursor: pointer;
}

.file-face {
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 0;
}

.file-face b {
  flex: none;
}

:focus-visible + .file-face {
  outline: 3px solid var(--text);
}

::placeholder {
  color: var(--muted);
}

.field {
  display: grid;
  align-content: start;
  gap: 2px;
  --fill: var(--panel);
}

.field :is(input, select, textarea) {
  width: 100%;
  min-width: 0;
  font: inherit;
  resize: vertical;
  scroll-margin-bottom: 2rem;
}

.field :focus-visible {
  outline-offset: -3px;
}

.field label,
legend {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
}

.field [aria-invalid] {
  --edge: var(--danger);
}

fieldset {
  min-width: 0;
  border: 0;
}

.choices {
  max-height: 13.5rem;
}

.choice {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  cursor: pointer;
}

.choice input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 3px;
  accent-color: var(--action);
}

.driver-choice {
  flex-wrap: wrap;
  justify-content: end;
  row-gap: 0;
  min-height: 48px;
  padding: 3px 5px 3px 0;
}

.driver-choice .grows {
  flex-basis: 8rem;
}

.password {
  letter-spacing: 0.15em;
}

summary {
  color: var(--action);
  font-size: 0.875rem;
  font-weight: 700;
  line-height: 24px;
  cursor: pointer;
}

.drops-down {
  position: relative;
}

.suggestions {
  position: absolute;
  z-index: 1;
  width: 100%;
  border: 1px solid var(--rule);
  border-radius: var(--radius);
  background: var(--panel);
  box-shadow: var(--shadow);
}

.suggestions li,
p.suggestions {
  min-height: 40px;
  padding: 8px 10px;
}

.suggestions li {
  cursor: pointer;
}

.suggestions small {
  flex: none;
}

.suggestions :is(li:hover, [aria-selected="true"]) {
  background: var(--bubble);
}

.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.state,
.flag {
  display: inline-flex;
  flex: none;
  max-width: 100%;
  align-items: center;
  gap: 4px;
  font-size: 0.875rem;
  font-weight: 700;
}

.flag,
.count,
.plate {
  width: fit-content;
  padding: 1px 7px;
  border-radius: 5px;
  background: var(--warning);
  color: var(--on-warning);
  font-size: 0.875rem;
  font-weight: 700;
}

.plate {
  background: var(--chip);
  color: var(--on-chip);
}

dialog {
  width: 440px;
  max-width: calc(100vw - 20px);
  max-height: calc(100dvh - 20px);
  padding: 15px 20px 0;
  border: 1px solid var(--rule);
  border-radius: 10px;
  background: var(--panel);
  color: inherit;
  box-shadow: var(--shadow);
  scroll-padding-bottom: 100px;
}

dialog.wide {
  width: 1000px;
}

dialog::backdrop {
  background: var(--scrim);
}

dialog h2 {
  margin-bottom: 10px;
  font-size: 1.25rem;
}

dialog .form-end {
  position: sticky;
  z-index: 2;
  bottom: 0;
  margin: 5px -20px 0;
  padding: 10px 20px;
  border-top: 1px solid var(--rule);
  background: var(--panel);
}
