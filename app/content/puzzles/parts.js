// What puzzles are written with. docs/contributing/adding-a-puzzle.md shows them in use.
// A part is `{kind, label, props}`: an element that has no place yet. In a toolkit, its label names
// one of the `pieces` in puzzleBoards.json.
import {
  distance,
  headingDeg,
  meanPoint,
  midpoint,
  minus,
  roundTo,
  toWorld,
} from "../../../modules/basics/index.js";
import { WHITE_LIGHT_NM } from "../../../modules/materials/index.js";
import { deg, mm, percent, plain } from "../examples/figures.js";
import { along } from "../examples/parts.js";

export const RED = 640;
export const GREEN = 532;
const BLUE = 470;

export const RED_LIGHT = { wavelengthsNm: [RED] };
export const BLUE_LIGHT = { wavelengthsNm: [BLUE] };
export const THREE_COLOURS = { wavelengthsNm: [450, GREEN, RED] };
export const WHITE_LIGHT = { wavelengthsNm: WHITE_LIGHT_NM };
export const YELLOW_LIGHT = { wavelengthsNm: [588] };
export const CYAN_LIGHT = { wavelengthsNm: [495] };

export const polarizedAt = (polAngleDeg) => ({ polarization: "linear", polAngleDeg });

/** A material that treats every colour alike. */
export const withIndex = (index) => ({ A: index, B: 0 });
export const AIR = withIndex(1);
export const WATER = withIndex(1.333);

/** A label whose message has placeholders. Any other label is only its id. */
export const named = (id, figures) => ({ id, figures });

export const part = (kind, label, props) => ({ kind, label, props });

/** A part that pieces may be pushed into, or a piece that may be laid over other things. */
export const liquid = (solid) => ({ ...solid, isLiquid: true });

const SHEET_MM = 24;

export const mirror = (lengthMm = SHEET_MM) => part("mirror", "mirror", { lengthMm });

/** Concave for a positive focal length. It faces light that travels along its angle. */
export const curvedMirror = (focalMm, lengthMm, props) =>
  part("mirror", named(focalMm > 0 ? "concaveMirror" : "convexMirror", { f: mm(focalMm) }), {
    lengthMm,
    curvatureMm: -2 * focalMm,
    opaqueBack: true,
    ...props,
  });

/** Coated, so that no reflection off a face can stand in for a mirror. */
export const prism = (label, apexDeg, sideMm, props) =>
  part("prism", label, { apexDeg, sideMm, coated: true, ...props });

export const block = (label, thicknessMm, widthMm, props) =>
  part("medium", label, { thicknessMm, widthMm, ...props });

const LENS_INDEX = 1.8;
const THINNEST_GLASS_MM = 2;

/** A coated lens with two equal faces, of a glass dense enough to keep its focus tight. */
export function lens(focalMm, widthMm) {
  const radius = 2 * (LENS_INDEX - 1) * focalMm;
  const bulges = focalMm > 0 ? Math.ceil(widthMm ** 2 / (4 * radius)) : 0;
  return part("lens", named("lens", { f: mm(focalMm) }), {
    widthMm,
    thicknessMm: THINNEST_GLASS_MM + bulges,
    r1Mm: radius,
    r2Mm: -radius,
    glass: withIndex(LENS_INDEX),
    coated: true,
  });
}

export const idealLens = (idealFocalMm, widthMm) =>
  part("lens", named("lens", { f: mm(idealFocalMm) }), { idealFocalMm, widthMm });

/** Behind it, a target needs 5% ÷ `transmittance` of the light. */
export const darkGlass = (transmittance) => part("filter", "darkGlass", { transmittance });

const colourFilter = (label, passBandNm, props) =>
  part("filter", label, { passBandNm, lengthMm: SHEET_MM, ...props });

export const RED_FILTER = colourFilter("redFilter", [600, 720]);
export const GREEN_FILTER = colourFilter("greenFilter", [505, 560]);
export const BLUE_FILTER = colourFilter("blueFilter", [400, 495]);

/** It passes one band and reflects the rest. */
export const dichroic = (label, passBandNm, lengthMm = SHEET_MM) =>
  colourFilter(label, passBandNm, { dichroic: true, lengthMm });

export const grating = (linesPerMm) =>
  part("slit", named("grating", { lines: plain(linesPerMm) }), {
    count: linesPerMm * SHEET_MM,
    pitchMm: 1 / linesPerMm,
    widthMm: 0.5 / linesPerMm,
    lengthMm: SHEET_MM,
  });

export const splitter = (reflectance, lengthMm = SHEET_MM) =>
  part("mirror", named("splitter", { reflectance: percent(100 * reflectance) }), {
    lengthMm,
    reflectance,
  });

export const polarizer = (axisDeg, props) =>
  part("filter", named("polarizer", { axis: deg(axisDeg) }), {
    mode: "polarizer",
    axisDeg,
    lengthMm: SHEET_MM,
    ...props,
  });

const wavePlate = (label, retardanceDeg) =>
  part("filter", label, { mode: "waveplate", axisDeg: 45, retardanceDeg, lengthMm: SHEET_MM });

export const QUARTER_WAVE = wavePlate("quarterWavePlate", 90);
export const HALF_WAVE = wavePlate("halfWavePlate", 180);

