import { hasReached, stopsOf } from "@tow/rules";
import { useState } from "react";
import { useSelector, useStore } from "react-redux";
import { refusal } from "../../refusal.js";
import { api, useChange } from "../../store/api.js";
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
import { fieldsOfStop, readStop, useOffMapCheck } from "./stops.js";
import { useOffer, useOfferCatchUp } from "./useOffer.js";
import { useStops } from "./useStops.js";

/** Where the truck last was on this job, as it stands when the dialog opens. */
const useLastPosition = (job) => {
  const store = useStore();
  const [position] = useState(() => store.getState().positions[job.assignedDriverId]);
  return position?.recordedAt >= holderOf(job).acceptedAt ? position : null;
};

/** Whether the job has changed hands, or been loaded, since the dialog opened. */
const useHasMovedOn = (opened) =>
  useSelector(
    ({ jobs: { [opened.id]: job } }) =>
      job.assignmentSeq !== opened.assignmentSeq ||
      (hasReached(job.status, "loaded") && !hasReached(opened.status, "loaded")),
  );

const ReassignDialog = ({ job, onClose }) => {
  const { reassign: words, offer: offerWords, form, age } = useWords();
  const now = useNow();
  const reassignJob = useChange("reassignJob");
  const catchUpOffer = useOfferCatchUp();
  const askIfOffMap = useOffMapCheck();
  const { data: waybills = [] } = api.useWaybillsQuery(job.id);
  const holder = holderOf(job);
  const hasMovedOn = useHasMovedOn(job);

  // A loaded car is wherever its truck is.
  const isLoaded = hasReached(job.status, "loaded");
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
    if (hasMovedOn) throw refusal("wrong_step");
    const moved = isLoaded ? fieldsOfStop(readStop(values, "pickup")) : {};
    const offered = offer.read(values);
    askIfOffMap(moved);
    const body = { reason: values.reason, ...moved, ...offered };
    const reassigned = await reassignJob({ id: job.id, body, idempotencyKey });
    if (isRepeat) await catchUpOffer(reassigned, offered);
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
