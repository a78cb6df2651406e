import { cosDeg, sinDeg } from "../../basics/index.js";
import { formatFixed } from "../../text/index.js";
import { circle, polygon, polyline, polylines, text } from "../shapes.js";
import { pointsAlong } from "./pen.js";
import { filmTint, tintSelected } from "./tints.js";

const HALF_THICKNESS = 3.5;
const DIAL_RADIUS = 6.5;
const DIAL_OFFSET = 11;
const RETARDANCE_NAMES = { 90: "λ/4", 180: "λ/2", 270: "3λ/4", 360: "λ" };

const pane = ({ curves, pen }, fill, stroke = fill) =>
  polygon(pen.bar(curves[0], -HALF_THICKNESS, HALF_THICKNESS), {
    fill,
    fillOpacity: 0.42,
    stroke,
    strokeWidth: pen.size(1.1),
  });

/** The filter seen face on, at its +v end: the line is its axis, along v at 0°. */
function axisDial({ props, curves: [{ to }], pen, colors }, stroke) {
  const reach = DIAL_RADIUS - 1.5;
  const [u, v] = [reach * sinDeg(props.axisDeg), reach * cosDeg(props.axisDeg)];
  return [
    circle(pen.at(to, 0, DIAL_OFFSET), pen.size(DIAL_RADIUS), {
      fill: colors.ground,
      stroke,
      strokeWidth: pen.size(1),
    }),
    polyline([pen.at(to, -u, DIAL_OFFSET - v), pen.at(to, u, DIAL_OFFSET + v)], {
      stroke: colors.ink,
      strokeWidth: pen.size(1.6),
    }),
  ];
}

/** `draw` is handed the tint of what passes. A dichroic adds a line in the tint that it reflects. */
const filterSymbol = (draw) => (parts) => {
  const { props, curves, pen, colors } = parts;
  const shapes = draw(parts, tintSelected(props.passBandNm, props.invertBand, colors));
  if (!props.dichroic) return shapes;
  const reflected = tintSelected(props.passBandNm, !props.invertBand, colors);
  return [
    ...shapes,
    pen.strokes(curves, { stroke: reflected, strokeWidth: pen.size(2.2), cap: "butt" }),
  ];
};

export const colourFilterShapes = filterSymbol((parts, tint) => [
  pane(parts, tint, tint === parts.colors.smoke ? parts.colors.glassEdge : tint),
]);

export const polarizerShapes = filterSymbol((parts, tint) => {
  const { curves, pen, colors } = parts;
  const wires = pointsAlong(curves[0], pen, pen.size(4.5)).map((point) => [
    pen.at(point, -HALF_THICKNESS, -1.5),
    pen.at(point, HALF_THICKNESS, 1.5),
  ]);
  return [
    pane(parts, tint, colors.muted),
    polylines(wires, { stroke: colors.ink, strokeWidth: pen.size(0.8), strokeOpacity: 0.7 }),
    ...axisDial(parts, colors.muted),
  ];
});

export const wavePlateShapes = filterSymbol((parts, tint) => {
  const { props, curves, pen, frame, colors } = parts;
  const name =
    RETARDANCE_NAMES[props.retardanceDeg] ?? `${formatFixed(props.retardanceDeg / 360, 2)}λ`;
  return [
    pane(parts, tint === colors.smoke ? colors.crystal : tint, colors.crystalEdge),
    ...axisDial(parts, colors.crystalEdge),
    text(frame, pen.at(curves[0].from, 0, -13), name, { fill: colors.crystalEdge, fontSize: 11 }),
  ];
});

export const filmShapes = filterSymbol(({ props, curves, pen, colors }) => {
  const line = pen.strokes(curves, { stroke: filmTint(props, colors) });
  const wire = (end) => circle(pen.at(end), pen.size(2.4), { fill: colors.housingEdge });
  return [
    { ...line, strokeWidth: pen.size(6), strokeOpacity: 0.22 },
    { ...line, strokeWidth: pen.size(1.6) },
    wire(curves[0].from),
    wire(curves[0].to),
  ];
});
