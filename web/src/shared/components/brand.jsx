/** The mark, which is the switch of a truck's four-way flashers, and the name. */
export const Brand = ({ caption }) => (
  <div className="brand">
    <svg viewBox="0 0 48 48" stroke="currentColor" strokeLinejoin="round" aria-hidden>
      <path d="M24 11 38 35H10Z" fill="none" strokeWidth={3} />
      <path d="m24 21.5 5 8.5H19Z" fill="currentColor" />
    </svg>
    <div>
      <p className="section-title">Fourways</p>
      {caption && <p className="caption">{caption}</p>}
    </div>
  </div>
);
