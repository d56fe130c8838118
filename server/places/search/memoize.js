/** Remembers each answer for as long as the function is kept. The arguments must read as text. */
export const memoize = (work) => {
  const answers = new Map();
  return (...given) => {
    const key = String(given);
    if (!answers.has(key)) answers.set(key, work(...given));
    return answers.get(key);
  };
};
