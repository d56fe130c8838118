import { placeTraits } from "./placeTraits.js";

// A leg is scored by what was known when it began, and other legs have been learned since.

const valuesAt = (table, rows) => new Map(rows.map(([slot]) => [slot, table[slot]]));

/** What an estimate depends on and this observation is about to change. */
export const beforeLearning = (lesson, { examples, roadTimes }) => {
  const { legs, latestAt, usualSlowness, aim } = lesson;
  const places = examples.flatMap(({ outline }) => placeTraits(outline));
  return {
    whole: { legs, latestAt, usualSlowness, aim, sharedEffects: lesson.sharedEffects.slice() },
    placeEffects: valuesAt(lesson.placeEffects, places),
    cellSeconds: valuesAt(lesson.cellSeconds, roadTimes),
    cellMetres: valuesAt(lesson.cellMetres, roadTimes),
  };
};

/** The lesson as it was before `changes`, oldest first. It can be estimated from, not taught. */
export const undo = (lesson, changes) => {
  const earlier = (table) => ({
    at: (slot) =>
      changes.find((change) => change[table].has(slot))?.[table].get(slot) ?? lesson[table][slot],
  });
  return {
    ...lesson,
    ...changes[0]?.whole,
    placeEffects: earlier("placeEffects"),
    cellSeconds: earlier("cellSeconds"),
    cellMetres: earlier("cellMetres"),
  };
};
