const COMMIT_EVERY_MS = 800;
const PAUSE_MS = 120;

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
 * changes only at the first step, at a low rate after it, at a pause and at the end.
 */
export function paceEdit({ show, commit, now = Date.now }) {
  let latest = {};
  let uncommitted = null;
  let committedAt = -Infinity;
  let pause = null;

  function commitNow() {
    clearTimeout(pause);
    if (uncommitted) commit(uncommitted);
    uncommitted = null;
    committedAt = now();
  }

  return {
    step({ elements = [], annotations = [] }, drag) {
      const text = JSON.stringify([elements, annotations]);
      // While a snap holds the items still they keep their identity, so nothing is traced or drawn.
      if (text === latest.text) return show({ changes: latest.changes, drag });
      uncommitted = { elements, annotations };
      latest = { text, changes: uncommitted };
      show({ changes: uncommitted, drag });
      clearTimeout(pause);
      if (now() - committedAt >= COMMIT_EVERY_MS) commitNow();
      else pause = setTimeout(commitNow, PAUSE_MS);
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
