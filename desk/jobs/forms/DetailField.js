import { waitingSince } from "@tow/rules";
import { serverNow } from "../../clock.js";
import { refusal } from "../../refusal.js";
import Field from "../../ui/Field.js";
import SelectField from "../../ui/SelectField.js";
import { useWords } from "../../words/useWords.js";
import { PLAIN_DETAILS } from "../details.js";
import { LAST_DAY, minuteOf } from "../../days.js";

const LONGEST_LINE = 500;
// The server sets it for a new job that leaves it out.
const ALWAYS_SET = "requestedAt";
const CONTROLS = {
  phone: { type: "tel" },
  time: { type: "datetime-local", max: `${LAST_DAY}T23:59` },
};

const typedOf = (job, name) => {
  const value = job?.[name] ?? "";
  return value && PLAIN_DETAILS[name].type === "time" ? minuteOf(value) : value;
};

// The fields hold whole minutes.
const isTooEarly = (times) => Date.parse(times.dueAt) + 60_000 <= waitingSince(times);

// Most often it is the wrong half of the day, or the wrong day. Times left alone are not judged.
const checkDue = (details, job = { requestedAt: serverNow() }) => {
  if (details.dueAt && isTooEarly({ ...job, ...details }) && !isTooEarly(job)) {
    throw refusal("due_too_early", { field: "dueAt" });
  }
  return details;
};

/** The plain details among a form's values. A time of `job` that was left alone keeps its seconds. */
export const readDetails = (values, job) => {
  const read = (name) => {
    if (!values[name]) return null;
    if (values[name] === typedOf(job, name)) return job[name];
    return PLAIN_DETAILS[name].type === "time"
      ? new Date(values[name]).toISOString()
      : values[name];
  };
  const names = Object.keys(values).filter(
    (name) => name in PLAIN_DETAILS && (values[name] || name !== ALWAYS_SET),
  );
  return checkDue(Object.fromEntries(names.map((name) => [name, read(name)])), job);
};

/** The control for a plain detail, as its row of the table describes it. `none` names no choice. */
const DetailField = ({ name, job, none = "", ...props }) => {
  const words = useWords();
  const { type, limit, isRequired } = PLAIN_DETAILS[name];
  const required = Boolean(isRequired || (job && name === ALWAYS_SET));
  const label = required ? words.fields[name] : words.form.optional(words.fields[name]);
  const field = { name, label, required, defaultValue: typedOf(job, name), ...props };
  if (type === "choice") return <SelectField {...field} options={{ "": none, ...words[name] }} />;
  if (limit > LONGEST_LINE) return <Field {...field} as="textarea" rows={2} />;
  return <Field {...field} {...CONTROLS[type]} />;
};

export default DetailField;
