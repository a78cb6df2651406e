import {
  cosDeg,
  distance,
  plus,
  RADIANS_PER_DEGREE,
  remainder,
  roundTo,
  sinDeg,
  times,
  withValueAt,
} from "../basics/index.js";
import { entryFor, sag, shapeOf } from "../kinds/index.js";
import { roundMm, roundRadius, tidy } from "./rounding.js";
import { TURN_STEP_DEG } from "./snapping.js";

// The places by which each kind can be reshaped, in the element's own frame. A grip has:
//   id, type   "width", "vertex", "curvature" or "tip"
//   at         the point of the outline that it holds
//   outward    the way its handle steps aside when the element is small
//   axis       the line it moves along, if it keeps to one
//   pull       (shift, {zooms, snapping}) → {props, shown, slide, isSnapped}, or null past its limit.
//              `shown` names the props to read out, and `slide` moves the element along u.
//              `zooms` are the points per millimetre along u and v.

const U = [1, 0];
const V = [0, 1];
const DOWN = [0, -1];
const DIAGONAL = [Math.SQRT1_2, Math.SQRT1_2];

const SMALLEST_PT = 4;
const FLAT_WITHIN_PT = 1.2;
const THINNEST_BENT_LENS_MM = 1;
// A face bulges by only a few points, so it follows the finger through a gear.
const BEND_GEAR = 0.35;
const APEX_CATCH_DEG = 2;
const TIP = { uprightWithinPt: 14, coarseness: 4 };

/** Sets lengths that grow on both sides of the centre. Each of `names` is [prop, 0 for u or 1 for v]. */
const stretch =
  (props, outward, names) =>
  (shift, { zooms }) => {
    const sizes = names.map(([name, axis]) => [
      name,
      roundMm(props[name] + 2 * shift[axis] * Math.sign(outward[axis]), zooms[axis]),
      SMALLEST_PT / zooms[axis],
    ]);
    const isTooSmall = ([name, size, least]) => size < Math.min(props[name] / 2, least);
    return sizes.some(isTooSmall) ? null : { props: Object.fromEntries(sizes) };
  };

const sizeGrip = (props, name, at = [0, -props[name] / 2]) => ({
  id: "width",
  type: "width",
  at,
  outward: DOWN,
  axis: V,
  pull: stretch(props, DOWN, [[name, 1]]),
});

/** The radius of the conic that stands `depth` from its vertex at `height`; NaN if none does. */
function radiusFor(depth, height, conic, { zooms, snapping }) {
  if (Math.abs(depth) * zooms[0] < (snapping ? FLAT_WITHIN_PT : 0.1)) return null;
  const closing = (1 + conic) * depth * depth;
  if (Math.abs(closing) > height * height) return NaN;
  return roundRadius((height * height + closing) / (2 * depth));
}

/** Bulges one face of a lens between its fixed rim points. The other face stays where it is. */
function faceGrip(props, face, name, side) {
  const height = Math.abs(face.to[1]);
  function pull([shiftU], options) {
    const bulge = side * shiftU * BEND_GEAR;
    const radius = radiusFor(
      sag(face.curvature, face.conic, height) - side * bulge,
      height,
      face.conic,
      options,
    );
    const thinnest = Math.min(props.thicknessMm, THINNEST_BENT_LENS_MM);
    const thicknessMm = Math.max(
      thinnest,
      roundMm(props.thicknessMm + bulge, 4 * options.zooms[0]),
    );
    return {
      props: { [name]: radius, thicknessMm },
      shown: [name],
      slide: (side * (thicknessMm - props.thicknessMm)) / 2,
      isSnapped: radius === null,
    };
  }
  const id = side < 0 ? "curvature-front" : "curvature-back";
  return {
    id,
    type: "curvature",
    at: [face.vertexU, 0],
    outward: [side, 0],
    axis: [side, 0],
    pull,
  };
}

/** An ideal lens or mirror is held by its focus, which lies the `part` of a prop's value along u. */
function focusGrip(props, name, part = 1) {
  const focusU = part * props[name];
  const pull = ([shiftU], { zooms }) => ({
    props: { [name]: roundMm(focusU + shiftU, zooms[0]) / part },
  });
  const outward = [Math.sign(focusU), 0];
  return { id: "curvature", type: "curvature", at: [focusU, 0], outward, axis: U, pull };
}

function lensGrips(props, curves) {
  const [front, back] = curves.filter(({ role }) => role === "face");
  const thicken = stretch(props, U, [["thicknessMm", 0]]);
  return [
    sizeGrip(props, "widthMm", [(front.to[0] + back.from[0]) / 2, front.to[1]]),
    faceGrip(props, front, "r1Mm", -1),
    faceGrip(props, back, "r2Mm", 1),
    { id: "vertex", type: "vertex", at: back.to, outward: DIAGONAL, axis: U, pull: thicken },
  ];
}

function mirrorGrips(props, curves) {
  const tip = curves.at(-1).to;
  function pull([shiftU], options) {
    const curvatureMm = radiusFor(tip[0] + shiftU * BEND_GEAR, tip[1], props.conic, options);
    return { props: { curvatureMm }, isSnapped: curvatureMm === null };
  }
  return [
    sizeGrip(props, "lengthMm", curves[0].from),
    { id: "curvature", type: "curvature", at: tip, outward: V, axis: U, pull },
  ];
}

