import { charactersLeft } from "@tow/rules";
import { useState } from "react";
import { useWords } from "../words/useWords.js";
import Field from "./Field.js";

const COUNT_FROM = 50;

/** A comment or a reason, with a count near the limit. Nothing pasted is cut off. */
const MessageField = (props) => {
  const words = useWords();
  const [typed, setTyped] = useState("");
  const left = charactersLeft(props.value ?? typed);
  return (
    <Field
      as="textarea"
      rows={2}
      hint={left <= COUNT_FROM && words.form.left(left)}
      error={left < 0 && words.form.over(-left)}
      onChange={({ target }) => setTyped(target.value)}
      {...props}
    />
  );
};

export default MessageField;
