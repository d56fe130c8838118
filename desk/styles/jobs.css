.job-list {
  display: flex;
  flex-direction: column;
  gap: 15px;
  padding: 15px;
}

.job-list > .row > .solid {
  flex: auto;
}

.job-list search {
  gap: 4px;
}

.chime {
  position: relative;
  min-height: 24px;
  font-size: 0.875rem;
}

/* Out of the flow, so that the list does not move under the click that removes it. */
.chime small {
  position: absolute;
  right: 0;
  bottom: 100%;
  line-height: 1;
  white-space: nowrap;
}

.cards > li {
  padding-bottom: 8px;
}

.job-card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 3px;
  padding: 8px 10px;
  border: 4px solid var(--ground);
  border-radius: var(--radius);
  background: var(--ground);
  color: inherit;
  text-decoration: none;
}

.job-card:hover {
  border-color: var(--rule);
}

.job-card[aria-current="true"] {
  border-color: var(--brand);
  background: var(--panel);
}

.job-card :is(.line, .wait) {
  row-gap: 0;
  font-size: 0.875rem;
}

.job-card .row:has(.flag) {
  gap: 3px;
}

.figure {
  flex: none;
  max-width: 60%;
  text-align: right;
}

.progress .grows {
  flex-basis: 240px;
}

.progress .figure {
  max-width: 100%;
}

.figure b,
#job-title {
  font-size: 1.25rem;
}

/* A reference is the customer's own text, so it keeps its case. */
#job-title {
  text-transform: none;
}

.back {
  display: block;
  width: fit-content;
  margin-top: -15px;
  padding: 11px 0;
  font-weight: 700;
  text-decoration: none;
}

.map {
  height: clamp(220px, 36vh, 440px);
  border-radius: var(--radius);
}

.overview .map {
  height: 58vh;
}

:is(.job, dialog) .notice {
  flex-wrap: wrap;
  border-radius: var(--radius);
}

.notice > p {
  flex: 1 1 180px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, max(230px, 40%)), 1fr));
  gap: 20px;
}

dialog .map {
  flex: 1 0 220px;
  height: auto;
}

/* The ranking under it has to stay in view. */
dialog .map:not(:last-child) {
  max-height: max(220px, 30vh);
}

dialog .map > * {
  position: absolute;
}

.timeline {
  border-collapse: collapse;
  font-size: 0.875rem;
  overflow-wrap: normal;
}

.timeline :is(th, td) {
  padding: 4px 8px 4px 0;
  border-bottom: 1px solid var(--rule);
  text-align: left;
  vertical-align: top;
}

.timeline td {
  width: 1%;
}

.timeline tr > :last-child {
  padding-right: 0;
}

@media (width >= 500px) {
  .timeline td {
    white-space: nowrap;
  }
}

.timeline .note {
  font-weight: 400;
  overflow-wrap: anywhere;
}

.timeline thead th {
  padding-top: 0;
  color: var(--muted);
  font-weight: 400;
}

.report {
  container-type: inline-size;
}

.report td {
  width: auto;
  white-space: normal;
}

/* Each row's name goes above its two times. */
@container (width < 18rem) {
  .report tr {
    display: grid;
    grid-template-columns: 1fr 1fr;
  }

  .report tr > :first-child {
    grid-column: span 2;
    padding-bottom: 0;
    border: 0;
  }
}

.thread {
  max-height: 300px;
  overflow-y: auto;
}

.comment {
  align-self: start;
  max-width: 90%;
}

.comment p {
  width: fit-content;
  padding: 7px 12px;
  border: 1px solid var(--rule);
  border-radius: 15px;
  background: var(--ground);
}

.from-dispatch {
  align-self: end;
}

.from-dispatch small {
  text-align: right;
}

.comment .state {
  vertical-align: bottom;
}

.from-system p {
  padding: 0 0 0 10px;
  border: 0;
  border-left: 4px solid var(--warning);
  border-radius: 0;
  background: none;
}

.from-dispatch p {
  margin-left: auto;
  border-color: var(--action);
  background: var(--action);
  color: var(--on-action);
}

.jobs {
  display: grid;
  grid-template: 100% / clamp(280px, 24vw, 360px) minmax(0, 1fr);
  height: 100%;
}

/* One pane at a time, or the list above the overview. */
@media (width < 700px) {
  .jobs {
    grid-template: minmax(0, 3fr) minmax(0, 2fr) / minmax(0, 1fr);
  }

  .jobs.has-job {
    grid-template-rows: 100%;
  }

  .overview .map {
    height: 30vh;
  }

  .has-job .side {
    display: none;
  }

  .side {
    border-bottom: 1px solid var(--rule);
  }
}

@media (width >= 700px) {
  .side {
    border-right: 1px solid var(--rule);
  }

  .back {
    display: none;
  }
}
