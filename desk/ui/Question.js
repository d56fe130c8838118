import { createContext, useContext, useId, useLayoutEffect, useRef } from "react";
import { CALLED_OFF, refusal } from "../refusal.js";
import { useWords } from "../words/useWords.js";

/** `ask(text)` resolves to whether the dispatcher said yes. */
export const Ask = createContext(null);

/** Returns a function that lets a form's `onSubmit` go on only if the dispatcher says yes. */
export const useAskFirst = () => {
  const ask = useContext(Ask);
  return async (text) => {
    if (!(await ask(text))) throw refusal(CALLED_OFF);
  };
};

/** A yes or a no. The browser's own `confirm` would word its buttons in the browser's language. */
const Question = ({ text, onAnswer }) => {
  const { form: words } = useWords();
  const dialog = useRef(null);
  const textId = useId();
  useLayoutEffect(() => dialog.current.showModal(), []);
  // Left to the browser, one Escape can close the form under the question too.
  const onKeyDown = (event) => {
    if (event.key !== "Escape") return;
    event.preventDefault();
    dialog.current.close();
  };
  return (
    <dialog
      ref={dialog}
      role="alertdialog"
      aria-labelledby={textId}
      onKeyDown={onKeyDown}
      onClose={({ target }) => onAnswer(target.returnValue === "yes")}
    >
      <form method="dialog" className="stack">
        <p id={textId}>{text}</p>
        <div className="form-end pair">
          <button className="solid">{words.no}</button>
          <button value="yes">{words.yes}</button>
        </div>
      </form>
    </dialog>
  );
};

export default Question;
