/**
 * Joins lines that share an end, whichever way they run. OpenStreetMap cuts a street or a shore
 * into many short ways, and a name or a fill needs them whole.
 */
export const joinLines = (lines) => {
  const unused = new Set(lines);
  const byEnd = new Map();
  for (const line of lines) {
    for (const end of [String(line[0]), String(line.at(-1))]) {
      if (!byEnd.has(end)) byEnd.set(end, []);
      byEnd.get(end).push(line);
    }
  }
  const extend = (chain) => {
    for (;;) {
      const end = String(chain.at(-1));
      const next = byEnd.get(end).find((line) => unused.has(line));
      if (!next) return chain;
      unused.delete(next);
      const onward = String(next[0]) === end ? next : next.toReversed();
      for (const point of onward.slice(1)) chain.push(point);
    }
  };
  const chains = [];
  for (const line of unused) {
    unused.delete(line);
    chains.push(extend(extend([...line]).reverse()));
  }
  return chains;
};
