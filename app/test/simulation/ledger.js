const TOKEN = /~\d+~/g;

/** No two fixes of a shift share these, so they say which fix a point was made from. */
export const nameOf = ({ lat, lng, accuracyM }) => `${lat} ${lng} ${accuracyM}`;

/** What everyone did and saw, kept apart from the app: the truth that a shift is checked against. */
export const createLedger = () => {
  const ledger = {
    jobs: [],
    /** The driver's work. An entry `wasShown` once the app has shown it as taken. */
    steps: [],
    comments: [],
    /** All that the receivers gave, oldest first, by `nameOf`. */
    fixes: new Map(),
    /** What dispatch did. */
    recordedSteps: [],
    messages: [],
    /** Text that no phone of the shift may be sent, and the job that it belongs to. */
    secrets: new Map(),
    notices: new Map(),
    signOut: null,
    wrongs: [],

    /** Each of dispatch's messages holds a token, by which it is found wherever it turns up. */
    addMessage: (message) => {
      ledger.messages.push({ ...message, token: `~${ledger.messages.length}~` });
      return ledger.messages.at(-1);
    },
    /** Whether a later edit or waybill has replaced it, or its job has since been handed over. */
    isOutdated: (message) =>
      message.wasHandedOver ||
      ledger.messages
        .slice(ledger.messages.indexOf(message) + 1)
        .some((later) => ["jobId", "kind", "field"].every((key) => later[key] === message[key])),
    messagesIn: (text) =>
      (text.match(TOKEN) ?? []).map((token) => ledger.messages[token.slice(1, -1)]),
  };
  return ledger;
};
