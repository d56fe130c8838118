export const sumOf = (items, valueOf = (item) => item) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

/** The values that a further number would fall below with these `chances`, each from 0 to 1. */
export const quantiles = (values, chances) => {
  const sorted = Float64Array.from(values).sort();
  return chances.map((chance) => {
    const rank = Math.min(sorted.length - 1, Math.max(0, chance * (sorted.length + 1) - 1));
    const below = sorted[Math.floor(rank)];
    return below + (sorted[Math.ceil(rank)] - below) * (rank % 1);
  });
};

/** The middle of a list of numbers, or null for an empty one. */
export const median = (values) => (values.length === 0 ? null : quantiles(values, [0.5])[0]);

/** Adds to a list that keeps only its newest `most`. */
export const pushRecent = (list, value, most) => {
  if (list.push(value) > most) list.shift();
};
