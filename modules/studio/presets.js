import { withDefaults } from "../kinds/index.js";
import { glassFromAbbe, LINE_NM } from "../materials/index.js";
import { phrase, sayInEnglish } from "../text/index.js";
import {
  NAMED_BANDS,
  NAMED_CRYSTALS,
  NAMED_DYES,
  NAMED_GLASSES,
  NAMED_LIGHTS,
  NAMED_SURFACES,
} from "./named.js";

const CROWN = NAMED_GLASSES["n-bk7"];

const SUN_DEG = 0.53;

// 60% sucrose by mass is 0.77 g/mL, and sucrose turns 66.5° for each dm and g/mL.
const SYRUP = { glass: glassFromAbbe(1.442, 56), rotationDegPerMm: 0.51 };

const air = (index) => ({ glass: { A: index, B: 0 } });

// Most faces have a radius of 60 mm, so that a convex and a concave lens cement as they come.
const lens = (r1Mm, r2Mm, thicknessMm) => ({ ...CROWN, coated: true, r1Mm, r2Mm, thicknessMm });

// The glass is what the lens is made of when it is switched to Real.
const textbookLens = (idealFocalMm) => ({
  ...lens(idealFocalMm, -idealFocalMm, 3),
  idealFocalMm,
  widthMm: 70,
});

const textbookMirror = (focalMm) => ({
  curvatureMm: -2 * focalMm,
  ideal: true,
  lengthMm: 80,
  opaqueBack: true,
});

const crystal = (id) => ({ ...NAMED_CRYSTALS[id], thicknessMm: 40, widthMm: 30 });

