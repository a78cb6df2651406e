import { clamp, minus } from "../basics/index.js";
import { fromScreen, isOnScreen, toScreen } from "../drawing/index.js";
import { startDrag } from "./drags.js";
import { handleAt, handlesOf, plainHandle } from "./handles.js";
import { idsInBox, itemAt } from "./hitTest.js";
import { createTouchTracker } from "./touches.js";

const unlocked = ({ elements, annotations }) => ({
  elements: elements.filter(({ locked }) => !locked),
  annotations,
});

/** Studio lets anything be picked, if only to unlock it; a puzzle, only the player's pieces. */
const pickable = ({ scheme, handles }) =>
  handles === "all" ? scheme : { ...unlocked(scheme), annotations: [] };

const toggled = (ids, id) =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];

/**
 * What touches mean on the board. It is given:
 *   getProps()   the Board's current props: scheme, selection, settings and callbacks
 *   camera       from createCamera
 *   show(state)  what to draw for the gesture under way: `{drag}`, `{marquee}` or null
 *   tick()       a haptic tick
 * and returns the touch tracker's `down`, `move`, `up`, `cancel` and `isHeld`, with `setShiftHeld`.
 */
export function createBoardController({ getProps, camera, show, tick, now }) {
  const { getFrame } = camera;
  let isShiftHeld = false;
  const isAdding = () => getProps().handles === "all" && (isShiftHeld || getProps().multiSelect);

  /** A finger that leaves the board holds on at its edge, so nothing is dropped out of sight. */
  function worldPoint([x, y]) {
    const frame = getFrame();
    return fromScreen(frame, [clamp(x, 0, frame.width), clamp(y, 0, frame.height)]);
  }

  function handleUnder(point, selection) {
    const { scheme, handles } = getProps();
    const frame = getFrame();
    return handleAt(handlesOf(scheme, selection, frame, handles), point, frame.zoom);
  }

  function onTap(screenPoint, { isLong }) {
    const props = getProps();
    const point = worldPoint(screenPoint);
    const isTaken = props.onTap?.(point, getFrame().zoom) === true;
    if (isTaken || !props.onSelect) return;
    const item = itemAt(pickable(props), point, getFrame());
    if (isAdding() || (isLong && item && props.handles === "all")) {
      if (!item) return;
      tick();
      props.onSelect(toggled(props.selection, item.id));
    } else if (item) props.onSelect([item.id]);
    else if (!handleUnder(point, props.selection)) props.onSelect([]);
  }

  function strokeFrom(start) {
    let point = start;
    const report = (phase) => getProps().onStroke?.({ phase, point, zoom: getFrame().zoom });
    report("start");
    function move(screenPoint) {
      point = worldPoint(screenPoint);
      report("move");
    }
    return { move, end: () => report("end"), cancel: () => report("cancel"), yields: true };
  }

  function marqueeFrom(start) {
    let corner = start;
    function move(screenPoint) {
      corner = worldPoint(screenPoint);
      show({ marquee: [start, corner] });
    }
    function end() {
      const { scheme, selection, onSelect } = getProps();
      show(null);
      onSelect?.([...new Set([...selection, ...idsInBox(unlocked(scheme), start, corner)])]);
    }
    return { move, end, cancel: () => show(null), yields: true };
  }

  function dragFrom(start, handle, selection) {
    const { scheme, rays, snapping, onDragStart } = getProps();
    const dragBy = startDrag({ scheme, rays, selection, handle, snapping, zoom: getFrame().zoom });
    let last = {};
    let isCarriedOff = false;
    onDragStart?.();
    function move(screenPoint) {
      const drag = dragBy(minus(worldPoint(screenPoint), start));
      const step = { changes: JSON.stringify(drag.changes), snapKey: drag.snap?.key };
      if (step.snapKey && step.snapKey !== last.snapKey) tick();
      // While a snap holds the element still, there is nothing new to trace.
      if (step.changes !== last.changes) getProps().onDrag?.(drag.changes);
      last = step;
      isCarriedOff = handle.type === "move" && !isOnScreen(getFrame(), screenPoint);
      show({ drag: { ...drag, from: toScreen(getFrame(), start), finger: screenPoint } });
    }
    const finish = (callback) => () => {
      show(null);
      getProps()[callback]?.({ isCarriedOff });
    };
    return { move, end: finish("onDragEnd"), cancel: finish("onDragCancel") };
  }

  /** A drag that starts on an item, away from any handle, selects the item and moves it. */
  function grab(item, start) {
    const { scheme, selection: before, handles, onSelect } = getProps();
    const isSelected = before.includes(item.id);
    const selection = isSelected ? before : [...(isAdding() ? before : []), item.id];
    if (!isSelected) onSelect?.(selection);
    const all = handlesOf(scheme, selection, getFrame(), handles);
    const handle =
      all.find(({ type }) => type === "move") ??
      handleAt(all, start, getFrame().zoom) ??
      plainHandle("move", start);
    return dragFrom(start, handle, selection);
  }

  function onDragStart(screenPoint) {
    const props = getProps();
    const start = worldPoint(screenPoint);
    if (props.onStroke) return strokeFrom(start);
    if (!props.onDrag) return null;
    const handle = handleUnder(start, props.selection);
    if (handle) return dragFrom(start, handle, props.selection);
    const item = itemAt(unlocked(pickable(props)), start, getFrame(), { sparesBackdrops: true });
    if (item) return grab(item, start);
    return isAdding() ? marqueeFrom(start) : null;
  }

  return {
    ...createTouchTracker({ onTap, onDragStart, onViewMove: camera.move, now }),
    setShiftHeld: (isHeld) => (isShiftHeld = isHeld),
  };
}
