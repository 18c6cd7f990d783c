import { useId } from "react";

/** `note` sits beside the label, and `hint` under the field. With `rows` it is a text area. */
export function TextField({ label, note, hint, error, prefix, trailing, ...inputProps }) {
  const id = useId();
  const Input = inputProps.rows ? "textarea" : "input";
  return (
    <div className="field">
      <div className="row spread">
        <label htmlFor={id}>{label}</label>
        {note && <span className="caption">{note}</span>}
      </div>
      <div className="input-frame">
        {prefix && <span aria-hidden>{prefix}</span>}
        <Input
          id={id}
          aria-invalid={Boolean(error)}
          aria-describedby={`${id}-help`}
          autoComplete="off"
          {...inputProps}
        />
        {trailing}
      </div>
      <div id={`${id}-help`}>
        <FormError message={error} />
        {hint && !error && <p className="caption">{hint}</p>}
      </div>
    </div>
  );
}

export const FormError = ({ message }) =>
  message && (
    <p role="alert" className="caption" data-tone="danger">
      {message}
    </p>
  );
