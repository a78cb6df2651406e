import { clamp, cosDeg, sinDeg } from "../../basics/index.js";
import { isGraded, outlineOf } from "../../kinds/index.js";
import { indexAt, LINE_NM } from "../../materials/index.js";
import { lightColor, wavelengthRgb } from "../colour.js";
import { polylines } from "../shapes.js";
import { gradientShapes } from "./gradients.js";
import { hazeTint, tintOutside } from "./tints.js";

const HATCH_SPACING = 9;
const MOST_HATCH_LINES = 30;
const AIR_BELOW_INDEX = 1.01;

/** Denser glass is drawn denser, so that flint stands out from crown, and glass from water. */
const densityOf = (index) => clamp((index - 1.05) * 0.85, 0.16, 0.66);

function polished({ curves, pen, colors }, { fill, edge, bloom = fill, density }) {
  const area = pen.area(curves, { fill, fillOpacity: density, sheen: true, isLit: true });
  const rims = curves.filter((curve) => curve.role === "rim");
  const shapes = [
    { ...area, stroke: bloom, strokeWidth: pen.size(4), strokeOpacity: 0.16 },
    { type: "path", d: area.d, stroke: edge, strokeWidth: pen.size(1.1), strokeOpacity: 0.9 },
  ];
  if (rims.length === 0) return shapes;
  return [...shapes, pen.strokes(rims, { stroke: colors.housingEdge, strokeWidth: pen.size(2) })];
}

/** A body as plain glass, and a sheet as a line. */
export function outlineShapes(parts) {
  const { isBody, curves, pen, colors } = parts;
  return isBody
    ? polished(parts, { fill: colors.glass, edge: colors.glassEdge, density: 0.3 })
    : [pen.strokes(curves, { stroke: colors.glassEdge, strokeWidth: pen.size(3) })];
}

export function glassShapes(parts) {
  const { props, curves, pen, colors } = parts;
  const index = indexAt(props, LINE_NM.d);
  if (index < AIR_BELOW_INDEX) {
    const hollow = { fill: colors.ground, fillOpacity: 0.85, isLit: true };
    return [pen.area(curves, hollow), pen.area(curves, { stroke: colors.glassEdge })];
  }
  return polished(parts, {
    fill: colors.glass,
    edge: colors.glassEdge,
    bloom: props.coated ? colors.coating : colors.glass,
    density: densityOf(index),
  });
}

function fillShapes(parts) {
  const { props, colors } = parts;
  if (props.scatterPerMm > 0 && !props.fluorescent)
    return polished(parts, { fill: hazeTint(colors), edge: colors.glassEdge, density: 0.12 });
  if (!props.fluorescent && props.absorptionPerMm === 0) return glassShapes(parts);
  let tint = props.absorbBandNm ? tintOutside(props.absorbBandNm, colors) : colors.smoke;
  if (props.fluorescent) tint = lightColor(wavelengthRgb(props.emissionNm), colors);
  const density = tint === colors.smoke ? 0.45 : 0.24;
  return polished(parts, { fill: tint, edge: colors.glassEdge, density });
}

/** Parallel lines at `angleDeg`, cut to the inside of a closed outline. */
function hatch(outline, angleDeg, leastSpacing) {
  const cos = cosDeg(angleDeg);
  const sin = sinDeg(angleDeg);
  const turned = outline.map(([u, v]) => [u * cos + v * sin, v * cos - u * sin]);
  const heights = turned.map((point) => point[1]);
  const low = Math.min(...heights);
  const range = Math.max(...heights) - low;
  const count = Math.min(MOST_HATCH_LINES, Math.ceil(range / leastSpacing));
  const lines = [];
  for (let line = 0; line < count; line++) {
    const height = low + (range * (line + 0.5)) / count;
    const crossings = turned
      .flatMap((a, i) => {
        const b = turned[(i + 1) % turned.length];
        if (a[1] > height === b[1] > height) return [];
        return [a[0] + ((b[0] - a[0]) * (height - a[1])) / (b[1] - a[1])];
      })
      .sort((a, b) => a - b)
      .map((along) => [along * cos - height * sin, along * sin + height * cos]);
    for (let i = 0; i < crossings.length; i += 2) lines.push(crossings.slice(i, i + 2));
  }
  return { lines, spacing: range / count };
}

/** A texture along lines at an angle. `styleOf` is given their spacing on screen. */
function grain({ element, pen, frame }, angleDeg, styleOf) {
  const { lines, spacing } = hatch(
    outlineOf(element)[0],
    angleDeg,
    pen.size(HATCH_SPACING) / frame.zoom,
  );
  const onScreen = lines.map((ends) => ends.map((end) => pen.at(end)));
  return polylines(onScreen, { ...styleOf(spacing * frame.zoom), isLit: true });
}

export function mediumShapes(parts) {
  const { element, props, pen, colors } = parts;
  const specks = (gap) => ({
    stroke: hazeTint(colors),
    strokeWidth: pen.size(1.5),
    strokeOpacity: 0.5,
    dash: [0.01, 0.7 * gap, 0.01, 1.6 * gap, 0.01, 1.1 * gap],
  });
  // Like the stripes of a twisted ribbon, which lean the other way for the other hand.
  const twistDeg = 90 - 25 * Math.sign(props.rotationDegPerMm);
  const stripes = () => ({
    stroke: colors.crystalEdge,
    strokeWidth: pen.size(1),
    strokeOpacity: 0.25,
    dash: [pen.size(5), pen.size(4)],
  });
  const isClear = !props.fluorescent && props.absorptionPerMm === 0;
  return [
    ...(isGraded(element) && isClear
      ? polished(parts, { fill: colors.glass, edge: colors.glassEdge, density: 0.06 })
      : fillShapes(parts)),
    ...(isGraded(element) ? gradientShapes(parts) : []),
    ...(props.scatterPerMm > 0 ? [grain(parts, 31, specks)] : []),
    ...(props.rotationDegPerMm === 0 ? [] : [grain(parts, twistDeg, stripes)]),
  ];
}

/** A crystal is ruled along its optic axis, or dotted when the axis stands out of the board. */
export function crystalShapes(parts) {
  const { props, pen, colors } = parts;
  const stroke = colors.crystalEdge;
  const dots = (gap) => ({
    stroke,
    strokeWidth: pen.size(2),
    strokeOpacity: 0.55,
    dash: [0.01, gap],
  });
  const lines = () => ({ stroke, strokeWidth: 0.7, strokeOpacity: 0.32 });
  return [
    ...polished(parts, { fill: colors.crystal, edge: stroke, density: 0.26 }),
    props.axisOutOfPlane ? grain(parts, 0, dots) : grain(parts, props.axisDeg, lines),
  ];
}
