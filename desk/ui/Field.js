import { useContext, useEffect, useEffectEvent, useId } from "react";
import { FieldRefusal } from "./Form.js";

/** What the form's refusal says of this control, until its `value` changes. */
export const useFieldRefusal = (name, value) => {
  const refused = useContext(FieldRefusal);
  // A value set from the map or a suggestion raises no change event.
  const dismiss = useEffectEvent(() => name && refused?.dismiss(name));
  useEffect(() => void dismiss(), [value]);
  return name && refused?.name === name ? refused.text : null;
};

/** A labelled control, required unless it says otherwise. `below` is drawn right under it. */
const Field = ({ label, hint, error, below, as: Control = "input", ...props }) => {
  const id = useId();
  const refused = useFieldRefusal(props.name, props.value);
  const fault = refused || error;
  const note = fault || hint;
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Control
        id={id}
        required
        autoComplete="off"
        aria-invalid={fault ? true : undefined}
        aria-describedby={note ? `${id}-note` : undefined}
        {...props}
      />
      {below}
      {note && (
        <small
          id={`${id}-note`}
          role={refused ? "alert" : undefined}
          className={fault ? "error" : "muted"}
        >
          {note}
        </small>
      )}
    </div>
  );
};

export default Field;