/** Long enough to part its two rays by almost 9 mm. */
export const CALCITE = part("crystal", "calcite", { thicknessMm: 80, widthMm: 28 });

/** The props of a medium that takes in blue and ultraviolet light and glows at `emissionNm`. */
export const dyed = (emissionNm, absorptionPerMm) => ({
  fluorescent: true,
  emissionNm,
  absorptionPerMm,
  absorbBandNm: [300, 500],
  quantumYield: 0.97,
});

const WALL = part("slit", "wall", { count: 0 });
export const SCREEN = part("screen", "screen");

const tidy = (value) => roundTo(value, 1e-6);

/** A part with its origin at a point. */
export const at = (what, [x, y], angleDeg = 0) => ({
  ...what,
  x: tidy(x),
  y: tidy(y),
  angleDeg: tidy(angleDeg),
});

/** A sheet stretched between two points. */
export const between = (sheet, from, to) =>
  at(
    { ...sheet, props: { ...sheet.props, lengthMm: tidy(distance(from, to)) } },
    midpoint(from, to),
    headingDeg(from, to) - 90,
  );

/** Opaque walls along a polyline. */
export const wall = (...points) => points.slice(1).map((to, i) => between(WALL, points[i], to));

/** Half of a circular mirror about `centre`, hollow toward `facingDeg`. */
export const halfRing = (centre, radiusMm, facingDeg, props) =>
  at(
    part("mirror", "mirror", { lengthMm: 2 * radiusMm, curvatureMm: radiusMm, ...props }),
    along(centre, facingDeg, -radiusMm),
    facingDeg,
  );

/** A medium with the given corners on the board. */
export function body(corners, props) {
  const origin = meanPoint(corners).map(Math.round);
  const vertices = corners.map((corner) => minus(corner, origin).map(tidy));
  return at(part("medium", "medium", { shape: "polygon", vertices, ...props }), origin);
}

/** An upright box of a medium, from its lower left corner to its upper right. */
export const slab = (from, to, props) =>
  at(block("medium", ...minus(to, from), props), midpoint(from, to));

/** Water over the whole board. */
export const flood = () => liquid(slab([0, 0], [160, 180], { glass: WATER }));

/**
 * Three walls around a point, open toward `facingDeg`. A deep one admits light from that direction
 * only, and a `window` (any sheet) across its mouth sets a condition on what enters.
 */
export function hood([x, y], facingDeg, { widthMm = 16, depthMm = 10, window } = {}) {
  const half = widthMm / 2;
  // prettier-ignore
  const corners = [[depthMm, half], [-half, half], [-half, -half], [depthMm, -half]]
    .map((corner) => toWorld({ x, y, angleDeg: facingDeg }, corner));
  return [...wall(...corners), ...(window ? [between(window, corners[0], corners[3])] : [])];
}

/** One ray, green unless `props` say otherwise. */
export const laser = (point, angleDeg, props) =>
  at(part("source", "source", { wavelengthsNm: [GREEN], ...props }), point, angleDeg);

// Each ray carries under 2.5%, so that no two stray rays can light a target.
const BUNDLE_RAYS = 41;

export const beam = (point, angleDeg, beamWidthMm, props) =>
  laser(point, angleDeg, { rayCount: BUNDLE_RAYS, beamWidthMm, ...props });

export const lamp = (point, angleDeg, spreadDeg, props) =>
  laser(point, angleDeg, { rayCount: BUNDLE_RAYS, spreadDeg, ...props });

/** An arrow that stands on `point`, and sends the principal rays to the first lens or mirror. */
export const object = (point, heightMm) =>
  laser(point, 0, { ...YELLOW_LIGHT, mode: "object", heightMm });

/** The `overlays` that mark each image, once there is light. */
export const WITH_IMAGES = { images: true, objectArrows: true };

/** Few rays, which are quick to trace. Behind IMAGE_WINDOW a target needs all but one of them. */
export const IMAGE_LIGHT = { ...YELLOW_LIGHT, rayCount: 11 };
export const IMAGE_WINDOW = { window: darkGlass(0.056) };

export const target = ([x, y], radiusMm = 6) => ({ x, y, radiusMm });

/** Targets `reachMm` from a point, each in a hood that points at it, as `{walls, targets}`. */
export function tubesAround(centre, anglesDeg, reachMm, { radiusMm, ...size }) {
  const ends = anglesDeg.map((angleDeg) => along(centre, angleDeg, reachMm));
  return {
    walls: ends.flatMap((end, i) => hood(end, anglesDeg[i] + 180, size)),
    targets: ends.map((end) => target(end, radiusMm)),
  };
}

/** A box on the board, from its lower left corner to its upper right. */
export const area = ([left, bottom], [right, top]) => ({ left, right, bottom, top });

export const tool = (what, count = 1) => ({ ...what, count });

/** Text on the board: one of the `labels` in puzzleBoards.json, or a figure by itself. */
export const label = (text, point, figures) => ({
  kind: "label",
  points: [point],
  text: figures ? named(text, figures) : text,
});

export { deg, mm, percent, plain } from "../examples/figures.js";
export { along, glass, protractor, ruler } from "../examples/parts.js";
