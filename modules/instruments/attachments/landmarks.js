// The points that overlays and the lens report mark, and where each has gone after a change.
import { memoized } from "../../basics/index.js";
import { imagingOf } from "../images/imaging.js";
import { showsImages } from "../images/marks.js";
import { findFoci } from "../lens/foci.js";
import { cardinalPoints } from "../lens/report.js";
import { sightsOf } from "../sight/sights.js";

/** @typedef {{kind: string, point: number[], attachment: ?object}} Landmark */

/** Landmarks from `[ids, point]` pairs. Those with the same ids are told apart by their order. */
function landmarks(kind, to, pairs) {
  const counts = new Map();
  return pairs.flatMap(([ids, point]) => {
    const index = counts.get(ids.join()) ?? 0;
    counts.set(ids.join(), index + 1);
    return point ? { kind, point, attachment: { to, ids, index } } : [];
  });
}

const ofImages = (end) => (elements) =>
  imagingOf(elements).flatMap(({ sourceId, formed }) =>
    formed.map(({ elementId, image }) => [[sourceId, elementId], image[end]]),
  );

const family = (kind, to, pairsOf) => [
  to,
  memoized((elements) => landmarks(kind, to, pairsOf(elements))),
];

const FAMILIES = Object.fromEntries([
  family("focus", "focus", (elements) =>
    findFoci(elements).foci.map(({ elementId, point }) => [[elementId], point]),
  ),
  family("image", "image", ofImages("point")),
  family("image", "imageFoot", ofImages("foot")),
  family("object", "objectFoot", (elements) =>
    imagingOf(elements).map(({ sourceId, isObject, object }) => [
      [sourceId],
      !isObject && object.foot,
    ]),
  ),
  family("image", "seen", (elements) =>
    sightsOf(elements).flatMap(({ eyeId, sightlines }) =>
      sightlines
        .filter(({ elementIds }) => elementIds.length > 0)
        .sort((a, b) => a.isFoot - b.isFoot || a.elementIds.length - b.elementIds.length)
        .map(({ sourceId, point }) => [[sourceId, eyeId], point]),
    ),
  ),
]);

/** The foci, images and arrows' feet that a scheme's overlays show on a trace. */
export const landmarksOfOverlays = ({ overlays }, { elements }) =>
  [
    ...(overlays.axis ? ["focus"] : []),
    ...(showsImages(overlays) ? ["image", "imageFoot", "objectFoot"] : []),
    "seen",
  ].flatMap((to) => FAMILIES[to](elements));

/** Makes the searches that a scheme's overlays need, with pauses. Each keeps its result for them. */
export function* searchAhead({ elements, overlays }) {
  yield;
  if (showsImages(overlays) || overlays.equation) imagingOf(elements);
  yield;
  sightsOf(elements);
  yield;
}

export const landmarksOfReport = ({ foci = [], principalPoints = [], lensIds }) =>
  [...foci, ...principalPoints].map((point, index) => ({
    kind: index < foci.length ? "focus" : "principalPlane",
    point,
    attachment: { to: "cardinalPoint", ids: lensIds.slice(0, 1), index },
  }));

export function placeOfLandmark({ to, ids, index = 0 }, elements) {
  if (to === "cardinalPoint") return cardinalPoints(elements)[index];
  const isIt = ({ attachment }) =>
    attachment.index === index && attachment.ids.join() === ids.join();
  return FAMILIES[to](elements).find(isIt)?.point;
}
