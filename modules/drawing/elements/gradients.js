import { between, directionOf, spreadOf, times } from "../../basics/index.js";
import { gradedIndex, gradeRangeOf, outlineOf } from "../../kinds/index.js";
import { indexAt, LINE_NM } from "../../materials/index.js";
import { circle, polygon } from "../shapes.js";

const INDEX_LAYERS = 7;
const GRADES_SAMPLED = 96;
const RING_STEP_DEG = 6;

/** The part of a closed outline that lies above a height (`side` 1) or below it (−1). */
const cutAt = (outline, height, side) =>
  outline.flatMap((a, i) => {
    const b = outline[(i + 1) % outline.length];
    const [isKept, isNextKept] = [a, b].map(([, v]) => side * (v - height) >= 0);
    const crossing = isKept === isNextKept ? [] : [between(a, b, (height - a[1]) / (b[1] - a[1]))];
    return isKept ? [a, ...crossing] : crossing;
  });

const layerOf = (outline, from, to) => cutAt(cutAt(outline, from, 1), to, -1);

/** For each of some even steps of the index, the ranges of grade in which it is higher. */
function denserRanges(props) {
  const [low, high] = gradeRangeOf(props);
  const gradeAt = (i) => low + ((high - low) * i) / GRADES_SAMPLED;
  const baseIndex = indexAt(props, LINE_NM.d);
  const indices = Array.from({ length: GRADES_SAMPLED }, (_, i) =>
    gradedIndex(props, baseIndex, gradeAt(i + 0.5)),
  );
  const ranges = [];
  for (let layer = 1; layer < INDEX_LAYERS; layer++) {
    const level = Math.min(...indices) + (spreadOf(indices) * layer) / INDEX_LAYERS;
    indices.forEach((index, i) => {
      if (!(index > level)) return;
      if (indices[i - 1] > level) ranges.at(-1)[1] = gradeAt(i + 1);
      else ranges.push([gradeAt(i), gradeAt(i + 1)]);
    });
  }
  return ranges;
}

/** Layers that pile up where the index is highest, as denser glass is drawn denser. */
export function gradientShapes({ element, props, pen, frame, colors }) {
  const [outline] = outlineOf(element);
  return denserRanges(props).map(([from, to]) => {
    if (props.shape === "disc") {
      const ring = {
        stroke: colors.glass,
        strokeOpacity: 0.09,
        strokeWidth: (to - from) * frame.zoom,
        matrix: [1, 0, 0, frame.stretch, ...pen.at([0, 0])],
        isLit: true,
      };
      return circle([0, 0], ((from + to) / 2) * frame.zoom, ring);
    }
    const corners = layerOf(outline, from, to).map((point) => pen.at(point));
    return polygon(corners, { fill: colors.glass, fillOpacity: 0.09, isLit: true });
  });
}

const ringOf = (radius) =>
  Array.from({ length: 360 / RING_STEP_DEG }, (_, i) =>
    times(directionOf(i * RING_STEP_DEG), radius),
  );

/** The edges of those layers, as closed runs of [u, v] points. */
export function indexContours(element) {
  const [outline] = outlineOf(element);
  return denserRanges(element.props)
    .flatMap((range) =>
      element.props.shape === "disc"
        ? range.filter(Boolean).map(ringOf)
        : [layerOf(outline, ...range)],
    )
    .map((points) => [...points, points[0]]);
}
