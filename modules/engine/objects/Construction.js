import { JOINT_MM, TIE_MM } from "../constants.js";

function meetPlane(part, ray, hit) {
  const surface = part.surfaces.at(-1);
  const { ux, uy } = surface;
  const distance = ((part.x - ray.x) * ux + (part.y - ray.y) * uy) / (ray.dx * ux + ray.dy * uy);
  const tieMm = part.order < hit.surface?.order ? TIE_MM : -TIE_MM;
  const isFirst = distance < (hit.surface === null ? Infinity : hit.distance + tieMm);
  const point = { x: ray.x + distance * ray.dx, y: ray.y + distance * ray.dy };
  const isInHole = Math.abs(part.heightOf(point)) < part.props.holeMm / 2;
  if (!isFirst || distance < -JOINT_MM || isInHole) return;
  hit.distance = distance;
  hit.x = point.x;
  hit.y = point.y;
  hit.film = null;
  hit.isInSameJoint = distance < JOINT_MM && ray.parent >= 0;
  hit.moveTo(surface, ray);
}

/**
 * Takes one principal ray through the optics on the axis as on paper, where an ideal lens or mirror
 * reaches as far as the ray needs. No other light meets those planes beyond their rims.
 */
export class Construction {
  /** `parts` are the optics in the order in which the axis meets them. */
  constructor(parts) {
    this.ahead = [...parts];
  }

  /** Moves a hit back to the plane of the next optic, if the ray crosses that first. */
  steer(ray, hit) {
    const [part] = this.ahead;
    if (!part) return;
    if (part.mode === "ideal" && hit.surface?.part !== part) meetPlane(part, ray, hit);
    if (hit.surface?.part === part) this.ahead.shift();
  }
}
