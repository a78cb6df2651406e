// What each eye sees: the light that enters it, and where that light seems to come from.
import {
  clamp,
  legsOf,
  minus,
  MM_PER_METRE,
  originOf,
  plus,
  times,
  toWorld,
} from "../../basics/index.js";
import { showsImages, sightsOf } from "../../instruments/index.js";
import { ELEMENT_LIMITS, eyeballOf, RETINA_MM } from "../../kinds/index.js";
import { t } from "../../text/index.js";
import { lightColor, mixedRgb } from "../colour.js";
import { isOnScreen, toScreen } from "../frame.js";
import { circle, polygon, polylines, text } from "../shapes.js";
import { hasRoomForCaptions, keptInside, visibleParts } from "./pen.js";

const MOST_SIGHTLINES = 12;

const isTurned = ({ elementIds }) => elementIds.length > 0;

function extensionsOf({ rays, point, direction, vergenceD }) {
  if (vergenceD < 0) return [];
  const farBack = times(direction, ELEMENT_LIMITS.distanceMm);
  return rays.map((ray) => [ray.at(-1), point ?? minus(ray.at(-1), farBack)]);
}

/** The light inside the eye, which meets on the retina only if it is in focus. */
function coneOf(eye, { rays, direction: [dx, dy], blurD }) {
  const { radius, centreU } = eyeballOf(eye.props);
  const [x, y] = toWorld(eye, [centreU, 0]);
  const toMiddle = (x - eye.x) * dx + (y - eye.y) * dy;
  const depthMm = toMiddle + Math.sqrt(toMiddle ** 2 + radius ** 2 - centreU ** 2);
  const onRetina = [eye.x + depthMm * dx, eye.y + depthMm * dy];
  const starts = rays.map((ray) => ray.at(-1));
  const unfocused = clamp((blurD * RETINA_MM) / MM_PER_METRE, -1, 1);
  return [
    ...starts,
    ...starts
      .map((start) => plus(onRetina, times(minus(start, originOf(eye)), unfocused)))
      .reverse(),
  ];
}

function apparentShapes(sightlines, isNamed, frame) {
  const { sensor } = frame.colors;
  const size = frame.symbolScale;
  const places = sightlines.flatMap(({ point }) => (point ? [toScreen(frame, point)] : []));
  const shown = places.filter((place) => isOnScreen(frame, place));
  const name = ([x, y]) =>
    keptInside(
      frame,
      text(frame, [x, y - 17 * frame.textScale], t("board:sight.seenHere"), {
        fontSize: 11,
        fill: sensor,
      }),
    );
  return [
    polylines(visibleParts(frame, sightlines.flatMap(extensionsOf)), {
      stroke: sensor,
      strokeWidth: size,
      strokeOpacity: 0.75,
      dash: [4 * size, 4 * size],
      cap: "butt",
    }),
    ...shown.map((place) => circle(place, 6.5 * size, { stroke: sensor, strokeWidth: 1.6 * size })),
    ...(isNamed ? shown.slice(0, 1).map(name) : []),
  ];
}

export function sightShapes({ elements, overlays }, frame) {
  const named = (id) => elements.find((it) => it.id === id);
  const colourOf = ({ wavelengthsNm }) => lightColor(mixedRgb(wavelengthsNm), frame.colors);
  const rayShape = (line) =>
    polylines(visibleParts(frame, line.rays.flatMap(legsOf)), {
      rgb: mixedRgb(line.wavelengthsNm),
      stroke: colourOf(line),
      strokeWidth: 1.2 * frame.symbolScale * frame.rayWeight,
      strokeOpacity: line.isFoot ? 0.55 : 0.95,
    });
  const coneShape = (eye, line) =>
    polygon(
      coneOf(eye, line).map((point) => toScreen(frame, point)),
      { fill: colourOf(line), fillOpacity: 0.3, stroke: colourOf(line), strokeWidth: 0.8 },
    );
  const hasWords = hasRoomForCaptions(frame);
  return sightsOf(elements).flatMap(({ eyeId, sightlines }) => {
    // An eye that looks at an image also sees the object itself, out of its corner.
    const heeded = sightlines.filter((line) => isTurned(line) || !isTurned(sightlines[0]));
    const [eye, lines] = [named(eyeId), heeded.slice(0, MOST_SIGHTLINES)];
    return [
      ...apparentShapes(lines.filter(isTurned), hasWords && !showsImages(overlays), frame),
      ...lines.map(rayShape),
      ...lines.slice(0, 2).map((line) => coneShape(eye, line)),
    ];
  });
}
