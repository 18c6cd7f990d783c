.sign-in {
  display: grid;
  align-content: center;
  gap: var(--space-lg);
  max-width: 420px;
  min-height: 90dvh;
  margin: auto;
  padding: var(--space-lg);
  & .panel {
    padding: var(--space-xl);
  }
}

.shell {
  display: grid;
  grid-template: 100% / 12.25rem 1fr;
  height: 100dvh;
}
.content {
  position: relative;
  overflow-y: auto;
}
[tabindex="-1"] {
  outline: none;
}

.sidebar {
  display: grid;
  grid-template-rows: auto 1fr auto;
  gap: 26px;
  padding: 22px var(--space-sm) var(--space-sm);
  border-right: 1px solid var(--color-border);
  background: color-mix(in srgb, var(--color-sheet) 35%, var(--color-page));
  & .brand {
    padding-left: var(--space-xs);
  }
  & nav {
    display: grid;
    align-content: start;
    gap: var(--space-xxs);
  }
  & nav a {
    display: flex;
    align-items: center;
    gap: var(--space-sm);
    min-height: var(--touch-min);
    padding-inline: var(--space-sm);
    border-radius: var(--radius-control);
    color: var(--color-soft);
    font: var(--type-body);
    font-weight: 600;
    text-decoration: none;
    &:hover {
      background: var(--color-control);
    }
    &[aria-current="page"] {
      background: color-mix(in srgb, var(--color-accent) 14%, transparent);
      color: var(--color-text);
      & svg {
        color: var(--color-accent);
      }
    }
  }
}
.badge {
  flex: none;
  min-width: 20px;
  margin-left: auto;
  padding: 2px 6px;
  border-radius: var(--radius-round);
  background: var(--color-amber);
  color: var(--color-ink);
  font: var(--type-tiny);
  font-weight: 700;
  text-align: center;
}
.operator {
  padding: var(--space-sm) 0 0 var(--space-sm);
  border-top: 1px solid var(--color-border);
  & strong {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.page {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  max-width: 90rem;
  margin-inline: auto;
  padding: var(--space-lg) 24px;
}
.split {
  display: grid;
  grid-template-columns: 1fr max(19.25rem, 27%);
  align-items: start;
  gap: var(--space-md);
}
.page-header {
  align-items: center;
  & .row {
    column-gap: var(--space-sm);
  }
  & .muted {
    padding-top: 6px;
  }
  & input {
    font-size: 0.9375rem;
  }
  &[data-has-parent="true"] h1 {
    font: var(--type-price);
  }
}
.pane {
  position: sticky;
  top: var(--space-md);
  max-height: calc(100dvh - 2 * var(--space-lg));
  overflow-y: auto;
}
.filters {
  max-width: 32rem;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
  & .button {
    flex: 1 1 40%;
    min-width: fit-content;
  }
}

.toast {
  position: fixed;
  bottom: var(--space-xl);
  left: 50%;
  translate: -50%;
  padding: var(--space-xxs) var(--space-xxs) var(--space-xxs) var(--space-lg);
  width: max-content;
  max-width: min(40rem, 92vw);
  border: 1px solid currentColor;
  border-radius: var(--radius-panel);
  background: var(--color-sheet);
  box-shadow: 0 8px 32px var(--color-scrim);
  font: var(--type-label);
}

@media (width < 68rem) {
  .shell {
    grid-template: auto 1fr / 1fr;
  }
  .sidebar {
    grid-template: auto auto / 1fr auto;
    gap: var(--space-xs);
    padding: var(--space-xs);
    border-right: 0;
    border-bottom: 1px solid var(--color-border);
    & nav {
      display: flex;
      grid-area: 2 / span 2;
      gap: 0;
    }
    & nav a {
      flex: 1 1 auto;
      justify-content: center;
      gap: 6px;
      padding-inline: var(--space-xxs);
    }
  }
  .badge {
    margin: 0;
  }
  .operator {
    max-width: 50vw;
    padding: 0;
    border: 0;
  }
}
@media (width < 56rem) {
  .page {
    padding: var(--space-md);
  }
  .split {
    grid-template-columns: 1fr;
  }
  .pane {
    position: static;
    max-height: none;
  }
}
@media (width < 36rem) {
  .sidebar nav svg {
    display: none;
  }
}
