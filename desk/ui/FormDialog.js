import { useId, useLayoutEffect, useRef } from "react";
import Form from "./Form.js";

/** A form in a modal dialog, which closes once `onSubmit` succeeds and asks before losing text. */
const FormDialog = ({ title, wide, onSubmit, onClose, ...form }) => {
  const dialog = useRef(null);
  const isTouched = useRef(false);
  const titleId = useId();
  useLayoutEffect(() => dialog.current.showModal(), []);

  const leave = () => {
    if (!isTouched.current || window.confirm("Discard what you typed?")) dialog.current.close();
  };

  const onKeyDown = (event) => {
    if (event.key !== "Escape") return;
    event.preventDefault();
    leave();
  };

  const submit = async (...submission) => {
    await onSubmit(...submission);
    dialog.current?.close();
  };

  return (
    <dialog
      ref={dialog}
      className={wide ? "wide" : undefined}
      aria-labelledby={titleId}
      onClose={onClose}
      onKeyDown={onKeyDown}
      onInput={() => (isTouched.current = true)}
    >
      <h2 id={titleId}>{title}</h2>
      <Form
        {...form}
        onSubmit={submit}
        buttons={
          <button type="button" className="quiet" onClick={leave}>
            Close
          </button>
        }
      />
    </dialog>
  );
};

export default FormDialog;
