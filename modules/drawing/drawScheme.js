import { runToEnd } from "../basics/index.js";
import { SEGMENTS_PER_SLICE, traceInSlices, traceRays } from "../engine/index.js";
import { searchAhead } from "../instruments/index.js";
import { shapesOverLight, shapesUnderLight, stackElements } from "./elements/index.js";
import { fitView } from "./fit.js";
import { createFrame } from "./frame.js";
import { SCALE_BAR_ROOM, scaleBarShapes } from "./grid.js";
import { annotationShapes, overlayShapes } from "./marks/index.js";
import { lightOn, paintedNoteShapes, paintedShapes } from "./painted.js";
import { PICTURE_BUDGET } from "./rays/budgets.js";
import { paintRays } from "./rays/index.js";
import { wavelengthLabelShapes } from "./rays/wavelengthLabels.js";
import { stretchShapes } from "./stretch.js";

const FITTING_BUDGET = 400;

const notesOf = ({ annotations }, frame) =>
  annotations.flatMap((annotation) => annotationShapes(annotation, frame));

/**
 * What is on the board at one moment. Without `rays` it is unlit.
 * @typedef {{elements: object[], annotations: object[], overlays: object, rays: ?object}} LitScheme
 */

/**
 * A scheme's overlays and, if asked for, wavelength labels wherever no other words are. Readings
 * keep out of the boxes that are `covered`.
 */
export function captionedOverlays(scheme, rays, frame, { wavelengthLabels, ...options }) {
  const shapes = overlayShapes(scheme, rays, frame, options);
  if (!wavelengthLabels) return shapes;
  const others = [...shapes, ...notesOf(scheme, frame)];
  return [...shapes, ...wavelengthLabelShapes(rays.draft ?? rays, frame, others)];
}

const roomBelow = ({ hasScaleBar }) => (hasScaleBar ? SCALE_BAR_ROOM : 0);

const fittedView = (scheme, options, rays) =>
  fitView(scheme, { ...options, height: options.height - roomBelow(options), rays });

/**
 * A whole picture of a scheme, on no background. Beside a frame's options it takes:
 *   view               fitted to the scheme unless given
 *   rays, budget       a trace to draw, or else how many segments to trace
 *   readings           from the job readScreens, to show on screens and beside detectors
 *   painted            a PaintedLight to draw in place of the rays; see paintRequestFor
 *   hasScaleBar        true adds one, below the scheme
 *   labels             false leaves out all text, as a thumbnail must
 *   wavelengthLabels   true names the colours of the rays
 */
export const drawScheme = (scheme, options) => runToEnd(drawSchemeInSlices(scheme, options));

/** The same as a generator, which pauses between the layers. */
export function* drawSchemeInSlices(scheme, options) {
  const { budget = PICTURE_BUDGET, labels = true, wavelengthLabels, readings, painted } = options;
  const rays =
    options.rays ?? (yield* traceInSlices(scheme.elements, SEGMENTS_PER_SLICE, { budget }));
  if (!rays.isPartial) yield* searchAhead(scheme);
  const view = options.view ?? painted?.frame ?? fittedView(scheme, options, rays);
  const frame = createFrame({ ...options, view, light: painted?.frame.light });
  const light = painted ? paintedShapes(painted, frame) : yield* paintRays(scheme, rays, frame);
  const [under, over] = [[], []];
  for (const element of stackElements(scheme.elements)) {
    under.push(...shapesUnderLight(element, frame));
    over.push(...shapesOverLight(element, frame));
    yield;
  }
  const shapes = [
    ...under,
    ...light,
    ...over,
    ...captionedOverlays(scheme, rays, frame, { wavelengthLabels, readings }),
    ...notesOf(scheme, frame),
    ...paintedNoteShapes(painted?.notes ?? [], frame, roomBelow(options)),
    ...(options.hasScaleBar ? scaleBarShapes(frame) : []),
    ...(labels ? stretchShapes(frame) : []),
  ];
  return labels ? shapes : shapes.filter(({ type }) => type !== "text");
}

/**
 * The input of the job that paints a scheme's light for drawScheme with the same options, or null if
 * it is drawn as rays.
 */
export function paintRequestFor(scheme, options) {
  const { elements, overlays } = scheme;
  const { brightness } = overlays;
  const light = lightOn(options.palette, overlays);
  if (light === "rays") return null;
  const fitted = () =>
    fittedView(scheme, options, options.rays ?? traceRays(elements, { budget: FITTING_BUDGET }));
  const frame = createFrame({ ...options, view: options.view ?? fitted(), light });
  return { elements, brightness, frame, format: "png" };
}
