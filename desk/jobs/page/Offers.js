import { formatCountdown, offerMsLeft } from "@tow/rules";
import { useSelector } from "react-redux";
import { offerStateOf } from "../../store/attention.js";
import { selectFleet } from "../../store/selectors.js";
import { useWords } from "../../words/useWords.js";

const MOST_NAMED = 10;
const NAMED_FIRST = ["declined", "open", "unavailable", "expired"];

/** Who is being asked, what each has said, and how long they have left. */
const Offers = ({ job }) => {
  const { offer: words } = useWords();
  const fleet = useSelector(selectFleet);
  const offers = job.offers.map((offer) => ({ ...offer, state: offerStateOf(job, offer, fleet) }));
  const listed = NAMED_FIRST.flatMap((state) => offers.filter((offer) => offer.state === state));
  if (listed.length === 0) return null;

  const describe = ({ driverId, state, reason }) => {
    const answer = reason ? `${words.answers[state]}: ${reason}` : words.answers[state];
    return `${fleet.drivers[driverId]?.displayName ?? words.aDriver} (${answer})`;
  };
  const names = listed.slice(0, MOST_NAMED).map(describe);
  if (listed.length > MOST_NAMED) names.push(words.more(listed.length - MOST_NAMED));
  const leftMs = job.declinedByAll ? 0 : offerMsLeft(job, fleet.now);

  return (
    <div className="row spread progress">
      <p className="grows">{words.offeredTo(names.join(", "))}</p>
      {leftMs > 0 && (
        <p className="figure">
          <b>{formatCountdown(leftMs)}</b> <small className="muted">{words.leftToAnswer}</small>
        </p>
      )}
    </div>
  );
};

export default Offers;
