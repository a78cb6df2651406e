import { drawnPitchMm, MOST_SHOWN_OPENINGS } from "../painted.js";
import { polygon, polygons, polylines } from "../shapes.js";

// Sheets have no thickness, so each is drawn as a symbol a few points thick, centred on its line.

const LENS = { mostBulge: 8, bulgePerHeight: 0.08, waist: 1.5, steps: 12 };

/** The faint glass that books draw around the line of a thin lens. It has no effect on the light. */
function thinLensOutline({ props, pen, frame }) {
  const bulge = Math.min(
    LENS.mostBulge,
    (LENS.bulgePerHeight * props.widthMm * pen.zooms[1]) / frame.symbolScale,
  );
  const side = (way) =>
    Array.from({ length: LENS.steps + 1 }, (_, i) => {
      const height = way * ((2 * i) / LENS.steps - 1);
      const depth = props.idealFocalMm > 0 ? 1 - height ** 2 : height ** 2;
      return pen.at([0, (height * props.widthMm) / 2], way * (LENS.waist + bulge * depth));
    });
  return [...side(1), ...side(-1)];
}

export function idealLensShapes(parts) {
  const { props, curves, pen, colors } = parts;
  const [{ from, to }] = curves;
  const inward = props.idealFocalMm > 0 ? 7 : -7;
  const arrowhead = (tip, back) => [pen.at(tip, -5.5, back), pen.at(tip), pen.at(tip, 5.5, back)];
  return [
    polygon(thinLensOutline(parts), { fill: colors.glass, fillOpacity: 0.22 }),
    polylines([[pen.at(from), pen.at(to)], arrowhead(from, inward), arrowhead(to, -inward)], {
      stroke: colors.glassEdge,
      strokeWidth: pen.size(1.7),
    }),
  ];
}

/** Openings too fine to see: a few are drawn larger than life, and many as a fine ruling. */
function fineOpeningShapes({ props, pen, frame, colors }, strip) {
  const pitch = 4;
  const across = (point, offset) => [pen.at(point, -3, offset), pen.at(point, 3, offset)];
  if (props.count <= MOST_SHOWN_OPENINGS) {
    const gapAt = (place) =>
      frame.light === "waves"
        ? across([0, place * drawnPitchMm(props, frame)], 0)
        : across([0, 0], place * (pitch + 1));
    const gaps = Array.from({ length: props.count }, (_, i) => gapAt(i - (props.count - 1) / 2));
    return [polylines(gaps, { stroke: colors.ground, strokeWidth: pen.size(2.4) })];
  }
  const reach = Math.max(strip.to[1], Math.min(props.lengthMm / 2, pen.size(12) / pen.zooms[1]));
  const ruled = pen.strokes([{ ...strip, from: [0, -reach], to: [0, reach] }], { cap: "butt" });
  const dash = [pen.size(1.2), pen.size(1.6)];
  return [
    { ...ruled, stroke: colors.ground, strokeWidth: pen.size(6.5) },
    { ...ruled, stroke: colors.metal, strokeWidth: pen.size(5.5), dash },
  ];
}

export function slitShapes(parts) {
  const { curves, pen, colors } = parts;
  const plate = polygons(
    curves.map((curve) => pen.bar(curve, -2.25, 2.25)),
    { fill: colors.housing, stroke: colors.housingEdge, strokeWidth: pen.size(1.1) },
  );
  const strip = curves.find((curve) => curve.role === "grating");
  return strip ? [plate, ...fineOpeningShapes(parts, strip)] : [plate];
}

export function freeWallShapes({ curves, pen, colors }) {
  const line = pen.strokes(curves);
  return [
    { ...line, stroke: colors.housingEdge, strokeWidth: pen.size(4) },
    { ...line, stroke: colors.housing, strokeWidth: pen.size(2) },
  ];
}

export function screenShapes({ curves: [sheet], pen, colors }) {
  const foot = (end) => [pen.at(end, -6, 0), pen.at(end, 6, 0)];
  return [
    polygon(pen.bar(sheet, -3, 3), {
      fill: colors.paper,
      fillOpacity: 0.16,
      isLit: true,
      stroke: colors.paper,
      strokeWidth: pen.size(1),
      strokeOpacity: 0.75,
    }),
    polylines([foot(sheet.from), foot(sheet.to)], {
      stroke: colors.paper,
      strokeWidth: pen.size(2.2),
    }),
  ];
}

export function detectorShapes({ curves, pen, colors }) {
  return [
    polygon(pen.bar(curves[0], -5, 5, 3), {
      fill: colors.housing,
      stroke: colors.sensor,
      isLit: true,
      strokeWidth: pen.size(1.3),
    }),
    pen.strokes(curves, {
      stroke: colors.sensor,
      isLit: true,
      strokeWidth: pen.size(4),
      strokeOpacity: 0.45,
      dash: [pen.size(3), pen.size(1.5)],
      cap: "butt",
    }),
  ];
}
