/** Keeps track of the fields whose typed text has not been handed over yet. */
export function createTyping({ leaveField }) {
  const fields = new Set();
  const listeners = new Set();
  let waiting = [];
  const changed = () => listeners.forEach((listener) => listener());

  /** Hands over what has been typed. False if it is refused, and its field then shows the reason. */
  function settle() {
    if (fields.size === 0) return true;
    const isTaken = [...fields].map((handOver) => handOver()).every(Boolean);
    if (isTaken) leaveField();
    return isTaken;
  }

  return {
    settle,
    isPending: () => fields.size > 0,

    /** For a field with typed text. `handOver()` says whether it was taken. Returns what ends this. */
    hold(handOver) {
      fields.add(handOver);
      changed();
      return () => {
        fields.delete(handOver);
        changed();
      };
    },

    /**
     * Runs `action` now, or once the screen shows what was typed, or never if that is refused.
     * Actions keep their order.
     */
    after(action) {
      if (fields.size === 0 && waiting.length === 0) action();
      else if (settle()) {
        waiting = [...waiting, action];
        changed();
      }
    },
    hasWaiting: () => waiting.length > 0,
    runWaiting() {
      const actions = waiting;
      waiting = [];
      changed();
      actions.forEach((action) => action());
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
