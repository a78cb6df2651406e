import { groupBy, sumOf } from "../../basics/index.js";
import { formatFixed, formatShare, t } from "../../text/index.js";
import { lightColor, mixedRgb, VISIBLE_NM, wavelengthRgb } from "../colour.js";
import { bandShapes, patternColours } from "../pattern.js";
import { circle, polygon, polyline, text } from "../shapes.js";
import { createChart, cursorShapes, lengthTitle } from "./chart.js";

/** Where the band of light stands, in heights of the curve's peak. */
const BAND = [1.12, 1.5];
/** With fewer, their steps would look like fringes. */
const SHADES = 100;

function colourOf(layers, colors) {
  const weights = layers.map(({ powers }) => sumOf(powers));
  return lightColor(
    mixedRgb(
      layers.map(({ wavelengthNm }) => wavelengthNm),
      weights,
    ),
    colors,
  );
}

function cursorCaption(cursor) {
  if (!cursor) return t("measure:profile.tapToRead");
  const brightness = formatShare(cursor.brightness);
  return cursor.wavelengths === null
    ? brightness
    : t("measure:profile.cursorCaption", {
        brightness,
        wavelengths: formatFixed(cursor.wavelengths, 2),
      });
}

/**
 * A Pattern as `shapes`: a band as the eye would see it, over the curve of its brightness and one for
 * each of several sources. With them come `cursorShapes(cursor)`, and the `positionAt` a place across.
 */
export function profilePlot(pattern, frame) {
  const { colors, textScale } = frame;
  const { fromMm, toMm, powers, layers } = pattern;
  const { title, size } = lengthTitle("profile", frame);
  const range = [fromMm / size, toMm / size];
  const chart = createChart(frame, { title, x: { range }, y: { range: [0, BAND[1]], bare: true } });
  const [left, right] = range.map(chart.x.place);
  const peak = Math.max(...powers) || 1;
  const curveOf = (some) =>
    Array.from(powers, (_, cell) => [
      left + ((cell + 0.5) * (right - left)) / powers.length,
      chart.y.place(sumOf(some, (layer) => layer.powers[cell]) / peak),
    ]);
  const lineOf = (some) =>
    polyline(curveOf(some), { stroke: colourOf(some, colors), strokeWidth: 1.4 });
  const bySource = [...groupBy(layers, ({ sourceId }) => sourceId).values()];
  const total = polyline(curveOf(layers), { stroke: colors.ink, strokeWidth: 1.4 });
  const area = [[left, chart.bottom], ...curveOf(layers), [right, chart.bottom]];
  const colours = patternColours(pattern, (right - left) * Math.max(2, frame.pixelRatio));
  const [foot, top] = BAND.map(chart.y.place);
  const matrix = [(right - left) / colours.length, 0, 0, foot - top, left, top];

  return {
    shapes: [
      ...chart.shapes,
      polygon(area, { fill: colourOf(layers, colors), fillOpacity: 0.3 }),
      ...(bySource.length > 1 ? [total] : []),
      ...bySource.map(lineOf),
      ...bandShapes(colours, SHADES).map((shape) => ({ ...shape, matrix })),
    ],
    cursorShapes: (cursor) => [
      ...(cursor ? cursorShapes(chart, [cursor.positionMm / size, cursor.brightness], frame) : []),
      text(frame, [frame.width - 10, 12 * textScale], cursorCaption(cursor), {
        fontSize: 11,
        fill: cursor ? colors.ink : colors.muted,
        anchor: "end",
      }),
    ],
    positionAt: (place) => chart.x.valueAt(place) * size,
  };
}

export function spectrumPlot(spectrum, frame) {
  const percents = spectrum.map(({ intensity }) => 100 * intensity);
  const wavelengths = spectrum.map(({ wavelengthNm }) => wavelengthNm);
  const chart = createChart(frame, {
    title: t("measure:plots.spectrum"),
    x: {
      range: [
        Math.min(VISIBLE_NM[0], Math.min(...wavelengths) - 20),
        Math.max(VISIBLE_NM[1], Math.max(...wavelengths) + 20),
      ],
    },
    y: { range: [0, 1.15 * Math.max(...percents, 0.001)], suffix: "%" },
  });
  const lines = wavelengths.flatMap((wavelengthNm, i) => {
    const color = lightColor(wavelengthRgb(wavelengthNm), frame.colors);
    const tip = chart.at(wavelengthNm, percents[i]);
    return [
      polyline([chart.at(wavelengthNm, 0), tip], { stroke: color, strokeWidth: 2.5, cap: "butt" }),
      circle(tip, 3, { fill: color }),
    ];
  });
  return [...chart.shapes, ...lines];
}
