import { foldText } from "@tow/rules";
import { refusal } from "../refusal.js";
import { useChange } from "../store/changes.js";
import Field from "../ui/Field.js";
import FormDialog from "../ui/FormDialog.js";
import { useWords } from "../words/useWords.js";
import NameAndPhone from "./NameAndPhone.js";
import PasswordField, { CREDENTIAL } from "./PasswordField.js";
import { AddDialog, EditDialog } from "./RecordDialogs.js";

export const NewDriverDialog = ({ onClose }) => {
  const { drivers: words } = useWords();
  const changeDriver = useChange("changeDriver");
  const amend = async (id, { username, ...body }) => {
    const made = await changeDriver({ id, body });
    if (foldText(made.username) === foldText(username)) return;
    throw refusal("username_issued", { field: "username", username: made.username });
  };
  return (
    <AddDialog change="addDriver" amend={amend} words={words} onClose={onClose}>
      <NameAndPhone nameField="displayName" />
      <Field label={words.username} name="username" {...CREDENTIAL} />
      <PasswordField label={words.password} hint={words.passwordHint} />
    </AddDialog>
  );
};

export const EditDriverDialog = ({ driver, onClose }) => (
  <EditDialog change="changeDriver" record={driver} name={driver.displayName} onClose={onClose}>
    <NameAndPhone record={driver} nameField="displayName" />
  </EditDialog>
);

export const PasswordDialog = ({ driver: { id, displayName }, onClose }) => {
  const { drivers: words } = useWords();
  const changeDriver = useChange("changeDriver");
  return (
    <FormDialog
      title={words.resetTitle(displayName)}
      submitLabel={words.reset}
      onSubmit={(body) => changeDriver({ id, body })}
      onClose={onClose}
    >
      <PasswordField label={words.newPassword} hint={words.resetHint} />
    </FormDialog>
  );
};
