/** Shows its children once every query has data; until then, the wait or the failure. */
const Loaded = ({ queries, children }) => {
  const waiting = queries.filter((query) => query.data === undefined);
  if (waiting.length === 0) return children;
  const failed = waiting.filter((query) => query.error);
  if (failed.length === 0) return <p className="pending muted">Loading…</p>;
  return (
    <div className="pending row">
      <p role="alert" className="error">
        {failed[0].error.message}
      </p>
      <button onClick={() => failed.forEach((query) => query.refetch())}>Try again</button>
    </div>
  );
};

export default Loaded;
