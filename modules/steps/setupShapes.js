import {
  annotationShapes,
  axisShapes,
  circle,
  polyline,
  sightShapes,
  text,
  toScreen,
} from "../drawing/index.js";
import { endsOf, traceRays } from "../engine/index.js";
import { branchesOf } from "../instruments/index.js";
import { lightMarks } from "../puzzles/index.js";
import { readQuantities } from "../quantities/index.js";
import { arcThrough } from "./sketch/arcs.js";

const INCIDENT = { budget: 600, most: 24 };
const CAPTION_GAP = 14;

const captionAbove = ([x, y], words, frame) =>
  words
    ? [text(frame, [x, y - CAPTION_GAP * frame.textScale], words, { fill: frame.colors.muted })]
    : [];

function markShapes({ kind, points, text: words }, frame) {
  const { ink, muted, guide } = frame.colors;
  const shown = (kind === "arc" ? arcThrough(points) : points).map((it) => toScreen(frame, it));
  const dash = kind === "line" ? [4, 3] : undefined;
  if (kind === "label")
    return [text(frame, shown[0], words, { fill: frame.light === "glow" ? ink : muted })];
  if (kind === "ruler" || kind === "protractor")
    return annotationShapes({ kind, points, text: words }, frame);
  return [
    kind === "dot"
      ? circle(shown[0], 5, { stroke: guide, strokeWidth: 2 })
      : polyline(shown, { stroke: ink, strokeOpacity: 0.8, dash, cap: "butt" }),
    ...captionAbove(shown.at(-1), words, frame),
  ];
}

function incidentShapes(elements, frame) {
  const rays = traceRays(elements, { budget: INCIDENT.budget });
  // A source's colours lie on one line until they meet something, so it is drawn once, in their mix.
  const coloursOf = (i) => rays.elements[rays.source[i]].props.wavelengthsNm;
  return branchesOf(rays, -1)
    .filter((i) => rays.wavelengthNm[i] === coloursOf(i)[0])
    .slice(0, INCIDENT.most)
    .flatMap((i) => lightMarks(endsOf(rays, i), coloursOf(i), frame));
}

/** The places of points whose coordinates may be formulas, or null if any has no value. */
export function placesOf(points, elements) {
  const places = points.map((point) => readQuantities(point, elements));
  return places.flat().includes(null) ? null : places;
}

/** What a Setup adds to the board. `say` turns its texts into words. */
export function setupShapes({ light, marks, scheme }, { elements, rays }, frame, say) {
  return [
    ...(scheme.overlays.axis && !rays ? axisShapes(elements, frame) : []),
    ...(light === "incident" ? incidentShapes(elements, frame) : []),
    ...(light === "sight" ? sightShapes({ elements, overlays: scheme.overlays }, frame) : []),
    ...marks.flatMap(({ kind, points, label }) => {
      const places = placesOf(points, elements);
      return places
        ? markShapes({ kind, points: places, text: label ? say(label) : "" }, frame)
        : [];
    }),
  ];
}
