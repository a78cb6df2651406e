import { withDefaults } from "../scheme/index.js";
import { NAMED_BANDS, NAMED_CRYSTALS, NAMED_DYES, NAMED_GLASSES, NAMED_LIGHTS } from "./named.js";

const CROWN = NAMED_GLASSES["N-BK7"];

// Most faces have a radius of 60 mm, so that a convex and a concave lens cement as they come.
const lens = (r1Mm, r2Mm, thicknessMm) => ({ ...CROWN, coated: true, r1Mm, r2Mm, thicknessMm });

const crystal = (name) => ({ ...NAMED_CRYSTALS[name], thicknessMm: 40, widthMm: 30 });

// Each preset is its props, with an `angleDeg` against the beam on which it lands and a `y` across it.
const TABLE = {
  source: {
    Laser: NAMED_LIGHTS.Green,
    Beam: { ...NAMED_LIGHTS.Green, rayCount: 7, beamWidthMm: 18 },
    Lamp: { ...NAMED_LIGHTS.Yellow, rayCount: 9, spreadDeg: 30 },
    "White light": NAMED_LIGHTS.White,
    "Bare bulb": { ...NAMED_LIGHTS.Yellow, rayCount: 36, spreadDeg: 360 },
  },
  mirror: {
    "Plane mirror": { angleDeg: -45 },
    "Spherical mirror": { curvatureMm: -60 },
    "Parabolic mirror": { curvatureMm: -60, conic: -1 },
    "Beam splitter": { angleDeg: -45, reflectance: 0.5 },
    "Convex mirror": { curvatureMm: 60 },
  },
  lens: {
    Biconvex: lens(60, -60, 9),
    "Plano-convex": lens(60, null, 6),
    "Positive meniscus": lens(30, 60, 7),
    Biconcave: lens(-60, 60, 3),
    "Plano-concave": lens(-60, null, 3),
    "Negative meniscus": lens(60, 30, 3),
    "Ideal lens": { ...CROWN, idealFocalMm: 60 },
    Eyepiece: { ...lens(20, -20, 5), widthMm: 18 },
  },
  prism: {
    // The beam meets the middle of a face; aimed at the centre, it would split on a corner.
    Equilateral: { ...NAMED_GLASSES.F2, angleDeg: -25, y: -10 },
    "Right-angle": { ...CROWN, apexDeg: 90, angleDeg: 45, sideMm: 45 },
    Wedge: { ...CROWN, apexDeg: 15 },
  },
  filter: {
    "Red filter": NAMED_BANDS.Red,
    "Green filter": NAMED_BANDS.Green,
    "Blue filter": NAMED_BANDS.Blue,
    Polarizer: { mode: "polarizer" },
    "Quarter-wave plate": { mode: "waveplate", retardanceDeg: 90, axisDeg: 45 },
    "Half-wave plate": { mode: "waveplate", retardanceDeg: 180, axisDeg: 45 },
    Dichroic: { ...NAMED_BANDS.Red, dichroic: true, angleDeg: -45 },
  },
  slit: {
    Iris: { widthMm: 10 },
    Wall: { count: 0 },
    "Double slit": { count: 2, widthMm: 0.002, pitchMm: 0.008 },
    Grating: { count: 10_000, widthMm: 0.001, pitchMm: 0.002 },
    "Single slit": { widthMm: 0.004 },
  },
  crystal: {
    Calcite: crystal("Calcite"),
    Quartz: crystal("Crystal quartz"),
    Rutile: crystal("Rutile"),
  },
  medium: {
    Block: CROWN,
    Drop: { ...NAMED_GLASSES.Water, shape: "disc" },
    Polygon: { ...CROWN, shape: "polygon" },
    "Dye cell": { ...NAMED_GLASSES.Ethanol, ...NAMED_DYES.Fluorescein, absorptionPerMm: 0.08 },
  },
  screen: { Screen: {}, "Wide screen": { lengthMm: 120 } },
  detector: { Detector: {}, "Wide detector": { lengthMm: 50 } },
};

/** For each kind, its `{name, element}` presets. An element still needs an id and a place. */
export const PRESETS = Object.fromEntries(
  Object.entries(TABLE).map(([kind, presets]) => [
    kind,
    Object.entries(presets).map(([name, { y, angleDeg, ...props }]) => ({
      name,
      element: withDefaults({ id: name, kind, y, angleDeg, props }),
    })),
  ]),
);
