import * as field from "./fieldTypes.js";
import { LIMITS } from "./limits.js";
import { lensRule, mirrorRule, polygonRule, slitRule } from "./shapeRules.js";

// Links leave fallbacks out, so a fallback is part of the format and cannot change within a version.

const optional = true;
const isRealLens = (props) => props.idealFocalMm === null;
const isFluorescent = (props) => props.fluorescent;

const coated = (options) => field.toggle("Coated", false, { optional, ...options });

const SHAPE_FIELDS = {
  shape: field.choice("Shape", { box: "Box", disc: "Disc", polygon: "Polygon" }, { optional }),
  thicknessMm: field.length("Thickness", 20, {
    optional,
    usedWhen: (props) => props.shape === "box",
  }),
  widthMm: field.length("Width", 40, { optional, usedWhen: (props) => props.shape !== "polygon" }),
  // prettier-ignore
  vertices: field.vertices("Vertices", [[-15, -20], [15, -20], [20, 5], [0, 20], [-20, 5]], {
    optional,
    usedWhen: (props) => props.shape === "polygon",
  }),
};

/** What every element has beside its `id`, `kind` and `props`. */
export const ELEMENT_FIELDS = {
  x: field.coordinate("X"),
  y: field.coordinate("Y"),
  angleDeg: field.angle("Angle", 0),
  locked: field.toggle("Locked", false, { optional }),
  enabled: field.toggle("Switched on", true, { optional }),
};

