import { circle, lightColor, polygon, polyline, toScreen, mixedRgb } from "../drawing/index.js";
import { completeLine } from "./completeLine.js";
import { onScreen } from "./marks.js";

const DEPARTURE_RING_PT = 13;

export function lightMarks(points, wavelengthsNm, frame) {
  const stroke = lightColor(mixedRgb(wavelengthsNm), frame.colors);
  const light = onScreen(frame, points);
  return [
    polyline(light, { stroke, strokeWidth: 7, strokeOpacity: 0.18 }),
    polyline(light, { stroke, strokeWidth: 2.2 }),
  ];
}

const guessMark = (points, frame) =>
  polyline(onScreen(frame, points), { stroke: frame.colors.ink, strokeWidth: 2.2, dash: [7, 6] });

/** A guess being drawn, over a faint line that shows how it will be carried on. */
function draftMarks(prediction, guess, frame) {
  const { ink, ground } = frame.colors;
  const drawn = [prediction.hidden[0], ...guess];
  const corners = onScreen(frame, drawn);
  return [
    ...lightMarks(prediction.shown, [prediction.wavelengthNm], frame),
    polyline(onScreen(frame, completeLine(prediction, guess)), {
      stroke: ink,
      strokeOpacity: 0.35,
    }),
    guessMark(drawn, frame),
    ...corners.slice(1, -1).map((corner) => circle(corner, 3.5, { fill: ink })),
    circle(corners.at(-1), 5, { fill: ground, stroke: ink, strokeWidth: 2 }),
  ];
}

function verdictMarks({ shown, hidden, wavelengthNm }, { guess, departure }, frame) {
  const { warning } = frame.colors;
  const gap = onScreen(frame, [...guess, ...[...hidden].reverse()]);
  const ring = ({ point }) =>
    circle(toScreen(frame, point), DEPARTURE_RING_PT, { stroke: warning, strokeWidth: 2.2 });
  return [
    polygon(gap, { fill: warning, fillOpacity: 0.16 }),
    ...lightMarks([...shown, ...hidden], [wavelengthNm], frame),
    guessMark(guess, frame),
    ...(departure ? [ring(departure)] : []),
  ];
}

export const predictionMarks = (prediction, guess, verdict, frame) =>
  verdict ? verdictMarks(prediction, verdict, frame) : draftMarks(prediction, guess, frame);
