import { nanoid } from "@reduxjs/toolkit";
import { createContext, useState } from "react";
import { CALLED_OFF, isMismatch } from "../refusal.js";
import { useWords } from "../words/useWords.js";
import { checkControls, controlFor, valuesOf } from "./formValues.js";

/** The form's last refusal, as `{name, text, dismiss}`, when it is about one of its controls. */
export const FieldRefusal = createContext(null);

/**
 * Calls `onSubmit(values, {idempotencyKey, form})`, and shows the refusal that it throws beside the
 * field that it names, or else above the button. The key lasts until the server is known to have
 * used it, so a lost answer doubles nothing, whatever is changed before the next try.
 */
const Form = ({ submitLabel, look = "solid", className = "stack", ...props }) => {
  const words = useWords();
  const [{ refused, name }, setOutcome] = useState({ refused: props.initialRefusal });
  const [isSending, setSending] = useState(false);
  const [idempotencyKey, setKey] = useState(nanoid);

  const submit = async (event) => {
    event.preventDefault();
    if (isSending) return;
    const form = event.currentTarget;
    const data = new FormData(form, event.nativeEvent.submitter);
    setOutcome({});
    setSending(true);
    try {
      checkControls(form);
      await props.onSubmit(valuesOf(data), { idempotencyKey, form });
      setKey(nanoid());
    } catch (thrown) {
      if (isMismatch(thrown)) setKey(nanoid());
      const control = controlFor(form, thrown.field);
      if (thrown.code !== CALLED_OFF) setOutcome({ refused: thrown, name: control?.name });
      control?.focus();
    }
    setSending(false);
  };

  const text = refused && words.refusal(refused);
  const dismiss = (changed) => changed === name && setOutcome({});
  return (
    <form
      className={className}
      noValidate
      onSubmit={submit}
      onChange={({ target }) => dismiss(target.name)}
    >
      <FieldRefusal value={{ name, text, dismiss }}>{props.children}</FieldRefusal>
      <div className="form-end stack">
        {text && !name && (
          <p role="alert" className="error typed">
            {text}
          </p>
        )}
        <div className="row">
          <button className={look} aria-disabled={isSending}>
            {submitLabel}
          </button>
          {props.buttons}
        </div>
      </div>
    </form>
  );
};

export default Form;
