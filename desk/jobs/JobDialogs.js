import { useState } from "react";
import Field from "../ui/Field.js";
import FormDialog from "../ui/FormDialog.js";
import { openJob } from "../hashRoute.js";
import { useChange } from "../store/api.js";
import MessageField from "./MessageField.js";
import OfferFields, { readOffer } from "./OfferFields.js";
import TripFields, { readTrip } from "./TripFields.js";

export const NewJobDialog = ({ drivers, onClose }) => {
  const addJob = useChange("addJob");
  const create = async (values, { idempotencyKey }) => {
    const body = { reference: values.reference, ...readTrip(values), ...readOffer(values) };
    openJob(await addJob({ body, idempotencyKey }));
  };
  return (
    <FormDialog wide title="New job" submitLabel="Send offer" onSubmit={create} onClose={onClose}>
      <TripFields>
        <Field label="Reference" name="reference" />
      </TripFields>
      <OfferFields drivers={drivers} />
    </FormDialog>
  );
};

export const EditJobDialog = ({ job, onClose }) => {
  const changeJob = useChange("changeJob");
  const [opened] = useState(job);
  // Only what was changed here is sent, so that a colleague's edit meanwhile stands.
  const save = async (values) => {
    const changes = Object.entries(readTrip(values)).filter(([name, to]) => to !== opened[name]);
    if (changes.length > 0) await changeJob({ id: job.id, body: Object.fromEntries(changes) });
  };
  const title = `Edit ${job.reference}`;
  return (
    <FormDialog wide title={title} submitLabel="Save" onSubmit={save} onClose={onClose}>
      <TripFields job={opened} />
    </FormDialog>
  );
};

export const OfferAgainDialog = ({ job, drivers, onClose }) => {
  const offerJob = useChange("offerJob");
  const offer = (values, { idempotencyKey }) =>
    offerJob({ id: job.id, body: readOffer(values), idempotencyKey });
  const title = `Offer ${job.reference} again`;
  return (
    <FormDialog title={title} submitLabel="Send offer" onSubmit={offer} onClose={onClose}>
      <OfferFields drivers={drivers} />
    </FormDialog>
  );
};

export const CancelDialog = ({ job, onClose }) => {
  const cancelJob = useChange("cancelJob");
  const [reason, setReason] = useState("");
  return (
    <FormDialog
      title={`Cancel ${job.reference}`}
      submitLabel="Cancel job"
      look="danger"
      onSubmit={(body) => cancelJob({ id: job.id, body })}
      onClose={onClose}
    >
      <p>This cannot be undone. The driver sees the reason.</p>
      <MessageField
        label="Reason"
        name="reason"
        value={reason}
        onChange={({ target }) => setReason(target.value)}
      />
    </FormDialog>
  );
};
