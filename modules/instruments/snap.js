import {
  between,
  directionOf,
  distance,
  legsOf,
  nearest,
  nearestFraction,
  originOf,
  plus,
  stretched,
  times,
  toWorld,
} from "../basics/index.js";
import { endOf, endsOf, startOf } from "../engine/index.js";
import { sampleCurve } from "../kinds/index.js";
import { placeOf } from "./attachments/follow.js";
import { landmarksOfOverlays } from "./attachments/landmarks.js";
import { cornersOf, facesNear, onFace } from "./attachments/outlines.js";
import { toHit, toRay } from "./attachments/rays.js";
import { findIncidences } from "./incidences.js";
import { nearestSegment } from "./probe/probe.js";

const MOST_SEGMENTS_READ = 10_000;
/** A normal is drawn about this many times as long, each way, as a snap reaches. */
const NORMAL_REACHES = 5;
const SAME_PLACE_MM = 1e-4;

const centreOf = (element) => ({
  kind: "centre",
  point: originOf(element),
  attachment: { to: "centre", ids: [element.id] },
});

const marked = ({ scheme, rays, landmarks = [] }) => [
  ...scheme.elements.map(centreOf),
  ...landmarksOfOverlays(scheme, rays),
  ...landmarks,
];

function meetings({ faces, rays, segment }) {
  const corners = faces.flatMap(cornersOf);
  if (segment < 0) return corners;
  const [start, end] = [rays.parent[segment], segment].map((i) => i >= 0 && toHit(rays, i));
  return [
    { kind: "hit", point: startOf(rays, segment), attachment: start || toRay(rays, segment, 0) },
    ...(end ? [{ kind: "hit", point: endOf(rays, segment), attachment: end }] : []),
    ...corners,
  ];
}

function onNormals({ rays, reachMm, stretch, partAlong }) {
  return findIncidences(rays)
    .flat()
    .map(({ point, normalDeg, segment }) => {
      const direction = directionOf(normalDeg);
      const at = (mm) => plus(point, times(direction, mm));
      const halfMm = (NORMAL_REACHES * reachMm) / Math.hypot(...stretched(direction, stretch));
      const distanceMm = (2 * partAlong(at(-halfMm), at(halfMm)) - 1) * halfMm;
      const attach = () => ({ ...toHit(rays, segment), to: "normal", distanceMm });
      return { point: at(distanceMm), landmark: () => ({ kind: "normal", attachment: attach() }) };
    });
}

function onRay({ rays, segment, partAlong }) {
  const ends = endsOf(rays, segment);
  const part = partAlong(...ends);
  return { kind: "ray", point: between(...ends, part), attachment: toRay(rays, segment, part) };
}

const onFaces = ({ faces, partAlong }) =>
  faces.flatMap((face) =>
    legsOf(sampleCurve(face.curve).map((point) => toWorld(face.element, point))).map((leg) => {
      const point = between(...leg, partAlong(...leg));
      return { point, landmark: () => onFace(face, point) };
    }),
  );

/** There are many of these, so most make their `landmark()` only once they are chosen. */
const lines = (scene) => [
  ...(scene.segment >= 0 ? [onRay(scene)] : []),
  ...(scene.scheme.overlays.normals ? onNormals(scene) : []),
  ...onFaces(scene),
];

/** A Landmark keeps its attachment only if that leads back to the same place. */
function checked({ kind, point, attachment }, elements) {
  const place = attachment && placeOf(attachment, elements);
  const holds = place && distance(place, point) < SAME_PLACE_MM;
  return { kind, point, attachment: holds ? attachment : null };
}

/**
 * The Landmark that catches a ruler's end when it is let go at `point`, or null when nothing is
 * within reach on a board whose heights have that `stretch`. Centres, what the overlays show and any
 * other `landmarks` come first, then corners and hits, then rays, normals and faces.
 */
export function snapPoint(point, { stretch = 1, ...board }) {
  const { scheme, rays, reachMm } = board;
  const asSeen = (place) => stretched(place, stretch);
  const gapTo = (candidate) => distance(asSeen(candidate.point), asSeen(point));
  const brightest = { ...rays, count: Math.min(rays.count, MOST_SEGMENTS_READ) };
  const scene = {
    ...board,
    stretch,
    faces: facesNear(scheme.elements, point, reachMm),
    segment: nearestSegment(brightest, point, reachMm, stretch),
    partAlong: (from, to) => nearestFraction(...asSeen(from), ...asSeen(to), ...asSeen(point)),
  };
  for (const candidatesOf of [marked, meetings, lines]) {
    const found = nearest(candidatesOf(scene).reverse(), gapTo, reachMm);
    if (found) return checked({ ...found, ...found.landmark?.() }, scheme.elements);
  }
  return null;
}
