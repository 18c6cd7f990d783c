.panel {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  padding: var(--space-md);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-panel);
  background: linear-gradient(var(--gradient-panel));
  &:is([data-variant="leading"], [data-variant="attention"]) {
    border-color: var(--color-leadingBorder);
    border-radius: var(--radius-leading);
    & h2 {
      font: var(--type-section);
    }
  }
  &[data-variant="attention"] {
    border-color: color-mix(in srgb, var(--color-amber) 55%, transparent);
  }
  &[data-variant="flush"] {
    gap: 0;
    padding: 0;
    overflow: clip;
    & > header {
      padding: var(--space-sm) var(--space-md);
      border-bottom: 1px solid var(--color-border);
    }
  }
}
.fact dd {
  font: var(--type-label);
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  & svg {
    width: 40px;
    border-radius: 28%;
    background: linear-gradient(90deg, var(--gradient-accent));
    color: var(--color-ink);
  }
}

.pill,
.empty-icon,
.stale-notice {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: var(--space-xxs);
  border-radius: var(--radius-round);
  background: color-mix(in srgb, var(--tone) 13%, transparent);
}
.pill {
  padding: 3px 10px;
  font: var(--type-caption);
  font-weight: 600;
  white-space: nowrap;
}
.stale-notice {
  gap: var(--space-xs);
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-control);
}
.empty-icon {
  padding: var(--space-md);
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: var(--space-xs);
  padding: var(--space-xxl) var(--space-md);
  text-align: center;
  & p {
    max-width: 44ch;
  }
}
.skeleton {
  display: grid;
  gap: var(--space-xs);
  animation: pulse 900ms infinite alternate;
  & div {
    height: 56px;
    border-radius: var(--radius-control);
    background: var(--color-control);
  }
}
@keyframes pulse {
  to {
    opacity: 0.5;
  }
}

.photo {
  display: grid;
  gap: var(--space-xxs);
  align-content: start;
  & > button {
    aspect-ratio: 8 / 5;
    width: 100%;
    overflow: hidden;
    border-radius: var(--radius-control);
    background: var(--color-control);
    cursor: zoom-in;
    & img {
      display: block;
      width: 100%;
      height: 100%;
      object-fit: cover;
    }
  }
  & dialog {
    min-width: 280px;
    margin: auto;
    border: 1px solid var(--color-border);
    border-radius: var(--radius-panel);
    background: var(--color-sheet);
    & img {
      display: block;
      max-width: 90vw;
      max-height: 90dvh;
    }
    & > .button {
      position: absolute;
      top: var(--space-xs);
      right: var(--space-xs);
      background: var(--color-sheet);
    }
    &::backdrop {
      background: var(--color-scrim);
    }
  }
}

.map-card {
  position: relative;
  isolation: isolate;
  flex: none;
  aspect-ratio: 4 / 3;
  width: 100%;
  max-height: 320px;
  overflow: hidden;
  border: 1px solid var(--color-leadingBorder);
  border-radius: var(--radius-panel);
  background: var(--color-sheet);
  & > div,
  & canvas {
    position: absolute;
    width: 100%;
    height: 100%;
  }
}
.map-marker,
.map-number {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: var(--radius-round);
  color: var(--color-ink);
}
.map-marker {
  height: 36px;
  margin: var(--space-xs);
  background: var(--tone);
  box-shadow: 0 0 0 var(--space-xs) color-mix(in srgb, var(--tone) 20%, transparent);
}
.map-number {
  width: 22px;
  height: 22px;
  border: 1px solid var(--color-ink);
  background: var(--color-accent);
  font: var(--type-tiny);
  font-size: 12px;
  font-weight: 700;
}
