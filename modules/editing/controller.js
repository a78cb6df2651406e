import { clamp, minus, originOf } from "../basics/index.js";
import { fromScreen, gapOnScreen, isOnScreen } from "../drawing/index.js";
import { startDrag } from "./drags.js";
import { paceEdit } from "./edit.js";
import { handleAt, handlesOf, plainHandle } from "./handles.js";
import { idsInBox, isNearerThanHandle, itemAt } from "./hitTest.js";
import { movableItems } from "./moves.js";
import { createTouchTracker } from "./touches.js";

const unlocked = ({ elements, annotations }) => ({
  elements: elements.filter(({ locked }) => !locked),
  annotations,
});

/** Studio lets anything be picked, if only to unlock it; a puzzle, only the player's pieces. */
function pickable({ scheme, handles, movable }) {
  if (movable) return movableItems(scheme, movable);
  return handles === "all" ? scheme : { ...unlocked(scheme), annotations: [] };
}

const toggled = (ids, id) =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];

/**
 * What touches mean on the board. It is given:
 *   getProps()   the Board's current props: scheme, selection, settings and callbacks
 *   camera       from createCamera
 *   show(step)   gets each Step of the gesture under way, and null at its end
 *   tick()       a haptic tick
 * and returns the touch tracker's `down`, `move`, `up`, `cancel` and `isHeld`, with `setShiftHeld`,
 * `startEdit`, and `canGrab(screenPoint)`: whether a drag from there would move something.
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
    return handleAt(handlesOf(scheme, selection, frame, handles), point, frame);
  }

  function onTap(screenPoint, { isLong }) {
    const props = getProps();
    const point = worldPoint(screenPoint);
    const isTaken = props.onTap?.(point, getFrame().zoom, getFrame().stretch) === true;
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

  /** An edit that the Board's parent hears of as a drag, whatever moves it along. */
  function startEdit() {
    const commit = (changes) => getProps().onDrag?.(changes);
    const edit = paceEdit({ show, commit, reports: getProps().reports, now });
    getProps().onDragStart?.();
    return {
      step: edit.step,
      end(isCarriedOff = false) {
        edit.end();
        getProps().onDragEnd?.({ isCarriedOff });
      },
      cancel() {
        edit.cancel();
        getProps().onDragCancel?.();
      },
    };
  }

  function dragFrom(start, handle, selection) {
    const { scheme, rays, landmarks, snapping } = getProps();
    const dragBy = startDrag({
      scheme,
      rays,
      landmarks,
      selection,
      handle,
      snapping,
      zoom: getFrame().zoom,
      stretch: getFrame().stretch,
    });
    const edit = startEdit();
    let last = null;
    function move(finger) {
      const drag = dragBy(minus(worldPoint(finger), start));
      if (drag.snap && drag.snap.key !== last?.snap?.key) tick();
      last = { ...drag, finger };
      edit.step(drag.changes, last);
    }
    const end = () => edit.end(handle.type === "move" && !isOnScreen(getFrame(), last.finger));
    return { move, end, cancel: edit.cancel };
  }

  /** A drag that starts on an item, away from any handle, selects the item and moves it. */
  function grab(item, start) {
    const { scheme, selection: before, handles, onSelect } = getProps();
    const isSelected = before.includes(item.id);
    const selection = isSelected ? before : [...(isAdding() ? before : []), item.id];
    if (!isSelected) onSelect?.(selection);
    const all = handlesOf(scheme, selection, getFrame(), handles);
    const gapTo = (point) => gapOnScreen(getFrame(), start, point);
    const isHeldTip = ({ type, anchor }) =>
      type === "tip" && 2 * gapTo(anchor) < gapTo(originOf(item));
    const handle =
      all.find(isHeldTip) ??
      all.find(({ type }) => type === "move") ??
      handleAt(all, start, getFrame()) ??
      plainHandle("move", start);
    return dragFrom(start, handle, selection);
  }

  const itemToDrag = (point) =>
    itemAt(unlocked(pickable(getProps())), point, getFrame(), { sparesBackdrops: true });

  function canGrab(screenPoint) {
    const { onDrag, selection } = getProps();
    const point = worldPoint(screenPoint);
    return Boolean(onDrag && (handleUnder(point, selection) || itemToDrag(point)));
  }

  function onDragStart(screenPoint) {
    const props = getProps();
    const start = worldPoint(screenPoint);
    if (props.onStroke) return strokeFrom(start);
    if (!props.onDrag) return null;
    const handle = handleUnder(start, props.selection);
    const item = itemToDrag(start);
    const neighbour = item && !props.selection.includes(item.id);
    if (handle && !(neighbour && isNearerThanHandle(item, handle, start, getFrame()))) {
      return dragFrom(start, handle, props.selection);
    }
    if (item) return grab(item, start);
    return isAdding() ? marqueeFrom(start) : null;
  }

  return {
    ...createTouchTracker({ onTap, onDragStart, onViewMove: camera.move, now }),
    startEdit,
    canGrab,
    setShiftHeld: (isHeld) => (isShiftHeld = isHeld),
  };
}
