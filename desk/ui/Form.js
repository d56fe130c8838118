import { nanoid } from "@reduxjs/toolkit";
import { useRef, useState } from "react";

const contentsOf = (data) =>
  JSON.stringify([...data], (_name, value) =>
    value instanceof File ? [value.name, value.size, value.lastModified] : value,
  );

/**
 * Calls `onSubmit(values, {idempotencyKey, form})`, and shows what that throws above the button.
 * Sending the same values again after a failure reuses the key, so a lost answer doubles nothing.
 */
const Form = ({ submitLabel, look, className, initialError, onSubmit, buttons, children }) => {
  const [error, setError] = useState(initialError);
  const [isSending, setSending] = useState(false);
  const attempt = useRef(null);

  const submit = async (event) => {
    event.preventDefault();
    if (isSending) return;
    const form = event.currentTarget;
    const data = new FormData(form);
    const contents = contentsOf(data);
    if (attempt.current?.contents !== contents) attempt.current = { contents, key: nanoid() };
    setError(null);
    setSending(true);
    try {
      await onSubmit(Object.fromEntries(data), { idempotencyKey: attempt.current.key, form });
      attempt.current = null;
    } catch ({ message }) {
      setError(message);
    }
    setSending(false);
  };

  return (
    <form className={className ?? "stack"} onSubmit={submit}>
      {children}
      <div className="form-end stack">
        {error && (
          <p role="alert" className="error">
            {error}
          </p>
        )}
        <div className="row">
          <button className={look ?? "solid"} aria-disabled={isSending}>
            {submitLabel}
          </button>
          {buttons}
        </div>
      </div>
    </form>
  );
};

export default Form;
