import { LIMITS } from "@tow/rules";
import { useSelector } from "react-redux";
import { selectFleet, selectWaitingJobs } from "../../store/selectors.js";
import Field, { useFieldRefusal } from "../../ui/Field.js";
import WindowedList from "../../ui/WindowedList.js";
import { useWords } from "../../words/useWords.js";
import { isBooked } from "../waiting.js";
import DriverChoice from "./DriverChoice.js";

const ROW_PX = 48;

const rankingNoteOf = ({ ids, hasPickup, ranking }) => {
  if (ids.length === 0) return "noDrivers";
  if (!hasPickup) return "noPickup";
  if (ranking.isError) return "failed";
  if (!ranking.currentData) return "loading";
  return ranking.currentData.length > 0 ? "ranked" : "noneNear";
};

// The ranking takes no account of these, so alone it would have a caller promised too much.
const countOtherCalls = (state, job) =>
  selectWaitingJobs(state).filter(
    (other) => other.id !== job?.id && !isBooked(other, selectFleet(state).now),
  ).length;

/** The drivers of `offer`, which comes from `useOffer`, and their time to answer. */
const OfferFields = ({ offer }) => {
  const { offer: words } = useWords();
  const { ids, ranked, free, chosen, setChosen, isAutomatic, setAutomatic } = offer;
  const refused = useFieldRefusal("offerTo", chosen.join());
  const otherCalls = useSelector((state) => countOtherCalls(state, offer.job));
  const toggle = (id) =>
    setChosen(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);

  return (
    <>
      <fieldset name="offerTo" tabIndex={-1}>
        <legend>{words.to}</legend>
        <div className="row">
          {[true, false].map((automatic) => (
            <label key={automatic} className="choice">
              <input
                type="radio"
                name="how"
                checked={automatic === isAutomatic}
                onChange={() => setAutomatic(automatic)}
              />
              {automatic ? words.automatic : words.byHand}
            </label>
          ))}
        </div>
        {refused ? (
          <small role="alert" className="error">
            {refused}
          </small>
        ) : (
          <small className="muted">
            {isAutomatic && words.automaticHint} {words.ranking[rankingNoteOf(offer)]}
          </small>
        )}
        {ranked.length > 0 && otherCalls > 0 && (
          <small className="flag">{words.otherCalls(otherCalls)}</small>
        )}
        <div className="choices scrolls">
          <WindowedList ids={ids} rowPx={ROW_PX}>
            {(id) => (
              <DriverChoice
                id={id}
                job={offer.job}
                rank={ranked.find(({ driverId }) => driverId === id)}
                isChosen={chosen.includes(id)}
                onToggle={() => toggle(id)}
              />
            )}
          </WindowedList>
        </div>
      </fieldset>
      <div className="pair">
        <Field
          label={words.seconds}
          name="offerSeconds"
          type="number"
          min={1}
          defaultValue={LIMITS.offerSeconds}
        />
        {free.length > 1 && (
          <button type="button" onClick={offer.chooseAllFree}>
            {words.allFree}
          </button>
        )}
      </div>
    </>
  );
};

/** A form's second way to be sent, which `useOffer` reads as no offer. */
export const WithoutOffer = ({ children }) => (
  <button name="withoutOffer" value="yes">
    {children}
  </button>
);

export default OfferFields;
