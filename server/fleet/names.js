/** Two names are the same when they differ only in case, outer spaces or how accents are composed. */
export const nameKey = (name) => name.normalize("NFKC").trim().toLowerCase();

const collator = new Intl.Collator("en", { numeric: true });

/** Sorts as people do: unit 2 before unit 10. */
export const sortedBy = (field, rows) => rows.sort((a, b) => collator.compare(a[field], b[field]));
