const TOKEN = /~\d+~/g;

/** No two fixes of a shift share these, so they say which fix a point was made from. */
export const nameOf = ({ lat, lng, accuracyM }) => `${lat} ${lng} ${accuracyM}`;

const endsAtRoadside = ({ toStatus, shown }) =>
  toStatus === "completed" && shown?.service === "roadside";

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
    handled: [],
    returnedJobIds: [],
    /** Text that no phone of the shift may be sent, and the job that it belongs to. */
    secrets: new Map(),
    notices: new Map(),
    /** The notices that this shift has given cause for, beyond those that any may. */
    mayBeTold: new Set(),
    restoredJobIds: new Set(),
    /** The epoch that a restore ended, whose revisions now mean nothing. */
    lostEpoch: null,
    /** From a restore until the phone has caught up with it: the turns that it can give back. */
    restoredTurns: null,
    /** By driver, when nothing last waited on their phone. */
    allSentAt: new Map(),
    signOut: null,
    wrongs: [],

    wasTold: (code, fields) =>
      [...ledger.notices.values()].some((notice) =>
        Object.entries({ code, ...fields }).every(([name, value]) => notice[name] === value),
      ),
    /** Whether this tap completes a roadside job for which someone else has since loaded the car. */
    wasTowedMeanwhile: (tap) =>
      endsAtRoadside(tap) &&
      [...ledger.steps, ...ledger.recordedSteps].some(
        (it) => it.jobId === tap.jobId && it.toStatus === "loaded",
      ),
    isTurnLost: (jobId, assignmentSeq) =>
      ledger.restoredTurns?.includes(`${jobId} ${assignmentSeq}`) === false,
    wasRestored: ({ id }) => ledger.restoredJobIds.has(id),

    /** Each of dispatch's messages holds a token, by which it is found wherever it turns up. */
    addMessage: (message) => {
      ledger.messages.push({ ...message, token: `~${ledger.messages.length}~` });
      return ledger.messages.at(-1);
    },
    /** Whether a later one has replaced it, or a hand-over, a restore or a roadside ending undid it. */
    isOutdated: (message) =>
      message.wasHandedOver ||
      message.isForgotten ||
      (message.field === "dropAddress" &&
        ledger.steps.some((tap) => tap.jobId === message.jobId && endsAtRoadside(tap))) ||
      ledger.messages
        .slice(ledger.messages.indexOf(message) + 1)
        .some((later) => ["jobId", "kind", "field"].every((key) => later[key] === message[key])),
    messagesIn: (text) =>
      (text.match(TOKEN) ?? []).map((token) => ledger.messages[token.slice(1, -1)]),
  };
  return ledger;
};
