import { modeOf } from "../../kinds/index.js";
import { polylines } from "../shapes.js";
import { pointsAlong } from "./pen.js";
import { tintSelected } from "./tints.js";

function smoothFace({ props, curves, pen, colors }, metal) {
  const isSplitter = props.reflectance < 1;
  const line = pen.strokes(curves, { cap: "butt" });
  const plate = isSplitter
    ? { stroke: colors.glass, strokeOpacity: 0.4 }
    : { stroke: colors.steel };
  const dash = isSplitter ? [pen.size(4), pen.size(3)] : undefined;
  return [
    { ...line, ...plate, strokeWidth: pen.size(5) },
    { ...line, stroke: metal, strokeWidth: pen.size(2), dash },
  ];
}

/** The textbook's symbol: a straight line whose ends lean the way that the mirror would curve. */
function idealFace(parts, metal) {
  const { props, curves, pen } = parts;
  const lean = (end, outward) => [
    pen.at(end),
    pen.at(end, 6 * Math.sign(props.curvatureMm), outward),
  ];
  const ends = [lean(curves[0].from, -5), lean(curves.at(-1).to, 5)];
  return [
    ...smoothFace(parts, metal),
    polylines(ends, { stroke: metal, strokeWidth: pen.size(2.4) }),
  ];
}

function roughFace({ props, curves, pen, colors }, metal) {
  const line = pen.strokes(curves, { cap: "butt" });
  const toothed = (curve) =>
    pointsAlong(curve, pen, pen.size(3)).map((point, i) => pen.at(point, i % 2 ? 1.8 : -1.8));
  const plate =
    props.roughness === 1 ? { stroke: metal, strokeOpacity: 0.6 } : { stroke: colors.steel };
  return [
    { ...line, ...plate, strokeWidth: pen.size(5) },
    polylines(curves.map(toothed), { stroke: metal, strokeWidth: pen.size(1.3) }),
  ];
}

function ruledFace({ curves, pen, colors }, metal) {
  const line = pen.strokes(curves, { cap: "butt" });
  return [
    { ...line, stroke: colors.steel, strokeWidth: pen.size(5) },
    { ...line, stroke: metal, strokeWidth: pen.size(6), dash: [pen.size(1.2), pen.size(1.8)] },
    { ...line, stroke: metal, strokeWidth: pen.size(1.5) },
  ];
}

const FACE_BY_MODE = { ideal: idealFace, rough: roughFace, grating: ruledFace };

export function mirrorShapes(parts) {
  const { element, props, curves, pen, colors } = parts;
  const metal = props.reflectBandNm
    ? tintSelected(props.reflectBandNm, props.invertBand, colors)
    : colors.metal;
  const shapes = (FACE_BY_MODE[modeOf(element).id] ?? smoothFace)(parts, metal);
  if (!props.opaqueBack) return shapes;
  const hatching = curves
    .flatMap((curve) => pointsAlong(curve, pen, pen.size(6)))
    .map((point) => [pen.at(point, 2, 2), pen.at(point, 7.5, -2.5)]);
  return [
    polylines(hatching, { stroke: colors.housingEdge, strokeWidth: pen.size(1.2) }),
    ...shapes,
  ];
}
