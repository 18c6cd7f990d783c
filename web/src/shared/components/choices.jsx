import { useId } from "react";

/** A row of chips that acts as a radio group. Each option is `{ value, label, count? }`. */
export function Choices({ label, isLabelHidden, options, value, onChange }) {
  const name = useId();
  return (
    <fieldset className="field" aria-label={label}>
      {!isLabelHidden && <legend>{label}</legend>}
      <div className="choices">
        {options.map((option) => (
          <label key={option.value} className="chip">
            <input
              type="radio"
              name={name}
              checked={option.value === value}
              onChange={() => onChange(option.value)}
            />
            {option.label} {option.count !== undefined && <span>{option.count}</span>}
          </label>
        ))}
      </div>
    </fieldset>
  );
}
