import { stopsOf } from "@tow/rules";
import { useState } from "react";
import { openJob } from "../../hashRoute.js";
import { ifMadeBefore } from "../../refusal.js";
import { useChange } from "../../store/changes.js";
import FormDialog from "../../ui/FormDialog.js";
import { useAskFirst } from "../../ui/Question.js";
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
  const [fetchJob, cancelJob] = [useChange("fetchJob"), useChange("cancelJob")];
  const askFirst = useAskFirst();
  const catchUp = useCatchUp();
  const askIfReferenceOpen = useReferenceCheck();
  const editor = useStops(stopsOf({}));
  const askAboutStops = useStopCheck(editor);
  const [truckType, setTruckType] = useState(null);
  const offer = useOffer({ pickup: editor.stops[0].place, truckType });

  // A tow never turns back, so one that an earlier try made has to give way to the roadside job.
  const withdrawIfTow = ifMadeBefore(async (id) => {
    const { service, cancelReason } = await fetchJob({ id });
    if (cancelReason === words.newJob.replacedTow) return true;
    if (editor.isTow || service !== "tow") return false;
    await askFirst(words.newJob.replaceTow);
    return cancelJob({ id, body: { reason: words.newJob.replacedTow, code: "duplicate" } });
  });

  const create = async (values, { idempotencyKey }) => {
    const trip = readTrip(values);
    const [details, offered] = [Object.assign({}, ...trip), offer.read(values)];
    await askAboutStops(details);
    const order = { service: values.service, ...details, ...offered };
    const add = (key) =>
      askIfReferenceOpen(order, (body) => addJob({ body, idempotencyKey: key })).catch(
        async (refused) =>
          (await withdrawIfTow(refused)) ? add(refused.id) : catchUp(trip, offered)(refused),
      );
    openJob(await add(idempotencyKey));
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
