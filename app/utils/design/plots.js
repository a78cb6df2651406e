// A Judgement of modules/design as shapes. Each plot is `(data, frame) => shapes`, for <Figure>.
import { sumOf } from "../../../modules/basics/index.js";
import {
  circle,
  createChart,
  lightColor,
  polyline,
  polylines,
  rangeAround,
  roundStep,
  text,
  textBox,
  wavelengthRgb,
} from "../../../modules/drawing/index.js";
import { shownUnit, t } from "../../../modules/text/index.js";
import { fieldUnitOf, formatSpot, placeName } from "./wording.js";

const LINE = 20;
const KEY = { sample: 18, gap: 5, between: 12 };
const DASHES = { tangential: undefined, sagittal: [5, 5], limit: [1, 4] };
/** A few stray rays may fall outside their panel, or they would shrink all the rest. */
const DOTS_SHOWN = 0.98;
const LEAST_SPAN = { distortionPercent: 0.1, focusMm: 0.02 };

const caption = (frame, point, content, style) =>
  text(frame, point, content, { fontSize: 11, fill: frame.colors.muted, halo: null, ...style });

/** How far from its middle each panel must reach to show a Judgement's spots and its Airy disc. */
export function reachOf({ spots, airyMm }) {
  const reaches = spots.map(({ colours }) => {
    const radii = colours.flatMap(({ dots }) => dots.map((dot) => Math.hypot(...dot)));
    return radii.sort((a, b) => a - b)[Math.floor(DOTS_SHOWN * radii.length)] ?? 0;
  });
  return 1.1 * Math.max(1.3 * airyMm, ...reaches);
}

/** A panel for each place in the field, all to one scale. With `wavelengthNm`, only that colour. */
export function spotsPlot({ judgement, units, wavelengthNm, reachMm = reachOf(judgement) }, frame) {
  const { width, height, colors, textScale } = frame;
  const line = LINE * textScale;
  const cell = width / judgement.spots.length;
  const half = Math.min(cell - 6, height - 3 * line) / 2;
  const [zoom, y] = [half / reachMm, (height - line) / 2 + 2];
  const panels = judgement.spots.flatMap((spot, i) => {
    const x = (i + 0.5) * cell;
    const only = spot.colours.find((colour) => colour.wavelengthNm === wavelengthNm);
    const clouds = (only ? [only] : [...spot.colours].reverse()).flatMap((colour) => {
      const dots = colour.dots
        .filter((dot) => dot.every((mm) => Math.abs(mm) <= reachMm))
        .map(([v, z]) => [0, 0.1].map((length) => [x + z * zoom + length, y - v * zoom]));
      const stroke = lightColor(wavelengthRgb(colour.wavelengthNm), colors);
      const style = { stroke, strokeWidth: 1.7 * textScale, strokeOpacity: 0.85, cap: "round" };
      return dots.length > 0 ? polylines(dots, style) : [];
    });
    return [
      ...clouds,
      circle([x, y], judgement.airyMm * zoom, { stroke: colors.ink }),
      caption(frame, [x, 0.65 * line], placeName(spot.at, judgement, units)),
      text(frame, [x, height - 1.5 * line], formatSpot((only ?? spot).rmsMm)),
    ];
  });
  const barMm = roundStep(0.4 * reachMm);
  const [barY, middle] = [height - 0.55 * line, width / 2];
  return [
    ...panels,
    polyline(
      [middle - barMm * zoom, middle].map((x) => [x, barY]),
      { stroke: colors.muted, strokeWidth: 2, cap: "butt" },
    ),
    caption(frame, [middle + KEY.gap, barY], formatSpot(barMm), { anchor: "start" }),
  ];
}

