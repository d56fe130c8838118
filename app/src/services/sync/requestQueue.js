/** What screens have asked a task to fetch in its turn, by key. A failure is answered with null. */
export const createRequestQueue = (isClosed) => {
  const requests = new Map();

  const answer = (key, result) => {
    requests.get(key)?.resolve(result);
    requests.delete(key);
  };

  return {
    /** Everyone who asks for the same key shares one answer. */
    ask: (key, item = key) => {
      if (isClosed()) return Promise.resolve(null);
      if (!requests.has(key)) {
        const request = { item };
        request.promise = new Promise((resolve) => (request.resolve = resolve));
        requests.set(key, request);
      }
      return requests.get(key).promise;
    },
    next: () => requests.values().next().value?.item,
    answer,
    close: () => [...requests.keys()].forEach((key) => answer(key, null)),
  };
};
