// Finds the first surface on a ray's path. A ray knows its medium, so it can meet only the faces by
// which it leaves that body, the faces by which it enters a smaller one, and sheets. Faces are thus
// one-sided, and a ray cannot meet again the face that it has just crossed.
import { BEGAN, JOINT_MM, TIE_MM } from "../constants.js";
import { isOpenAt } from "../geometry/slits.js";
import { startsOn } from "./joints.js";
import { AIR } from "./Scene.js";

const { sqrt } = Math;
const { EMITTED } = BEGAN;

const OUTWARD = 1;
const INWARD = -1;
const EITHER_WAY = 0;
// Cosines of incidence below which a ray runs along a surface instead of crossing it.
const ALONG_FACE = 1e-12;
const GRAZING = 1e-6;

/** Whether a sheet is there for a ray that crosses it at height v, a distance t ahead. */
function isSheetInTheWay(surface, ray, t, v, mayBeAtStart) {
  const { part } = surface;
  if (part.isAperture && isOpenAt(part.props, v)) return false;
  if (mayBeAtStart && startsOn(ray, surface)) return part.order > ray.passed;
  return t > TIE_MM / 10;
}

/** Of surfaces at the same distance the earliest wins, so that rounding decides nothing. */
function propose(surface, t, hit) {
  if (t < hit.distance - TIE_MM || surface.id < hit.surface.id) hit.surface = surface;
  if (t < hit.distance) hit.distance = t;
}

function meetLine(surface, ray, way, hit) {
  const { ux, uy } = surface;
  const { dx, dy } = ray;
  const du = dx * ux + dy * uy;
  if (way === EITHER_WAY ? du < GRAZING && du > -GRAZING : way * du < ALONG_FACE) return;
  const x = ray.x - surface.x;
  const y = ray.y - surface.y;
  const u = x * ux + y * uy;
  const t = -u / du;
  if (!(t > hit.leastDistance && t < hit.distance + TIE_MM)) return;
  const v = (y + t * dy) * ux - (x + t * dx) * uy;
  if (v < surface.minV || v > surface.maxV) return;
  if (way !== EITHER_WAY || isSheetInTheWay(surface, ray, t, v, u < JOINT_MM && u > -JOINT_MM)) {
    propose(surface, t, hit);
  }
}

function meetConic(surface, ray, way, hit) {
  const { ux, uy, curvature } = surface;
  const { dx, dy } = ray;
  // Solving from the ray's closest approach to the vertex keeps the digits of a distant start.
  const lead = (surface.x - ray.x) * dx + (surface.y - ray.y) * dy;
  const x = ray.x - surface.x + lead * dx;
  const y = ray.y - surface.y + lead * dy;
  const u = x * ux + y * uy;
  const v = y * ux - x * uy;
  const du = dx * ux + dy * uy;
  const dv = dy * ux - dx * uy;

  // a·s² − 2b·s + c = 0 has one root where the ray crosses outward, and one inward.
  const squash = curvature * (1 + surface.conic);
  const a = curvature * dv * dv + squash * du * du;
  const b = du - squash * u * du - curvature * v * dv;
  const c = curvature * v * v + squash * u * u - 2 * u;
  const discriminant = b * b - a * c;
  if (discriminant < GRAZING * GRAZING) return;
  const root = way * sqrt(discriminant);
  const s = way * b > 0 ? c / (b + root) : (b - root) / a;

  const t = lead + s;
  if (!(t > hit.leastDistance && t < hit.distance + TIE_MM)) return;
  const height = v + s * dv;
  if (height < surface.minV || height > surface.maxV) return;
  if (1 - squash * (u + s * du) < surface.leastNormalU) return;
  const isNearerRoot = way * (b + a * lead) > 0;
  if (surface.part.isBody || isSheetInTheWay(surface, ray, t, height, isNearerRoot)) {
    propose(surface, t, hit);
  }
}

function meetPart(part, ray, hit) {
  const { surfaces } = part;
  const way = part.isBody ? (part === ray.medium ? OUTWARD : INWARD) : EITHER_WAY;
  for (let i = 0; i < surfaces.length; i++) {
    const surface = surfaces[i];
    if (surface.isFlat) {
      if (surface !== ray.surface) meetLine(surface, ray, way, hit);
    } else if (way !== EITHER_WAY) {
      meetConic(surface, ray, way, hit);
    } else {
      meetConic(surface, ray, OUTWARD, hit);
      meetConic(surface, ray, INWARD, hit);
    }
  }
}

const boxesToVisit = [];

function meetTree(tree, ray, hit) {
  const { x, y, dx, dy } = ray;
  const { order } = ray.medium;
  const runX = dx < 0 ? -dx : dx;
  const runY = dy < 0 ? -dy : dy;
  let waiting = 0;
  let box = tree;
  for (;;) {
    const { halfWidth, halfHeight } = box;
    const toX = box.x - x;
    const toY = box.y - y;
    const aside = toY * dx - toX * dy;
    const breadth = halfWidth * runY + halfHeight * runX;
    if (aside <= breadth && aside >= -breadth) {
      const aheadX = dx < 0 ? -toX : toX;
      const aheadY = dy < 0 ? -toY : toY;
      const isBehind = aheadX < -halfWidth || aheadY < -halfHeight;
      const reach = hit.distance;
      if (!(isBehind || aheadX - halfWidth > reach * runX || aheadY - halfHeight > reach * runY)) {
        const { part } = box;
        if (part === null) {
          const lowIsNearer = (box.splitsX ? dx : dy) > 0;
          boxesToVisit[waiting++] = lowIsNearer ? box.high : box.low;
          box = lowIsNearer ? box.low : box.high;
          continue;
        }
        if (part.order < order) meetPart(part, ray, hit);
      }
    }
    if (waiting === 0) return;
    box = boxesToVisit[--waiting];
  }
}

/** Sets `hit.surface` and `hit.distance`; the surface is null when the ray meets nothing. */
export function findNearest(scene, ray, hit) {
  hit.surface = null;
  hit.distance = Infinity;
  hit.leastDistance = ray.began === EMITTED ? JOINT_MM : -TIE_MM;
  const { medium } = ray;
  if (medium !== AIR) {
    meetPart(medium, ray, hit);
    if (hit.surface === null) return;
    const neighbours = scene.neighboursOf(medium);
    if (neighbours.length === 0 || neighbours[0].order >= medium.order) return;
  }
  if (scene.tree !== null) meetTree(scene.tree, ray, hit);
}
