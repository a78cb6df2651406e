// The names of objects and images, each set where it hides the least.
import { originOf, segmentsCross } from "../../basics/index.js";
import { endsOf, tipOf } from "../../engine/index.js";
import { isObject } from "../../kinds/index.js";
import { formatReading, t, withoutTrailingZeros } from "../../text/index.js";
import { isOnScreen, toScreen } from "../frame.js";
import { boxesOverlap, text, textBox } from "../shapes.js";
import { keptInside } from "./pen.js";
import { POINTER_RADIUS } from "./pointers.js";
import { screenBox } from "./readouts.js";

const GAP = 15;
const PAST_HANDLE = 22;
const ASIDE = 15;
const MOST_RAISE = 6 * GAP;
const MOST_SEGMENTS_READ = 40;
const MOST_PARTS_AVOIDED = 8;
const COSTS = { aside: 1, raised: 2, onRay: 3, shortened: 3.5, onPart: 5, under: 6, covered: 8 };

function imageName({ isReal, magnification }, withSize) {
  if (!withSize || !magnification) return t(isReal ? "board:images.real" : "board:images.virtual");
  return t(isReal ? "board:images.realMagnified" : "board:images.virtualMagnified", {
    magnification: withoutTrailingZeros(formatReading(magnification, 1, 2)),
  });
}

/** Beyond the tip, or over the foot of an arrow that hangs. Under the axis comes last, as the foci are named there. */
function placesBy({ point, foot }, frame) {
  const [x, y] = toScreen(frame, point);
  if (!isOnScreen(frame, [x, y])) return [];
  const gap = GAP * frame.textScale;
  const hangs = foot && foot[1] > point[1] + 1 / frame.zoom / frame.stretch;
  const beyond = (extra) => [x, y + (hangs ? 1 : -1) * (gap + extra)];
  const [footX, footY] = toScreen(frame, foot ?? point);
  const overFoot = (extra) => [footX, footY - gap - extra];
  if (hangs) return [beyond(0), overFoot(0), overFoot(PAST_HANDLE)];
  const underFoot = (extra) => [footX, footY + gap + extra, COSTS.under];
  return [beyond(0), beyond(PAST_HANDLE), underFoot(0), underFoot(PAST_HANDLE)];
}

/** Over the tops of the `parts`, for a caption that is too long to stand between them. */
function placesOver(parts, { point, foot }, frame) {
  const [x, y] = toScreen(frame, foot ?? point);
  const gap = (GAP * frame.textScale) / 1.5;
  return parts
    .map(({ top }) => [x, top - gap, COSTS.raised])
    .filter((at) => at[1] < y && y - at[1] < MOST_RAISE && at[1] > frame.headroom + gap);
}

function placesByPointer({ at: [x, y] }, frame) {
  const gap = GAP * frame.textScale + POINTER_RADIUS / 2;
  return (y > frame.height / 2 ? [-gap, gap] : [gap]).map((drop) => [x, y + drop]);
}

/** The ends on screen of the first few bright segments. */
function brightLines(rays, frame) {
  const lines = [];
  for (let i = 0; i < Math.min(rays.count, MOST_SEGMENTS_READ); i++) {
    if (rays.intensity[i] > 0.5) lines.push(endsOf(rays, i).map((end) => toScreen(frame, end)));
  }
  return lines;
}

function isCrossed({ left, right, top, bottom }, lines) {
  return lines.some(([from, to]) => {
    if ((from[1] < top && to[1] < top) || (from[1] > bottom && to[1] > bottom)) return false;
    return (
      segmentsCross([left, top], [right, bottom], from, to) ||
      segmentsCross([left, bottom], [right, top], from, to)
    );
  });
}

/** The boxes on screen of the thin parts, which a caption can step aside from. */
function boxesOfParts(elements, frame) {
  if (elements.length > MOST_PARTS_AVOIDED) return [];
  return elements
    .filter((element) => !isObject(element))
    .map((element) => screenBox(element, frame))
    .filter(({ left, right }) => right - left < frame.width / 4);
}

/** Each way to set a caption, with what it costs to shorten it or to move it off centre. */
function settingsOf(names, places, frame) {
  const anchors = { middle: 0, end: -ASIDE, start: ASIDE };
  return names.flatMap((name, shortening) =>
    Object.entries(anchors).flatMap(([anchor, shift]) =>
      places.map(([x, y, cost = 0]) => ({
        draw: () => keptInside(frame, text(frame, [x + shift, y], name, { fontSize: 11, anchor })),
        cost: cost + shortening * COSTS.shortened + (shift ? COSTS.aside : 0),
      })),
    ),
  );
}

/** Text shapes for the `images`, for the `pointers` to them and for each Object, clear of `covered` boxes. */
export function arrowCaptions({ images, pointers, rays, withSize, covered }, frame) {
  const namesOf = (image) => [...new Set([imageName(image, withSize), imageName(image, false)])];
  const parts = boxesOfParts(rays.elements, frame);
  const lines = brightLines(rays, frame);
  function placesOf(image) {
    const near = placesBy(image, frame);
    return near.length > 0 ? [...near, ...placesOver(parts, image, frame)] : [];
  }
  const captions = [
    ...images.map((image) => [namesOf(image), placesOf(image)]),
    ...pointers.map((it) => [namesOf(it.image), placesByPointer(it, frame)]),
    ...rays.elements
      .filter((it) => it.enabled && isObject(it) && !it.props.atInfinity)
      .map((it) => [
        [it.name.trim() || t("textbook:object")],
        placesBy({ point: tipOf(it), foot: originOf(it) }, frame),
      ]),
  ];
  const shapes = [];
  for (const [names, places] of captions) {
    const taken = shapes.map(textBox);
    let best = { cost: Infinity };
    for (const { draw, cost: least } of settingsOf(names, places, frame)) {
      if (least >= best.cost) continue;
      const shape = draw();
      const box = textBox(shape);
      const overlaps = (boxes) => boxes.some((other) => boxesOverlap(other, box));
      if (overlaps(taken)) continue;
      const cost =
        least +
        COSTS.covered * overlaps(covered) +
        COSTS.onPart * overlaps(parts) +
        COSTS.onRay * isCrossed(box, lines);
      if (cost < best.cost) best = { shape, cost };
    }
    if (best.shape) shapes.push(best.shape);
  }
  return shapes;
}
