import { createContext, useState } from "react";
import Question, { Ask } from "./Question.js";

export const OpenDialog = createContext(null);

/** Holds the open dialog above the views, so that no change under it takes typed text away. */
const DialogHost = ({ children }) => {
  const [opened, setOpened] = useState(null);
  const [question, setQuestion] = useState(null);
  // Back can be pressed while a question is open, and then counts as a no.
  const ask = async (text) => !question && new Promise((resolve) => setQuestion({ text, resolve }));
  const answer = (isYes) => {
    question?.resolve(isYes);
    setQuestion(null);
  };
  const close = () => {
    answer(false);
    setOpened(null);
  };

  return (
    <OpenDialog value={setOpened}>
      {children}
      <Ask value={ask}>{opened && <opened.Dialog {...opened.props} onClose={close} />}</Ask>
      {question && <Question text={question.text} onAnswer={answer} />}
    </OpenDialog>
  );
};

export default DialogHost;
