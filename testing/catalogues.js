/** Every entry of a catalogue of words as "path: kind", so that two languages can be compared. */
export const shapeOf = (entry, path = "") =>
  typeof entry === "object"
    ? Object.keys(entry)
        .sort()
        .flatMap((key) => shapeOf(entry[key], `${path}/${key}`))
    : [`${path}: ${typeof entry}`];
