import { sumOf } from "../../basics/index.js";
import { lightColor, mixedRgb, VISIBLE_NM, wavelengthRgb } from "../colour.js";
import { circle, polygons, polyline, polylines } from "../shapes.js";
import { createChart } from "./chart.js";

/** Where the strip of light stands, in heights of the curve's peak. */
const STRIP = [1.12, 1.45];
/** The eye sees faint light as brighter than it is. */
const GAMMA = 0.6;
const SHADES = 25;

/** The light along a screen: a strip as the eye would see it, over the curve of its brightness. */
export function profilePlot({ bins, spectrum, rangeMm, centroidMm }, frame) {
  const { colors, pixelRatio } = frame;
  const chart = createChart(frame, {
    title: "Profile (mm)",
    x: { range: rangeMm },
    y: { range: [0, STRIP[1]], bare: true },
  });
  const wavelengthsNm = spectrum.map(({ wavelengthNm }) => wavelengthNm);
  const totals = bins.map((shares) => sumOf(shares));
  const peak = Math.max(...totals) || 1;
  // On whole pixels, or a hairline would show between one bar and the next.
  const edge = (bin) => {
    const place = chart.x.place(rangeMm[0] + (bin * (rangeMm[1] - rangeMm[0])) / bins.length);
    return Math.round(place * pixelRatio) / pixelRatio;
  };
  const levels = totals.map((total) => total / peak);
  const bar = (bin, low, high) => [
    ...[bin, bin + 1].map((side) => [edge(side), chart.y.place(high)]),
    ...[bin + 1, bin].map((side) => [edge(side), chart.y.place(low)]),
  ];
  const batches = new Map();
  function paint(outline, fill, fillOpacity) {
    const key = fill + fillOpacity;
    if (!batches.has(key)) batches.set(key, { outlines: [], style: { fill, fillOpacity } });
    batches.get(key).outlines.push(outline);
  }
  bins.forEach((shares, bin) => {
    if (levels[bin] === 0) return;
    const fill = lightColor(mixedRgb(wavelengthsNm, shares), colors);
    paint(bar(bin, 0, levels[bin]), fill, 0.7);
    paint(bar(bin, ...STRIP), fill, Math.round(SHADES * levels[bin] ** GAMMA) / SHADES);
  });
  const bars = Array.from(batches.values(), ({ outlines, style }) => polygons(outlines, style));
  const centroid = polylines([[0, STRIP[0]].map((level) => chart.at(centroidMm, level))], {
    stroke: colors.measure,
    dash: [3, 3],
    cap: "butt",
  });
  return [...chart.shapes, centroid, ...bars];
}

export function spectrumPlot({ spectrum }, frame) {
  const percents = spectrum.map(({ share }) => 100 * share);
  const chart = createChart(frame, {
    title: "Spectrum (nm)",
    x: {
      range: [
        Math.min(VISIBLE_NM[0], spectrum[0].wavelengthNm - 20),
        Math.max(VISIBLE_NM[1], spectrum.at(-1).wavelengthNm + 20),
      ],
    },
    y: { range: [0, 1.15 * Math.max(...percents, 0.001)], suffix: "%" },
  });
  const lines = spectrum.flatMap(({ wavelengthNm }, i) => {
    const color = lightColor(wavelengthRgb(wavelengthNm), frame.colors);
    const tip = chart.at(wavelengthNm, percents[i]);
    return [
      polyline([chart.at(wavelengthNm, 0), tip], { stroke: color, strokeWidth: 2.5, cap: "butt" }),
      circle(tip, 3, { fill: color }),
    ];
  });
  return [...chart.shapes, ...lines];
}
