import { distance, nearestFraction, stretched, turnDeg } from "../../basics/index.js";
import { BEGAN, describeFace, ENDED, endOf, endsOf, startOf } from "../../engine/index.js";
import { branchesOf, headingOf, pathFrom, pathTo } from "../paths.js";

// A probe names a ray by its history, not by its place or its index, so that it stays on that ray
// while the scheme is edited: {sourceId, launch, turns, atFace}.

/** How much of the reach a ray loses by being faint, so that a tap prefers the ray that is seen. */
const FAINTNESS_HANDICAP = 0.6;

/** The segment within `reachMm` of a point that a tap there most likely means, or −1. Heights count `stretch` times. */
export function nearestSegment({ count, x1, y1, x2, y2, intensity }, [x, y], reachMm, stretch) {
  let nearest = -1;
  let least = Infinity;
  for (let i = 0; i < count; i++) {
    const handicap = FAINTNESS_HANDICAP * reachMm * (1 - Math.sqrt(intensity[i]));
    if (handicap >= least) continue;
    const fraction = nearestFraction(
      x1[i],
      y1[i] * stretch,
      x2[i],
      y2[i] * stretch,
      x,
      y * stretch,
    );
    const dx = x1[i] + fraction * (x2[i] - x1[i]) - x;
    const dy = (y1[i] + fraction * (y2[i] - y1[i]) - y) * stretch;
    const gap = Math.sqrt(dx * dx + dy * dy);
    if (gap > reachMm || gap + handicap >= least) continue;
    nearest = i;
    least = gap + handicap;
  }
  return nearest;
}

const leavesFace = ({ began, parent, surface }, i) =>
  surface[parent[i]] >= 0 && began[i] !== BEGAN.FLUORESCED && began[i] !== BEGAN.SCATTERED;

const mannerOf = ({ began, wave }, i) => began[i] * 4 + wave[i];

const launchedBy = (rays, sourceId) =>
  branchesOf(rays, -1).filter((i) => rays.elements[rays.source[i]].id === sourceId);

function probeOn(rays, segment, atFace) {
  const [first, ...rest] = pathTo(rays, segment);
  const turns = rest.map((i) => {
    const manner = mannerOf(rays, i);
    let skip = 0;
    for (let other = rays.parent[i] + 1; other < i; other++) {
      if (rays.parent[other] === rays.parent[i] && mannerOf(rays, other) === manner) skip++;
    }
    return { manner, skip };
  });
  const sourceId = rays.elements[rays.source[first]].id;
  return {
    sourceId,
    launch: launchedBy(rays, sourceId).indexOf(first),
    turns,
    atFace,
  };
}

/** A probe on the ray at a point, or on the face if the point is near one; null if there is no ray. */
export function probeAt(rays, point, reachMm, stretch = 1) {
  const i = nearestSegment(rays, point, reachMm, stretch);
  if (i < 0) return null;
  const gapTo = (end) => distance(stretched(point, stretch), stretched(end, stretch));
  const toStart = leavesFace(rays, i) ? gapTo(startOf(rays, i)) : Infinity;
  const toEnd = rays.surface[i] < 0 ? Infinity : gapTo(endOf(rays, i));
  if (Math.min(toStart, toEnd) > reachMm) return probeOn(rays, i, false);
  return probeOn(rays, toStart < toEnd ? rays.parent[i] : i, true);
}

/** The probe's segment in this trace. If its ray now ends sooner, the last one that is left. */
function locate(rays, { sourceId, launch, turns, atFace }) {
  const launched = launchedBy(rays, sourceId);
  let segment = launched[launch] ?? launched.at(-1);
  if (segment === undefined) return null;
  let taken = 0;
  for (let i = segment + 1, skipped = 0; i < rays.count && taken < turns.length; i++) {
    if (rays.parent[i] !== segment || mannerOf(rays, i) !== turns[taken].manner) continue;
    if (skipped++ === turns[taken].skip) [segment, skipped, taken] = [i, 0, taken + 1];
  }
  const endsOnFace = rays.surface[segment] >= 0;
  return { segment, atFace: (atFace || taken < turns.length) && endsOnFace };
}

const stokesOf = ({ s1, s2, s3 }, i) => [s1[i], s2[i], s3[i]];

/** The brightest light that leaves a mirror or filter. There is no segment where none does. */
const lightOf = (rays, segment) =>
  segment === undefined
    ? { intensity: 0, stokes: null }
    : { intensity: rays.intensity[segment], stokes: stokesOf(rays, segment) };

/**
 * What a probe reads in a trace, or null when its source is gone. `path` is the whole ray as pairs
 * of points, `face` is null unless the probe is on one, and `moves` are the places for `moveProbe`.
 */
export function readProbe(rays, probe) {
  const place = locate(rays, probe);
  if (!place) return null;
  const { segment: i, atFace } = place;
  const before = pathTo(rays, i);
  const after = pathFrom(rays, i).slice(1);
  const move = (segment, toFace) => (segment >= 0 ? { segment, atFace: toFace } : null);
  const branches = branchesOf(rays, atFace ? i : rays.parent[i]);
  const otherBranch = branches[(branches.indexOf(atFace ? after[0] : i) + 1) % branches.length];
  const face = atFace
    ? { ...describeFace(rays, i), element: rays.elements[rays.element[i]] }
    : null;
  const forks = branches.length > 1 && (atFace || rays.parent[i] >= 0);
  return {
    segment: i,
    path: [...before, ...after].map((k) => endsOf(rays, k)),
    from: startOf(rays, i),
    to: endOf(rays, i),
    wavelengthNm: rays.wavelengthNm[i],
    intensity: rays.intensity[i],
    endIntensity: (rays.intensity[i] * rays.endShare[i]) / rays.share[i],
    stokes: face?.stokes ?? stokesOf(rays, i),
    leaving: rays.ended[i] === ENDED.SHEET ? lightOf(rays, after[0]) : null,
    deviationDeg: Math.abs(turnDeg(headingOf(rays, before[0]), headingOf(rays, i))),
    source: rays.elements[rays.source[i]],
    medium: rays.elements[rays.medium[i]] ?? null,
    face,
    moves: {
      back: atFace ? move(i, false) : move(rays.parent[i], leavesFace(rays, i)),
      forward: atFace || rays.element[i] < 0 ? move(after[0], false) : move(i, true),
      branch: forks ? move(otherBranch, false) : null,
    },
  };
}

export const moveProbe = (rays, { segment, atFace }) => probeOn(rays, segment, atFace);

/** The same place on the next ray; with no probe yet, the start of the first. Null without light. */
export function probeNextRay(rays, probe) {
  const launched = branchesOf(rays, -1);
  if (launched.length === 0) return null;
  const place = probe && locate(rays, probe);
  if (!place) return probeOn(rays, launched[0], false);
  const next = launched[(launched.indexOf(pathTo(rays, place.segment)[0]) + 1) % launched.length];
  return { ...probeOn(rays, next, probe.atFace), turns: probe.turns };
}
