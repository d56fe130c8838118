import { useContext, useEffect, useEffectEvent, useId, useLayoutEffect, useRef } from "react";
import { guardRoute } from "../hashRoute.js";
import { useWords } from "../words/useWords.js";
import Form from "./Form.js";
import { Ask } from "./Question.js";

/**
 * A form in a modal dialog, which closes once `onSubmit` succeeds and asks before losing text.
 * Typing `startsAt` the field of that name, or else the first.
 */
const FormDialog = ({ title, wide, startsAt, buttons, onSubmit, onClose, ...form }) => {
  const words = useWords();
  const ask = useContext(Ask);
  const dialog = useRef(null);
  const isTouched = useRef(false);
  const titleId = useId();
  useLayoutEffect(() => {
    dialog.current.showModal();
    if (startsAt) dialog.current.querySelector(`[name=${startsAt}]`).focus();
  }, [startsAt]);

  const leave = async () => {
    if (isTouched.current && !(await ask(words.form.discard))) return false;
    dialog.current.close();
    return true;
  };

  const onRouteChange = useEffectEvent(leave);
  useEffect(() => guardRoute(() => onRouteChange()), []);
  useEffect(() => {
    const onUnload = (event) => isTouched.current && event.preventDefault();
    window.addEventListener("beforeunload", onUnload);
    return () => window.removeEventListener("beforeunload", onUnload);
  }, []);

  const onKeyDown = (event) => {
    if (event.key !== "Escape" || event.defaultPrevented) return;
    event.preventDefault();
    leave();
  };

  const submit = async (...submission) => {
    await onSubmit(...submission);
    isTouched.current = false;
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
          <>
            {buttons}
            <button type="button" className="quiet" onClick={leave}>
              {words.form.close}
            </button>
          </>
        }
      />
    </dialog>
  );
};

export default FormDialog;
