.button,
.chip,
.input-frame {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: var(--touch-min);
  padding-inline: var(--space-md);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  background: var(--color-control);
}
.button,
.chip {
  justify-content: center;
  font: var(--type-label);
  cursor: pointer;
  transition: filter 120ms;
  &:hover {
    filter: brightness(1.2);
  }
  &:active {
    filter: brightness(0.9);
  }
}
.button[aria-disabled="true"] {
  cursor: progress;
}
.button-primary {
  border: 0;
  background: linear-gradient(90deg, var(--gradient-accent));
  color: var(--color-ink);
  font: var(--type-heading);
  font-weight: 700;
}
.button-danger {
  color: var(--color-danger);
  font: var(--type-heading);
}
.button-link {
  border-color: transparent;
  background: none;
  color: var(--color-accent);
}
.button-icon {
  flex: none;
  width: var(--touch-min);
  padding: 0;
  color: var(--color-soft);
}
.spinner {
  animation: spin 900ms linear infinite;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
}
.chip {
  position: relative;
  flex: 1 0 auto;
  padding-inline: var(--space-sm);
  & input {
    position: absolute;
    inset: -1px;
    border-radius: inherit;
    appearance: none;
    cursor: inherit;
  }
  & span {
    color: var(--color-muted);
  }
  &:has(:checked) {
    border-color: var(--color-accent);
    background: color-mix(in srgb, var(--color-accent) 14%, transparent);
    color: var(--color-text);
    & span {
      color: var(--color-accent);
    }
  }
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  color: var(--color-soft);
  font: var(--type-label);
  & legend {
    margin-bottom: 6px;
  }
  & > :empty {
    display: none;
  }
}
.input-frame {
  gap: 6px;
  padding-inline: 14px 0;
  color: var(--color-muted);
  font: var(--type-body);
  & :is(input, textarea) {
    flex: 1;
    min-height: var(--touch-min);
    margin-block: -1px;
    padding: var(--space-sm) 14px var(--space-sm) 0;
    outline: none;
    color: var(--color-text);
    resize: none;
  }
  & ::placeholder {
    color: var(--color-muted);
  }
  &:focus-within {
    border-color: var(--color-accent);
  }
  &:has([aria-invalid="true"]) {
    border-color: var(--color-danger);
  }
}
