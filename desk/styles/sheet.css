.sheet-view {
  width: fit-content;
  margin: auto;
}

/* A4's width and Letter's height, less the margins, on screen too: printing does not redraw a map. */
.sheet {
  box-sizing: content-box;
  width: 186mm;
  min-height: 252mm;
  padding: 12mm;
  border: 1px solid var(--rule);
  background: var(--page);
  color: var(--text);
  gap: 0.9em;
  print-color-adjust: exact;
}

.sheet header {
  padding-bottom: 8px;
  border-bottom: 3px solid var(--brand);
}

.sheet :is(h3, .timeline) {
  font-size: inherit;
}

.sheet :is(small, dt, thead) {
  font-size: 0.85em;
}

.sheet section {
  gap: 0.3em;
  break-inside: avoid;
}

.sheet .timeline :is(th, td) {
  padding-block: 2px;
}

.sheet .timeline td {
  width: auto;
  white-space: normal;
}

/* The map takes the room that the rest leaves. */
.sheet-trip {
  display: grid;
  flex: 1;
  grid-template-columns: 2fr 3fr;
  gap: 15px;
}

.sheet-trip dl {
  gap: 0.45em;
}

.sheet .map {
  height: auto;
  min-height: 70mm;
}

.sheet .map > * {
  position: absolute;
}

@media screen and (width < 840px) {
  .sheet {
    zoom: calc((100vw - 45px) / 210mm);
  }
}

@page {
  margin: 12mm;
}

@media print {
  .on-screen {
    display: none;
  }

  .desk,
  main > .scrolls {
    display: block;
    height: auto;
    overflow: visible;
  }

  .sheet,
  .sheet-view {
    padding: 0;
    border: 0;
  }
}
