// An undo history of any immutable, JSON-like value. Every function is pure. In a Redux Toolkit
// reducer, hand them `original(draft)` rather than the draft.
import { sameData } from "../../modules/basics/index.js";

const MAX_STEPS = 1000;

export const createHistory = (present) => ({
  past: [],
  present,
  future: [],
  beforeGesture: null,
  run: null,
});

const stepped = (past, before, present, run = null) => ({
  ...createHistory(present),
  past: [...past.slice(1 - MAX_STEPS), before],
  run,
});

export const inGesture = (history) => history.beforeGesture !== null;

/** An edit. Those within a gesture are one step, and so are successive ones that name one `run`. */
export function record(history, present, run = null) {
  if (sameData(history.present, present)) return history;
  if (inGesture(history)) return { ...history, present };
  if (run === null || run !== history.run) {
    return stepped(history.past, history.present, present, run);
  }
  const isBackAtStart = sameData(history.past.at(-1), present);
  return isBackAtStart ? { ...undo(history), future: [] } : { ...history, present };
}

export const endRun = (history) => (history.run === null ? history : { ...history, run: null });

export const beginGesture = (history) =>
  inGesture(history) ? history : { ...history, beforeGesture: history.present };

export const cancelGesture = (history) =>
  inGesture(history)
    ? { ...history, present: history.beforeGesture, beforeGesture: null }
    : history;

export function endGesture(history) {
  const { past, present, beforeGesture } = history;
  if (!inGesture(history) || sameData(beforeGesture, present)) return cancelGesture(history);
  return stepped(past, beforeGesture, present);
}

export const canUndo = (history) => history.past.length > 0;
export const canRedo = (history) => history.future.length > 0;

export function undo(history) {
  if (!canUndo(history) || inGesture(history)) return history;
  const { past, present, future } = history;
  return { ...createHistory(past.at(-1)), past: past.slice(0, -1), future: [present, ...future] };
}

export function redo(history) {
  if (!canRedo(history) || inGesture(history)) return history;
  const { past, present, future } = history;
  return { ...createHistory(future[0]), past: [...past, present], future: future.slice(1) };
}
