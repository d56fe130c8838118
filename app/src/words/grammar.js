/** What English and Spanish do alike: one plural, and a list with one word before its last part. */
export const grammarOf = ({ locale, and }) => ({
  count: (number, one, many = `${one}s`) =>
    `${number.toLocaleString(locale)} ${number === 1 ? one : many}`,
  /** Leaves out the parts that are false. */
  listed: (...all) => {
    const parts = all.filter(Boolean);
    return parts.length > 1 ? `${parts.slice(0, -1).join(", ")} ${and} ${parts.at(-1)}` : parts[0];
  },
});
