import { clamp, cornerDeg, distance, headingDeg, midpoint, remainder } from "../../basics/index.js";
import { annotationReading, isAdrift } from "../../instruments/index.js";
import { t, withoutTrailingZeros } from "../../text/index.js";
import { keptForFrame, shownDeg, toScreen, zoomToward } from "../frame.js";
import { roundStep } from "../grid.js";
import { cutToWidth, fillLines, unbrokenPieces, widthInEms } from "../lettering.js";
import { circle, polygon, polyline, polylines, text } from "../shapes.js";
import { anchorToward, around, facing, visiblePart, visibleParts } from "./pen.js";

const END_STOP = 6;
const LEAST_TICK_SPACING = 7;
const CAPTION_GAP = 13;
const ARC_RADIUS = [16, 72];
const ARC_STEP_DEG = 5;
const LINE_EMS = 20;
const LINE_HEIGHT = 16;
const EM_ROOM = 13;
const ALWAYS_SHOWN_EMS = 9.5;
const LETTERING = { lineSpacing: 1.4, haloFromPt: 6, largestPt: 400 };
const ARROWHEAD = { length: 7, halfWidth: 3 };

/** A name is cut to its `room`, in ems, or it would cover the next ruler's reading. */
export function annotationCaption(annotation, units, room = 0) {
  const reading = withoutTrailingZeros(annotationReading(annotation, units));
  const ems = Math.max(ALWAYS_SHOWN_EMS, room - widthInEms(` = ${reading}`));
  const name = cutToWidth(annotation.text.trim(), ems);
  return name ? `${name} = ${reading}` : reading;
}

/** Marks at round distances from the ruler's start, along the part of it that shows. */
function rulerTicks({ points }, pen, [near, far], frame) {
  const start = toScreen(frame, points[0]);
  const zoom = zoomToward(frame, headingDeg(...points));
  const spacing = roundStep(LEAST_TICK_SPACING / zoom) * zoom;
  const last = distance(start, far) / spacing;
  const ticks = [];
  for (let tick = Math.floor(distance(start, near) / spacing) + 1; tick < last; tick++) {
    const size = (tick % 5 === 0 ? 5 : 2.5) * frame.symbolScale;
    ticks.push([pen.at(start, tick * spacing), pen.at(start, tick * spacing, size)]);
  }
  return ticks;
}

/** Ticks stand on its left, as one walks from its first point, and the reading on its right. */
function rulerShapes(ruler, frame) {
  const [start, end] = ruler.points.map((point) => toScreen(frame, point));
  const pen = facing(start, end);
  const shownPart = visiblePart(frame, ...ruler.points);
  const [near, far] = shownPart.length > 0 ? shownPart : [start, end];
  const middle = midpoint(near, far);
  const stop = END_STOP * frame.symbolScale;
  const stops = [start, end].map((point) => [pen.at(point, 0, -stop), pen.at(point, 0, stop)]);
  const stroke = frame.colors.measure;
  const ticks = shownPart.length > 0 ? rulerTicks(ruler, pen, shownPart, frame) : [];
  return [
    polylines([[near, far], ...ticks], {
      stroke,
      strokeWidth: frame.symbolScale,
      strokeOpacity: 0.75,
    }),
    polylines(stops, { stroke, strokeWidth: 1.5 * frame.symbolScale }),
    text(
      frame,
      pen.at(middle, 0, -CAPTION_GAP * frame.textScale),
      annotationCaption(ruler, frame, Math.abs(far[0] - near[0]) / EM_ROOM / frame.textScale),
      {
        fill: stroke,
        anchor: anchorToward(2 * pen.at([0, 0], 0, -1)[0]),
      },
    ),
  ];
}

/** A shaded wedge at a point of the board, from a heading through a turn, and its name. */
export function angleShapes(frame, point, { fromDeg, turnDeg, radius, name, color }) {
  const vertex = toScreen(frame, point);
  // The arc is divided evenly as it is seen, which on a stretched board is not as it is measured.
  const [first, last] = [fromDeg, fromDeg + turnDeg].map(
    (degrees) => degrees + remainder(shownDeg(frame, degrees) - degrees, 360),
  );
  const headingAt = (part) =>
    shownDeg({ stretch: 1 / frame.stretch }, first + part * (last - first));
  const steps = Math.ceil(Math.abs(last - first) / ARC_STEP_DEG) || 1;
  const rim = Array.from({ length: steps + 1 }, (_, i) =>
    around(frame, point, radius, headingAt(i / steps)),
  );
  const reach = radius + 0.8 * CAPTION_GAP * frame.textScale;
  const place = around(frame, point, reach, headingAt(0.5));
  return [
    polygon([vertex, ...rim], { fill: color, fillOpacity: 0.14 }),
    polyline(rim, { stroke: color, strokeWidth: 1.4 * frame.symbolScale }),
    text(frame, place, name, { fill: color, anchor: anchorToward((place[0] - vertex[0]) / reach) }),
  ];
}

