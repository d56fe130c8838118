import { stopsOf } from "@tow/rules";
import { openJob } from "../../hashRoute.js";
import { useChange } from "../../store/changes.js";
import FormDialog from "../../ui/FormDialog.js";
import { useWords } from "../../words/useWords.js";
import OfferFields, { WithoutOffer } from "./OfferFields.js";
import StopPicker from "./StopPicker.js";
import { useOffMapCheck } from "./stops.js";
import TripFields, { readTrip } from "./TripFields.js";
import { useCatchUp } from "./useCatchUp.js";
import { useOffer } from "./useOffer.js";
import { useReferenceCheck } from "./useReferenceCheck.js";
import { useStops } from "./useStops.js";

const NewJobDialog = ({ onClose }) => {
  const words = useWords();
  const addJob = useChange("addJob");
  const catchUp = useCatchUp();
  const askIfOffMap = useOffMapCheck();
  const askIfReferenceOpen = useReferenceCheck();
  const editor = useStops(stopsOf({}));
  const offer = useOffer(editor.stops[0].place);

  const create = async (values, { idempotencyKey, isRepeat }) => {
    const trip = readTrip(values);
    const [details, offered] = [Object.assign({}, ...trip), offer.read(values)];
    await askIfOffMap(details);
    const add = (body) => addJob({ body, idempotencyKey });
    const job = await askIfReferenceOpen({ ...details, ...offered }, add);
    if (isRepeat) await catchUp(job, trip, offered);
    openJob(job);
  };

  return (
    <FormDialog
      wide
      keepsKey
      title={words.newJob.title}
      submitLabel={words.offer.send}
      buttons={<WithoutOffer>{words.newJob.withoutOffer}</WithoutOffer>}
      onSubmit={create}
      onClose={onClose}
    >
      <div className="columns">
        <TripFields editor={editor} />
        <div className="stack">
          <StopPicker editor={editor} trucks={offer.markers} />
          <OfferFields offer={offer} />
        </div>
      </div>
    </FormDialog>
  );
};

export default NewJobDialog;
