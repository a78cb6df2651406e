// The curves that a scene gives by formulas or control points, as runs of edges.
import { between, clamp, distance, roundToDecimals, toWorld } from "../../basics/index.js";
import { sag } from "../../kinds/index.js";
import { fitEdges, MOST_EDGES, straightEdge } from "./edges.js";
import { functionOf } from "./formulas.js";
import { boardPoint, frameAlong, listAt, numberAt, pointsAt, unusable } from "./values.js";

const SAMPLES = { perMm: 10, least: 400, most: 3000, ofBezier: 120 };
const CONIC_WITHIN = 1e-7;
const USUAL_STEP = { ofGraph: 0.1, ofParameter: 0.01 };

const FULL_CIRCLE = { eqnX: "50\\cos(t)", eqnY: "50\\sin(t)", tMin: 0, tMax: 2 * Math.PI };

export const HALF_ELLIPSE = "0.5\\sqrt{1-x^2}";

/** `count` + 1 points of a curve. `reading` holds the allowance of work for the whole scene. */
function sampled(count, pointAt, reading) {
  reading.spend(count);
  const points = Array.from({ length: count + 1 }, (_, i) => pointAt(i / count));
  const finite = points.filter(([x, y]) => Number.isFinite(x + y));
  if (finite.length < 2) throw unusable("noCurve");
  return finite;
}

/**
 * The straight sides of a "polygonal" curve, whose corners are a `step` of its parameter apart after
 * the `firstStep`. Null if it is smooth, or has to be, as it has more sides than `most`.
 */
function sidesOf(object, pointAt, { from, to, step, firstStep = step, most }, reading) {
  if (object.curveType !== "polygonal") return null;
  const count = 1 + Math.ceil((to - from - firstStep) / step);
  if (!(count >= 1 && count <= most)) {
    reading.note("smoothed", { type: reading.type });
    return null;
  }
  const cornerAt = (i) => pointAt(clamp(from + firstStep + (i - 1) * step, from, to));
  const corners = sampled(count, (part) => cornerAt(part * count), reading);
  return corners
    .filter((corner, i) => i === 0 || distance(corner, corners[i - 1]) > 1e-6)
    .flatMap((corner, i, kept) => (i === 0 ? [] : straightEdge(kept[i - 1], corner)));
}

/** The graph of a formula over the line from p1 to p2, along which x runs from −1 to 1. */
export function graphOf(object, formula) {
  const frame = frameAlong(...pointsAt(object, "p1", "p2"));
  return { frame, halfMm: frame.lengthMm / 2, heightAt: functionOf(formula, ["x"]) };
}

const onGraph = ({ frame, halfMm, heightAt }, x) =>
  toWorld(frame, [x * halfMm, heightAt(x) * halfMm]);

export function graphPoints(graph, reading, [from, to] = [-1, 1]) {
  const wanted = Math.ceil(SAMPLES.perMm * graph.halfMm * (to - from));
  const count = clamp(wanted, SAMPLES.least, SAMPLES.most);
  return sampled(count + (count % 2), (part) => onGraph(graph, from + part * (to - from)), reading);
}

/** The sides of a polygonal graph, from p1 if `way` is 1 and from p2 if it is −1, or null. */
export function graphSides(object, graph, reading, way = 1) {
  const stepMm = numberAt(object, "curveStepSize", USUAL_STEP.ofGraph) * reading.lengthScale;
  const step = stepMm / graph.halfMm;
  const steps = { from: -1, to: 1, step, firstStep: step / 2, most: (MOST_EDGES >> 1) - 1 };
  return sidesOf(object, (x) => onGraph(graph, way * x), steps, reading);
}

/** `{depthMm, radiusMm, conic}` if a graph is a conic about its middle, along the line's left normal. */
export function conicOf({ halfMm, heightAt }) {
  const rise = (x) => heightAt(x) - heightAt(0);
  // A conic is x² = 2·R·s − (1 + k)·s², which two points decide.
  const [near, far] = [0.5, 0.9].map((x) => ({ s: rise(x), ratio: (x * x) / rise(x) }));
  const squash = (near.ratio - far.ratio) / (far.s - near.s);
  const radius = (near.ratio + squash * near.s) / 2;
  const [curvature, conic] = far.s === 0 ? [0, 0] : [1 / radius, squash - 1];
  const fits = (x) => Math.abs(rise(x) - sag(curvature, conic, x)) < CONIC_WITHIN;
  // The places are uneven, so that no ripple can hide between them.
  const places = Array.from({ length: 60 }, (_, i) => Math.sin(i * i));
  if (![-1, 1, ...places].every(fits)) return null;
  const tidy = (value) => roundToDecimals(value, 7);
  return {
    depthMm: heightAt(0) * halfMm,
    radiusMm: curvature ? tidy(halfMm / curvature) : null,
    conic: tidy(conic),
  };
}

/** A run of edges for each piece of a parametric curve. */
export function parametricRuns(object, reading) {
  const [x, y] = object.origin ? boardPoint(object.origin) : [0, 0];
  const pieces = object.pieces ? listAt(object, "pieces") : [FULL_CIRCLE];
  const most = Math.floor(MOST_EDGES / pieces.length) - 1;
  return pieces.map((piece) => {
    const [from, to] = ["tMin", "tMax"].map((name) => numberAt(piece, name));
    const [across, down] = [piece.eqnX, piece.eqnY].map((formula) => functionOf(formula, ["t"]));
    const pointAt = (t) => [x + across(t), y - down(t)];
    const step = numberAt(piece, "tStep", USUAL_STEP.ofParameter);
    const sides = sidesOf(object, pointAt, { from, to, step, most }, reading);
    if (sides) return sides;
    const points = sampled(SAMPLES.least, (part) => pointAt(from + part * (to - from)), reading);
    return fitEdges(points, most);
  });
}

function onBezier(points, part) {
  if (points.length === 1) return points[0];
  return onBezier(
    points.slice(1).map((point, i) => between(points[i], point, part)),
    part,
  );
}

/** The edges along a chain of cubic Bézier curves. */
export function bezierEdges(object, reading) {
  const nodes = listAt(object, "points");
  const count = object.isClosed === false ? nodes.length - 1 : nodes.length;
  const points = nodes.slice(0, count).flatMap((node, i) => {
    const controls = [
      ...pointsAt(node, "a1", "c1", "c2"),
      ...pointsAt(nodes[(i + 1) % nodes.length], "a1"),
    ];
    return sampled(SAMPLES.ofBezier, (part) => onBezier(controls, part), reading);
  });
  if (!points.some((point) => distance(point, points[0]) > 0)) throw unusable("noCurve");
  return fitEdges(points);
}
