import { hasReached, stopsOf } from "@tow/rules";
import { useState } from "react";
import { useSelector, useStore } from "react-redux";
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
import { formatCoordinates } from "./coordinates.js";
import OfferFields, { WithoutOffer } from "./OfferFields.js";
import StopFields from "./StopFields.js";
import StopPicker from "./StopPicker.js";
import { readStop, useOffMapCheck } from "./stops.js";
import { useCatchUp } from "./useCatchUp.js";
import { useOffer } from "./useOffer.js";
import { useStops } from "./useStops.js";

/** Where the truck last was on this job, as it stands when the dialog opens. */
const useLastPosition = (job) => {
  const store = useStore();
  const [position] = useState(() => store.getState().positions[job.assignedDriverId]);
  const isOnJob = position?.jobId === job.id || position?.recordedAt >= holderOf(job).acceptedAt;
  return isOnJob ? position : null;
};

const ReassignDialog = ({ job, onClose }) => {
  const { reassign: words, offer: offerWords, form, age } = useWords();
  const now = useNow();
  const reassignJob = useChange("reassignJob");
  const catchUp = useCatchUp();
  const askIfOffMap = useOffMapCheck();
  const { data: waybills = [] } = api.useWaybillsQuery(job.id);
  const holder = holderOf(job);

  // A loaded car is wherever its truck is.
  const isLoaded = hasReached(job.status, "loaded");
  const isLoadedNow = useSelector(({ jobs }) => hasReached(jobs[job.id].status, "loaded"));
  const position = useLastPosition(job);
  const [pickup] = stopsOf(job);
  const proposed = isLoaded &&
    position && {
      ...position,
      kind: "pickup",
      address: `${holder.unitNumber}, ${holder.plate} (${formatCoordinates(position)})`,
    };
  const editor = useStops([proposed || pickup]);
  const offer = useOffer(editor.stops[0].place, job);

  const reassign = async (values, { idempotencyKey, isRepeat }) => {
    if (isLoadedNow && !isLoaded) throw refusal("wrong_step");
    const moved = isLoaded ? readStop(values, "pickup") : {};
    const offered = offer.read(values);
    await askIfOffMap(moved);
    const body = { reason: values.reason, assignmentSeq: job.assignmentSeq, ...moved, ...offered };
    const reassigned = await reassignJob({ id: job.id, body, idempotencyKey });
    if (isRepeat) await catchUp(reassigned, [moved], offered);
  };

  return (
    <FormDialog
      wide
      keepsKey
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
              <p>{position ? words.moved(age(position.recordedAt, now)) : words.lost}</p>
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
