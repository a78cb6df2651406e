import { distance, midpoint } from "../basics/index.js";

const SLOP = 4;
const LONG_PRESS_MS = 550;
// The two fingers of a pinch never land together, and the first may slide a little meanwhile.
const PINCH_GRACE = { ms: 150, travel: 16 };

/**
 * Sorts raw touches, `{id, x, y}` in points, into taps, drags and movements of the view.
 *   onTap(point, {isLong})
 *   onDragStart(point) → `{move(point), end(), cancel(), yields}`, or null to pan instead.
 *     A drag that `yields` is cancelled by a second finger; any other ignores further fingers.
 *   onViewMove(from, to, factor)
 */
export function createTouchTracker({ onTap, onDragStart, onViewMove, now = Date.now }) {
  const fingers = new Map();
  // The first finger, until it lifts or turns out to move the view: {id, start, time, drag}.
  let press = null;
  let movesView = false;

  function cancel() {
    const drag = press?.drag;
    fingers.clear();
    press = null;
    movesView = false;
    drag?.cancel();
  }

  function turnToView() {
    press?.drag?.cancel();
    press = null;
    movesView = true;
  }

  function holdsOn({ id, start, time, drag }) {
    if (!drag || drag.yields) return false;
    return now() - time > PINCH_GRACE.ms || distance(start, fingers.get(id)) > PINCH_GRACE.travel;
  }

  function down({ id, x, y }) {
    // A finger that lands twice lifted unseen, so nothing that it began can be trusted.
    if (fingers.has(id)) cancel();
    fingers.set(id, [x, y]);
    if (fingers.size === 1) press = { id, start: [x, y], time: now(), drag: null };
    else if (!press || !holdsOn(press)) turnToView();
  }

  function movePress(point) {
    if (!press.drag) {
      const { start } = press;
      if (distance(start, point) < SLOP) return;
      press.drag = onDragStart(start);
      if (!press.drag) {
        turnToView();
        return onViewMove(start, point, 1);
      }
    }
    press.drag.move(point);
  }

  function move(touches) {
    const [a, b] = fingers.values();
    const known = touches.filter(({ id }) => fingers.has(id));
    known.forEach(({ id, x, y }) => fingers.set(id, [x, y]));
    if (known.some(({ id }) => id === press?.id)) return movePress(fingers.get(press.id));
    if (!movesView || known.length === 0) return;
    const [nextA, nextB] = fingers.values();
    if (!b) return onViewMove(a, nextA, 1);
    const factor = Math.max(SLOP, distance(nextA, nextB)) / Math.max(SLOP, distance(a, b));
    onViewMove(midpoint(a, b), midpoint(nextA, nextB), factor);
  }

  function up({ id }) {
    fingers.delete(id);
    if (fingers.size === 0) movesView = false;
    if (press?.id !== id) return;
    const { drag, start, time } = press;
    press = null;
    if (drag) drag.end();
    else onTap(start, { isLong: now() - time >= LONG_PRESS_MS });
  }

  return {
    down: (touches) => touches.forEach(down),
    move,
    up: (touches) => touches.forEach(up),
    cancel,
    isHeld: () => fingers.size > 0,
  };
}
