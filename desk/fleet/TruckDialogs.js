import { useChange } from "../store/changes.js";
import Field from "../ui/Field.js";
import SelectField from "../ui/SelectField.js";
import { useWords } from "../words/useWords.js";
import { AddDialog, EditDialog } from "./RecordDialogs.js";

const TruckFields = ({ truck }) => {
  const { trucks: words, truckType } = useWords();
  return (
    <>
      <Field label={words.unitNumber} name="unitNumber" defaultValue={truck?.unitNumber} />
      <Field label={words.plate} name="plate" defaultValue={truck?.plate} />
      <SelectField label={words.type} name="type" options={truckType} defaultValue={truck?.type} />
    </>
  );
};

export const NewTruckDialog = ({ onClose }) => {
  const changeTruck = useChange("changeTruck");
  const amend = (id, body) => changeTruck({ id, body });
  return (
    <AddDialog change="addTruck" amend={amend} words={useWords().trucks} onClose={onClose}>
      <TruckFields />
    </AddDialog>
  );
};

export const EditTruckDialog = ({ truck, onClose }) => (
  <EditDialog change="changeTruck" record={truck} name={truck.unitNumber} onClose={onClose}>
    <TruckFields truck={truck} />
  </EditDialog>
);
