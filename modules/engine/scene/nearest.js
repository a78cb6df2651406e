// Finds the first surface on a ray's path. A ray knows its medium, so it can meet only the faces by
// which it leaves that body, the faces by which it enters a smaller one, and sheets. Faces are thus
// one-sided, and a ray cannot meet again the face that it has just crossed.
import { BEGAN, GRAZING, JOINT_MM, TIE_MM } from "../constants.js";
import { isOpenAt } from "../geometry/slits.js";
import { startsOn } from "./joints.js";

const { sqrt } = Math;
const { EMITTED } = BEGAN;

const OUTWARD = 1;
const INWARD = -1;
const JUST_BEHIND_MM = -TIE_MM;

/** Whether a sheet is there for a ray that crosses it at height v, a distance t ahead. */
function isSheetInTheWay(surface, ray, t, v, mayBeAtStart) {
  const { part } = surface;
  if (part.isAperture && isOpenAt(part.props, v)) return false;
  if (mayBeAtStart && startsOn(ray, surface)) return part.order > ray.passed;
  return t > TIE_MM / 10;
}

function meetConic(surface, ray, way, hit) {
  const { ux, uy, curvature } = surface;
  const { dx, dy } = ray;
  // Solving from the ray's closest approach to the vertex keeps the digits of a distant start.
  const toX = surface.x - ray.x;
  const toY = surface.y - ray.y;
  const lead = toX * dx + toY * dy;
  const x = lead * dx - toX;
  const y = lead * dy - toY;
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
  if (!(t > hit.leastDistance && t < hit.greatestDistance)) return;
  const height = v + s * dv;
  if (height < surface.minV || height > surface.maxV) return;
  if (1 - squash * (u + s * du) < surface.leastNormalU) return;
  const isNearerRoot = way * (b + a * lead) > 0;
  if (!surface.isSheet || isSheetInTheWay(surface, ray, t, height, isNearerRoot)) {
    hit.propose(surface, t);
  }
}

function meetSurfaces(surfaces, ray, hit) {
  const { x, y, dx, dy } = ray;
  const ownOrder = ray.medium.order;
  const count = surfaces.length;
  for (let i = 0; i < count; i++) {
    const surface = surfaces[i];
    const { order, ux, uy } = surface;
    if (order > ownOrder) return;
    // Most surfaces lie wholly to one side of the ray.
    const du = dx * ux + dy * uy;
    const toMiddleX = surface.middleX - x;
    const toMiddleY = surface.middleY - y;
    const aside = toMiddleX * dy - toMiddleY * dx;
    const reach = du * surface.halfLength;
    if (aside * aside > reach * reach + surface.bulge) continue;
    const { isSheet } = surface;
    const isOutward = isSheet ? du > 0 : order === ownOrder;
    const cos = isOutward ? du : -du;
    if (cos < surface.leastCos) continue;

    if (surface.curvature !== 0) {
      // Most are ruled out by the slab that holds them, before any square root.
      const depth = toMiddleX * ux + toMiddleY * uy;
      const ahead = du < 0 ? -depth : depth;
      const { halfDepth } = surface;
      if (ahead < -halfDepth || ahead - halfDepth > hit.greatestDistance) continue;
      meetConic(surface, ray, isOutward ? OUTWARD : INWARD, hit);
      const mayCrossBack = isSheet && -cos >= surface.leastCos;
      if (mayCrossBack) meetConic(surface, ray, isOutward ? INWARD : OUTWARD, hit);
      continue;
    }

    const toX = surface.x - x;
    const toY = surface.y - y;
    const t = (toX * ux + toY * uy) / du;
    if (!(t > hit.leastDistance && t < hit.greatestDistance)) continue;
    const v = (t * dy - toY) * ux - (t * dx - toX) * uy;
    if (v < surface.minV || v > surface.maxV || surface === ray.surface) continue;
    if (!isSheet || isSheetInTheWay(surface, ray, t, v, t * cos < JOINT_MM))
      hit.propose(surface, t);
  }
}

/** Walks the cells that the ray passes through, until one holds the nearest hit. */
function walkGrid(grid, ray, hit) {
  grid.noteWalk();
  const { cutsX, cutsY, cells, columns } = grid;
  const { x, y, dx, dy } = ray;
  let surfaces = grid.surfacesAt(ray);
  let { column, row } = grid;
  // A cell's far cut is the one after it for a ray that climbs the axis, and its own otherwise.
  const farX = dx < 0 ? 0 : 1;
  const farY = dy < 0 ? 0 : 1;
  // Adding 0 makes a −0 positive, so a cut that the ray runs along is infinitely far ahead.
  let toSide = (cutsX[column + farX] - x) / (dx + 0);
  let toEnd = (cutsY[row + farY] - y) / (dy + 0);
  for (;;) {
    if (surfaces !== null) meetSurfaces(surfaces, ray, hit);
    if (toSide < toEnd) {
      if (toSide >= hit.distance) break;
      column += 2 * farX - 1;
      toSide = (cutsX[column + farX] - x) / dx;
    } else {
      if (!(toEnd < hit.distance)) break;
      row += 2 * farY - 1;
      toEnd = (cutsY[row + farY] - y) / dy;
    }
    surfaces = cells[row * columns + column];
  }
  grid.column = column;
  grid.row = row;
}

/** Sets `hit.surface` and `hit.distance`; the surface is null when the ray meets nothing. */
export function findNearest({ grid }, ray, hit) {
  hit.surface = null;
  hit.distance = Infinity;
  hit.greatestDistance = Infinity;
  hit.leastDistance = ray.began === EMITTED ? JOINT_MM : JUST_BEHIND_MM;
  const { medium } = ray;
  if (medium.isAlone) meetSurfaces(medium.surfaces, ray, hit);
  else if (grid.cells.length > 1) walkGrid(grid, ray, hit);
  else meetSurfaces(grid.surfaces, ray, hit);
}
