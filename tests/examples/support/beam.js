import assert from "node:assert/strict";

import { cosDeg, sinDeg, spreadOf, sumOf, turnDeg } from "../../../modules/basics/index.js";
import { polarizationOf } from "../../../modules/engine/index.js";

const mean = (values) => sumOf(values) / values.length;

export const tanDeg = (degrees) => sinDeg(degrees) / cosDeg(degrees);

const launchOf = (segment) => (segment.parent ? launchOf(segment.parent) : segment);

/** The point nearest to the lines of all the segments, ahead of them or behind. */
function crossingOf(segments) {
  const lines = segments.map(({ x1, y1, headingDeg }) => {
    const [a, b] = [-sinDeg(headingDeg), cosDeg(headingDeg)];
    return { a, b, c: a * x1 + b * y1 };
  });
  const dot = (p, q) => sumOf(lines.map((line) => line[p] * line[q]));
  const determinant = dot("a", "a") * dot("b", "b") - dot("a", "b") ** 2;
  return {
    x: (dot("a", "c") * dot("b", "b") - dot("b", "c") * dot("a", "b")) / determinant,
    y: (dot("b", "c") * dot("a", "a") - dot("a", "c") * dot("a", "b")) / determinant,
  };
}

/**
 * What can be measured of some segments taken together. `turnDeg` counts from the source, `widthMm`
 * is taken across their starts, and `spot` and `share` at their ends.
 */
export function beamOf(segments) {
  assert.ok(segments.length > 0, "No light goes there.");
  const first = segments[0].headingDeg;
  const turns = segments.map((segment) => turnDeg(first, segment.headingDeg));
  const headingDeg = first + mean(turns);
  const [xs, ys] = [segments.map(({ x2 }) => x2), segments.map(({ y2 }) => y2)];
  const share = sumOf(segments.map(({ endShare }) => endShare));
  const stokes = (name) => sumOf(segments.map((each) => each[name] * each.endShare)) / share;
  return {
    segments,
    headingDeg,
    turnDeg: mean(segments.map((each) => turnDeg(launchOf(each).headingDeg, each.headingDeg))),
    spreadDeg: spreadOf(turns),
    widthMm: spreadOf(
      segments.map(({ x1, y1 }) => y1 * cosDeg(headingDeg) - x1 * sinDeg(headingDeg)),
    ),
    focus: crossingOf(segments),
    spot: { x: mean(xs), y: mean(ys), sizeMm: Math.hypot(spreadOf(xs), spreadOf(ys)) },
    share,
    polarization: polarizationOf(stokes("s1"), stokes("s2"), stokes("s3")),
  };
}
