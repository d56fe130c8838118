import { stopsOf } from "@tow/rules";
import { useState } from "react";
import { openJob } from "../../hashRoute.js";
import { refusal } from "../../refusal.js";
import { useChange } from "../../store/changes.js";
import FormDialog from "../../ui/FormDialog.js";
import { useWords } from "../../words/useWords.js";
import OfferFields, { WithoutOffer } from "./OfferFields.js";
import StopPicker from "./StopPicker.js";
import { useStopCheck } from "./stops.js";
import TripFields, { readTrip } from "./TripFields.js";
import { useCatchUp } from "./useCatchUp.js";
import { useOffer } from "./useOffer.js";
import { useReferenceCheck } from "./useReferenceCheck.js";
import { useStops } from "./useStops.js";

const NewJobDialog = ({ onClose }) => {
  const words = useWords();
  const addJob = useChange("addJob");
  const catchUp = useCatchUp();
  const askIfReferenceOpen = useReferenceCheck();
  const editor = useStops(stopsOf({}));
  const askAboutStops = useStopCheck(editor);
  const [truckType, setTruckType] = useState(null);
  const offer = useOffer({ pickup: editor.stops[0].place, truckType });

  const create = async (values, { idempotencyKey }) => {
    const trip = readTrip(values);
    const [details, offered] = [Object.assign({}, ...trip), offer.read(values)];
    await askAboutStops(details);
    const order = { service: values.service, ...details, ...offered };
    const add = (body) => addJob({ body, idempotencyKey });
    const job = await askIfReferenceOpen(order, add).catch(catchUp(trip, offered));
    if (job.service === "tow" && !editor.isTow) throw refusal("made_as_tow", { field: "service" });
    openJob(job);
  };

  return (
    <FormDialog
      wide
      title={words.newJob.title}
      submitLabel={words.offer.send}
      buttons={<WithoutOffer>{words.newJob.withoutOffer}</WithoutOffer>}
      onSubmit={create}
      onClose={onClose}
    >
      <div className="columns">
        <TripFields editor={editor} onTruckType={setTruckType} />
        <div className="stack">
          <StopPicker editor={editor} trucks={offer.markers} />
          <OfferFields offer={offer} />
        </div>
      </div>
    </FormDialog>
  );
};

export default NewJobDialog;
