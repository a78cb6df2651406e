import { formatAmount } from "../../text/index.js";
import { lightColor, wavelengthRgb } from "../colour.js";
import { polygons, polylines, text } from "../shapes.js";
import { createChart, cursorShapes, lengthTitle, rangeAround } from "./chart.js";

const LEAST_SHIFT_SPAN_MM = 0.02;
const DASHES = [[6, 4], undefined, [1, 4]];
const KEY_WIDTH = 80;
/** A step that is this part of the whole height, and far steeper than its neighbours, is a jump. */
const JUMP = { part: 0.1, ratio: 8 };
/** A pole reaches, each way, this many `spans` of the readings that lie between the two `tail`s. */
const POLE = { tail: 0.1, spans: 2 };

/** Where each ray crosses the axis, against the height at which it entered, for three colours. */
export function aberrationPlot({ curves, pupilMm }, frame) {
  const { title, size } = lengthTitle("aberration", frame);
  const all = curves.flatMap(({ points }) => points);
  const highestMm = Math.max(pupilMm / 2, ...all.map(({ heightMm }) => heightMm));
  const shifts = all.map(({ shiftMm }) => shiftMm / size);
  const keyHeight = 20 * frame.textScale;
  const chart = createChart(
    { ...frame, height: frame.height - keyHeight },
    {
      title,
      x: { range: [0, highestMm / size] },
      y: { range: rangeAround([0, ...shifts], LEAST_SHIFT_SPAN_MM / size) },
    },
  );
  const keyWidth = Math.min(KEY_WIDTH * frame.textScale, (frame.width - 12) / curves.length);
  const lines = curves.flatMap(({ wavelengthNm, points }, i) => {
    const stroke = lightColor(wavelengthRgb(wavelengthNm), frame.colors);
    const x = frame.width / 2 + (i - curves.length / 2) * keyWidth + 6;
    const y = frame.height - 0.65 * keyHeight;
    const curve = points.map(({ heightMm, shiftMm }) => chart.at(heightMm / size, shiftMm / size));
    const sample = [x, x + 16].map((end) => [end, y]);
    return [
      polylines(
        [sample, curve].filter((run) => run.length > 0),
        { stroke, strokeWidth: 2, dash: DASHES[i] },
      ),
      text(frame, [x + 22, y], formatAmount(Math.round(wavelengthNm), "nm"), {
        fontSize: 11,
        fill: frame.colors.muted,
        anchor: "start",
      }),
    ];
  });
  return [...chart.shapes, ...lines];
}

/** A curve that runs off to infinity both ways, as v does at u = f, is cut there so that the rest shows. */
function withoutPoles(points) {
  const sorted = points.flatMap(([, reading]) => reading ?? []).sort((a, b) => a - b);
  const [low, high] = [POLE.tail, 1 - POLE.tail].map(
    (part) => sorted[Math.floor(part * sorted.length)],
  );
  const span = high - low;
  const hasPole = span > 0 && Math.min(low - sorted[0], sorted.at(-1) - high) > POLE.spans * span;
  const shows = (reading) => reading >= low - span / 2 && reading <= high + span / 2;
  return hasPole
    ? points.map(([value, reading]) => [value, shows(reading) ? reading : null])
    : points;
}

/** The points in unbroken runs: a curve stops where there is no reading, and at a jump. */
function runsOf(points, height) {
  const rise = (i) => Math.abs((points[i]?.[1] ?? NaN) - (points[i - 1]?.[1] ?? NaN)) || 0;
  const jumps = (i) =>
    points.length > 20 &&
    rise(i) > Math.max(JUMP.part * height, JUMP.ratio * rise(i - 1), JUMP.ratio * rise(i + 1));
  const runs = [];
  points.forEach((point, i) => {
    if (point[1] === null) return;
    if (i === 0 || points[i - 1][1] === null || jumps(i)) runs.push([point]);
    runs.at(-1).push(point);
  });
  return runs;
}

/**
 * A sweep's `[value, reading]` points as `shapes`, with `cursorShapes(value, reading)` and the
 * `valueAt` a place across the frame. Each unit is `{size, suffix}`: what is shown as 1, and how.
 */
export function sweepPlot({ points: all, title, valueUnit, readingUnit }, frame) {
  const points = withoutPoles(all);
  const { measure } = frame.colors;
  const readings = points.flatMap(([, reading]) =>
    reading === null ? [] : reading / readingUnit.size,
  );
  const range = rangeAround(readings, Math.max(1e-3 * Math.abs(readings[0]), 1e-4));
  const [first, last] = [points[0][0], points.at(-1)[0]];
  const chart = createChart(frame, {
    title,
    x: { range: [first / valueUnit.size, last / valueUnit.size], suffix: valueUnit.suffix },
    y: { range, suffix: readingUnit.suffix },
  });
  const at = ([value, reading]) => chart.at(value / valueUnit.size, reading / readingUnit.size);
  const runs = runsOf(points, (range[1] - range[0]) * readingUnit.size).map((run) => run.map(at));
  const beneath = (run) => [[run[0][0], chart.bottom], ...run, [run.at(-1)[0], chart.bottom]];

  return {
    shapes: [
      ...chart.shapes,
      polygons(runs.map(beneath), { fill: measure, fillOpacity: 0.1 }),
      polylines(runs, { stroke: measure, strokeWidth: 2.2 }),
    ],
    cursorShapes: (value, reading) =>
      value === null || value < first || value > last
        ? []
        : cursorShapes(
            chart,
            [value / valueUnit.size, reading && reading / readingUnit.size],
            frame,
          ),
    valueAt: (place) => chart.x.valueAt(place) * valueUnit.size,
  };
}
