import { TRUCK_TYPES, TRUCK_TYPE_NAMES } from "@tow/rules";
import DialogButton from "../ui/DialogButton.js";
import Field from "../ui/Field.js";
import FormDialog from "../ui/FormDialog.js";
import Section from "../ui/Section.js";
import { useChange } from "../store/api.js";
import { formatTime } from "../time.js";

/** Edits `truck`, or adds one. */
const TruckDialog = ({ truck, onClose }) => {
  const saveTruck = useChange(truck ? "changeTruck" : "addTruck");
  return (
    <FormDialog
      title={truck ? `Edit ${truck.unitNumber}` : "New truck"}
      submitLabel={truck ? "Save" : "Add truck"}
      onSubmit={(body, { idempotencyKey }) => saveTruck({ id: truck?.id, body, idempotencyKey })}
      onClose={onClose}
    >
      <Field label="Unit number" name="unitNumber" defaultValue={truck?.unitNumber} />
      <Field label="Plate" name="plate" defaultValue={truck?.plate} />
      <Field as="select" label="Type" name="type" defaultValue={truck?.type}>
        {TRUCK_TYPES.map((type) => (
          <option key={type} value={type}>
            {TRUCK_TYPE_NAMES[type]}
          </option>
        ))}
      </Field>
    </FormDialog>
  );
};

const ReleaseDialog = ({ truck, onClose }) => {
  const releaseTruck = useChange("releaseTruck");
  return (
    <FormDialog
      title={`Release ${truck.unitNumber}`}
      submitLabel="Release"
      onSubmit={() => releaseTruck({ id: truck.id })}
      onClose={onClose}
    >
      <p>Its driver goes off duty, and anyone can take the truck.</p>
    </FormDialog>
  );
};

const describeHolder = ({ driver, attachedAt }, now) =>
  driver ? `With ${driver.displayName} since ${formatTime(attachedAt, now)}` : "Available";

const TrucksView = ({ board: { trucks, now } }) => (
  <div className="pane narrow">
    <Section
      title="Trucks"
      heading="h2"
      action={
        <DialogButton dialog={TruckDialog} look="solid">
          New truck
        </DialogButton>
      }
    >
      {trucks.length === 0 && <p className="muted">No trucks yet. Add the first one.</p>}
      <ul className="rows">
        {trucks.map((truck) => (
          <li key={truck.id} className="row spread">
            <div>
              <p className="row">
                <strong>{truck.unitNumber}</strong> <span className="plate">{truck.plate}</span>
              </p>
              <small className="muted">
                {TRUCK_TYPE_NAMES[truck.type]} · {describeHolder(truck, now)}
              </small>
            </div>
            <div className="row">
              <DialogButton dialog={ReleaseDialog} hidden={!truck.driver} truck={truck}>
                Release
              </DialogButton>
              <DialogButton dialog={TruckDialog} truck={truck}>
                Edit
              </DialogButton>
            </div>
          </li>
        ))}
      </ul>
    </Section>
  </div>
);

export default TrucksView;
