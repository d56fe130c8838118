.share {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  font-size: 1.125rem;
}

.share .top {
  padding-block: 5px;
}

#heading {
  font-size: 1rem;
}

#map {
  position: relative;
  flex: 1;
  min-height: 220px;
  margin-bottom: -20px;
}

#map .map {
  position: absolute;
  inset: 0;
}

.panel {
  position: relative;
  margin: auto 0;
  padding: 20px;
  text-align: center;
  text-wrap: balance;
}

#map:not([hidden]) + .panel {
  border-radius: 20px 20px 0 0;
  background: var(--panel);
  box-shadow: 0 -2px 12px #0003;
}

#headline {
  font-size: 1.25rem;
}

#estimate {
  font-size: clamp(1.5rem, 8vw, 2rem);
  font-weight: 700;
}

#truck {
  padding-top: 10px;
  border-top: 1px solid var(--rule);
  font-weight: 700;
}

.ages {
  font-size: 1rem;
}

#call {
  position: sticky;
  bottom: 10px;
  align-self: center;
  width: min(100%, 420px);
  padding: 14px 15px;
  border-radius: var(--radius);
  background: var(--action);
  color: var(--on-action);
  font-weight: 700;
  text-decoration: none;
}

#call:active {
  background: var(--pressed);
}

#otherCall {
  align-self: center;
  padding: 12px 15px;
  color: inherit;
}
