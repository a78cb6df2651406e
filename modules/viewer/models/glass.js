import { SphereGeometry } from "three";

import { clamp, cosDeg, meanPoint, sinDeg } from "../../basics/index.js";
import { hazeTint, indexContours, PALETTES, tintOutside } from "../../drawing/index.js";
import { isGraded, outlineOf, sampleCurve, shapeOf, withDefaults } from "../../kinds/index.js";
import { abbeOf } from "../../materials/index.js";
import { colorOf } from "../light/strokes.js";
import { blend, dimmed, fromHex, TINTS } from "../palette.js";
import { boxAround } from "../plan/extent.js";
import { around, extrude, hoop, turn } from "./forms.js";
import { cradle, table } from "./holders.js";

const EDGE_BRIGHTNESS = 0.58;
const BLOCK_BODY = 1.5;
const SLIM_RADIUS_WIDTHS = 3.6;
const FLINT_ABBE = 36;
const ON_AXIS_MM = 1e-9;
const HELIX_POINTS = 96;
const CORNER_FROM = 0.3;

export const edgeOf = (tint, strength = 1) =>
  dimmed(blend(tint, TINTS.white, 0.5), EDGE_BRIGHTNESS * strength);

/** Flint is greener than crown and denser glass is cloudier, so that joined pieces stand apart. */
function lookOf(props) {
  const { nd, vd } = abbeOf(props);
  return {
    tint: blend(TINTS.crown, TINTS.flint, clamp(FLINT_ABBE / vd, 0, 1) ** 4),
    body: clamp(0.13 * (nd - 1), 0, 0.1),
    opacity: 0.1,
  };
}

/** The half of a curve that lies at v ≥ 0, from the axis outward. */
export const halfOf = (curve) =>
  sampleCurve(curve)
    .filter(([, v]) => v > ON_AXIS_MM)
    .concat(Math.min(curve.from[1], curve.to[1]) <= ON_AXIS_MM ? [[curve.vertexU, 0]] : [])
    .sort((a, b) => a[1] - b[1]);

export function buildLens(kit, element) {
  const look = lookOf(element.props);
  const { curves } = shapeOf(element);
  const faces = curves.filter(({ role }) => role !== "rim").map(halfOf);
  const [front, back] = faces.map((face) => face.at(-1));

  for (const face of faces) {
    kit.glass(turn(face), look);
    kit.edge(hoop(...face.at(-1)), edgeOf(look.tint));
    // The upright section shows the curve, which clear glass alone would not.
    for (const side of [-1, 1]) {
      kit.edge(
        face.map(([u, v]) => [u, 0, side * v]),
        edgeOf(look.tint, 0.45),
      );
    }
  }
  const rims = curves.filter(({ role, to }) => role === "rim" && to[1] > 0);
  for (const { from, to } of rims) kit.glass(turn([to, from]), { ...look, body: 1.6 * look.body });
  if (!kit.isNested) cradle(kit, [front[0], back[0]], Math.max(...curves.map(({ to }) => to[1])));
}

/** An ideal lens has no shape. It is shown as a slim one that bends light the same way. */
export function buildIdealLens(kit, element) {
  const { idealFocalMm, widthMm, glass } = element.props;
  const r1Mm = Math.sign(idealFocalMm) * SLIM_RADIUS_WIDTHS * widthMm;
  const bulge = idealFocalMm > 0 ? 1 / (4 * SLIM_RADIUS_WIDTHS) : 0;
  const thicknessMm = (bulge + 0.01) * widthMm;
  const props = { widthMm, glass, thicknessMm, r1Mm, r2Mm: -r1Mm };
  buildLens(kit, withDefaults({ ...element, props }));
}

function cornersOf(outline) {
  const heading = (a, b) => Math.atan2(b[1] - a[1], b[0] - a[0]);
  return outline.filter((point, i) => {
    const bend =
      heading(point, outline[(i + 1) % outline.length]) - heading(outline.at(i - 1), point);
    return Math.cos(bend) < Math.cos(CORNER_FROM);
  });
}

