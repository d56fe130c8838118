/** What the system says of the network, which need not be what the link does. */
export const createFakeNetwork = (timeline, tell) => {
  let repetition = null;

  const network = {
    state: { isConnected: true, type: "CELLULAR" },
    set: ({ isConnected = true, type = isConnected ? "CELLULAR" : "NONE" }) => {
      network.state = { isConnected, type };
      tell({ ...network.state });
    },
    /** Android reports each change of a network's strength as the same state again. Null ends it. */
    repeatEvery: (ms) => {
      timeline.cancel(repetition);
      if (ms === null) return;
      repetition = timeline.after(ms, () => {
        network.repeatEvery(ms);
        if (network.state.isConnected) tell({ ...network.state });
      });
    },
  };
  return network;
};
