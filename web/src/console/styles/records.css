q {
  display: block;
  font-weight: 500;
}
.panel > header + .caption {
  margin-top: calc(-1 * var(--space-xs));
}

.panel.stats {
  flex-flow: row wrap;
  gap: var(--space-sm) 0;
  padding: var(--space-sm) 0;
  overflow: hidden;
  & div {
    flex: 1 1 9.5rem;
    min-width: fit-content;
    margin-left: -1px;
    padding-inline: var(--space-md) var(--space-xs);
    border-left: 1px solid var(--color-border);
  }
}
.money-row {
  min-height: 26px;
  color: var(--color-soft);
  & strong {
    flex: none;
    color: var(--tone, var(--color-text));
  }
  &[data-is-total] {
    margin-top: var(--space-xxs);
    padding-top: var(--space-xs);
    border-top: 1px solid var(--color-border);
    color: var(--color-text);
    font-weight: 600;
    min-height: 32px;
  }
}
.divided li + li {
  margin-top: var(--space-sm);
  padding-top: var(--space-sm);
  border-top: 1px solid var(--color-border);
}
.divided li > * + * {
  margin-top: 2px;
}
.phone-link {
  color: inherit;
  font-weight: inherit;
  white-space: nowrap;
}

.fact-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(9rem, 30%), 1fr));
  gap: var(--space-sm) var(--space-md);
}
.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(40%, 1fr));
  gap: var(--space-sm);
}
.job-columns {
  display: grid;
  grid-template-columns: 5fr 3fr;
  align-items: start;
  gap: var(--space-sm);
}

.panel.parties {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--space-md);
  padding-block: var(--space-sm);
  & > div {
    display: grid;
    align-content: start;
    gap: var(--space-xxs);
  }
  & > :last-child {
    padding-left: var(--space-md);
    border-left: 1px solid var(--color-border);
  }
}

.history {
  display: grid;
  grid-template-columns: auto 1fr auto;
  column-gap: var(--space-md);
  font-size: 0.875rem;
  & li {
    display: grid;
    grid-column: 1 / -1;
    grid-template-columns: subgrid;
    align-items: center;
    padding: var(--space-xxs) var(--space-md);
  }
  & li + li {
    border-top: 1px solid var(--color-border);
  }
  & li > :nth-child(2):last-child {
    grid-column: span 2;
  }
  & time {
    color: var(--color-soft);
    font: var(--type-caption);
  }
}

.chat {
  display: grid;
  gap: var(--space-xs);
  & li {
    display: grid;
    justify-items: start;
    gap: 2px;
  }
  & .photo {
    width: 70%;
  }
  & [data-author="Driver"] {
    justify-items: end;
    & .bubble {
      border-radius: 12px 12px 4px;
      background: color-mix(in srgb, var(--color-blue) 38%, transparent);
    }
  }
}
.bubble {
  max-width: 92%;
  padding: 6px 10px;
  border: 1px solid var(--color-border);
  border-radius: 12px 12px 12px 4px;
  background: color-mix(in srgb, var(--color-blue) 12%, transparent);
  font-size: 0.875rem;
}

@media (width < 40rem) {
  .job-columns,
  .panel.parties {
    grid-template-columns: 1fr;
  }
  .panel.parties > :last-child {
    padding: 0;
    border: 0;
  }
}
