.desk {
  display: grid;
  grid-template: auto auto minmax(0, 1fr) / minmax(0, 1fr);
  height: 100dvh;
}

.scrolls {
  overflow-y: auto;
}

main > .scrolls {
  height: 100%;
}

.top nav {
  display: flex;
  flex: 1;
  align-self: stretch;
  margin-left: 10px;
}

.top nav a {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  gap: 5px;
  padding: 4px 12px 0;
  border-bottom: 4px solid transparent;
  color: var(--text);
  font-weight: 700;
  text-decoration: none;
}

.top nav [aria-current] {
  border-color: var(--brand);
  color: var(--action);
}

.sign-in {
  align-items: center;
  max-width: 400px;
  margin: 12vh auto 0;
  padding: 20px;
}

.sign-in form,
.sign-in button {
  width: 100%;
}

.pane {
  min-width: 0;
  padding: 15px;
}

.narrow {
  max-width: 1000px;
  margin: auto;
}

.narrow h2 {
  font-size: 1.25rem;
}

main > .pending {
  padding: 15px;
}

.row,
.line {
  display: flex;
  align-items: center;
  gap: 5px 10px;
}

.row {
  flex-wrap: wrap;
}

.row:empty {
  display: none;
}

.spread,
.line {
  justify-content: space-between;
}

.sections {
  display: flex;
  flex-direction: column;
  gap: 20px;
  min-width: 0;
}

.rows > li {
  padding: 10px 0;
  border-top: 1px solid var(--rule);
}

.grows {
  flex: 1;
  min-width: 0;
}

form > .grows {
  flex-basis: 8rem;
}

.rows .grows {
  flex-basis: 200px;
}

.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, max(var(--least, 150px), 40%)), 1fr));
  gap: 10px;
}

.roomy {
  --least: 14rem;
}

.pair > button {
  align-self: end;
}

.clipped {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* Moves to the next line rather than break at a hyphen or a space. */
.whole {
  display: inline-block;
}

.typed {
  white-space: pre-wrap;
}

.unseen {
  position: absolute;
  width: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (width < 820px) {
  .top img {
    display: none;
  }

  .top h1 {
    position: absolute;
    clip-path: inset(50%);
  }

  .top nav {
    margin: 0;
  }
}

@media (width < 700px) {
  .top {
    flex-wrap: wrap;
    justify-content: end;
    gap: 0;
    padding: 0 5px;
  }

  .top nav {
    flex-basis: 100%;
    flex-wrap: wrap;
    order: 1;
  }

  .top nav a {
    min-height: 44px;
    padding-inline: 4px;
    font-size: 0.875rem;
  }
}
