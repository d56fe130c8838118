import { stopsOf } from "@tow/rules";
import { useChange } from "../../store/changes.js";
import DeskMap from "../../ui/DeskMap.js";
import FormDialog from "../../ui/FormDialog.js";
import { useWords } from "../../words/useWords.js";
import OfferFields from "./OfferFields.js";
import { useCatchUp } from "./useCatchUp.js";
import { useOffer } from "./useOffer.js";

const OfferDialog = ({ job, onClose }) => {
  const { offer: words } = useWords();
  const offerJob = useChange("offerJob");
  const catchUp = useCatchUp();
  const [pickup] = stopsOf(job);
  const offer = useOffer(pickup, job);
  const send = async (values, { idempotencyKey, isRepeat }) => {
    const body = offer.read(values);
    const offered = await offerJob({ id: job.id, body, idempotencyKey });
    if (isRepeat) await catchUp(offered, [], body);
  };

  return (
    <FormDialog
      wide
      title={(job.offeredAt ? words.againTitle : words.firstTitle)(job.reference)}
      submitLabel={words.send}
      onSubmit={send}
      onClose={onClose}
    >
      <div className="columns">
        <div className="stack">
          <OfferFields offer={offer} />
        </div>
        <div className="stack">
          <DeskMap label={words.map} stops={[pickup]} trucks={offer.markers} />
        </div>
      </div>
    </FormDialog>
  );
};

export default OfferDialog;
