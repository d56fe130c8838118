/** Calls `react` with what `select` gives, at the store's first change and whenever that changes. */
export const onChangeOf = (store, select, react) => {
  let last;
  store.subscribe(() => {
    const current = select(store.getState());
    if (current === last) return;
    last = current;
    react(current);
  });
};