export function buildBlock(kit, element, look) {
  const [outline] = outlineOf(element);
  const levels = around(kit.halfHeight);
  const edge = edgeOf(look.tint, look.edges);
  kit.glass(extrude(outline, ...levels), { ...look, body: BLOCK_BODY * look.body });
  kit.sheen(
    [...outline, outline[0]].map((point) => [...point, levels[1]]),
    dimmed(look.tint, 0.16),
  );
  for (const z of levels) {
    kit.edge(
      [...outline, outline[0]].map((point) => [...point, z]),
      dimmed(edge, z > 0 ? 1 : 0.7),
    );
  }
  for (const corner of cornersOf(outline)) {
    const upright = levels.map((z) => [...corner, z]);
    kit.edge(upright, edge);
    kit.sheen(upright, dimmed(look.tint, 0.16));
  }
  if (!kit.isNested) table(kit, outline, levels[0]);
}

function buildBall(kit, look) {
  kit.glass(new SphereGeometry(kit.halfHeight, 40, 24), look);
  if (!kit.isNested) cradle(kit, [0, 0], kit.halfHeight);
}

export const buildPrism = (kit, element) => buildBlock(kit, element, lookOf(element.props));

/** A helix above an optically active medium, of the hand in which it turns light. */
function markTwist(kit, element) {
  const [outline] = outlineOf(element);
  const [u, v] = meanPoint(outline);
  const [length, width] = boxAround(outline).size;
  const radius = 0.08 * Math.min(length, width);
  const helix = Array.from({ length: HELIX_POINTS + 1 }, (_, i) => {
    const along = i / HELIX_POINTS - 0.5;
    const angleDeg = 1440 * along * Math.sign(element.props.rotationDegPerMm);
    return [
      u + 0.6 * length * along,
      v + radius * cosDeg(angleDeg),
      kit.halfHeight + radius * (sinDeg(angleDeg) - 1),
    ];
  });
  kit.edge(helix, edgeOf(TINTS.crystal));
}

export function buildMedium(kit, element) {
  const { scatterPerMm, rotationDegPerMm, fluorescent, emissionNm, absorptionPerMm, absorbBandNm } =
    element.props;
  let look = lookOf(element.props);
  if (fluorescent) {
    const tint = colorOf(emissionNm);
    look = { tint, body: 0.03 + 0.07 * kit.glow, opacity: 0.12, edges: 0.8 + 0.9 * kit.glow };
  } else if (absorptionPerMm > 0) {
    const tint = absorbBandNm ? fromHex(tintOutside(absorbBandNm, PALETTES.dark)) : TINTS.smoke;
    look = { tint, body: 0.055, opacity: 0.12 };
  } else if (scatterPerMm > 0) {
    look = {
      tint: fromHex(hazeTint(PALETTES.dark)),
      body: 0.04 + 0.03 * kit.glow,
      opacity: 0.1,
      polish: 0,
    };
  }
  if (kit.isRound) buildBall(kit, look);
  else buildBlock(kit, element, look);
  if (isGraded(element)) {
    for (const line of indexContours(element)) {
      kit.edge(
        line.map((point) => [...point, kit.halfHeight]),
        edgeOf(look.tint, 0.4),
      );
    }
  }
  if (rotationDegPerMm !== 0) markTwist(kit, element);
}

/** A crystal has its optic axis drawn through it, above the light. */
export function buildCrystal(kit, element) {
  buildBlock(kit, element, { tint: TINTS.crystal, body: 0.075, opacity: 0.1 });
  const { axisDeg, axisOutOfPlane } = element.props;
  const [outline] = outlineOf(element);
  const middle = meanPoint(outline);
  const reach = 0.22 * Math.min(...boxAround(outline).size);
  const ends = around(1).map((side) =>
    axisOutOfPlane
      ? [...middle, side * kit.halfHeight]
      : [
          middle[0] + side * reach * cosDeg(axisDeg),
          middle[1] + side * reach * sinDeg(axisDeg),
          kit.halfHeight,
        ],
  );
  kit.arrow(ends, axisOutOfPlane ? [1, 0, 0] : [-sinDeg(axisDeg), cosDeg(axisDeg), 0]);
}
