import { distance, nearestOnSegment, toWorld } from "../basics/index.js";
import { ENDED, endOf, shapeOf, startOf, worldOutlineOf } from "../engine/index.js";
import { findFoci } from "./lens/foci.js";
import { findImages } from "./images/marks.js";
import { nearestSegment } from "./probe.js";

const MOST_SEGMENTS_READ = 10_000;

const named = (kind, points) => points.filter(Boolean).map((point) => ({ kind, point }));

function landmarks({ elements, rays }) {
  const { objects, images } = findImages(rays);
  return [
    ...elements.map(({ x, y }) => ({ kind: "centre", point: [x, y] })),
    ...findFoci(elements).foci.map(({ point }) => ({ kind: "focus", point })),
    ...images.flatMap(({ point, foot }) => named("image", [point, foot])),
    ...objects.map(({ foot }) => ({ kind: "object", point: foot })),
  ];
}

function meetings({ elements, rays, segment }) {
  const corners = elements.flatMap((element) =>
    shapeOf(element).curves.flatMap(({ from, to, curvature, vertexU }) =>
      [from, to, ...(curvature ? [[vertexU, 0]] : [])].map((point) => toWorld(element, point)),
    ),
  );
  const hits =
    segment < 0
      ? []
      : [startOf(rays, segment), rays.ended[segment] !== ENDED.ESCAPED && endOf(rays, segment)];
  return [...named("hit", hits), ...named("corner", corners)];
}

function lines({ elements, rays, segment, point }) {
  const onFaces = elements
    .flatMap((element) => {
      const runs = worldOutlineOf(element);
      return shapeOf(element).isBody ? runs.map((run) => [...run, run[0]]) : runs;
    })
    .flatMap((run) => run.slice(1).map((to, i) => nearestOnSegment(point, run[i], to)));
  const onRay =
    segment >= 0 && nearestOnSegment(point, startOf(rays, segment), endOf(rays, segment));
  return [...named("ray", [onRay]), ...named("face", onFaces)];
}

/**
 * Where a ruler's end belongs when it is let go at `point`, as `{point, kind}`, or null when nothing
 * is within reach. Centres, foci and images come first, then corners and hits, then rays and faces.
 */
export function snapPoint(point, { elements, rays, reachMm }) {
  const brightest = { ...rays, count: Math.min(rays.count, MOST_SEGMENTS_READ) };
  const scene = { elements, rays, point, segment: nearestSegment(brightest, point, reachMm) };
  for (const candidatesOf of [landmarks, meetings, lines]) {
    let nearest = null;
    let least = reachMm;
    for (const candidate of candidatesOf(scene)) {
      const gap = distance(candidate.point, point);
      if (gap < least) [nearest, least] = [candidate, gap];
    }
    if (nearest) return nearest;
  }
  return null;
}
