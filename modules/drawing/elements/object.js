import { lightColor, mixedRgb } from "../colour.js";
import { circle, polygon, polyline } from "../shapes.js";

const HEAD = 12;
const LOOP = { width: 9, height: 4, steps: 24 };

/** An Object at infinity is the sign ∞ on a disc. It is a path, as thumbnails have no text. */
function distantObjectShapes({ pen, colors }) {
  const loop = Array.from({ length: LOOP.steps }, (_, i) => {
    const turn = (2 * Math.PI * i) / LOOP.steps;
    return pen.at([0, 0], LOOP.width * Math.cos(turn), LOOP.height * Math.sin(2 * turn));
  });
  return [
    circle(pen.at([0, 0]), pen.size(14), { fill: colors.housing, stroke: colors.housingEdge }),
    polygon(loop, { stroke: colors.ink, strokeWidth: pen.size(1.8) }),
  ];
}

export function objectShapes(parts) {
  const { props, pen, frame, colors } = parts;
  if (props.atInfinity) return distantObjectShapes(parts);
  const tip = [0, props.heightMm];
  const length = (props.heightMm * pen.zooms[1]) / frame.symbolScale;
  const head = Math.sign(length) * Math.min(HEAD, 0.6 * Math.abs(length));
  const glow = lightColor(mixedRgb(props.wavelengthsNm), colors);
  return [
    circle(pen.at(tip), pen.size(7), { fill: glow, fillOpacity: 0.25 }),
    polyline([pen.at([0, 0]), pen.at(tip, 0, -0.7 * head)], {
      stroke: colors.ink,
      strokeWidth: pen.size(3.2),
    }),
    polygon([pen.at(tip), pen.at(tip, head / 2, -head), pen.at(tip, -head / 2, -head)], {
      fill: colors.ink,
    }),
  ];
}
