.top-bar {
  border-bottom: 1px solid var(--color-border);
  & > div {
    padding-block: 14px;
  }
  & .brand > div {
    display: flex;
    align-items: baseline;
    gap: var(--space-sm);
  }
  & p.row {
    color: var(--color-soft);
    white-space: nowrap;
  }
}

.top-bar > div,
main {
  max-width: 1280px;
  margin-inline: auto;
  padding-inline: var(--space-xxl);
}

main.stack {
  gap: var(--space-lg);
  padding-block: var(--space-lg) var(--space-xxl);
}

h3 {
  font: var(--type-heading);
}

.amount {
  font: var(--type-amount);
}

.page-title p {
  font: var(--type-body);
}

.live-mark {
  color: var(--color-success);

  &::before {
    content: "";
    width: 8px;
    height: 8px;
    border-radius: var(--radius-round);
    background: currentColor;
  }
}

.divided {
  gap: var(--space-xs);
  padding-top: var(--space-sm);
  border-top: 1px solid var(--color-border);
}

.summary,
.footnote {
  display: flex;
  gap: var(--space-sm);
}

.panel .summary {
  align-items: center;

  & div h2 {
    font: var(--type-heading);
  }
}

.icon-badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 1px solid color-mix(in srgb, var(--tone) 35%, transparent);
  border-radius: var(--radius-round);
  background: color-mix(in srgb, var(--tone) 12%, transparent);
}

.footnote {
  color: var(--color-soft);
  font: var(--type-caption);

  & strong {
    color: var(--color-text);
  }
}

.fact-row {
  display: flex;
  justify-content: space-between;
  gap: var(--space-md);

  & dt {
    min-width: 30%;
    color: var(--color-soft);
  }

  & dd {
    flex: none;
    max-width: 62%;
    font-weight: 600;
    text-align: right;
  }
}

.panel.request-panel {
  position: relative;
  border-radius: var(--radius-leading);

  & .map-card {
    aspect-ratio: 5 / 4;
    border-width: 0 0 1px;
    border-color: var(--color-border);
    border-radius: 0;
  }

  & > .stack {
    padding: var(--space-md);
  }

  & .place:not(:last-child) {
    padding-bottom: var(--space-sm);
    border-bottom: 1px solid var(--color-border);
  }
}

.map-badge {
  position: absolute;
  top: var(--space-sm);
  right: var(--space-sm);
  display: flex;
  border-radius: var(--radius-round);
  background: var(--color-page);
}

.photo-strip {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: var(--space-xs);
}

@media (width < 720px) {
  .top-bar > div,
  main {
    padding-inline: var(--space-lg);
  }

  .top-bar .brand .caption {
    display: none;
  }

  h1 {
    font: var(--type-price);
  }

  .panel.request-panel .map-card {
    aspect-ratio: 7 / 4;
  }
}
