.job-columns {
  display: grid;
  grid-template: auto 1fr / 1fr 1fr;
  align-items: start;
  gap: var(--space-sm) 24px;

  & > .request-panel {
    grid-row: span 2;
  }
}

.job-footer > .live-mark {
  justify-content: center;
  padding-top: var(--space-xs);
}

.step-dot {
  position: relative;
  z-index: 1;
  display: grid;
  flex: none;
  place-items: center;
  width: 22px;
  height: 22px;
  border-radius: var(--radius-round);
  background: var(--color-accent);
  color: var(--color-ink);

  &[data-state="ahead"] {
    border: 2px solid var(--color-track);
    background: var(--color-sheet);
  }

  &[data-state="stopped"] {
    background: var(--color-danger);
  }

  &[data-state="current"] {
    border: 6px solid var(--color-accent);
    background: var(--color-ink);
    box-shadow: 0 0 0 4px color-mix(in srgb, var(--color-accent) 22%, transparent);
  }
}

.panel.timeline {
  flex-direction: row;
  gap: 0;
  padding: 14px var(--space-xxs) var(--space-xs);

  & li {
    position: relative;
    display: grid;
    flex: 1;
    place-content: start center;
    justify-items: center;
    color: var(--color-muted);
    font: var(--type-tiny);
    font-weight: 500;
  }

  & li + li::before {
    content: "";
    position: absolute;
    top: 10px;
    right: 50%;
    width: 100%;
    height: 2px;
    background: var(--color-accent);
  }

  & li[data-state="ahead"]::before {
    background: var(--color-track);
  }

  & li[data-state="current"] > span {
    color: var(--color-text);
    font-weight: 700;
  }

  & .step-dot {
    margin-bottom: 6px;
  }
}

.extra-line {
  font: var(--type-body);

  & .section-title {
    flex: none;
  }
}

.card-choice {
  margin-block: calc(-1 * var(--space-xs));

  & .button {
    padding-right: 0;
  }
}

.receipt-actions > .button {
  flex: 1 0 auto;
}

.dispute-steps li {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: var(--space-sm);

  & > div {
    display: grid;
    gap: var(--space-xxs);
  }

  & .pill {
    justify-self: start;
  }
}

@media (width < 820px) {
  .job-columns {
    grid-template: none / 1fr;
  }
}
