import { ifMadeBefore } from "../refusal.js";
import { useChange } from "../store/changes.js";
import FormDialog from "../ui/FormDialog.js";
import { changesTo, isEmpty } from "../ui/formValues.js";
import { useWords } from "../words/useWords.js";

/**
 * Sends its fields as the named `change`, or to `amend(id, body)` if an earlier try made the record.
 * `words` has its title, `new`, and its button, `add`.
 */
export const AddDialog = ({ change, amend, words, ...dialog }) => {
  const send = useChange(change);
  const add = (body, { idempotencyKey }) =>
    send({ body, idempotencyKey }).catch(ifMadeBefore((id) => amend(id, body)));
  return <FormDialog title={words.new} submitLabel={words.add} onSubmit={add} {...dialog} />;
};

/** Sends the named `change` with only the fields that, once `read`, differ from `record`. */
export const EditDialog = ({ change, record, name, read = (values) => values, ...dialog }) => {
  const { form: words } = useWords();
  const send = useChange(change);
  const save = async (values) => {
    const body = changesTo(record, await read(values));
    if (!isEmpty(body)) await send({ id: record.id, body });
  };
  return (
    <FormDialog title={words.editOf(name)} submitLabel={words.save} onSubmit={save} {...dialog} />
  );
};
