import { distance, nearestOnSegment, originOf, toWorld } from "../basics/index.js";
import { ENDED, endOf, shapeOf, startOf, worldOutlineOf } from "../engine/index.js";
import { findFoci } from "./lens/foci.js";
import { findImages, showsImages } from "./images/marks.js";
import { nearestSegment } from "./probe/probe.js";
import { sightsOf } from "./sight/sights.js";

const MOST_SEGMENTS_READ = 10_000;

const named = (kind, points) => points.filter(Boolean).map((point) => ({ kind, point }));

/** The foci, images and arrows' feet that a scheme's overlays show, each as `{kind, point}`. */
export function landmarksOfOverlays({ elements, overlays }, rays) {
  const { objects = [], images = [] } = showsImages(overlays) ? findImages(rays) : {};
  const seen = sightsOf(elements).flatMap(({ sightlines }) =>
    sightlines.filter(({ elementIds }) => elementIds.length > 0),
  );
  const foci = overlays.axis ? findFoci(elements).foci : [];
  return [
    ...foci.map(({ point }) => ({ kind: "focus", point })),
    ...images.flatMap(({ point, foot }) => named("image", [point, foot])),
    ...named(
      "image",
      seen.map(({ point }) => point),
    ),
    ...objects.map(({ foot }) => ({ kind: "object", point: foot })),
  ];
}

export const landmarksOfReport = ({ foci = [], principalPoints = [] }) => [
  ...named("focus", foci),
  ...named("principalPlane", principalPoints),
];

const marked = ({ scheme, rays, landmarks }) => [
  ...named("centre", scheme.elements.map(originOf)),
  ...landmarksOfOverlays(scheme, rays),
  ...landmarks,
];

function meetings({ scheme: { elements }, rays, segment }) {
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

function lines({ scheme: { elements }, rays, segment, point }) {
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
 * is within reach. Centres, what the overlays show and any other `landmarks` come first, then
 * corners and hits, then rays and faces.
 */
export function snapPoint(point, { scheme, rays, landmarks = [], reachMm }) {
  const brightest = { ...rays, count: Math.min(rays.count, MOST_SEGMENTS_READ) };
  const scene = {
    scheme,
    rays,
    landmarks,
    point,
    segment: nearestSegment(brightest, point, reachMm),
  };
  for (const candidatesOf of [marked, meetings, lines]) {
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
