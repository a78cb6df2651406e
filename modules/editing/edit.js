const PACES = {
  often: { everyMs: 800, pauseMs: 120 },
  atRest: { everyMs: Infinity, pauseMs: 400 },
};

/**
 * One moment of a gesture, as the board draws it.
 * @typedef {object} Step
 * @property {import("./moves.js").Items} [changes] the changed items, as they now stand
 * @property {import("./drags.js").Drag & {from: number[], finger: number[]}} [drag] with the screen
 *   points where the finger landed and where it is
 * @property {number[][]} [marquee] two corners of a selection box
 */

/**
 * An edit made over many steps. `show` gets every Step, and null at the end. `commit` gets the
 * changes at a pause and at the end, and if it `reports` "often", at the first step and a low rate too.
 */
export function paceEdit({ show, commit, reports = "often", now = Date.now }) {
  const { everyMs, pauseMs } = PACES[reports];
  let latest = {};
  let uncommitted = null;
  let dueAt = Number.isFinite(everyMs) ? now() : Infinity;
  let pause = null;

  function commitNow() {
    clearTimeout(pause);
    if (uncommitted) commit(uncommitted);
    uncommitted = null;
    dueAt = now() + everyMs;
  }

  // In two halves, so that one slow frame is not taken for a pause, and made slower still.
  function commitAtPause() {
    clearTimeout(pause);
    pause = setTimeout(() => (pause = setTimeout(commitNow, pauseMs / 2)), pauseMs / 2);
  }

  return {
    step({ elements = [], annotations = [] }, drag) {
      const text = JSON.stringify([elements, annotations]);
      // While a snap holds the items still they keep their identity, so nothing is traced or drawn.
      if (text === latest.text) return show({ changes: latest.changes, drag });
      uncommitted = { elements, annotations };
      latest = { text, changes: uncommitted };
      show({ changes: uncommitted, drag });
      if (now() >= dueAt) commitNow();
      else commitAtPause();
    },
    end() {
      commitNow();
      show(null);
    },
    cancel() {
      clearTimeout(pause);
      show(null);
    },
  };
}
