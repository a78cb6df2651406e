// The light on the board itself, as tubes to paint.
import { between, sumOf } from "../../basics/index.js";
import { atEnd, atStart, tubePower } from "../tubes/samples.js";

const { floor, max, min } = Math;

const COLUMNS =
  "ax1 ay1 ax2 ay2 pathA bx1 by1 bx2 by2 pathB power endPower index wavelengthNm source began".split(
    " ",
  );
const MOST_CURVE_STEPS = 24;

/** In how many straight steps the tubes of a strip follow their curves. */
const stepsOf = ({ samples }) =>
  min(
    MOST_CURVE_STEPS,
    1 + samples.reduce((most, { leg }) => max(most, leg.segment.bends?.length ?? 0), 0),
  );

/** The point at a part of the way along a segment, which may be curved. */
function pointAlong({ x1, y1, x2, y2, bends }, part) {
  if (part === 0) return [x1, y1];
  if (part === 1) return [x2, y2];
  const place = part * (1 + (bends?.length ?? 0));
  const i = floor(place);
  return between(bends?.[i - 1] ?? [x1, y1], bends?.[i] ?? [x2, y2], place - i);
}

/** Writes one side of a tube into its columns: x1, y1, x2, y2 and the path at its start. */
function writeSide(columns, row, family, { t, leg: { segment } }, from, to) {
  [columns[0][row], columns[1][row]] = pointAlong(segment, from);
  [columns[2][row], columns[3][row]] = pointAlong(segment, to);
  columns[4][row] =
    family.pathAt(t) + segment.pathMm - (1 - from) * segment.index * segment.lengthMm;
}

function writeStrip(plane, strip, { weight, wavelengthNm, source, began }) {
  const { family, gain, samples } = strip;
  const sideA = [plane.ax1, plane.ay1, plane.ax2, plane.ay2, plane.pathA];
  const sideB = [plane.bx1, plane.by1, plane.bx2, plane.by2, plane.pathB];
  const steps = stepsOf(strip);
  for (let i = 1; i < samples.length; i++) {
    const [a, b] = [samples[i - 1], samples[i]];
    const power = tubePower(a, b, atStart);
    const kept = tubePower(a, b, atEnd) / power;
    for (let step = 0; step < steps && power > 0; step++) {
      const row = plane.count++;
      const [from, to] = [step / steps, (step + 1) / steps];
      writeSide(sideA, row, family, a, from, to);
      writeSide(sideB, row, family, b, from, to);
      plane.power[row] = weight * gain * power * kept ** from;
      plane.endPower[row] = weight * gain * power * kept ** to;
      plane.index[row] = (a.leg.segment.index + b.leg.segment.index) / 2;
      plane.wavelengthNm[row] = wavelengthNm;
      plane.source[row] = source;
      plane.began[row] = began;
    }
  }
}

/**
 * The tubes of some families, each `{strips, weight, wavelengthNm, source, began}`: their `count`,
 * and a Float32Array for each column.
 */
export function* planeOf(families, budget) {
  const rowsOf = (strip) => (strip.samples.length - 1) * stepsOf(strip);
  const mostRows = sumOf(families, ({ strips }) => sumOf(strips, rowsOf));
  const plane = { count: 0 };
  for (const name of COLUMNS) plane[name] = new Float32Array(mostRows);
  for (const family of families) {
    for (const strip of family.strips) {
      writeStrip(plane, strip, family);
      budget.spent += rowsOf(strip) / 2;
      if (budget.takesPause()) yield;
    }
  }
  for (const name of COLUMNS) plane[name] = plane[name].subarray(0, plane.count);
  return plane;
}
