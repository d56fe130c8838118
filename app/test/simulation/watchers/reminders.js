import { nextStep } from "@tow/rules";
import { selectActiveJob } from "../../../src/store/selectors/index.js";
import { STORED_WITHIN_MS, couldStore } from "../checks/times.js";

const nextStepOn = (phone) => {
  const job = selectActiveJob(phone.state());
  return job && `${nextStep(job)} of ${job.reference}, turn ${job.assignmentSeq}`;
};

/** Fails the shift if a step's reminder sounds again, unless the phone had no chance to note it. */
export const watchReminders = ({ world, ledger, count }, handset) => {
  const { phone, reminded } = handset;
  const noted = new Set();

  const hear = ({ kind }) => {
    if (kind !== "reminder") return;
    const [step, at] = [nextStepOn(phone), world.now()];
    count("reminders");
    if (noted.has(step)) ledger.wrongs.push(`A reminder sounded twice for ${step}`);
    reminded.add(step);
    world.after(STORED_WITHIN_MS, () => {
      if (step && couldStore(handset, at)) noted.add(step);
    });
  };
  phone.alerts.onSound = hear;
  phone.ringer.onSound = hear;
};

/** Returns what fails the shift, if the step that is next now is still so and has had no reminder. */
export const expectReminder = ({ ledger, handset: { phone, reminded } }) => {
  const step = nextStepOn(phone);
  return () => {
    if (step && step === nextStepOn(phone) && !reminded.has(step)) {
      ledger.wrongs.push(`No reminder sounded for ${step}`);
    }
  };
};
