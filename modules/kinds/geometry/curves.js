// A curve is a straight line, or a piece of the conic u = vertexU + sag(v), in its element's frame.

const LARGEST_TURN_PER_STEP = Math.PI / 60;
const FEWEST_STEPS = 8;

export const curvatureOf = (radiusMm) => (radiusMm ? 1 / radiusMm : 0);

/** How far along u a conic stands from its vertex at height v. This form holds as it goes flat. */
export function sag(curvature, conic, v) {
  const bend = curvature * v;
  return (bend * v) / (1 + Math.sqrt(Math.max(0, 1 - (1 + conic) * bend * bend)));
}

export const line = (role, from, to) => ({ role, from, to, curvature: 0, conic: 0, vertexU: 0 });

export const arc = (role, vertexU, curvature, conic, fromV, toV) => ({
  role,
  from: [vertexU + sag(curvature, conic, fromV), fromV],
  to: [vertexU + sag(curvature, conic, toV), toV],
  curvature,
  conic,
  vertexU,
});

/** The angle from u to the conic's normal at height v. */
function normalAngleAt({ curvature, conic }, v) {
  const bend = curvature * v;
  return Math.atan2(bend, Math.sqrt(Math.max(0, 1 - (1 + conic) * bend * bend)));
}

/** Points along a curve, ends included, spaced so that it turns equally between them. */
export function sampleCurve(curve) {
  const { from, to, curvature, conic, vertexU } = curve;
  if (curvature === 0) return [from, to];
  const start = normalAngleAt(curve, from[1]);
  const turn = normalAngleAt(curve, to[1]) - start;
  const steps = 2 * Math.ceil(Math.max(FEWEST_STEPS, Math.abs(turn) / LARGEST_TURN_PER_STEP) / 2);
  const points = [from];
  for (let step = 1; step < steps; step++) {
    const sine = Math.sin(start + (turn * step) / steps);
    const v = sine / (curvature * Math.sqrt(1 + conic * sine * sine));
    points.push([vertexU + sag(curvature, conic, v), v]);
  }
  points.push(to);
  return points;
}

/** The area inside a closed run of lines and circular arcs; negative when it runs clockwise. */
export function enclosedArea(curves) {
  let area = 0;
  for (let i = 0; i < curves.length; i++) {
    const { from, to, curvature } = curves[i];
    area += (from[0] * to[1] - to[0] * from[1]) / 2;
    if (curvature !== 0) area -= circularSegmentArea(curvature, to[1] - from[1]);
  }
  return area;
}

function circularSegmentArea(curvature, chord) {
  const angle = 2 * Math.asin(Math.max(-1, Math.min(1, (curvature * chord) / 2)));
  // θ − sin θ loses every digit on a nearly flat arc, where the parabola's area is as good.
  if (Math.abs(angle) < 1e-3) return (curvature * chord ** 3) / 12;
  return (angle - Math.sin(angle)) / (2 * curvature * curvature);
}

/** Those of the curves that reach between two heights. */
export const curvesBetween = (curves, low, high) =>
  curves.filter(
    ({ from, to }) => (from[1] >= low || to[1] >= low) && (from[1] <= high || to[1] <= high),
  );

/**
 * Whether a closed run of curves surrounds a point: a line from it along +u crosses an odd number.
 * Curves that do not reach its height may be left out.
 */
export function encloses(curves, u, v) {
  let inside = false;
  for (let i = 0; i < curves.length; i++) {
    const curve = curves[i];
    const { from, to } = curve;
    if (from[1] > v === to[1] > v) continue;
    const crossing =
      curve.curvature === 0
        ? from[0] + ((to[0] - from[0]) * (v - from[1])) / (to[1] - from[1])
        : curve.vertexU + sag(curve.curvature, curve.conic, v);
    if (crossing > u) inside = !inside;
  }
  return inside;
}
