// What else is at the point where a ray lands: sheets and faces that lie along the surface and make
// one joint with it, bodies that surround the point, and surfaces that cross it in a corner.
import { JOINT_MM, TIE_MM } from "../constants.js";
import { Foot } from "./Surface.js";

// Sines of the angle within which two surfaces lie along each other. A body's own faces must be
// truly parallel, or the tip of a thin wedge would count as a joint.
const ALONG_ANOTHER = 0.05;
const ALONG_ITSELF = 1e-6;

const foot = new Foot();
const startFoot = new Foot();

function areAlong(a, b, sine) {
  const cross = a.nx * b.ny - a.ny * b.nx;
  return cross < sine && cross > -sine;
}

/** Whether a sheet is in the joint from which a ray sets out. */
export function startsOn(ray, sheet) {
  if (ray.surface === sheet) return true;
  return (
    ray.surface !== null &&
    sheet.isAt(ray, foot) &&
    ray.surface.isAt(ray, startFoot) &&
    areAlong(foot, startFoot, ALONG_ANOTHER)
  );
}

/** The surface of `part` that lies along the hit, with `foot` on it, or null. Notes any corner. */
function surfaceAlong(part, hit, struck) {
  const { surfaces } = part;
  const sine = part === struck.part ? ALONG_ITSELF : ALONG_ANOTHER;
  for (let i = 0; i < surfaces.length; i++) {
    const surface = surfaces[i];
    if (surface === struck || !surface.isAt(hit, foot)) continue;
    if (areAlong(foot, hit, sine)) {
      if (part.hasCorners && surface.isNearEnd(foot.v, 2 * TIE_MM)) hit.isCorner = true;
      return surface;
    }
    if (foot.distance < TIE_MM) hit.isCorner = true;
  }
  return null;
}

function joinSheet(sheet, ray, hit) {
  const { order } = sheet.part;
  if (hit.isInSameJoint && order <= ray.passed) return;
  const acting = hit.surface;
  // Where two sheets are laid end to end, the ray belongs to one of them only.
  const areEndToEnd =
    !acting.part.isBody &&
    sheet.isNearEnd(foot.v, 2 * JOINT_MM) &&
    acting.isNearEnd(hit.v, 2 * JOINT_MM);
  if (areEndToEnd) hit.isCorner = true;
  if (order < acting.part.order) hit.moveTo(sheet, ray);
}

function joinBody(body, face, ray, hit) {
  const isEntered = face !== null && foot.nx * hit.nx + foot.ny * hit.ny < 0;
  const isBeyond =
    body.order < hit.beyond.order &&
    (face === null ? body.order > ray.medium.order && body.contains(hit) : isEntered);
  if (isBeyond) hit.beyond = body;
  if (face === null || !(isBeyond || body === ray.medium)) return;
  if (body.coated) hit.isCoated = true;
  if (face.isRim) hit.moveTo(face, ray);
}

/** Lets the parts around a hit decide which surface acts first, and which medium lies beyond. */
export function joinNeighbours(neighbours, ray, hit) {
  const struck = hit.surface;
  for (let i = 0; i < neighbours.length; i++) {
    const part = neighbours[i];
    if (part.order > hit.beyond.order && part.order > ray.medium.order) continue;
    if (!part.box.holds(hit)) continue;
    const surface = surfaceAlong(part, hit, struck);
    if (!part.isBody) {
      if (surface !== null) joinSheet(surface, ray, hit);
    } else if (hit.surface.part.isBody) {
      joinBody(part, surface, ray, hit);
    }
  }
}
