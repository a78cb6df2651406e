import { depthAt, normalAngleAt } from "../../kinds/index.js";

const { abs, max, min, round, sqrt, tan } = Math;

/**
 * A plane, or a conic turned about its u axis. Every one stands square to the board, whose z is 0.
 * @property {?string} elementId  with `faceNumber`, which of a body's faces it is
 * @property {number} x  with `y`, its vertex; (cos, sin) is its u
 * @property {?object} asphere  its curve, if that has asphere terms
 * @property {number} way  1 if the light meets it along its normal, and −1 if against
 * @property {number} outerMm  its half width, with a hole of `innerMm`
 * @property {number} zScale  its width over its height: 1 for a disc, and 0 for an endless strip
 * @property {?object} bars  the props of a mask with several openings
 * @property {boolean} blocks  light must go round it, and not through
 * @property {number} focalMm  of an ideal lens or mirror, or 0
 * @property {number} kickPerNm  what a grating adds along v to the wave vector
 * @property {boolean} isBare  a face that reflects by Fresnel's equations
 * @property {?object} outside  the medium beyond a face that reflects
 */
class Surface {
  elementId = null;
  faceNumber = -1;
  x = NaN;
  y = NaN;
  cos = NaN;
  sin = NaN;
  curvature = 0;
  conic = 0;
  asphere = null;
  isBall = false;
  way = 1;
  outerMm = Infinity;
  innerMm = 0;
  zScale = 0;
  isSquare = false;
  bars = null;
  blocks = false;
  reflects = false;
  focalMm = 0;
  kickPerNm = 0;
  isBare = false;
  outside = null;
}

/** All are of one class, since the tracing is compiled anew for each kind of object that it meets. */
export const createSurface = (...parts) => Object.assign(new Surface(), ...parts);

/** Whether its edge closes round the light, so that it may be the stop. */
export const isBounded = ({ blocks, outerMm, zScale }) =>
  !blocks && zScale > 0 && outerMm < Infinity;

function clearOfBars({ count, widthMm, pitchMm }, v) {
  const fromFirst = v + ((count - 1) * pitchMm) / 2;
  return widthMm / 2 - abs(fromFirst - pitchMm * round(fromFirst / pitchMm));
}

/** By how much a point is clear of a surface's edge. It is negative where light is lost. */
export function clearanceAt(surface, v, z) {
  const { outerMm, innerMm, bars } = surface;
  const across = z * surface.zScale;
  const radius = surface.isSquare ? max(abs(v), abs(across)) : sqrt(v * v + across * across);
  let within = innerMm > 0 ? min(outerMm - radius, radius - innerMm) : outerMm - radius;
  if (bars !== null) within = min(within, clearOfBars(bars, v));
  return surface.blocks ? -within : within;
}

const ON_ASPHERE_MM = 1e-11;
const MOST_STEPS = 30;

/** Newton's method. Past its rim, where high powers run wild, the face goes on as a cone. */
function meetAsphere(ray, { asphere, outerMm }, u, v, du, dv, firstT) {
  let t = firstT;
  for (let step = 0; step < MOST_STEPS; step++) {
    const hitV = v + t * dv;
    const hitZ = ray.z + t * ray.dz;
    const radius = sqrt(hitV * hitV + hitZ * hitZ);
    const onFace = min(radius, outerMm);
    const slope = tan(normalAngleAt(asphere, onFace));
    const lean = radius > 0 ? -slope / radius : 0;
    const gap = u + t * du - depthAt(asphere, onFace) - slope * (radius - onFace);
    if (abs(gap) < ON_ASPHERE_MM) {
      ray.setNormal(1, lean * hitV, lean * hitZ);
      return t;
    }
    t -= gap / (du + lean * (hitV * dv + hitZ * ray.dz));
  }
  return NaN;
}

/**
 * How far a ray goes to meet a surface, edges apart, or NaN if it never does. Its place and direction
 * are given in the surface's frame, and the unit normal there is left in the ray.
 */
export function meetSurface(ray, surface, u, v, du, dv) {
  const { curvature, conic, way } = surface;
  if (curvature === 0 && surface.asphere === null) {
    ray.nu = 1;
    ray.nv = 0;
    ray.nz = 0;
    return way * du > 0 ? -u / du : NaN;
  }
  // A curved strip is a cylinder.
  const z = ray.z * surface.zScale;
  const dz = ray.dz * surface.zScale;
  const a = curvature * ((1 + conic) * du * du + dv * dv + dz * dz);
  const b = du - curvature * (v * dv + z * dz + (1 + conic) * u * du);
  const c = curvature * (v * v + z * z + (1 + conic) * u * u) - 2 * u;
  const root = way * sqrt(b * b - a * c);
  const t = way * b > 0 ? c / (b + root) : (b - root) / a;
  if (surface.asphere !== null) return meetAsphere(ray, surface, u, v, du, dv, t || -u / du);
  const normalU = 1 - curvature * (1 + conic) * (u + t * du);
  ray.setNormal(normalU, -curvature * (v + t * dv), -curvature * (z + t * dz));
  return normalU >= 0 || surface.isBall ? t : NaN;
}
