/** An icon in a badge, and a title over its caption. */
export const Summary = ({ icon: Icon, tone = "accent", title, caption }) => (
  <div className="summary">
    <span className="icon-badge" data-tone={tone}>
      <Icon size={21} />
    </span>
    <div>
      <h2 className="user-text">{title}</h2>
      {caption && <p className="caption user-text">{caption}</p>}
    </div>
  </div>
);

export const FactRow = ({ label, value, caption }) => (
  <dl className="fact-row">
    <dt>
      <bdi>{label}</bdi>
      {caption && <p className="caption">{caption}</p>}
    </dt>
    <dd className="user-text">{value}</dd>
  </dl>
);

export const Footnote = ({ icon: Icon, tone, children }) => (
  <div className="footnote">
    <Icon size={18} data-tone={tone} />
    <p>{children}</p>
  </div>
);
