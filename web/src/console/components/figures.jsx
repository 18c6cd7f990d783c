import { formatMoney } from "@fourways/domain/money";

/** A strip of figures. `values` maps each label to its value, which is a dash until it is known. */
export const StatStrip = ({ values }) => (
  <dl className="panel stats">
    {Object.entries(values).map(([label, value]) => (
      <div key={label}>
        <dt className="caption">{label}</dt>
        <dd className="price">{value ?? "–"}</dd>
      </div>
    ))}
  </dl>
);

export const MoneyRow = ({ label, cents, isTotal, tone, children }) => (
  <div className="row spread money-row" data-is-total={isTotal}>
    <span className="row wrap">
      {label} {children}
    </span>
    <strong data-tone={tone}>{formatMoney(cents).replace("-", "−")}</strong>
  </div>
);
