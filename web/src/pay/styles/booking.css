.booking-columns {
  display: grid;
  grid-template-columns: 34fr 39fr 43fr;
  align-items: start;
  gap: 24px;

  & > [data-variant="leading"] {
    padding: var(--space-lg);
  }
}

.quote-picker > header {
  padding-top: var(--space-lg);
}

.quote-picker > .footnote {
  padding-inline: var(--space-md);
}

.panel.quote-card {
  position: relative;
  display: grid;
  grid-template-columns: auto 1fr;
  padding-bottom: 0;

  &:has(:checked) {
    border-color: color-mix(in srgb, var(--color-accent) 55%, transparent);
    background: color-mix(in srgb, var(--color-accent) 11%, transparent);
  }

  /* The radio button covers the whole card. */
  & input {
    position: absolute;
    inset: -1px;
    width: auto;
    height: auto;
    border-radius: var(--radius-panel);
    appearance: none;
    cursor: pointer;
  }

  & > .stack {
    gap: var(--space-xs);
  }

  & .track-record svg {
    vertical-align: -2px;
  }

  & footer {
    min-height: calc(var(--touch-min) + 1px);
    margin-top: var(--space-xxs);
    padding-top: 0;

    & strong {
      color: var(--color-text);
    }

    & .button {
      position: relative;
      flex: none;
      flex-direction: row-reverse;
      gap: 2px;
      padding-inline: var(--space-xs) 0;
    }
  }
}

.quote-heading {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 0 var(--space-xs);

  & > :nth-child(even) {
    text-align: right;
    white-space: nowrap;
  }
}

.payer-fields {
  display: grid;
  grid-template-columns: 7fr 5fr;
  gap: var(--space-sm);

  & > .caption {
    grid-column: 1 / -1;
    margin-top: -6px;
  }
}

.payment-form {
  & .button-primary {
    min-height: var(--touch-main);
  }

  & .input-frame .pill {
    margin-right: var(--space-xs);
  }
}

@media (width < 1100px) {
  .booking-columns {
    grid-template-columns: 1fr 1fr;

    & > .request-panel {
      grid-row: span 2;
    }
  }

  .quote-picker > header {
    padding-top: 0;
  }
}

@media (width < 820px) {
  .booking-columns {
    grid-template-columns: 1fr;

    & > [data-variant="leading"] {
      padding: var(--space-md);
    }
  }

  .payer-fields {
    grid-template-columns: 1fr;
  }
}
