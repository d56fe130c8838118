import { useChange } from "../store/changes.js";
import DialogButton from "./DialogButton.js";
import FormDialog from "./FormDialog.js";

const ConfirmDialog = ({ change, call, effect, isDanger, ...dialog }) => {
  const send = useChange(change);
  return (
    <FormDialog {...dialog} look={isDanger ? "danger" : "solid"} onSubmit={() => send(call)}>
      <p>{effect}</p>
    </FormDialog>
  );
};

/** A button that says the `effect` of the named `change`, and sends its `call` once confirmed. */
const ConfirmButton = ({ label, ...props }) => (
  <DialogButton
    dialog={ConfirmDialog}
    look={props.isDanger ? "danger" : undefined}
    submitLabel={label}
    {...props}
  >
    {label}
  </DialogButton>
);

export default ConfirmButton;
