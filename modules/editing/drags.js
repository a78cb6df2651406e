import { directionOf, headingDeg, minus, originOf, plus, times, toLocal } from "../basics/index.js";
import { gapOnScreen, PICTURE_BUDGET, zoomsOf, zoomToward } from "../drawing/index.js";
import { snapPoint } from "../instruments/index.js";
import { withPointAt } from "../scheme/index.js";
import { anchorsOf, movableItems, moveItems, turnItems, turnPoint } from "./moves.js";
import { reshape } from "./reshape.js";
import { createSnapper, REACH } from "./snapping.js";

/**
 * Where a drag has got to.
 * @typedef {object} Drag
 * @property {import("./moves.js").Items} changes
 * @property {import("./handles.js").Handle} handle
 * @property {?import("./snapping.js").Snap} snap
 * @property {{value: ?number, unit: string}[]} readings the values being set; null is a flat face
 */

const lengths = (point) => point.map((value) => ({ value, unit: "mm" }));

const shifted = (handle, shift) => ({
  ...handle,
  point: plus(handle.point, shift),
  anchor: plus(handle.anchor, shift),
});

function moveDrag({ items, handle, snapper }) {
  const [start, ...others] = anchorsOf(items);
  const lone = others.length === 0 ? items.elements[0] : undefined;

  function settle(target) {
    if (!lone) return snapper.place(target, start);
    const { element, snap } = snapper.move(lone, target);
    return { point: originOf(element), turn: element.angleDeg - lone.angleDeg, snap };
  }

  return (shift) => {
    const { point, turn, snap } = settle(plus(start, shift));
    const changes = moveItems(turn ? turnItems(items, turn) : items, minus(point, start));
    const [reached] = anchorsOf(changes);
    return {
      changes,
      handle: shifted(handle, minus(reached, start)),
      snap,
      readings: lengths(reached),
    };
  };
}

function turnDrag({ items, handle, snapper, scale }) {
  const pivot = handle.anchor;
  const handleDeg = headingDeg(pivot, handle.point);
  const startDeg = items.elements[0]?.angleDeg ?? 0;
  return (shift) => {
    const finger = plus(handle.point, shift);
    const fingerDeg = headingDeg(pivot, finger);
    // A stretched board shows small turns from the horizontal as large ones, like a longer arm.
    const gearing = scale.stretch * (scale.zoom / zoomToward(scale, fingerDeg)) ** 2;
    const arm = gapOnScreen(scale, pivot, finger) * gearing;
    const { angleDeg, snap } = snapper.turn(startDeg + fingerDeg - handleDeg, pivot, arm);
    const reachedDeg = handleDeg + angleDeg - startDeg;
    const armMm = gapOnScreen(scale, pivot, handle.point) / zoomToward(scale, reachedDeg);
    const point = plus(pivot, times(directionOf(reachedDeg), armMm));
    const spoke = times(minus(point, pivot), 1.6);
    return {
      changes: turnItems(items, angleDeg - startDeg, pivot),
      handle: { ...handle, point },
      snap: snap && { guides: [[minus(pivot, spoke), plus(pivot, spoke)]], ...snap },
      readings: [{ value: angleDeg, unit: "deg" }],
    };
  };
}

function gripDrag({ items, handle, snapping, scale }) {
  const [start] = items.elements;
  const zooms = zoomsOf(scale, start);
  const axes = { x: 0, y: 0, angleDeg: start.angleDeg };
  return (shift) => {
    const result = reshape(start, handle.grip, toLocal(axes, shift), { zooms, snapping });
    const { point } = shifted(handle, turnPoint(result.shift, start.angleDeg, [0, 0]));
    let snap = result.isSnapped ? { key: `shape ${result.readings[0].value}` } : null;
    if (result.isAtLimit) snap = { key: "limit", target: "limit" };
    return {
      changes: { elements: [result.element], annotations: [] },
      handle: { ...handle, point, anchor: point },
      snap,
      readings: result.readings,
    };
  };
}

function pointDrag({ scheme, rays, landmarks, items, handle, snapping, snapper, scale }) {
  const [annotation] = items.annotations;
  const end = { elements: [], annotations: [{ points: [handle.point] }] };

  // Searching every segment of a huge trace at each step would hold the finger up.
  const light = rays?.count > PICTURE_BUDGET ? (rays.draft ?? rays) : rays;

  function settle(target) {
    const reach = { reachMm: REACH.light / scale.zoom, stretch: scale.stretch };
    const found =
      snapping && rays && snapPoint(target, { scheme, rays: light, landmarks, ...reach });
    if (!found) return snapper.place(target, handle.point);
    return { ...found, snap: { key: found.kind, target: found.kind } };
  }

  return (shift) => {
    const { point: wanted, snap, attachment } = settle(plus(handle.point, shift));
    const [point] = anchorsOf(moveItems(end, minus(wanted, handle.point)));
    return {
      changes: {
        elements: [],
        annotations: [withPointAt(annotation, handle.index, point, attachment)],
      },
      handle: { ...handle, point, anchor: point },
      snap,
      readings: lengths(point),
    };
  };
}

const DRAG_BY_TYPE = { move: moveDrag, rotate: turnDrag, point: pointDrag };

/**
 * Takes hold of a handle of the selection. Returns a function from the finger's whole shift so far,
 * in millimetres, to a Drag. Every step starts from the scheme as it
 * was, so rounding never builds up.
 */
export function startDrag({
  scheme,
  rays,
  landmarks,
  selection,
  handle,
  zoom,
  stretch = 1,
  snapping,
}) {
  const scale = { zoom, stretch };
  const items = movableItems(scheme, selection);
  const staying = scheme.elements.filter((element) => !items.elements.includes(element));
  const snapper = createSnapper(snapping, staying, scale);
  const drag = DRAG_BY_TYPE[handle.type] ?? gripDrag;
  return drag({ scheme, rays, landmarks, items, handle, snapper, scale, snapping });
}
