*,
::before,
::after {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}
html {
  background: var(--color-page);
  scrollbar-color: var(--color-track) transparent;
}
body {
  min-height: 100dvh;
  background: linear-gradient(var(--gradient-page)) fixed;
  color: var(--color-text);
  font: var(--type-label);
  font-weight: 500;
  overflow-wrap: break-word;
  text-rendering: geometricPrecision;
}
h1 {
  font: var(--type-title);
}
h2 {
  font: var(--type-heading);
}
strong {
  font-weight: 600;
}
ul,
ol {
  list-style: none;
}
svg {
  flex: none;
}
a {
  color: var(--color-accent);
  font-weight: 600;
  text-decoration: none;
  &:hover {
    text-decoration: underline;
  }
}
button,
input,
textarea,
fieldset {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

.section-title {
  font: var(--type-section);
}
.price {
  font: var(--type-price);
}
.caption {
  font: var(--type-caption);
}
.caption,
.muted {
  color: var(--color-muted);
}
/* Keeps a user's line breaks, and keeps their direction marks from reordering our own words. */
.user-text {
  white-space: pre-wrap;
  unicode-bidi: isolate;
}

[data-tone] {
  color: var(--tone);
}
[data-tone="accent"] {
  --tone: var(--color-accent);
}
[data-tone="violet"] {
  --tone: var(--color-violet);
}
[data-tone="amber"] {
  --tone: var(--color-amber);
}
[data-tone="success"] {
  --tone: var(--color-success);
}
[data-tone="danger"] {
  --tone: var(--color-danger);
}
[data-tone="soft"] {
  --tone: var(--color-soft);
}
[data-tone="muted"] {
  --tone: var(--color-muted);
}

.row {
  display: flex;
  align-items: center;
  gap: var(--space-xxs) var(--space-xs);
}
.spread {
  justify-content: space-between;
}
.wrap {
  flex-wrap: wrap;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
}
.columns {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: var(--space-xs);
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
