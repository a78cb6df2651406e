import {
  between,
  directionOf,
  distance,
  dot,
  headingDeg,
  legsOf,
  minus,
  plus,
  times,
} from "../../basics/index.js";
import { circle, polygon, polyline, toScreen } from "../../drawing/index.js";
import { lightMarks } from "../../puzzles/index.js";
import { halfCircle } from "./arcs.js";
import { lineOf } from "./lines.js";

// In points.
const HEAD = 9;
const HEAD_WITHIN = 56;
const NORMAL_REACH = 96;
const DASH = [6, 5];

function arrowhead(from, tip, fill) {
  const barb = (turn) => plus(tip, times(directionOf(headingDeg(tip, from) + turn), HEAD));
  return polygon([tip, barb(25), barb(-25)], { fill });
}

function legShapes(target, aims, { stroke, isActive, isOverLight }, frame) {
  const { corners, isWhole } = lineOf(target, aims);
  const line = corners.map((corner) => toScreen(frame, corner));
  const { kind } = target.part;
  const pencil = { stroke, strokeWidth: 2, dash: kind !== "ray" || isOverLight ? DASH : undefined };
  const along = ([from, to], points) => between(from, to, points / distance(from, to));
  const heads = legsOf(line).map((leg) =>
    arrowhead(leg[0], along(leg, Math.min(HEAD_WITHIN, distance(...leg) / 2)), stroke),
  );
  const shown =
    kind === "normal" && isWhole ? [-1, 1].map((side) => along(line, side * NORMAL_REACH)) : line;
  const tip = [
    circle(line.at(-1), 13, { fill: stroke, fillOpacity: 0.22 }),
    circle(line.at(-1), 5, { fill: frame.colors.ground, stroke, strokeWidth: 2 }),
  ];
  return [
    polyline(shown, pencil),
    ...(kind === "ray" && !isOverLight ? heads : []),
    ...(isActive && !isWhole ? tip : []),
  ];
}

function pointShapes({ right: [truth], foot, centre }, [point], { stroke }, frame) {
  if (!point) return [];
  if (centre) {
    const rim = halfCircle(centre, truth, distance(centre, point)).map((it) => toScreen(frame, it));
    return [polyline(rim, { stroke, strokeWidth: 2 })];
  }
  const tip = toScreen(frame, point);
  const heightMm = foot ? distance(truth, foot) : 0;
  if (heightMm === 0)
    return [circle(tip, 7, { stroke, strokeWidth: 2 }), circle(tip, 2, { fill: stroke })];
  const up = times(minus(truth, foot), 1 / heightMm);
  const base = toScreen(frame, minus(point, times(up, dot(minus(point, foot), up))));
  return [polyline([base, tip], { stroke, strokeWidth: 2.5 }), arrowhead(base, tip, stroke)];
}

function strokeShapes({ part }, points, { stroke }, frame) {
  const ends = points.map((point) => toScreen(frame, point));
  if (ends.length < 2) return ends.map((end) => circle(end, 4, { fill: stroke }));
  return [
    polyline(ends, { stroke, strokeWidth: 2 }),
    ...(part.kind === "arrow" ? [arrowhead(...ends, stroke)] : []),
  ];
}

const SHAPES = { legs: legShapes, point: pointShapes, stroke: strokeShapes };

/**
 * A drawing, with the light that it is given. The `active` part is the one in hand, `marks` has a
 * Verdict for each that has been marked, and a drawing `isOverLight` once the true rays show.
 * A part that is still wrong then has the right one beside it.
 */
export function sketchShapes({ targets }, parts, { active, marks = [], isOverLight }, frame) {
  const { ink, selection, success, warning } = frame.colors;
  const given = targets.filter((target) => !isOverLight && target.given?.length > 1);
  const corrected = targets.filter((_, i) => isOverLight && marks[i]?.isRight === false);
  function colourOf(i) {
    if (marks[i]) return marks[i].isRight ? success : warning;
    return i === active ? selection : ink;
  }
  return [
    ...given.flatMap((target) => lightMarks(target.given, target.wavelengthsNm, frame)),
    ...corrected.flatMap((target) =>
      SHAPES[target.form](target, target.right, { stroke: success }, frame),
    ),
    ...targets.flatMap((target, i) =>
      SHAPES[target.form](
        target,
        parts[i],
        { stroke: colourOf(i), isActive: i === active, isOverLight },
        frame,
      ),
    ),
  ];
}
