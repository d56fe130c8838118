import { useState } from "react";
import { serverNow } from "../clock.js";
import { ifMadeBefore } from "../refusal.js";
import { api } from "../store/api.js";
import { useChange } from "../store/changes.js";
import ConfirmButton from "../ui/ConfirmButton.js";
import DialogButton from "../ui/DialogButton.js";
import Field from "../ui/Field.js";
import FormDialog from "../ui/FormDialog.js";
import Loaded from "../ui/Loaded.js";
import Section from "../ui/Section.js";
import SelectField from "../ui/SelectField.js";
import { useWords } from "../words/useWords.js";

const NewKeyDialog = ({ onMade, onClose }) => {
  const { keys: words, fleet } = useWords();
  const [addKey, revokeKey] = [useChange("addKey"), useChange("revokeKey")];
  const [access, setAccess] = useState("dispatch");
  // A key cannot be amended, and nobody has seen one whose answer was lost.
  const add = (body, idempotencyKey) =>
    addKey({ body, idempotencyKey }).catch(
      ifMadeBefore(async (id) => {
        await revokeKey({ id });
        return add(body, id);
      }),
    );

  return (
    <FormDialog
      title={words.new}
      submitLabel={words.add}
      onSubmit={async (body, { idempotencyKey }) => onMade(await add(body, idempotencyKey))}
      onClose={onClose}
    >
      <Field label={fleet.name} name="name" hint={words.nameHint} />
      <SelectField
        label={words.access}
        name="access"
        options={words.accesses}
        value={access}
        hint={words.rights[access]}
        onChange={({ target }) => setAccess(target.value)}
      />
    </FormDialog>
  );
};

const KeyRow = ({ id, name, access, createdAt, secret }) => {
  const { keys: words, time } = useWords();
  const isCurrent = api.useCurrentKeyQuery().data.id === id;
  const facts = [words.accesses[access], time(createdAt, serverNow()), isCurrent && words.current];
  return (
    <li className="stack">
      <div className="row spread">
        <p className="grows">
          <strong>{name}</strong>{" "}
          <small className="muted">{facts.filter(Boolean).join(" · ")}</small>
        </p>
        <ConfirmButton
          isDanger
          label={words.revoke}
          title={words.revokeTitle(name)}
          effect={isCurrent ? words.revokeOwn : words.revokeOther}
          change="revokeKey"
          call={{ id }}
        />
      </div>
      {secret && (
        <Field
          label={words.keyOf(name)}
          readOnly
          autoFocus
          value={secret}
          hint={words.shownOnce}
          onFocus={({ target }) => target.select()}
        />
      )}
    </li>
  );
};

const Keys = () => {
  const { keys: words } = useWords();
  const keys = api.useKeysQuery();
  const [secrets, setSecrets] = useState({});
  const show = ({ id, key }) => setSecrets({ ...secrets, [id]: key });
  const add = (
    <DialogButton dialog={NewKeyDialog} onMade={show}>
      {words.new}
    </DialogButton>
  );
  return (
    <Section title={words.title} heading="h2" action={add}>
      <p className="muted">{words.purpose}</p>
      <Loaded queries={[keys]}>
        <ul className="rows">
          {keys.data?.map((row) => (
            <KeyRow key={row.id} {...row} secret={secrets[row.id]} />
          ))}
        </ul>
      </Loaded>
    </Section>
  );
};

export default Keys;
