export interface History<State> {
  /** Oldest first. */
  past: State[];
  present: State;
  /** Next first. */
  future: State[];
}

export function createHistory<State>(present: State): History<State> {
  return { past: [], present, future: [] };
}

export function recordChange<State>(
  { past, present }: History<State>,
  next: State,
): History<State> {
  return { past: [...past, present], present: next, future: [] };
}

export function undoChange<State>(history: History<State>): History<State> {
  const previous = history.past.at(-1);
  if (previous === undefined) return history;
  return {
    past: history.past.slice(0, -1),
    present: previous,
    future: [history.present, ...history.future],
  };
}

export function redoChange<State>(history: History<State>): History<State> {
  const [next, ...future] = history.future;
  if (next === undefined) return history;
  return { past: [...history.past, history.present], present: next, future };
}
