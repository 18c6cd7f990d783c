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
