/** A value for `useSyncExternalStore`, initially undefined. */
export function createObservableState<State>() {
  const listeners = new Set<() => void>();
  let state: State | undefined;

  return {
    getState: () => state,
    setState(nextState: State | undefined) {
      state = nextState;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
