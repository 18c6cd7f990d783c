main {
  max-width: 640px;
  margin: auto;
  padding: var(--space-lg);
  font: var(--type-body);
}
h1 {
  margin-block: var(--space-sm) var(--space-xxs);
}
.panel p:not(.muted) {
  color: var(--color-soft);
}
.panel a {
  text-decoration: underline;
}
.steps {
  display: grid;
  gap: var(--space-xs);
  padding-left: var(--space-lg);
  list-style: decimal;
  & ::marker {
    color: var(--color-accent);
    font-weight: 700;
  }
}
footer.row {
  justify-content: center;
  column-gap: var(--space-xl);
  line-height: var(--touch-min);
}
