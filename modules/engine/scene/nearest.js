// Finds the first surface on a ray's path. A ray knows its medium, so it can meet only the faces by
// which it leaves that body, the faces by which it enters a smaller one, and sheets. Faces are thus
// one-sided, and a ray cannot meet again the face that it has just crossed.
import { isOpenAt } from "../../kinds/index.js";
import { BEGAN, GRAZING, JOINT_MM, TIE_MM } from "../constants.js";
import { stripAt } from "./Grid.js";
import { startsOn } from "./joints.js";

const { sqrt } = Math;
const { EMITTED } = BEGAN;

const OUTWARD = 1;
const INWARD = -1;
const JUST_BEHIND_MM = -TIE_MM;
const GRAZING_SQUARED = GRAZING * GRAZING;

/** Whether a sheet is there for a ray that crosses it a distance t ahead. */
function isSheetInTheWay(surface, ray, hit, t, mayBeAtStart) {
  if (mayBeAtStart && startsOn(ray, surface, hit)) return surface.order > ray.passed;
  return t > TIE_MM / 10;
}

function meetConic(surface, ray, way, hit) {
  const { ux, uy, curvature, squash } = surface;
  const { dx, dy } = ray;
  // Solving from the ray's closest approach to the vertex keeps the digits of a distant start.
  const toX = surface.vertexX - ray.x;
  const toY = surface.vertexY - ray.y;
  const lead = toX * dx + toY * dy;
  const aside = toX * dy - toY * dx;
  const du = dx * ux + dy * uy;
  const dv = dy * ux - dx * uy;
  const u = -aside * dv;
  const v = aside * du;

  // a·s² − 2b·s + c = 0 has one root where the ray crosses outward, and one inward.
  const unround = squash - curvature;
  const a = curvature + unround * du * du;
  const b = du - unround * u * du;
  const c = curvature * aside * aside + (unround * u - 2) * u;
  const discriminant = b * b - a * c;
  if (discriminant < GRAZING_SQUARED) return;
  const root = way * sqrt(discriminant);
  const s = way * b > 0 ? c / (b + root) : (b - root) / a;

  const t = lead + s;
  if (!(t > hit.leastDistance && t < hit.greatestDistance)) return;
  const height = v + s * dv;
  if (height < surface.minV || height > surface.maxV) return;
  if (1 - squash * (u + s * du) < surface.leastNormalU) return;
  if (!surface.isSheet || isSheetInTheWay(surface, ray, hit, t, way * (b + a * lead) > 0)) {
    hit.propose(surface, t);
  }
}

function meetAsphere(surface, ray, way, hit) {
  const t = surface.asphere.crossing(surface, ray, way, hit);
  if (t < hit.greatestDistance) hit.propose(surface, t);
}

function meetSurfaces(surfaces, ray, ownOrder, hit) {
  const { x, y, dx, dy } = ray;
  const count = surfaces.length;
  for (let i = 0; i < count; i++) {
    const surface = surfaces[i];
    const { order } = surface;
    if (order > ownOrder) return;
    const { ux, uy } = surface;
    const du = dx * ux + dy * uy;
    if ((order === ownOrder ? du : -du) < surface.leastFacing) continue;
    // Most surfaces lie wholly to one side of the ray, behind it, or past a nearer hit.
    const toMiddleX = surface.middleX - x;
    const toMiddleY = surface.middleY - y;
    const aside = toMiddleX * dy - toMiddleY * dx;
    const reach = du * surface.halfLength;
    if (aside * aside > reach * reach + surface.bulge) continue;
    const depth = toMiddleX * ux + toMiddleY * uy;
    const ahead = du < 0 ? -depth : depth;
    const { halfDepth } = surface;
    if (ahead < -halfDepth || ahead - halfDepth > hit.greatestDistance) continue;

    if (surface.isFlat) {
      const t = depth / du;
      const edge = du * surface.maxV;
      if (!(t > hit.leastDistance && t < hit.greatestDistance)) continue;
      if (aside * aside > edge * edge || surface === ray.surface) continue;
      if (surface.isSheet) {
        if (du * du < GRAZING_SQUARED) continue;
        const { part } = surface;
        if (part.isAperture && hit.skipsOpenings && isOpenAt(part.props, aside / du)) continue;
        if (ahead < JOINT_MM && !isSheetInTheWay(surface, ray, hit, t, true)) continue;
      }
      hit.propose(surface, t);
    } else if (surface.isSheet) {
      if (du >= surface.leastCos) meetConic(surface, ray, OUTWARD, hit);
      if (-du >= surface.leastCos) meetConic(surface, ray, INWARD, hit);
    } else if (surface.asphere === null) {
      meetConic(surface, ray, order === ownOrder ? OUTWARD : INWARD, hit);
    } else {
      meetAsphere(surface, ray, order === ownOrder ? OUTWARD : INWARD, hit);
    }
  }
}

/** Walks the cells that the ray passes through, until one holds the nearest hit. */
function walkGrid(grid, ray, ownOrder, hit) {
  if (--grid.walksUntilFine === 0) grid.refine();
  const { cutsX, cutsY, cells, columns } = grid;
  const { x, y, dx, dy } = ray;
  const near = ray.surface ?? grid.surfaces[0];
  let column = stripAt(cutsX, x, near.column);
  let row = stripAt(cutsY, y, near.row);
  // A cell's far cut is the one after it for a ray that climbs the axis, and its own otherwise.
  const farX = dx < 0 ? 0 : 1;
  const farY = dy < 0 ? 0 : 1;
  // Adding 0 makes a −0 positive, so a cut that the ray runs along is infinitely far ahead.
  const perX = 1 / (dx + 0);
  const perY = 1 / (dy + 0);
  let toSide = (cutsX[column + farX] - x) * perX;
  let toEnd = (cutsY[row + farY] - y) * perY;
  let { distance } = hit;
  for (;;) {
    const surfaces = cells[row * columns + column];
    if (surfaces !== null) {
      meetSurfaces(surfaces, ray, ownOrder, hit);
      distance = hit.distance;
    }
    if (toSide < toEnd) {
      if (toSide >= distance) break;
      column += 2 * farX - 1;
      toSide = (cutsX[column + farX] - x) * perX;
    } else {
      if (!(toEnd < distance)) break;
      row += 2 * farY - 1;
      toEnd = (cutsY[row + farY] - y) * perY;
    }
  }
  const struck = hit.surface;
  if (struck === null) return;
  struck.column = column;
  struck.row = row;
}

function search(scene, ray, hit) {
  hit.surface = null;
  hit.leastDistance = ray.began === EMITTED ? JOINT_MM : JUST_BEHIND_MM;
  const { order, isAlone, surfaces } = ray.medium;
  if (isAlone) meetSurfaces(surfaces, ray, order, hit);
  else if (scene.grid === null) meetSurfaces(scene.surfaces, ray, order, hit);
  else walkGrid(scene.grid, ray, order, hit);
}

/** Sets `hit.surface` and `hit.distance`; the surface is null when the ray meets nothing. */
export function findNearest(scene, ray, hit) {
  hit.distance = Infinity;
  hit.greatestDistance = Infinity;
  search(scene, ray, hit);
}

/** Whether a ray meets nothing within a length. That is sooner told than what it meets beyond. */
export function isClearFor(scene, ray, hit, lengthMm) {
  hit.distance = lengthMm + JOINT_MM;
  hit.greatestDistance = lengthMm;
  search(scene, ray, hit);
  return hit.surface === null;
}
