table {
  width: 100%;
  border-collapse: collapse;
  color: var(--color-soft);
  font-size: 0.875rem;
  & strong {
    color: var(--color-text);
    font: var(--type-label);
  }
}
th,
td {
  padding: var(--space-xs) 10px;
  text-align: left;
  &:first-child {
    padding-left: var(--space-md);
  }
  &:last-child {
    padding-right: var(--space-md);
  }
  &:is(.narrow, .amount, .chevron) {
    width: 1px;
    white-space: nowrap;
  }
  &.amount {
    text-align: right;
  }
  &.chevron {
    padding-left: 0;
    & svg {
      display: block;
      color: var(--color-muted);
    }
  }
}
thead th {
  color: var(--color-muted);
  font: var(--type-caption);
}
tbody th {
  padding-block: 6px;
  background: color-mix(in srgb, var(--color-page) 40%, transparent);
  font: var(--type-caption);
  font-weight: 600;
}
tbody td {
  overflow-wrap: anywhere;
  height: 56px;
  &.primary {
    min-width: 12rem;
  }
  &.amount {
    color: var(--color-text);
    font: var(--type-label);
  }
}
tbody tr {
  border-top: 1px solid var(--color-border);
  &:has(.row-link) {
    cursor: pointer;
  }
  &:has(.row-link):is(:hover, :focus-within) {
    background: var(--color-control);
  }
  &[aria-current="true"]:has(.row-link) {
    background: color-mix(in srgb, var(--color-accent) 9%, transparent);
    box-shadow: inset 3px 0 var(--color-accent);
    & .chevron svg {
      color: var(--color-accent);
    }
  }
}
.row-link {
  color: var(--color-text);
  font: var(--type-label);
  &:hover {
    text-decoration: none;
  }
}

[type="checkbox"] {
  display: grid;
  place-content: center;
  width: var(--touch-min);
  height: var(--touch-min);
  margin: -6px -12px;
  border-radius: var(--radius-control);
  appearance: none;
  cursor: pointer;
  &::before {
    content: "";
    width: 22px;
    height: 22px;
    border: 1px solid var(--color-muted);
    border-radius: 6px;
    color: var(--color-ink);
    font-size: 15px;
    line-height: 20px;
    text-align: center;
  }
  &:checked::before {
    content: "✓";
    border-color: var(--color-accent);
    background: var(--color-accent);
  }
}

[data-variant="flush"] > :is(.skeleton, .stale-notice) {
  margin: var(--space-xs);
}
.all-clear {
  padding: var(--space-md);
}

/* On a phone each row wraps, with its main cell on top. */
@media (width < 40rem) {
  thead,
  td.chevron,
  td:empty {
    display: none;
  }
  tbody tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: var(--space-xxs) var(--space-sm);
    &:has(td) {
      padding: var(--space-sm) var(--space-md);
    }
  }
  tbody th {
    flex: 1;
  }
  tbody tr td:nth-child(n) {
    width: auto;
    height: auto;
    padding: 0;
    &.primary {
      order: -1;
      width: 100%;
    }
    &.amount {
      margin-left: auto;
    }
  }
}
