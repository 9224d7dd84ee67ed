/** A value for `useSyncExternalStore`. */
export function createObservableState<State>(initialState: State) {
  const listeners = new Set<() => void>();
  let state = initialState;

  return {
    getState: () => state,
    setState(nextState: State) {
      state = nextState;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