function prismGrips({ apexDeg, sideMm }, [{ from: apex }, { from: left, to: right }]) {
  function shaped(moreBase, moreHeight, { zooms, snapping }) {
    const halfBase = sideMm * sinDeg(apexDeg / 2) + moreBase;
    const height = sideMm * cosDeg(apexDeg / 2) + moreHeight;
    const angle = (2 * Math.atan2(halfBase, height)) / RADIANS_PER_DEGREE;
    const isSnapped =
      snapping && Math.abs(remainder(angle, TURN_STEP_DEG)) < Math.min(APEX_CATCH_DEG, angle / 2);
    const props = {
      apexDeg: roundTo(angle, isSnapped ? TURN_STEP_DEG : 0.5),
      sideMm: roundMm(Math.hypot(halfBase, height), zooms[0]),
    };
    return { props, shown: ["apexDeg"], isSnapped };
  }
  const reach = distance(left, [0, 0]);
  const outward = times(left, 1 / reach);
  function scale([u, v], { zooms: [zoom] }) {
    const side = roundMm(sideMm * (1 + (u * outward[0] + v * outward[1]) / reach), zoom);
    return side * zoom < SMALLEST_PT ? null : { props: { sideMm: side } };
  }
  // The apex stands two thirds of the height from the centroid.
  const raise = ([, v], options) => shaped(0, 1.5 * v, options);
  const widen = ([u], options) => shaped(u, 0, options);
  return [
    { id: "vertex-apex", type: "vertex", at: apex, outward: V, axis: V, pull: raise },
    { id: "vertex-base", type: "vertex", at: right, outward: U, axis: U, pull: widen },
    { id: "width", type: "width", at: left, outward: [-1, 0], axis: outward, pull: scale },
  ];
}

const cornerGrips = (props, name) =>
  props[name].map((vertex, index) => ({
    id: `vertex-${index}`,
    type: "vertex",
    at: vertex,
    outward: distance(vertex, [0, 0]) > 0 ? times(vertex, 1 / distance(vertex, [0, 0])) : DOWN,
    pull(shift, { zooms }) {
      const moved = plus(vertex, shift).map((value, axis) => roundMm(value, zooms[axis]));
      return {
        props: { [name]: withValueAt(props[name], [index], moved) },
        shown: [],
      };
    },
  }));

function blockGrips(props) {
  if (props.shape === "polygon") return cornerGrips(props, "vertices");
  if (props.shape !== "box") return [sizeGrip(props, "widthMm")];
  const [thickness, width] = [["thicknessMm", 0], ["widthMm", 1]]; // prettier-ignore
  const corner = [props.thicknessMm / 2, props.widthMm / 2];
  const thicken = stretch(props, U, [thickness]);
  const resize = stretch(props, DIAGONAL, [thickness, width]);
  return [
    sizeGrip(props, "widthMm"),
    {
      id: "width-thickness",
      type: "width",
      at: [corner[0], 0],
      outward: U,
      axis: U,
      pull: thicken,
    },
    { id: "vertex", type: "vertex", at: corner, outward: DIAGONAL, pull: resize },
  ];
}

function slitGrips(props, curves) {
  const length = sizeGrip(props, "lengthMm");
  if (props.count !== 1 || curves.length !== 2) return [length];
  const open = stretch(props, V, [["widthMm", 1]]);
  function pull(shift, options) {
    const change = open(shift, options);
    return change && tidy(props.lengthMm - change.props.widthMm) > 0 ? change : null;
  }
  const jaw = curves[1].from;
  return [length, { id: "width-opening", type: "width", at: jaw, outward: U, axis: V, pull }];
}

/** An Object's tip goes wherever it is taken. A pull that is nearly upright leaves its foot alone. */
function objectGrips({ heightMm, atInfinity }) {
  function pull([shiftU, shiftV], { zooms, snapping }) {
    const rounded = (mm, zoom) => roundMm(mm, snapping ? zoom / TIP.coarseness : zoom);
    const slide = Math.abs(shiftU) * zooms[0] < TIP.uprightWithinPt ? 0 : rounded(shiftU, zooms[0]);
    return { props: { heightMm: rounded(heightMm + shiftV, zooms[1]) }, slide };
  }
  const outward = heightMm < 0 ? DOWN : V;
  return atInfinity ? [] : [{ id: "tip", type: "tip", at: [0, heightMm], outward, pull }];
}

const plateGrips = (props) => [sizeGrip(props, "lengthMm")];

const pathGrips = (props) => cornerGrips(props, "path");

const GRIPS = {
  source: (props) => [sizeGrip(props, "beamWidthMm")],
  "source.object": objectGrips,
  mirror: mirrorGrips,
  "mirror.ideal": (props) => [sizeGrip(props, "lengthMm"), focusGrip(props, "curvatureMm", 0.5)],
  "mirror.path": pathGrips,
  "lens.glass": lensGrips,
  "lens.ideal": (props) => [sizeGrip(props, "widthMm"), focusGrip(props, "idealFocalMm")],
  prism: prismGrips,
  filter: plateGrips,
  slit: slitGrips,
  "slit.path": pathGrips,
  crystal: blockGrips,
  medium: blockGrips,
  screen: plateGrips,
  "detector.meter": plateGrips,
};

export const gripsOf = (element) =>
  entryFor(GRIPS, element)?.(element.props, shapeOf(element).curves) ?? [];
