import { useEffect, useRef, useState } from "react";
import { useWords } from "../words/useWords.js";
import Field from "./Field.js";

/** A file input under a face of our own, since the browser's is not in the desk's language. */
const FileField = (props) => {
  const words = useWords();
  const input = useRef(null);
  const [name, setName] = useState(null);
  useEffect(() => {
    const { form } = input.current;
    const forget = () => setName(null);
    form.addEventListener("reset", forget);
    return () => form.removeEventListener("reset", forget);
  }, []);

  const face = (
    <span className="file-face" aria-hidden="true">
      <b>{words.form.chooseFile}</b> <span className="clipped">{name}</span>
    </span>
  );
  return (
    <Field
      {...props}
      ref={input}
      type="file"
      below={face}
      onChange={({ target }) => setName(target.files[0]?.name)}
    />
  );
};

export default FileField;
