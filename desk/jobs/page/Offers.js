import { useSelector } from "react-redux";
import { selectFleet } from "../../store/selectors.js";
import { useWords } from "../../words/useWords.js";
import { countdownOf, describeOffers, describeWait } from "../waiting.js";

/** Who is being asked, what each has said, and how long they have left. */
const Offers = ({ job }) => {
  const words = useWords();
  const { drivers, now } = useSelector(selectFleet);
  const countdown = countdownOf(job, now);
  return (
    <div className="row spread progress">
      <p className="grows">
        {describeOffers(job, drivers, words)}{" "}
        <small className="muted">
          {describeWait(job, now, words)}
          {job.autoOffer && ` · ${words.offer.isAutomatic}`}
        </small>
      </p>
      {countdown && (
        <p className="figure">
          <b>{countdown}</b> <small className="muted">{words.offer.leftToAnswer}</small>
        </p>
      )}
    </div>
  );
};

export default Offers;
