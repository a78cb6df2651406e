// A place in the light is named by a source's `ray` and `colour`, and by which of its meetings with
// an element comes just before. That holds when other elements are put in its way.
import {
  between,
  distance,
  nearest,
  plus,
  times,
  turnDeg,
  withValueAt,
} from "../../basics/index.js";
import {
  BEGAN,
  describeFace,
  ENDED,
  endOf,
  endsOf,
  lightOf,
  startOf,
  startsGlow,
  traceRays,
  WAVE,
} from "../../engine/index.js";
import { hasPrincipalRays, isSource } from "../../kinds/index.js";
import { traceAlone, traceOneRay } from "../oneRay.js";
import { branchesOf, headingOf, pathTo } from "../paths.js";

const PRINCIPAL_RAYS_BUDGET = 600;

/**
 * A trace that has one `ray` of a source in it, as the segment `first`. The board's own would not do,
 * as it may be a draft that leaves rays out.
 */
function traceOf(source, { ray = 0, colour = 0 }, elements) {
  const nm = source.enabled && isSource(source) && source.props.wavelengthsNm[colour];
  if (!nm) return {};
  const alone = withValueAt(source, ["props", "wavelengthsNm"], [nm]);
  if (hasPrincipalRays(source)) {
    const rays = traceAlone(alone, elements, PRINCIPAL_RAYS_BUDGET);
    return { rays, first: branchesOf(rays, -1)[ray] };
  }
  const launched = traceRays([lightOf(alone, elements)]);
  if (!(ray >= 0 && ray < launched.count)) return {};
  const [x, y] = startOf(launched, ray);
  const props = { ...alone.props, mode: "beam", spreadDeg: 0, beamWidthMm: 0 };
  const rays = traceOneRay({ ...alone, x, y, angleDeg: headingOf(launched, ray), props }, elements);
  return { rays, first: branchesOf(rays, -1)[0] };
}

/** The segments of one ray that end on an element, those nearest to the source first. */
function arrivalsOn(rays, first, elementId) {
  const depths = new Map([[first, 0]]);
  for (let i = first + 1; i < rays.count; i++) {
    const before = depths.get(rays.parent[i]);
    if (before !== undefined && !startsGlow(rays, i)) depths.set(i, before + 1);
  }
  return [...depths.keys()]
    .filter((i) => rays.elements[rays.element[i]]?.id === elementId)
    .sort((a, b) => depths.get(a) - depths.get(b));
}

/** How each segment leaves the end of one, by its index. Orders are counted from the brightest. */
function branchesAt(rays, arrival) {
  const all = branchesOf(rays, arrival);
  const brightest = nearest(all, (i) => -rays.share[i], Infinity);
  const turns = all.map((i) => ({
    i,
    turn: turnDeg(headingOf(rays, brightest), headingOf(rays, i)),
  }));
  const ranks = new Map(turns.sort((a, b) => a.turn - b.turn).map(({ i }, rank) => [i, rank]));
  function branchOf(i) {
    if (rays.began[i] === BEGAN.REFLECTED) return { branch: "reflected" };
    if (rays.began[i] === BEGAN.DIFFRACTED)
      return { branch: "diffracted", order: ranks.get(i) - ranks.get(brightest) };
    return { branch: rays.wave[i] === WAVE.EXTRAORDINARY ? "extraordinary" : "transmitted" };
  }
  return new Map(all.map((i) => [i, branchOf(i)]));
}

function launchOf(rays, first) {
  const { id, props } = rays.elements[rays.source[first]];
  const isAlike = (i) =>
    rays.source[i] === rays.source[first] && rays.wavelengthNm[i] === rays.wavelengthNm[first];
  const nm = nearest(
    props.wavelengthsNm,
    (own) => Math.abs(own - rays.wavelengthNm[first]),
    Infinity,
  );
  return {
    ids: [id],
    ray: branchesOf(rays, -1).filter(isAlike).indexOf(first),
    colour: props.wavelengthsNm.indexOf(nm),
  };
}

/** The Attachment to the place where segment `i` ends, or null if it ends on no element. */
export function toHit(rays, i) {
  const element = rays.elements[rays.element[i]];
  if (!element) return null;
  const [first] = pathTo(rays, i);
  const launch = launchOf(rays, first);
  const index = arrivalsOn(rays, first, element.id).indexOf(i);
  return { to: "hit", ...launch, ids: [...launch.ids, element.id], index };
}

/** The Attachment to a `part` of the way along segment `i`, or null. */
export function toRay(rays, i, part) {
  const parent = rays.parent[i];
  const start = parent < 0 ? launchOf(rays, i) : toHit(rays, parent);
  if (!start || startsGlow(rays, i)) return null;
  return {
    ...start,
    to: "ray",
    ...(parent >= 0 && branchesAt(rays, parent).get(i)),
    ...(rays.ended[i] !== ENDED.ESCAPED && { part }),
    distanceMm: part * distance(...endsOf(rays, i)),
  };
}

/** `place(rays, segment, attachment)` for the segment that an attachment's light arrives by. */
const onArrival =
  (place) =>
  (attachment, elements, [source, element]) => {
    const { index = 0 } = attachment;
    const { rays, first } = traceOf(source, attachment, elements);
    const segment = element && first >= 0 ? arrivalsOn(rays, first, element.id)[index] : first;
    return segment >= 0 ? place(rays, segment, attachment) : null;
  };

export const placeOfHit = onArrival(endOf);

export const placeOnNormal = onArrival((rays, i, { distanceMm = 0 }) => {
  const face = describeFace(rays, i);
  return face && plus(endOf(rays, i), times(face.normal, distanceMm));
});

/** It keeps its part of a ray that has two ends, and its distance along one that leaves the bench. */
export const placeOnRay = onArrival(
  (rays, arrival, { ids, branch, order, part, distanceMm = 0 }) => {
    const isWanted = ([k, own]) =>
      own.branch === branch && own.order === order && !startsGlow(rays, k);
    const i = ids.length > 1 ? [...branchesAt(rays, arrival)].find(isWanted)?.[0] : arrival;
    if (i === undefined) return null;
    const ends = endsOf(rays, i);
    const reached = distanceMm / distance(...ends);
    return between(
      ...ends,
      rays.ended[i] === ENDED.ESCAPED ? reached : (part ?? Math.min(1, reached)),
    );
  },
);
