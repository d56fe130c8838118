/** Why something was not done, as the API says it: a code, and details such as the `field`. */
export const refusal = (code, details) => Object.assign(new Error(code), { code }, details);

/** Thrown when the dispatcher answers "no" to a question. The form stays, with nothing to show. */
export const CALLED_OFF = "called_off";
