/** Why something was not done, as the API says it: a code, and details such as the `field`. */
export const refusal = (code, details) => Object.assign(new Error(code), { code }, details);

/** Thrown when the dispatcher answers "no" to a question. The form stays, with nothing to show. */
export const CALLED_OFF = "called_off";

/** An earlier try arrived, with other values, though its answer did not. */
export const isMismatch = ({ code }) => code === "idempotency_mismatch";

/** A handler for `catch` that has `catchUp(id)` amend the record that such a try made. */
export const ifMadeBefore = (catchUp) => (refused) => {
  if (!isMismatch(refused)) throw refused;
  return catchUp(refused.id);
};