// Each preset is its props, with an `angleDeg` against the beam on which it lands and a `y` across it.
const TABLE = {
  source: {
    laser: { ...NAMED_LIGHTS.green, coherenceMm: 20 },
    // Focal lengths and refractive indices are quoted for this yellow line.
    object: { wavelengthsNm: [LINE_NM.d], mode: "object", heightMm: 30, rayCount: 15 },
    "ray-box": { wavelengthsNm: [LINE_NM.d], mode: "rayBox" },
    beam: { ...NAMED_LIGHTS.green, rayCount: 7, beamWidthMm: 18 },
    lamp: { ...NAMED_LIGHTS.yellow, rayCount: 9, spreadDeg: 30 },
    "white-light": NAMED_LIGHTS.white,
    "bare-bulb": { ...NAMED_LIGHTS.yellow, rayCount: 36, spreadDeg: 360 },
    "wide-lamp": {
      ...NAMED_LIGHTS.yellow,
      mode: "extended",
      rayCount: 14,
      beamWidthMm: 16,
      spreadDeg: 70,
    },
    sun: {
      ...NAMED_LIGHTS.white,
      mode: "extended",
      rayCount: 14,
      beamWidthMm: 30,
      spreadDeg: SUN_DEG,
    },
    "mercury-lamp": NAMED_LIGHTS.mercury,
  },
  mirror: {
    "plane-mirror": { angleDeg: -45 },
    "concave-mirror": textbookMirror(60),
    "convex-mirror": textbookMirror(-60),
    "spherical-mirror": { curvatureMm: -60 },
    "parabolic-mirror": { curvatureMm: -60, conic: -1 },
    "beam-splitter": { angleDeg: -45, reflectance: 0.5 },
    "rough-mirror": { angleDeg: -45, roughness: 0.15 },
    "white-card": { angleDeg: -45, roughness: 1 },
    "red-card": { ...NAMED_SURFACES.red, angleDeg: -45, roughness: 1 },
    "reflection-grating": { angleDeg: -20, linesPerMm: 600 },
  },
  lens: {
    "converging-lens": textbookLens(60),
    "diverging-lens": textbookLens(-60),
    biconvex: lens(60, -60, 9),
    "plano-convex": lens(60, null, 6),
    "positive-meniscus": lens(30, 60, 7),
    biconcave: lens(-60, 60, 3),
    "plano-concave": lens(-60, null, 3),
    "negative-meniscus": lens(60, 30, 3),
    "ideal-lens": { ...CROWN, idealFocalMm: 60 },
    eyepiece: { ...lens(20, -20, 5), widthMm: 18 },
  },
  prism: {
    // The beam meets the middle of a face; aimed at the centre, it would split on a corner.
    equilateral: { ...NAMED_GLASSES.f2, angleDeg: -25, y: -10 },
    "right-angle": { ...CROWN, apexDeg: 90, angleDeg: 45, sideMm: 45 },
    wedge: { ...CROWN, apexDeg: 15 },
  },
  filter: {
    "red-filter": NAMED_BANDS.red,
    "green-filter": NAMED_BANDS.green,
    "blue-filter": NAMED_BANDS.blue,
    "cyan-filter": NAMED_BANDS.cyan,
    "magenta-filter": NAMED_BANDS.magenta,
    "yellow-filter": NAMED_BANDS.yellow,
    polarizer: { mode: "polarizer" },
    "quarter-wave-plate": { mode: "waveplate", retardanceDeg: 90, axisDeg: 45 },
    "half-wave-plate": { mode: "waveplate", retardanceDeg: 180, axisDeg: 45 },
    dichroic: { ...NAMED_BANDS.red, dichroic: true, angleDeg: -45 },
    "soap-film": { mode: "film", filmNm: 410, angleDeg: -20 },
  },
  slit: {
    iris: { widthMm: 10 },
    wall: { count: 0 },
    // As wide as the wide lamp, so that its umbra neither grows nor ends.
    obstacle: { count: 0, lengthMm: 16 },
    "double-slit": { count: 2, widthMm: 0.002, pitchMm: 0.008 },
    // Slits half as wide as their separation would have no second order.
    grating: { count: 10_000, widthMm: 0.0007, pitchMm: 0.002 },
    "single-slit": { widthMm: 0.004 },
  },
  crystal: {
    calcite: crystal("calcite"),
    quartz: crystal("quartz"),
    rutile: crystal("rutile"),
    // Cut across its axis, and as thick as turns yellow light by a right angle.
    "quartz-rotator": { ...crystal("quartz"), axisDeg: 0, thicknessMm: 4.15 },
  },
  medium: {
    block: CROWN,
    // The ray enters along a radius, so the block's angle is the angle of incidence on its flat face.
    "semicircular-block": { ...CROWN, shape: "semicircle", widthMm: 80, angleDeg: 30 },
    drop: { ...NAMED_GLASSES.water, shape: "disc" },
    polygon: { ...CROWN, shape: "polygon" },
    "dye-cell": { ...NAMED_GLASSES.ethanol, ...NAMED_DYES.fluorescein, absorptionPerMm: 0.08 },
    haze: { ...air(1), thicknessMm: 60, scatterPerMm: 0.008 },
    // A road's gradient is a thousand times weaker, and needs tens of metres to turn a ray.
    mirage: {
      ...air(1.1),
      thicknessMm: 80,
      widthMm: 24,
      indexSlopePerMm: 0.004,
      angleDeg: 9,
      y: 6,
    },
    "graded-fibre": {
      glass: { A: 1.6, B: 0 },
      thicknessMm: 110,
      widthMm: 26,
      indexFallPerMm2: 0.0025,
      y: -3,
    },
    "sugar-solution": { ...SYRUP, thicknessMm: 80 },
  },
  screen: { screen: {}, "wide-screen": { lengthMm: 120 } },
  detector: { detector: {}, "wide-detector": { lengthMm: 50 }, eye: { mode: "eye" } },
};

function presetOf(kind, id, { y, angleDeg, ...props }) {
  const label = phrase(`studio:presets.${id}`);
  return {
    id,
    label,
    get name() {
      return sayInEnglish(label);
    },
    element: withDefaults({ id, kind, y, angleDeg, props }),
  };
}

/**
 * For each kind, its `{id, label, name, element}` presets. Screens show the `label`, a phrase, and
 * `name` is its English, for scripts. An element still needs an id of its own and a place.
 */
export const PRESETS = Object.fromEntries(
  Object.entries(TABLE).map(([kind, presets]) => [
    kind,
    Object.entries(presets).map(([id, settings]) => presetOf(kind, id, settings)),
  ]),
);

export const findPreset = (id) =>
  Object.values(PRESETS)
    .flat()
    .find((preset) => preset.id === id);
