// Checks a trace against the elements' outlines alone, with none of the tracer's own reasoning.
import { toLocal } from "../../modules/basics/index.js";
import { ENDED } from "../../modules/engine/index.js";
import { sag, shapeOf, withDefaults } from "../../modules/kinds/index.js";

const MARGIN_MM = 0.002;
const SHORTEST_MM = 0.5;
const STEPS = 24;
const AROUND = [0.3, 1.87, 3.44, 5.01].map((a) => [
  MARGIN_MM * Math.cos(a),
  MARGIN_MM * Math.sin(a),
]);

const spans = ({ from, to }, v) => from[1] > v !== to[1] > v;

function depthAt({ from, to, curvature, conic, asphere, vertexU }, v) {
  const added = (asphere ?? []).reduce((sum, term, i) => sum + term * v ** (2 * i + 2), 0);
  if (curvature !== 0 || asphere) return vertexU + sag(curvature, conic, v) + added;
  return from[0] + ((to[0] - from[0]) * (v - from[1])) / (to[1] - from[1]);
}

function areaOf(curves) {
  const slices = 400;
  let area = 0;
  for (const curve of curves) {
    const step = (curve.to[1] - curve.from[1]) / slices;
    for (let i = 0.5; i < slices && step !== 0; i++) {
      area += depthAt(curve, curve.from[1] + i * step) * step;
    }
  }
  return area;
}

function isInside({ element, curves }, point) {
  const [u, v] = toLocal(element, point);
  return curves.filter((curve) => spans(curve, v) && depthAt(curve, v) > u).length % 2 === 1;
}

/** Whether the step between two points goes clean through one of a sheet's curves. */
function crosses({ element, curves }, a, b) {
  const ends = [toLocal(element, a), toLocal(element, b)];
  return curves.some((curve) => {
    const isOver = ([, v]) => spans(curve, v - MARGIN_MM) && spans(curve, v + MARGIN_MM);
    if (!ends.every(isOver)) return false;
    const sides = ends.map(([u, v]) => u - depthAt(curve, v));
    return Math.min(...sides) < -MARGIN_MM && Math.max(...sides) > MARGIN_MM;
  });
}

/** Words for the first segment that runs in the wrong medium or through a sheet, or null. */
export function findLeak(rays) {
  const shapes = rays.elements
    .map(withDefaults)
    .map((element, index) => ({ element, index, ...shapeOf(element) }));
  const sheets = shapes.filter(({ element, isBody }) => !isBody && element.kind !== "source");
  const bodies = shapes.filter(({ isBody }) => isBody);
  const areas = new Map(bodies.map(({ index, curves }) => [index, areaOf(curves)]));

  function owns(medium, point) {
    const around = bodies.filter((body) => isInside(body, point)).map(({ index }) => index);
    if (medium === -1) return around.length === 0;
    const isNoSmaller = (index) => areas.get(index) > areas.get(medium) * 0.999;
    return around.includes(medium) && around.every(isNoSmaller);
  }

  for (let i = 0; i < rays.count; i++) {
    if (Math.hypot(rays.x2[i] - rays.x1[i], rays.y2[i] - rays.y1[i]) < SHORTEST_MM) continue;
    const reach = rays.ended[i] === ENDED.ESCAPED ? 0.15 : 1;
    const points = Array.from({ length: STEPS + 1 }, (_, step) => [
      rays.x1[i] + ((rays.x2[i] - rays.x1[i]) * reach * step) / STEPS,
      rays.y1[i] + ((rays.y2[i] - rays.y1[i]) * reach * step) / STEPS,
    ]);
    const isAstray = ([x, y]) => !AROUND.some(([dx, dy]) => owns(rays.medium[i], [x + dx, y + dy]));
    if (points.slice(1, -1).some(isAstray)) return `segment ${i} runs in the wrong medium`;
    const isPierced = (sheet) => points.slice(1).some((b, step) => crosses(sheet, points[step], b));
    const pierced = sheets.find(isPierced);
    if (pierced) return `segment ${i} passes through ${pierced.element.id}`;
  }
  return null;
}
