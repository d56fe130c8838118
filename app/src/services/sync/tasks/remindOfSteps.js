import { reminderOf } from "@tow/rules";
import { reminderChanged } from "../../../store/persisted/latest.js";
import {
  selectActiveJob,
  selectIsTracking,
  selectLanguage,
  selectLastPoint,
} from "../../../store/selectors/index.js";
import { wordsFor } from "../../../words/index.js";

// How long a truck may have to stand, near its stop and less near, before that counts.
const SILENCES_MS = [90_000, 160_000];

const alertIdOf = ({ jobId }) => `reminder ${jobId}`;

const selectReminderAt = (state, time) => {
  const job = selectActiveJob(state);
  const reminder = selectIsTracking(state) && reminderOf(state.persisted.truckWatch, job, time);
  return reminder ? { ...reminder, jobId: job.id } : null;
};

/** The reminder that falls due if no more fixes come, with when that is, `at`. */
const selectForeseen = (state, now) =>
  SILENCES_MS.map((ms) => selectLastPoint(state)?.recordedAt + ms)
    .filter((at) => at > now)
    .map((at) => ({ ...selectReminderAt(state, at), at }))
    .find(({ key }) => key);

const selectPlan = (state, now) => {
  const stored = state.persisted.reminder;
  const soundedKey = stored.held?.at <= now ? stored.held.key : stored.soundedKey;
  const shown = selectReminderAt(state, now);
  const foreseen = !shown && !state.device.isInFront && selectForeseen(state, now);
  return { shown, soundedKey, held: foreseen && foreseen.key !== soundedKey ? foreseen : null };
};

export const dismissReminder = async ({ store, alerts, report }) => {
  const { shown, held } = store.getState().persisted.reminder;
  if (shown || held) await alerts.dismiss(alertIdOf(shown ?? held)).catch(report);
};

/**
 * Asks for the step that the truck seems to have taken, and sounds once for it. A locked phone that
 * gives no fixes may run nothing, so the system is handed the reminder that its silence would bring.
 */
export const remindOfSteps = ({ store, clock, alerts, ringer, report }) => {
  const notify = (reminder, options) => {
    const state = store.getState();
    const language = selectLanguage(state);
    const [title, body] = wordsFor(language).alerts.reminder(
      reminder,
      state.persisted.jobs[reminder.jobId],
    );
    return alerts.show(
      { id: alertIdOf(reminder), title, body, kind: "reminder", ...options },
      language,
    );
  };

  const isDue = () => {
    const state = store.getState();
    if (state.session.phase === "loading") return false;
    const [stored, { shown, held }] = [state.persisted.reminder, selectPlan(state, clock.now())];
    return (
      shown?.key !== stored.shown?.key ||
      held?.key !== stored.held?.key ||
      held?.at !== stored.held?.at
    );
  };

  const run = async () => {
    const [state, now] = [store.getState(), clock.now()];
    const { shown, soundedKey, held } = selectPlan(state, now);
    const isUpAlready = shown?.key === soundedKey;
    if (!isUpAlready) await dismissReminder({ store, alerts, report });
    if (held) await notify(held, { afterSeconds: Math.ceil((held.at - now) / 1000) }).catch(report);
    if (shown && shown.key !== soundedKey) {
      await (state.device.isInFront ? ringer.playOnce("reminder") : notify(shown)).catch(report);
    }
    // Noted last, so that a kill in between sounds it twice and not never.
    return store.commitBestEffort(
      reminderChanged({ shown, held, soundedKey: shown?.key ?? soundedKey }),
    );
  };

  return { isDue, run };
};
