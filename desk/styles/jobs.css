.job-list {
  display: flex;
  flex-direction: column;
  gap: 15px;
  padding: 15px;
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

.job-card .line {
  font-size: 0.875rem;
}

.figure {
  flex: none;
  max-width: 60%;
  text-align: right;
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
  height: 48vh;
}

.job .notice {
  border-radius: var(--radius);
}

.notice p {
  flex: 1;
}

.columns,
.trip-form {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, max(230px, 40%)), 1fr));
  gap: 20px;
}

.trip-form .map {
  flex: 1 0 240px;
  height: auto;
}

.trip-form .map > * {
  position: absolute;
}

.timeline {
  border-collapse: collapse;
  font-size: 0.875rem;
  overflow-wrap: normal;
}

.timeline :is(th, td) {
  padding: 4px 5px 4px 0;
  border-bottom: 1px solid var(--rule);
  text-align: left;
  vertical-align: top;
}

.timeline thead th {
  padding-top: 0;
  color: var(--muted);
  font-weight: 400;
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

.from-dispatch p {
  margin-left: auto;
  border-color: var(--action);
  background: var(--action);
  color: var(--on-action);
}

@media (width < 700px) {
  .has-job .job-list > :not(dialog) {
    display: none;
  }

  .has-job .job-list {
    padding: 0;
  }
}

@media (width >= 700px) {
  .jobs {
    display: grid;
    grid-template: 100% / clamp(250px, 24vw, 360px) minmax(0, 1fr);
    height: 100%;
  }

  .jobs > * {
    overflow-y: auto;
  }

  .job-list {
    border-right: 1px solid var(--rule);
  }

  .back {
    display: none;
  }
}
