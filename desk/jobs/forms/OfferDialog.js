import { stopsOf } from "@tow/rules";
import { useChange } from "../../store/changes.js";
import DeskMap from "../../ui/DeskMap.js";
import FormDialog from "../../ui/FormDialog.js";
import { useWords } from "../../words/useWords.js";
import OfferFields, { WithoutOffer } from "./OfferFields.js";
import { useCatchUp } from "./useCatchUp.js";
import { useOffer } from "./useOffer.js";
import { useUnlessChanged } from "./useUnlessChanged.js";

const OfferDialog = ({ job, onClose }) => {
  const { offer: words } = useWords();
  const offerJob = useChange("offerJob");
  const catchUp = useCatchUp();
  const [pickup] = stopsOf(job);
  const offer = useOffer({ pickup, job });
  const unlessChanged = useUnlessChanged(job);
  const send = (values, { idempotencyKey }) => {
    const offered = offer.read(values);
    return unlessChanged(["offeredAt", "autoOffer"], (expected) =>
      offerJob({ id: job.id, body: { ...offered, expected }, idempotencyKey }),
    ).catch(catchUp([], offered));
  };

  return (
    <FormDialog
      wide
      title={(job.offeredAt ? words.againTitle : words.firstTitle)(job.reference)}
      submitLabel={words.send}
      buttons={job.autoOffer && <WithoutOffer>{words.stop}</WithoutOffer>}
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
