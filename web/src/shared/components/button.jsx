import { LoaderCircle } from "lucide-react";

/** `variant` is "primary", "secondary", "danger" or "link". A busy button keeps the focus. */
export function Button({ variant = "secondary", icon: Icon, isBusy, onClick, children, ...props }) {
  return (
    <button
      type="button"
      className={`button button-${variant}`}
      aria-disabled={isBusy}
      onClick={isBusy ? (event) => event.preventDefault() : onClick}
      {...props}
    >
      {isBusy ? <LoaderCircle className="spinner" size={18} /> : Icon && <Icon size={18} />}
      {children}
    </button>
  );
}

export const IconButton = ({ icon: Icon, label, variant = "secondary", ...props }) => (
  <button
    type="button"
    className={`button button-${variant} button-icon`}
    aria-label={label}
    title={label}
    {...props}
  >
    <Icon size={20} />
  </button>
);