/** The one table of each kind's props. It drives defaults, validation, links and the inspector. */
export const KINDS = {
  source: {
    label: "Source",
    fields: {
      wavelengthsNm: field.wavelengths("Wavelengths", [550]),
      rayCount: field.count("Rays", 1, { max: LIMITS.raysPerSource }),
      spreadDeg: field.angle("Spread", 0, { min: 0, max: 360, span: [0, 360] }),
      beamWidthMm: field.length("Beam width", 0, { optional, min: 0, span: [0, 150] }),
      polarization: field.choice("Polarization", {
        none: "None",
        linear: "Linear",
        circular: "Circular",
      }),
      polAngleDeg: field.angle("Polarization angle", 0, {
        span: [0, 180],
        usedWhen: (props) => props.polarization === "linear",
      }),
    },
  },
  mirror: {
    label: "Mirror",
    rule: mirrorRule,
    fields: {
      lengthMm: field.length("Length", 40),
      curvatureMm: field.radius("Radius", null),
      conic: field.number("Conic constant", 0, {
        optional,
        min: -1000,
        max: 1000,
        span: [-5, 2],
        step: 0.05,
        usedWhen: (props) => props.curvatureMm !== null,
      }),
      holeMm: field.length("Hole", 0, { optional, min: 0, span: [0, 100] }),
      reflectance: field.fraction("Reflectance", 1, { optional }),
      opaqueBack: field.toggle("Opaque back", false, { optional }),
    },
  },
  lens: {
    label: "Lens",
    rule: lensRule,
    fields: {
      widthMm: field.length("Width", 40),
      thicknessMm: field.length("Thickness", 6, { span: [0.5, 50], usedWhen: isRealLens }),
      r1Mm: field.radius("Front radius", 100, { usedWhen: isRealLens }),
      r2Mm: field.radius("Back radius", -100, { usedWhen: isRealLens }),
      glass: { ...field.glass(), usedWhen: isRealLens },
      coated: coated({ usedWhen: isRealLens }),
      idealFocalMm: field.radius("Ideal focal length", null, {
        optional,
        minMagnitude: 0.1,
        nullLabel: "Real glass",
      }),
    },
  },
  prism: {
    label: "Prism",
    fields: {
      apexDeg: field.angle("Apex angle", 60, { min: 0.1, max: 179, span: [1, 150] }),
      sideMm: field.length("Side", 40),
      glass: field.glass(),
      coated: coated(),
    },
  },
  filter: {
    label: "Filter",
    fields: {
      mode: field.choice(
        "Mode",
        { band: "Colour", polarizer: "Polarizer", waveplate: "Wave plate" },
        { optional },
      ),
      axisDeg: field.angle("Axis", 0, {
        optional,
        span: [0, 180],
        usedWhen: (props) => props.mode !== "band",
      }),
      retardanceDeg: field.angle("Retardance", 90, {
        optional,
        span: [0, 360],
        usedWhen: (props) => props.mode === "waveplate",
      }),
      passBandNm: field.band("Pass band", [...LIMITS.wavelengthNm]),
      transmittance: field.fraction("Transmittance", 1),
      dichroic: field.toggle("Dichroic", false, { optional }),
      lengthMm: field.length("Length", 40, { optional }),
    },
  },
  slit: {
    label: "Slit",
    rule: slitRule,
    fields: {
      widthMm: field.length("Opening", 5, { min: 0.00001, span: [0.01, 60], step: 0.01 }),
      count: field.count("Openings", 1, { min: 0, max: 1_000_000, span: [0, 40] }),
      pitchMm: field.length("Pitch", (props) => 2 * props.widthMm, {
        optional,
        min: 0.00001,
        max: 2 * LIMITS.distanceMm,
        span: [0.01, 60],
        step: 0.01,
        usedWhen: (props) => props.count > 1,
      }),
      lengthMm: field.length("Length", 40, { optional }),
    },
  },
  crystal: {
    label: "Crystal",
    rule: polygonRule,
    fields: {
      ordinaryN: field.refractiveIndex("Ordinary index", 1.6584),
      extraordinaryN: field.refractiveIndex("Extraordinary index", 1.4864),
      axisDeg: field.angle("Optic axis", 45, {
        span: [0, 180],
        usedWhen: (props) => !props.axisOutOfPlane,
      }),
      axisOutOfPlane: field.toggle("Axis out of the board", false, { optional }),
      ...SHAPE_FIELDS,
    },
  },
  medium: {
    label: "Medium",
    rule: polygonRule,
    fields: {
      ...SHAPE_FIELDS,
      glass: field.glass(),
      absorptionPerMm: field.number("Absorption", 0, {
        unit: "/mm",
        min: 0,
        max: 10_000,
        span: [0, 0.5],
        step: 0.005,
      }),
      absorbBandNm: field.band("Absorption band", null, { optional, nullLabel: "All" }),
      fluorescent: field.toggle("Fluorescent", false),
      emissionNm: field.wavelength("Emission", 520, { usedWhen: isFluorescent }),
      quantumYield: field.fraction("Quantum yield", 0.9, { optional, usedWhen: isFluorescent }),
    },
  },
  screen: {
    label: "Screen",
    fields: { lengthMm: field.length("Length", 60) },
  },
  detector: {
    label: "Detector",
    fields: {
      lengthMm: field.length("Length", 20),
      // The trace gives the reading; whatever a file holds here is replaced by the fallback.
      readout: { type: "derived", label: "Readout", fallback: 0, optional },
    },
  },
};

export const KIND_NAMES = Object.keys(KINDS);

/** How many [x, y] points each annotation has. A protractor's vertex is its middle point. */
export const ANNOTATION_POINTS = { label: 1, ruler: 2, protractor: 3 };

export const ANNOTATION_TEXT = field.text("Text", "", {
  optional,
  mayBeBlank: true,
  maxLength: LIMITS.labelLength,
});

export const SCHEME_NAME = field.text("Name", "Untitled", {
  optional,
  maxLength: LIMITS.nameLength,
});

export const OVERLAY_FIELDS = {
  axis: field.toggle("Axis and focal points", false, { optional }),
  arrows: field.toggle("Direction arrows", false, { optional }),
  polarization: field.toggle("Polarization marks", false, { optional }),
  images: field.toggle("Image points", false, { optional }),
  objectArrows: field.toggle("Object and image arrows", false, { optional }),
  brightness: field.number("Faint rays", 0, { optional, min: -1, max: 1, step: 0.1 }),
};
