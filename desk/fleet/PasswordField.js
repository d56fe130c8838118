import { useState } from "react";
import Field from "../ui/Field.js";
import { generatePassword } from "./generatePassword.js";

/** Credentials are shown as typed, since the dispatcher has to read them out to the driver. */
export const CREDENTIAL = { autoCapitalize: "none", autoCorrect: "off", spellCheck: false };

/** Starts with a generated password, which the dispatcher may replace. */
const PasswordField = (props) => {
  const [generated] = useState(generatePassword);
  return (
    <Field
      name="password"
      className="password"
      defaultValue={generated}
      onFocus={({ target }) => target.select()}
      {...CREDENTIAL}
      {...props}
    />
  );
};

export default PasswordField;
