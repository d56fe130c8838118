import { useId } from "react";

/** A labelled control, required unless it says otherwise. */
const Field = ({ label, hint, error, as: Control = "input", ...props }) => {
  const id = useId();
  const note = error || hint;
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Control
        id={id}
        required
        autoComplete="off"
        aria-invalid={error ? true : undefined}
        aria-describedby={note ? `${id}-note` : undefined}
        {...props}
      />
      {note && (
        <small id={`${id}-note`} className={error ? "error" : "muted"}>
          {note}
        </small>
      )}
    </div>
  );
};

export default Field;
