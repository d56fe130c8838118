import { TRUCK_TYPES } from "@tow/rules";
import { useChange } from "../store/changes.js";
import Field from "../ui/Field.js";
import FormDialog from "../ui/FormDialog.js";
import { useWords } from "../words/useWords.js";
import { useSaveChanges } from "./useSaveChanges.js";

const TruckFields = ({ truck }) => {
  const { trucks: words, truckType } = useWords();
  return (
    <>
      <Field label={words.unitNumber} name="unitNumber" defaultValue={truck?.unitNumber} />
      <Field label={words.plate} name="plate" defaultValue={truck?.plate} />
      <Field as="select" label={words.type} name="type" defaultValue={truck?.type}>
        {TRUCK_TYPES.map((type) => (
          <option key={type} value={type}>
            {truckType[type]}
          </option>
        ))}
      </Field>
    </>
  );
};

export const NewTruckDialog = ({ onClose }) => {
  const { trucks: words } = useWords();
  const addTruck = useChange("addTruck");
  const add = (body, { idempotencyKey }) => addTruck({ body, idempotencyKey });
  return (
    <FormDialog title={words.new} submitLabel={words.add} onSubmit={add} onClose={onClose}>
      <TruckFields />
    </FormDialog>
  );
};

export const EditTruckDialog = ({ truck, onClose }) => {
  const { form: words } = useWords();
  return (
    <FormDialog
      title={words.editOf(truck.unitNumber)}
      submitLabel={words.save}
      onSubmit={useSaveChanges("changeTruck", truck)}
      onClose={onClose}
    >
      <TruckFields truck={truck} />
    </FormDialog>
  );
};
