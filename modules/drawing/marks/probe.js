import { headingDeg, turnDeg } from "../../basics/index.js";
import { formatAngle } from "../../text/index.js";
import { lightColor, wavelengthRgb } from "../colour.js";
import { isOnScreen, toScreen } from "../frame.js";
import { circle, polyline, polylines } from "../shapes.js";
import { angleShapes } from "./annotations.js";
import { around, keptInside, visibleParts } from "./pen.js";

const NORMAL_REACH = 72;
const WEDGE_RADIUS = 46;

function faceShapes({ face, from, to }, frame) {
  const { ink, ground, measure } = frame.colors;
  const vertex = toScreen(frame, to);
  const normalDeg = headingDeg([0, 0], face.normal);
  const side = Math.sign(turnDeg(normalDeg, headingDeg(to, from)));
  const wedge = (fromDeg, degrees) =>
    angleShapes(frame, to, {
      fromDeg,
      turnDeg: side * degrees,
      radius: WEDGE_RADIUS,
      name: formatAngle(degrees, frame),
      color: measure,
    }).map((shape) => (shape.text && isOnScreen(frame, vertex) ? keptInside(frame, shape) : shape));
  const normal = [-NORMAL_REACH, NORMAL_REACH].map((reach) => around(frame, to, reach, normalDeg));
  return [
    polyline(normal, { stroke: ink, dash: [4, 3], cap: "butt" }),
    ...wedge(normalDeg, face.incidenceDeg),
    ...(face.refractionDeg === null ? [] : wedge(normalDeg + 180, face.refractionDeg)),
    circle(vertex, 4, { fill: ink, stroke: ground, strokeWidth: 1.5 }),
  ];
}

/** A probed ray lit from end to end, with the stretch or the face that is being read picked out. */
export function probeShapes(reading, frame) {
  const stroke = lightColor(wavelengthRgb(reading.wavelengthNm), frame.colors);
  const path = polylines(visibleParts(frame, reading.path));
  const lit = [
    { ...path, stroke, strokeWidth: 9, strokeOpacity: 0.25 },
    { ...path, stroke, strokeWidth: 2.6 },
  ];
  if (reading.face) return [...lit, ...faceShapes(reading, frame)];
  const stretch = polylines(visibleParts(frame, [[reading.from, reading.to]]));
  return [
    ...lit,
    { ...stretch, stroke, strokeWidth: 5 },
    { ...stretch, stroke: frame.colors.ink, strokeWidth: 2 },
  ];
}
