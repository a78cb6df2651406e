import { lightColor, mixedRgb } from "../colour.js";
import { circle, polygon } from "../shapes.js";

const LASER_BORE = 7;
const BARE_FROM_DEG = 150;

const housed = ({ pen, colors }, corners) =>
  polygon(corners, {
    fill: colors.housing,
    stroke: colors.housingEdge,
    strokeWidth: pen.size(1.2),
  });

function laser(parts, color) {
  const { curves, pen, frame, props } = parts;
  const girth = (half) => half - (props.beamWidthMm * pen.zooms[1]) / 2 / frame.symbolScale;
  return [
    circle(pen.at([0, 0]), pen.size(6), { fill: color, fillOpacity: 0.22 }),
    housed(parts, pen.bar(curves[0], -5, 0, girth(3.5))),
    housed(parts, pen.bar(curves[0], -22, -4, girth(5.5))),
    polygon(pen.bar(curves[0], -10, -7.5, girth(4.9)), { fill: color }),
  ];
}

function lightBox(parts, color) {
  const { curves, pen } = parts;
  return [
    pen.strokes(curves, { stroke: color, strokeWidth: pen.size(9), strokeOpacity: 0.16 }),
    housed(parts, pen.bar(curves[0], -10, -0.5, 4)),
    pen.strokes(curves, { stroke: color, strokeWidth: pen.size(2.6) }),
  ];
}

function lamp(parts, color) {
  const { props, pen } = parts;
  const at = (u, v) => pen.at([0, 0], u, v);
  const bulb = [
    circle(at(0, 0), pen.size(11), { fill: color, fillOpacity: 0.12 }),
    circle(at(0, 0), pen.size(7), { fill: color, fillOpacity: 0.26 }),
    circle(at(0, 0), pen.size(3.8), { fill: color }),
  ];
  if (props.spreadDeg >= BARE_FROM_DEG) return bulb;
  const shade = [at(0, 7.5), at(-8, 3.5), at(-13, 3.5), at(-13, -3.5), at(-8, -3.5), at(0, -7.5)];
  return [housed(parts, shade), ...bulb];
}

export function sourceShapes(parts) {
  const { props, pen, colors } = parts;
  const color = lightColor(mixedRgb(props.wavelengthsNm), colors);
  if (props.beamWidthMm * pen.zooms[1] > pen.size(LASER_BORE)) return lightBox(parts, color);
  return props.spreadDeg > 0 && props.rayCount > 1 ? lamp(parts, color) : laser(parts, color);
}

/** A frosted tube, every part of which glows. */
export function extendedSourceShapes(parts) {
  const { props, curves, pen, colors } = parts;
  const tube = pen.strokes(curves, { stroke: lightColor(mixedRgb(props.wavelengthsNm), colors) });
  const [{ from, to }] = curves;
  const cap = (end, way) =>
    housed(parts, [
      pen.at(end, -4, 0),
      pen.at(end, 4, 0),
      pen.at(end, 4, 5 * way),
      pen.at(end, -4, 5 * way),
    ]);
  return [
    { ...tube, strokeWidth: pen.size(20), strokeOpacity: 0.1 },
    { ...tube, strokeWidth: pen.size(12), strokeOpacity: 0.22 },
    { ...tube, strokeWidth: pen.size(6) },
    cap(from, -1),
    cap(to, 1),
  ];
}

/** A lamp in a box, behind a plate with a slit. */
export function rayBoxShapes(parts) {
  const { props, curves, pen, colors } = parts;
  const color = lightColor(mixedRgb(props.wavelengthsNm), colors);
  const bulb = pen.at([0, 0], -19, 0);
  return [
    housed(parts, pen.bar(curves[0], -30, -2, 9)),
    housed(parts, pen.bar(curves[0], -3.5, 0, 11.5)),
    polygon(pen.bar(curves[0], -19, 0, 0.8), { fill: color }),
    circle(bulb, pen.size(6.5), { fill: color, fillOpacity: 0.25 }),
    circle(bulb, pen.size(3.5), { fill: color }),
  ];
}
