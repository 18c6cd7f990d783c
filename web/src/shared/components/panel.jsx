/** `variant` is "leading", "attention" where an answer is needed, or "flush" around a table. */
export const Panel = ({ title, label = title, note, variant, children }) => (
  <section className="panel" data-variant={variant} aria-label={label}>
    {title && (
      <header className="row spread">
        <h2>{title}</h2>
        {note && <span className="caption row">{note}</span>}
      </header>
    )}
    {children}
  </section>
);

export const Fact = ({ label, children }) => (
  <dl className="fact">
    <dt className="caption">{label}</dt>
    <dd>{children}</dd>
  </dl>
);
