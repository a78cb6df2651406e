// What a finger does to a drawing. It works as a pencil on a ruler: legs are straight, end at the
// next surface, and settle on the points and directions that a ruler would be laid by.
import {
  directionOf,
  distance,
  gapToRun,
  headingDeg,
  legsOf,
  nearest,
  plus,
  roundToDecimals,
  times,
  turnDeg,
} from "../../basics/index.js";
import { cornersOf, crossingsOf } from "../../puzzles/index.js";
import { legToward, lineOf } from "./lines.js";
import { RULED_DEG } from "./targets.js";

// In points.
const REACH = { landmark: 12, surface: 18, corner: 22 };
const WOBBLE = 7;

const tidy = (point) => point.map((value) => roundToDecimals(value, 3));

const landmarkNear = (point, landmarks, reachMm) =>
  nearest(landmarks, (it) => distance(it, point), reachMm);

/** The point that aims a leg from the last of some `corners`. */
function ruledAim({ sketch, target, zoom }, corners, point) {
  const start = corners.at(-1);
  const landmarks = sketch.landmarks.filter((it) => distance(it, start) > REACH.corner / zoom);
  const touched = landmarkNear(point, landmarks, REACH.landmark / zoom);
  if (touched) return tidy(touched);
  const straightOn = corners.length > 1 ? headingDeg(corners.at(-2), start) : target.arrivalDeg;
  const guides = [
    ...landmarks.map((it) => headingDeg(start, it)),
    ...sketch.axisHeadings,
    straightOn,
  ];
  const turnTo = (guide) => Math.abs(turnDeg(guide, headingDeg(start, point)));
  const guide = nearest(
    guides.filter((it) => it !== null),
    turnTo,
    RULED_DEG,
  );
  return tidy(
    guide === null ? point : plus(start, times(directionOf(guide), distance(start, point))),
  );
}

/** How many legs stay: a stroke from a corner redraws from there, and one beside a whole line re-aims it. */
function legsKept({ target, zoom }, aims, stroke) {
  const { corners, isWhole } = lineOf(target, aims);
  const starts = [...corners.keys()].slice(0, isWhole ? -1 : undefined);
  const corner = nearest(starts, (i) => distance(corners[i], stroke[0]), REACH.corner / zoom);
  if (corner !== null && stroke.length > 1) return corner;
  return isWhole
    ? nearest(starts, (i) => gapToRun(stroke[0], corners.slice(i, i + 2)), Infinity)
    : aims.length;
}

/** A stroke that reaches a surface goes on to aim the next leg, so a whole ray can be one stroke. */
function aimsAfter(pen, before, stroke) {
  const { target, zoom } = pen;
  const reachMm = REACH.surface / zoom;
  let fixed = before.slice(0, legsKept(pen, before, stroke));
  let aims = before;
  for (const [from, to] of legsOf(cornersOf([stroke[0], ...stroke], WOBBLE / zoom))) {
    for (;;) {
      const { corners } = lineOf(target, fixed);
      const start = corners.at(-1);
      if (distance(start, to) < reachMm) break;
      aims = [...fixed, ruledAim(pen, corners, to)];
      const lengthMm = distance(start, legToward(target, start, aims.at(-1)).end);
      const reaches = distance(start, from) < lengthMm && distance(start, to) > lengthMm - reachMm;
      if (!reaches || lineOf(target, aims).isWhole) break;
      fixed = aims;
    }
  }
  return aims;
}

function crossingsIn({ targets }, parts) {
  const lines = targets.flatMap((target, i) =>
    target.form === "legs" ? [lineOf(target, parts[i]).corners.slice(-2)] : [],
  );
  return lines.flatMap((line, i) =>
    crossingsOf(line, [{ runs: lines.slice(0, i) }]).map(({ point }) => point),
  );
}

/** The points of one of a drawing's `parts` after a `stroke`, which for a tap is one point. */
export function drawnAfter(sketch, parts, index, stroke, zoom) {
  const [target, before] = [sketch.targets[index], parts[index]];
  if (target.form === "legs") return aimsAfter({ sketch, target, zoom }, before, stroke);
  const settled = (point) =>
    tidy(
      landmarkNear(point, crossingsIn(sketch, parts), REACH.corner / zoom) ??
        landmarkNear(point, sketch.landmarks, Math.min(REACH.landmark / zoom, target.within / 2)) ??
        point,
    );
  const last = settled(stroke.at(-1));
  if (target.form === "point") return [last];
  const isTap = distance(stroke[0], stroke.at(-1)) < REACH.landmark / zoom;
  if (!isTap) return [settled(stroke[0]), last];
  return before.length === 1 ? [before[0], last] : [last];
}
