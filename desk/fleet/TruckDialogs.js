import { TRUCK_TYPES } from "@tow/rules";
import Field from "../ui/Field.js";
import { useWords } from "../words/useWords.js";
import { AddDialog, EditDialog } from "./RecordDialogs.js";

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

export const NewTruckDialog = ({ onClose }) => (
  <AddDialog change="addTruck" words={useWords().trucks} onClose={onClose}>
    <TruckFields />
  </AddDialog>
);

export const EditTruckDialog = ({ truck, onClose }) => (
  <EditDialog change="changeTruck" record={truck} name={truck.unitNumber} onClose={onClose}>
    <TruckFields truck={truck} />
  </EditDialog>
);
