import { useChange } from "../store/changes.js";
import Field from "../ui/Field.js";
import FormDialog from "../ui/FormDialog.js";
import { useWords } from "../words/useWords.js";
import NameAndPhone from "./NameAndPhone.js";
import PasswordField, { CREDENTIAL } from "./PasswordField.js";
import { useSaveChanges } from "./useSaveChanges.js";

export const NewDriverDialog = ({ onClose }) => {
  const { drivers: words } = useWords();
  const addDriver = useChange("addDriver");
  const add = (body, { idempotencyKey }) => addDriver({ body, idempotencyKey });
  return (
    <FormDialog title={words.new} submitLabel={words.add} onSubmit={add} onClose={onClose}>
      <NameAndPhone nameField="displayName" />
      <Field label={words.username} name="username" {...CREDENTIAL} />
      <PasswordField label={words.password} hint={words.passwordHint} />
    </FormDialog>
  );
};

export const EditDriverDialog = ({ driver, onClose }) => {
  const { form: words } = useWords();
  return (
    <FormDialog
      title={words.editOf(driver.displayName)}
      submitLabel={words.save}
      onSubmit={useSaveChanges("changeDriver", driver)}
      onClose={onClose}
    >
      <NameAndPhone record={driver} nameField="displayName" />
    </FormDialog>
  );
};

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
