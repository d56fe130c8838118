import { useChange } from "../store/changes.js";
import { changesTo, isEmpty } from "../ui/formValues.js";

/** A form's `onSubmit` that sends the named change with only the values that differ from `record`. */
export const useSaveChanges = (name, record) => {
  const change = useChange(name);
  return async (values) => {
    const body = changesTo(record, values);
    if (!isEmpty(body)) await change({ id: record.id, body });
  };
};
