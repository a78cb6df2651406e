// A ray that meets a prescription's surfaces in their order, whatever their widths and whatever
// stands between them. That is how a lens is sized and its light aimed before it exists as elements.
import {
  cosDeg,
  directionOf,
  dot,
  plus,
  sinDeg,
  times,
  toLocal,
  toWorld,
} from "../basics/index.js";
import { idealLensSideways, orderSpacing } from "../engine/index.js";
import { depthAt, normalAngleAt } from "../kinds/index.js";
import { curveOf, indexOf, SURFACE } from "./surfaces.js";

const MOST_REFINEMENTS = 30;
const ON_SURFACE_MM = 1e-9;

/** How far a ray in a curve's own frame goes to meet it, or NaN. */
function distanceTo(curve, [u, v], [du, dv], way) {
  const { curvature, conic, asphere } = curve;
  if (curvature === 0 && asphere === null) return -u / du;
  const squash = curvature * (1 + conic);
  const a = squash * du * du + curvature * dv * dv;
  const b = du - squash * u * du - curvature * v * dv;
  const c = squash * u * u + curvature * v * v - 2 * u;
  let t = c / (b + way * Math.sqrt(b * b - a * c));
  if (asphere === null) return squash * (u + t * du) <= 1 ? t : NaN;
  if (Number.isNaN(t)) t = -u / du;
  for (let i = 0; i < MOST_REFINEMENTS; i++) {
    const gap = u + t * du - depthAt(curve, v + t * dv);
    if (Math.abs(gap) < ON_SURFACE_MM) return t;
    t -= gap / (du - dv * Math.tan(normalAngleAt(curve, v + t * dv)));
  }
  return NaN;
}

function turned({ surface, curve, n1, n2, kick }, v, direction) {
  if (surface.role === SURFACE.IDEAL) {
    const [du, dv] = direction;
    const sideways = idealLensSideways(dv, Math.abs(du), v, surface.focalMm);
    return times([du, sideways], 1 / Math.hypot(du, sideways));
  }
  const lean = normalAngleAt(curve, v);
  const normal = [Math.cos(lean), -Math.sin(lean)];
  const tangent = [-normal[1], normal[0]];
  const sine = (n1 * dot(direction, tangent) + kick) / n2;
  const side = Math.sign(dot(direction, normal)) * (surface.role === SURFACE.MIRROR ? -1 : 1);
  return plus(times(tangent, sine), times(normal, side * Math.sqrt(1 - sine * sine)));
}

/**
 * `follow({point, angleDeg}, count)` gives the `point` on the board and the height `v` at which a ray
 * meets each of the first `count` surfaces, and its `heading` as it comes.
 * The list ends early where it misses one or cannot leave it.
 */
export function createSequence(placed, nm) {
  const stages = placed.map((surface) => ({
    surface,
    curve: curveOf(surface),
    cos: cosDeg(surface.angleDeg),
    sin: sinDeg(surface.angleDeg),
    n1: indexOf(surface.before, nm),
    n2: indexOf(surface.substance, nm),
    kick: surface.order * orderSpacing(nm, 1 / surface.linesPerMm),
  }));
  return function follow(start, count = stages.length) {
    const hits = [];
    let { point } = start;
    let [dx, dy] = directionOf(start.angleDeg);
    while (hits.length < count) {
      const stage = stages[hits.length];
      const { surface, cos, sin } = stage;
      const [from, along] = [toLocal(surface, point), [dx * cos + dy * sin, dy * cos - dx * sin]];
      const at = plus(from, times(along, distanceTo(stage.curve, from, along, surface.way)));
      const [du, dv] = turned(stage, at[1], along);
      if (!Number.isFinite(at[1] + du)) break;
      const heading = [dx, dy];
      [point, dx, dy] = [toWorld(surface, at), du * cos - dv * sin, du * sin + dv * cos];
      hits.push({ point, v: at[1], heading });
    }
    return hits;
  };
}
