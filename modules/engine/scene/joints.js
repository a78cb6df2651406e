// What else is at the point where a ray lands: sheets and faces that lie along the surface and make
// one joint with it, bodies that surround the point, and surfaces that cross it in a corner.
import { isOpenAt } from "../../kinds/index.js";
import { JOINT_MM, TIE_MM } from "../constants.js";

// Sines of the angle within which two surfaces lie along each other. A body's own faces must be
// truly parallel, or the tip of a thin wedge would count as a joint.
const ALONG_ANOTHER = 0.05;
const ALONG_ITSELF = 1e-6;

function areAlong(a, b, sine) {
  const cross = a.nx * b.ny - a.ny * b.nx;
  return cross < sine && cross > -sine;
}

/** Whether a sheet is in the joint from which a ray sets out. */
export function startsOn(ray, sheet, { foot, startFoot }) {
  if (ray.surface === sheet) return true;
  return (
    ray.surface !== null &&
    sheet.isAt(ray, foot) &&
    ray.surface.isAt(ray, startFoot) &&
    areAlong(foot, startFoot, ALONG_ANOTHER)
  );
}

function joinSheet(sheet, ray, hit) {
  const { order, isAperture, mode, props } = sheet.part;
  const { foot } = hit;
  if (isAperture && hit.skipsOpenings && isOpenAt(props, foot.v)) return;
  if (mode === "film") hit.film = props;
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

function joinFace(face, ray, hit) {
  const body = face.part;
  const { foot, bodiesLeft } = hit;
  if (foot.v * foot.v > face.cornerVSquared) hit.isCorner = true;
  if (hit.surface.isSheet) return;
  const isEntered = foot.nx * hit.nx + foot.ny * hit.ny < 0;
  if (isEntered && body.order < hit.beyond.order) hit.beyond = body;
  if (!isEntered) bodiesLeft.push(body);
  if (body !== hit.beyond && body !== ray.medium) return;
  if (body.coated) hit.isCoated = true;
  if (face.isRim) hit.moveTo(face, ray);
}

/** A ray that leaves a body is in the smallest other one around the point. */
function enterSurroundings({ largerNeighbours }, hit) {
  for (let i = 0; i < largerNeighbours.length; i++) {
    const body = largerNeighbours[i];
    if (body.order >= hit.beyond.order) return;
    if (body.box.holds(hit) && body.contains(hit) && !hit.bodiesLeft.includes(body))
      hit.beyond = body;
  }
}

/** Lets the surfaces around a hit decide which of them acts first, and which medium lies beyond. */
export function joinNeighbours(scene, ray, hit) {
  const struck = hit.surface;
  const surfaces = scene.surfacesAt(hit);
  const { x, y, foot, bodiesLeft } = hit;
  if (bodiesLeft.length > 0) bodiesLeft.length = 0;
  const ownOrder = ray.medium.order;
  for (let i = 0; i < surfaces.length; i++) {
    const surface = surfaces[i];
    const { order, halfDepth } = surface;
    if (order > ownOrder && order > hit.beyond.order) break;
    const depth = (x - surface.middleX) * surface.ux + (y - surface.middleY) * surface.uy;
    if (depth * depth > halfDepth * halfDepth) continue;
    if (surface === struck || !surface.isAt(hit, foot)) continue;
    if (!areAlong(foot, hit, surface.part === struck.part ? ALONG_ITSELF : ALONG_ANOTHER)) {
      if (foot.distance < TIE_MM) hit.isCorner = true;
    } else if (surface.isSheet) joinSheet(surface, ray, hit);
    else joinFace(surface, ray, hit);
  }
  if (struck.part === ray.medium) enterSurroundings(ray.medium, hit);
}
