import { charactersLeft } from "@tow/rules";
import Field from "../ui/Field.js";

const COUNT_FROM = 50;

/** A comment or a reason, with a count near the limit. Nothing pasted is cut off. */
const MessageField = (props) => {
  const left = charactersLeft(props.value);
  return (
    <Field
      as="textarea"
      rows={2}
      hint={left <= COUNT_FROM && `${left} left`}
      error={left < 0 && `${-left} over the limit`}
      {...props}
    />
  );
};

export default MessageField;
