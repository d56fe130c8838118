import { useWords } from "../words/useWords.js";

/** Shows its children once every query has data; until then, the wait or the failure. */
const Loaded = ({ queries, children }) => {
  const words = useWords();
  const waiting = queries.filter((query) => query.currentData === undefined);
  if (waiting.length === 0) return children;
  const failed = waiting.filter((query) => query.isError);
  if (failed.length === 0) return <p className="pending muted">{words.desk.loading}</p>;
  return (
    <div className="pending row">
      <p role="alert" className="error">
        {words.refusal(failed[0].error)}
      </p>
      <button type="button" onClick={() => failed.forEach((query) => query.refetch())}>
        {words.desk.tryAgain}
      </button>
    </div>
  );
};

export default Loaded;