/** The names of some curves, centred on as many lines as they need. `shapesAt(top)` draws them. */
function keyOf(curves, frame) {
  const lines = [];
  for (const { name, style } of curves.filter((curve) => curve.name)) {
    const { left, right } = textBox(caption(frame, [0, 0], name));
    const entry = { name, style, width: KEY.sample + KEY.gap + right - left + KEY.between };
    const fits =
      lines.length > 0 && sumOf([...lines.at(-1), entry], (it) => it.width) <= frame.width;
    if (fits) lines.at(-1).push(entry);
    else lines.push([entry]);
  }
  const lineHeight = LINE * frame.textScale;
  const shapesAt = (top) =>
    lines.flatMap((entries, row) => {
      const y = top + (row + 0.35) * lineHeight;
      const left = (frame.width + KEY.between - sumOf(entries, (it) => it.width)) / 2;
      return entries.flatMap(({ name, style }, i) => {
        const x = left + sumOf(entries.slice(0, i), (it) => it.width);
        return [
          polyline(
            [x, x + KEY.sample].map((end) => [end, y]),
            style,
          ),
          caption(frame, [x + KEY.sample + KEY.gap, y], name, { anchor: "start" }),
        ];
      });
    });
  return { height: lines.length * lineHeight, shapesAt };
}

/** Each curve is `{points, style, name?}`. */
function curvesPlot(frame, axes, curves) {
  const key = keyOf(curves, frame);
  const height = frame.height - key.height;
  const chart = createChart({ ...frame, height }, axes);
  return [
    ...chart.shapes,
    polyline(
      axes.x.range.map((x) => chart.at(x, 0)),
      { stroke: frame.colors.steel },
    ),
    ...curves.map(({ points, style }) =>
      polyline(
        points.map((point) => chart.at(...point)),
        style,
      ),
    ),
    ...key.shapesAt(height),
  ];
}

const bothWays = ({ colors }, pointsOf) =>
  Object.entries({ tangential: colors.measure, sagittal: colors.ink }).map(([way, stroke]) => ({
    name: t(`design:report.${way}`),
    points: pointsOf(way),
    style: { stroke, strokeWidth: 2, dash: DASHES[way] },
  }));

function fieldPlot({ judgement, units }, frame, { quantity, leastSpan, suffix, curvesOf }) {
  const { symbol, size } = shownUnit(fieldUnitOf(judgement), units);
  const curves = curvesOf((valueOf) => judgement.curves.map((it) => [it.at / size, valueOf(it)]));
  const values = curves.flatMap(({ points }) => points.map(([, value]) => value));
  const axes = {
    title: t(judgement.isFar ? "design:report.byAngle" : "design:report.byHeight", {
      quantity,
      unit: symbol,
    }),
    x: { range: [0, judgement.edge / size], suffix: symbol === "°" ? symbol : "" },
    y: { range: rangeAround(values, leastSpan), suffix },
  };
  return curvesPlot(frame, axes, curves);
}

export const distortionPlot = (data, frame) =>
  fieldPlot(data, frame, {
    quantity: t("design:report.distortion.title"),
    leastSpan: LEAST_SPAN.distortionPercent,
    suffix: "%",
    curvesOf: (pointsOf) => [
      {
        points: pointsOf((it) => 100 * it.distortion),
        style: { stroke: frame.colors.measure, strokeWidth: 2 },
      },
    ],
  });

export function curvaturePlot(data, frame) {
  const { symbol, size } = shownUnit("mm", data.units);
  return fieldPlot(data, frame, {
    quantity: t("design:report.curvature.quantity", { unit: symbol }),
    leastSpan: LEAST_SPAN.focusMm / size,
    curvesOf: (pointsOf) => bothWays(frame, (way) => pointsOf((it) => it[`${way}Mm`] / size)),
  });
}

/** For the spot with the index `place`. */
export function mtfPlot({ judgement: { mtf }, place }, frame) {
  const pointsOf = (contrasts) => contrasts.map((contrast, i) => [mtf.perMm[i], 100 * contrast]);
  const axes = {
    title: t("design:report.mtf.axes"),
    x: { range: [0, mtf.perMm.at(-1)] },
    y: { range: [0, 100], suffix: "%" },
  };
  return curvesPlot(frame, axes, [
    ...bothWays(frame, (way) => pointsOf(mtf.fields[place][way])),
    {
      name: t("design:report.mtf.limit"),
      points: pointsOf(mtf.limit),
      style: { stroke: frame.colors.muted, strokeWidth: 2, dash: DASHES.limit },
    },
  ]);
}
