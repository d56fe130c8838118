import { formatCoordinates, hasReached, isSilent, stopsOf } from "@tow/rules";
import { useState } from "react";
import { useSelector, useStore } from "react-redux";
import { serverNow } from "../../clock.js";
import { refusal } from "../../refusal.js";
import { api } from "../../store/api.js";
import { useChange } from "../../store/changes.js";
import { useNow } from "../../store/selectors.js";
import DeskMap from "../../ui/DeskMap.js";
import FormDialog from "../../ui/FormDialog.js";
import MessageField from "../../ui/MessageField.js";
import Notice from "../../ui/Notice.js";
import { useWords } from "../../words/useWords.js";
import { holderOf } from "../holder.js";
import OfferFields, { WithoutOffer } from "./OfferFields.js";
import StopFields from "./StopFields.js";
import StopPicker from "./StopPicker.js";
import { readStops, useStopCheck } from "./stops.js";
import { useCatchUp } from "./useCatchUp.js";
import { useOffer } from "./useOffer.js";
import { useStops } from "./useStops.js";

/** Where the truck last was on this job, as it stands when the dialog opens. */
const useLastPosition = (job) => {
  const store = useStore();
  const [last] = useState(() => {
    const position = store.getState().positions[job.assignedDriverId];
    const isOnJob = position?.jobId === job.id || position?.recordedAt >= holderOf(job).acceptedAt;
    return isOnJob ? { ...position, isOld: isSilent(position, serverNow()) } : null;
  });
  return last;
};

/** A loaded car is wherever its truck is. If that is not known, the dispatcher has to say. */
const placeOfLoad = (job, position) => {
  const [pickup] = stopsOf(job);
  if (!position || position.isOld) return job.status === "loaded" ? pickup : { kind: pickup.kind };
  const { unitNumber, plate } = holderOf(job);
  const address = `${unitNumber}, ${plate} (${formatCoordinates(position)})`;
  return { ...pickup, ...position, address };
};

const ReassignDialog = ({ job, onClose }) => {
  const { reassign: words, offer: offerWords, form, age } = useWords();
  const now = useNow();
  const reassignJob = useChange("reassignJob");
  const catchUp = useCatchUp();
  const { data: waybills = [] } = api.useWaybillsQuery(job.id);
  const holder = holderOf(job);

  const isLoaded = hasReached(job.status, "loaded");
  const isLoadedNow = useSelector(({ jobs }) => hasReached(jobs[job.id]?.status, "loaded"));
  const position = useLastPosition(job);
  const [pickup] = stopsOf(job);
  const editor = useStops([isLoaded ? placeOfLoad(job, position) : pickup]);
  const askAboutStops = useStopCheck(editor);
  const offer = useOffer({ pickup: editor.stops[0].place, job });
  const whereabouts = position
    ? words[position.isOld ? "old" : "moved"](age(position.recordedAt, now))
    : words.lost;

  const reassign = async (values, { idempotencyKey }) => {
    if (isLoadedNow && !isLoaded) throw refusal("wrong_step");
    const [[moved = {}], offered] = [readStops(values), offer.read(values)];
    await askAboutStops(moved);
    const body = { reason: values.reason, assignmentSeq: job.assignmentSeq, ...moved, ...offered };
    await reassignJob({ id: job.id, body, idempotencyKey }).catch(catchUp([moved], offered));
  };

  return (
    <FormDialog
      wide
      title={words.title(job.reference)}
      submitLabel={words.submit}
      buttons={<WithoutOffer>{words.withoutOffer}</WithoutOffer>}
      onSubmit={reassign}
      onClose={onClose}
    >
      <div className="columns">
        <div className="stack">
          <p>{words.effect(holder.driverName)}</p>
          <MessageField label={form.reason} name="reason" />
          {isLoaded && (
            <>
              <p>{whereabouts}</p>
              <StopFields editor={editor} />
            </>
          )}
          {(isLoaded || waybills.length > 0) && <Notice>{words.waybill(holder)}</Notice>}
        </div>
        <div className="stack">
          {isLoaded ? (
            <StopPicker editor={editor} trucks={offer.markers} />
          ) : (
            <DeskMap label={offerWords.map} stops={[pickup]} trucks={offer.markers} />
          )}
          <OfferFields offer={offer} />
        </div>
      </div>
    </FormDialog>
  );
};

export default ReassignDialog;
