import { LIMITS } from "@tow/rules";
import { useState } from "react";
import Field from "../ui/Field.js";
import State from "../ui/State.js";

/** The offer, from the values of a form that holds `OfferFields`. */
export const readOffer = ({ offerTo, offerSeconds }) => {
  if (!offerTo) throw new Error("Choose at least one driver to offer the job to.");
  return { offerTo: offerTo.split(","), offerSeconds: Number(offerSeconds) };
};

const freeIds = (drivers) => drivers.filter(({ duty }) => duty === "free").map(({ id }) => id);

const OfferFields = ({ drivers }) => {
  const free = freeIds(drivers);
  const [chosen, setChosen] = useState(free.length === 1 ? free : []);
  // Those free at the start come first, and the rows then stay where they are.
  const [first] = useState(free);
  const listed = drivers
    .filter((driver) => driver.active)
    .sort((a, b) => first.includes(b.id) - first.includes(a.id));
  const toggle = (id) =>
    setChosen(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);

  return (
    <>
      <fieldset>
        <legend>Offer to</legend>
        {listed.length === 0 && <p className="muted">Add a driver first, under Drivers.</p>}
        <div className="choices">
          {listed.map(({ id, displayName, duty }) => (
            <label key={id} className="choice">
              <input type="checkbox" checked={chosen.includes(id)} onChange={() => toggle(id)} />
              <span className="clipped">{displayName}</span> <State of={duty} />
            </label>
          ))}
        </div>
        <input type="hidden" name="offerTo" value={chosen.join()} />
      </fieldset>
      <div className="row spread">
        <Field
          label="Seconds to answer"
          name="offerSeconds"
          type="number"
          min={1}
          defaultValue={LIMITS.offerSeconds}
        />
        {free.length > 1 && (
          <button type="button" onClick={() => setChosen(free)}>
            Choose all free
          </button>
        )}
      </div>
    </>
  );
};

export default OfferFields;
