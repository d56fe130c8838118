/** What English and Spanish do alike: one plural, and a list with one word before its last part. */
export const grammarOf = ({ locale, estimate, to, and }) => ({
  count: (number, one, many = `${one}s`) =>
    `${number.toLocaleString(locale)} ${number === 1 ? one : many}`,
  /** Reads like "8 to 14 min", or "50 min to 1 h 5 min". */
  range: ({ lowSeconds, highSeconds }) =>
    `${estimate(lowSeconds)} ${to} ${estimate(highSeconds)}`.replace(
      /^(\d+) min(?= \S+ \d+ min)/,
      "$1",
    ),
  /** Leaves out the parts that are false. */
  listed: (...all) => {
    const parts = all.filter(Boolean);
    return parts.length > 1 ? `${parts.slice(0, -1).join(", ")} ${and} ${parts.at(-1)}` : parts[0];
  },
});
