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
  font-size: 13px;
  print-color-adjust: exact;
}

.sheet header {
  align-items: start;
  padding-bottom: 8px;
  border-bottom: 3px solid var(--brand);
}

.sheet :is(h3, .timeline) {
  font-size: inherit;
}

.sheet :is(small, dt, thead) {
  font-size: 11px;
}

.sheet section {
  gap: 5px;
  break-inside: avoid;
}

.sheet .timeline :is(th, td) {
  padding-block: 2px;
}

/* The map takes the room that the rest leaves. */
.sheet .map {
  flex: 1 0 50mm;
  height: auto;
}

.sheet .map > * {
  position: absolute;
}

.sheet-facts {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px 15px;
}

.sheet-steps {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  gap: 5px;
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
