import { sumOf } from "../basics/index.js";
import { createTracer, isGrating, JOINT_MM } from "../engine/index.js";
import { hasOpticalAxis, ROLE } from "../kinds/index.js";
import { Budget } from "./Budget.js";
import { Way } from "./tubes/Way.js";

const MOST_OPENINGS = 400;
const FEWEST_SLICES = 8;
// A pattern can be enlarged, so the ends of a screen are found as closely as those of a slit so wide.
const SCREEN_DETAIL_MM = 0.25;

/**
 * The elements as light meets them, and all that one measurement shares.
 * @typedef {object} Layout
 * @property {object} tracer  the engine's
 * @property {{element: number, props: object, isScreen: boolean, isRead: boolean, plate: ?Plate}[]} surfaces
 * @property {{x: number, y: number, sizeMm: number}[]} corners  the points at which light changes
 *   its way, each with the size of what it bounds
 * @property {Way} root
 * @property {boolean} isFlat  whether it has no curved surface, so that only corners can part rays
 * @property {boolean} mayFocus  whether anything in it can bring rays together
 * @property {?string} powerOn  the id of a screen, if nothing is wanted but the power on it
 * @property {number} leastLanded  the part of all the light that is so far known to land on that one
 *
 * @typedef {object} Plate  A slit's. A grating has one opening, which holds all of its lines.
 * @property {Map<number, {from: number, to: number}>} openings
 * @property {Way} root  of the ways of the fans that leave it
 */

function plateOf(surface) {
  const { count, widthMm, pitchMm, lengthMm } = surface.props;
  const isRuled = isGrating(surface);
  const centreOf = (opening) => (opening - (count - 1) / 2) * pitchMm;
  const around = (centre, width) => ({
    from: Math.max(-lengthMm / 2, centre - width / 2),
    to: Math.min(lengthMm / 2, centre + width / 2),
  });
  const first = Math.max(0, Math.floor((-(lengthMm + widthMm) / 2 - centreOf(0)) / pitchMm) + 1);
  const onPlate = count - 2 * first;
  const openings = new Map();
  if (isRuled) openings.set(0, around(0, count * pitchMm));
  for (let i = first; !isRuled && i < first + Math.min(onPlate, MOST_OPENINGS); i++) {
    openings.set(i, around(centreOf(i), widthMm));
  }
  return {
    openings,
    isRuled,
    isFine: surface.role === ROLE.DIFFRACTOR,
    isCut: !isRuled && onPlate > MOST_OPENINGS,
    root: new Way(),
  };
}

function addCorners(corners, { role, ends }, { plate, isScreen }) {
  const [x, y] = ends[0];
  const alongX = ends[1][0] - x;
  const alongY = ends[1][1] - y;
  const lengthMm = Math.sqrt(alongX * alongX + alongY * alongY);
  const add = (v, sizeMm) => {
    const part = 0.5 + v / lengthMm;
    corners.push({ x: x + part * alongX, y: y + part * alongY, sizeMm });
  };
  // A body's faces join end to end, and a sheet reaches a little past its ends.
  if (role === ROLE.BODY) return add(lengthMm / 2, lengthMm);
  const sizeMm = isScreen ? Math.min(lengthMm, SCREEN_DETAIL_MM) : lengthMm;
  add(-lengthMm / 2 - JOINT_MM, sizeMm);
  add(lengthMm / 2 + JOINT_MM, sizeMm);
  plate?.openings.forEach(({ from, to }) => {
    add(from, to - from);
    add(to, to - from);
  });
}

/** Each slice of a wide light needs its own fans at each fine slit, so it starts with fewer slices. */
function withSlicesFor(surfaces, quality) {
  const slits = sumOf(surfaces, ({ plate }) =>
    plate?.isFine && !plate.isRuled ? plate.openings.size : 0,
  );
  const slices = Math.max(
    Math.min(FEWEST_SLICES, quality.slices),
    Math.round(quality.slices / (1 + slits / 2)),
  );
  return slices === quality.slices ? quality : { ...quality, slices };
}

/** @returns {Layout} */
export function layOut(given, quality, powerOn = null) {
  const tracer = createTracer(given, { hasRoutes: false });
  const { elements } = tracer;
  const surfaces = tracer.surfaces.map((surface) => {
    const { element, role, props } = surface;
    const hasOpenings = role === ROLE.APERTURE || role === ROLE.DIFFRACTOR;
    const hasOrders = isGrating(surface) || props.linesPerMm > 0;
    return {
      element,
      props,
      origin: elements[element],
      isScreen: (role === ROLE.SCREEN || role === ROLE.DETECTOR) && !surface.isRim,
      isRead: powerOn === null || elements[element].id === powerOn,
      bendsLight: hasOpticalAxis(elements[element]),
      hasOrders,
      partsColours: hasOrders || (role === ROLE.BODY && Boolean(props.material || props.glass?.B)),
      plate: hasOpenings ? plateOf(surface) : null,
    };
  });
  const corners = [];
  tracer.surfaces.forEach((surface, i) => addCorners(corners, surface, surfaces[i]));
  const isFlat = tracer.surfaces.every((surface) => surface.isFlat);
  return {
    elements,
    tracer,
    surfaces,
    corners,
    root: new Way(),
    isFlat,
    mayFocus: !isFlat || surfaces.some(({ bendsLight }) => bendsLight),
    powerOn,
    leastLanded: 0,
    quality: withSlicesFor(surfaces, quality),
    budget: new Budget(quality.work, surfaces.length),
  };
}
