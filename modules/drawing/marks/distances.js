// The dimension lines that tie the letters of the lens equation to the diagram.
import { distance } from "../../basics/index.js";
import { halfWidthOf, isOptic } from "../../engine/index.js";
import { across, imagingOf, pointOn, stagesToShow } from "../../instruments/index.js";
import { subscriptOf, t } from "../../text/index.js";
import { toScreen, zoomAcross } from "../frame.js";
import { isClearOf, plated, polygons, polylines, text } from "../shapes.js";
import { facing, hasRoomForCaptions, visiblePart } from "./pen.js";

const MOST_OPTICS = 2;
const GAP = { optic: 20, arrow: 36, row: 17 };
const SHORTEST = 26;
const HEAD = 6;
const STOP = 5;
const LETTER_PLACES = [0.5, 0.7, 0.3, 0.85, 0.15];

function dimensionShapes(ends, name, frame, covered) {
  const shown = visiblePart(frame, ...ends);
  if (shown.length === 0 || distance(...shown) < SHORTEST) return [];
  const [start, end] = ends.map((point) => toScreen(frame, point));
  const { at } = facing(start, end);
  const { weight } = frame;
  const [size, stop] = [HEAD * weight, STOP * weight];
  const head = (tip, back) => [tip, at(tip, back, 0.35 * size), at(tip, back, -0.35 * size)];
  const stops = [start, end].map((point) => [at(point, 0, -stop), at(point, 0, stop)]);
  const color = frame.colors.measure;
  const letters = LETTER_PLACES.map((part) =>
    text(frame, at(shown[0], part * distance(...shown)), name, { fill: color, fontSize: 13 }),
  );
  return [
    polylines([shown, ...stops], { stroke: color, strokeOpacity: 0.7, strokeWidth: weight }),
    polygons([head(start, size), head(end, -size)], { fill: color }),
    ...plated(letters.find((letter) => isClearOf(covered, letter)) ?? letters[0], frame),
  ];
}

/** Which way across an axis is down the screen. */
const downOf = (axis) => (axis.cos < 0 ? 1 : -1);

/** How far below the axis the first row lies: under the optics, and under arrows that are near. */
function depthMmOf(stages, optics, frame) {
  const zoom = zoomAcross(frame, stages[0].frontAxis);
  const opticMm = Math.max(...optics.map(halfWidthOf));
  const arrowsMm = stages
    .flatMap(({ object, image, frontAxis }) =>
      [object, image].map(({ point }) =>
        point ? downOf(frontAxis) * across(frontAxis, ...point) : 0,
      ),
    )
    .map((depthMm) => Math.min(depthMm, 2 * opticMm) + (GAP.arrow * frame.textScale) / zoom);
  return Math.max(opticMm + GAP.optic / zoom, ...arrowsMm);
}

/** u and v of the first object, if it has no more than two lenses or mirrors. */
export function distanceShapes({ elements }, frame, covered) {
  const [imaging] = imagingOf(elements);
  const stages = imaging ? stagesToShow(imaging) : [];
  const optics = stages.map(({ elementId }) => elements.find(({ id }) => id === elementId));
  if (
    stages.length === 0 ||
    stages.length > MOST_OPTICS ||
    !optics.every(isOptic) ||
    !hasRoomForCaptions(frame)
  )
    return [];
  const depthMm = depthMmOf(stages, optics, frame);
  const rows = [];
  function lineAlong(axis, lengthMm, name) {
    if (!Number.isFinite(lengthMm)) return [];
    const span = { middle: pointOn(axis, lengthMm / 2), halfMm: Math.abs(lengthMm) / 2 };
    const isClear = (other) =>
      distance(span.middle, other.middle) > span.halfMm + other.halfMm - 1e-6;
    const row = [...rows, []].findIndex((spans) => spans.every(isClear));
    (rows[row] ??= []).push(span);
    const heightMm =
      downOf(axis) * (depthMm + (row * GAP.row * frame.textScale) / zoomAcross(frame, axis));
    return dimensionShapes(
      [0, lengthMm].map((mm) => pointOn(axis, mm, heightMm)),
      name,
      frame,
      covered,
    );
  }
  return stages.flatMap(({ frontAxis, backAxis, objectMm, imageMm }, i) => {
    const mark = stages.length > 1 ? subscriptOf(i + 1) : "";
    return [
      ...lineAlong(frontAxis, -objectMm, t("textbook:symbols.objectDistance") + mark),
      ...lineAlong(backAxis, imageMm, t("textbook:symbols.imageDistance") + mark),
    ];
  });
}
