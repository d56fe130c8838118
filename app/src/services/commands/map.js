/** Resolves to the street map's JSON at `path`, fetched when the link is free, or to null. */
export const fetchMapData = ({ scheduler, wantedMapData }, path) => {
  const answer = wantedMapData.ask(path);
  scheduler.startDue();
  return answer;
};
