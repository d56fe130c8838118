import DialogButton from "../ui/DialogButton.js";
import Field from "../ui/Field.js";
import FormDialog from "../ui/FormDialog.js";
import Section from "../ui/Section.js";
import { useChange } from "../store/api.js";
import DriverLine from "./DriverLine.js";

// Credentials are shown as typed, since the dispatcher has to read them out to the driver.
const CREDENTIAL = { autoCapitalize: "none", autoCorrect: "off", spellCheck: false };

const NewDriverDialog = ({ onClose }) => {
  const addDriver = useChange("addDriver");
  const add = (body, { idempotencyKey }) => addDriver({ body, idempotencyKey });
  return (
    <FormDialog title="New driver" submitLabel="Add driver" onSubmit={add} onClose={onClose}>
      <Field label="Name" name="displayName" />
      <Field label="Username" name="username" {...CREDENTIAL} />
      <Field
        label="Password"
        name="password"
        hint="Give both to the driver. The password is not shown again."
        {...CREDENTIAL}
      />
    </FormDialog>
  );
};

const PasswordDialog = ({ driver: { id, displayName }, onClose }) => {
  const changeDriver = useChange("changeDriver");
  return (
    <FormDialog
      title={`New password for ${displayName}`}
      submitLabel="Reset password"
      onSubmit={(body) => changeDriver({ id, body })}
      onClose={onClose}
    >
      <Field
        label="New password"
        name="password"
        hint="This signs the driver out at once, on every phone."
        {...CREDENTIAL}
      />
    </FormDialog>
  );
};

const AccessDialog = ({ driver: { id, displayName, job }, active, onClose }) => {
  const changeDriver = useChange("changeDriver");
  const verb = active ? "Enable" : "Disable";
  return (
    <FormDialog
      title={`${verb} ${displayName}`}
      submitLabel={verb}
      look={active ? "solid" : "danger"}
      onSubmit={() => changeDriver({ id, body: { active } })}
      onClose={onClose}
    >
      <p>
        {active ? "They can sign in again." : "They are signed out at once and cannot sign in."}
        {job && ` Job ${job.reference} stays theirs until it is completed or cancelled.`}
      </p>
    </FormDialog>
  );
};

const DriversView = ({ board: { drivers, now } }) => (
  <div className="pane narrow">
    <Section
      title="Drivers"
      heading="h2"
      action={
        <DialogButton dialog={NewDriverDialog} look="solid">
          New driver
        </DialogButton>
      }
    >
      {drivers.length === 0 && <p className="muted">No drivers yet. Add the first one.</p>}
      <ul className="rows">
        {drivers.map((driver) => (
          <DriverLine key={driver.id} driver={driver} now={now}>
            <div className="row">
              <DialogButton dialog={PasswordDialog} driver={driver}>
                Reset password
              </DialogButton>
              <DialogButton
                dialog={AccessDialog}
                look="danger"
                hidden={!driver.active}
                driver={driver}
                active={false}
              >
                Disable
              </DialogButton>
              <DialogButton dialog={AccessDialog} hidden={driver.active} driver={driver} active>
                Enable
              </DialogButton>
            </div>
          </DriverLine>
        ))}
      </ul>
    </Section>
  </div>
);

export default DriversView;