function protractorShapes(protractor, frame) {
  const { points } = protractor;
  const [first, vertex, second] = points.map((point) => toScreen(frame, point));
  const shorterArm = Math.min(distance(vertex, first), distance(vertex, second));
  const color = frame.colors.measure;
  return [
    polylines(
      visibleParts(
        frame,
        [points[0], points[2]].map((end) => [points[1], end]),
      ),
      {
        stroke: color,
        strokeWidth: frame.symbolScale,
        strokeOpacity: 0.75,
      },
    ),
    ...angleShapes(frame, points[1], {
      fromDeg: headingDeg(points[1], points[0]),
      turnDeg: cornerDeg(points),
      radius: clamp(0.75 * shorterArm, ...ARC_RADIUS.map((size) => size * frame.symbolScale)),
      name: annotationCaption(protractor, frame),
      color,
    }),
  ];
}

const wrapped = (paragraph) =>
  fillLines(unbrokenPieces(paragraph), (line) => widthInEms(line) <= LINE_EMS);

function letteringShapes({ text: content, heightMm, anchor }, [x, y], frame) {
  const size = heightMm * frame.zoom;
  const lines = size > LETTERING.largestPt ? [] : content.split("\n");
  const lineY = (row) => y + (row - (lines.length - 1) / 2) * LETTERING.lineSpacing * size;
  const style = {
    fontSize: size / frame.textScale,
    anchor,
    ...(size < LETTERING.haloFromPt && { halo: null }),
  };
  return lines.map((line, row) => text(frame, [x, lineY(row)], line, style));
}

/** Centred on its point. An empty one shows a faint word, so that it can still be found. */
function labelShapes(label, frame) {
  const { points, text: content } = label;
  const [x, y] = toScreen(frame, points[0]);
  if (!content.trim()) return [text(frame, [x, y], t("board:label"), { fill: frame.colors.muted })];
  if (label.heightMm) return letteringShapes(label, [x, y], frame);
  const lines = content.trim().split("\n").flatMap(wrapped);
  const lineY = (row) => y + (row - (lines.length - 1) / 2) * LINE_HEIGHT * frame.textScale;
  return lines.map((line, row) => text(frame, [x, lineY(row)], line));
}

/** A plain line or an arrow, with its text beside its middle. */
function lineShapes({ kind, points, text: content }, frame) {
  const [start, end] = points.map((point) => toScreen(frame, point));
  const pen = facing(start, end);
  const size = Math.min(frame.symbolScale, pen.length / (2 * ARROWHEAD.length));
  const barb = (side) => pen.at(end, -ARROWHEAD.length * size, side * ARROWHEAD.halfWidth * size);
  const runs = [
    ...visibleParts(frame, [points]),
    ...(kind === "arrow" ? [[barb(1), end, barb(-1)]] : []),
  ];
  const beside = pen.at(midpoint(start, end), 0, CAPTION_GAP * frame.textScale);
  return [
    polylines(runs, {
      stroke: frame.colors.ink,
      strokeWidth: frame.symbolScale,
      strokeOpacity: 0.8,
    }),
    ...(content.trim() ? [text(frame, beside, content)] : []),
  ];
}

const SHAPES_BY_KIND = {
  ruler: rulerShapes,
  protractor: protractorShapes,
  label: labelShapes,
  line: lineShapes,
  arrow: lineShapes,
};

/** One that is adrift is grey and broken. */
function drawAnnotation(annotation, frame) {
  const draw = SHAPES_BY_KIND[annotation.kind];
  if (!isAdrift(annotation)) return draw(annotation, frame);
  const { muted } = frame.colors;
  const grey = { ...frame, colors: { ...frame.colors, measure: muted, ink: muted } };
  return draw(annotation, grey).map((shape) => (shape.stroke ? { ...shape, dash: [2, 4] } : shape));
}

export const annotationShapes = keptForFrame(drawAnnotation);

/** The points of an annotation that is still being placed. */
export function draftShapes(points, frame) {
  const placed = points.map((point) => toScreen(frame, point));
  const { measure, ground } = frame.colors;
  return [
    ...(placed.length > 1 ? [polyline(placed, { stroke: measure })] : []),
    ...placed.map((point) => circle(point, 5, { fill: measure, stroke: ground, strokeWidth: 2 })),
  ];
}
