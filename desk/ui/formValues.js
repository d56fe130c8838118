import { isBlank } from "@tow/rules";
import { refusal } from "../refusal.js";

const faultOf = ({ required, value, validity }) => {
  if (validity.badInput || validity.stepMismatch) return "bad_format";
  if (required && isBlank(value)) return "required";
  return validity.valid ? null : "out_of_range";
};

/** Checks what the browser would, since its own complaints are not in the desk's language. */
export const checkControls = (form) => {
  const control = [...form.querySelectorAll("input, textarea")].find(faultOf);
  if (control) throw refusal("invalid", { field: control.name, reason: faultOf(control) });
};

/** Trims as the server does, so that values compare with its records. A password stays as it is. */
export const valuesOf = (data) =>
  Object.fromEntries(
    [...data].map(([name, value]) => [
      name,
      typeof value === "string" && name !== "password" ? value.trim() : value,
    ]),
  );

/** The values that differ from the record's. Sending only these leaves a colleague's edit standing. */
export const changesTo = (record, values) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => (value ?? "") !== (record[name] ?? "")),
  );

export const isEmpty = (changes) => Object.keys(changes).length === 0;

/** The form's control for a field that a refusal names. One control holds both coordinates. */
export const controlFor = (form, field) =>
  field && form.elements.namedItem(field.split(".")[0].replace(/Lng$/, "Lat"));
