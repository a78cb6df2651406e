import { isRecord } from "../basics/index.js";
import { ELEMENT_FIELDS, fieldProblem, findProblem, KINDS, withDefaults } from "../kinds/index.js";
import { OVERLAY_FIELDS, SCHEME_FIELDS } from "./fields.js";
import { keyword } from "./readFields.js";

// Every field of version 1, with the value that its links leave out. These never change.

const SCHEME = { name: "Untitled" };
const ELEMENT = { x: 0, y: 0, angleDeg: 0, locked: false, enabled: true };
const OVERLAYS = {
  axis: false,
  arrows: false,
  polarization: false,
  images: false,
  objectArrows: false,
  brightness: 0,
};

const glass = { A: 1.5, B: 0 };
// prettier-ignore
const vertices = [[-15, -20], [15, -20], [20, 5], [0, 20], [-20, 5]];
const block = { shape: "box", thicknessMm: 20, widthMm: 40, vertices };

const PROPS = {
  source: {
    wavelengthsNm: [550],
    rayCount: 1,
    spreadDeg: 0,
    beamWidthMm: 0,
    polarization: "none",
    polAngleDeg: 0,
  },
  mirror: {
    lengthMm: 40,
    curvatureMm: null,
    conic: 0,
    holeMm: 0,
    reflectance: 1,
    opaqueBack: false,
  },
  lens: {
    widthMm: 40,
    thicknessMm: 6,
    r1Mm: 100,
    r2Mm: -100,
    glass,
    coated: false,
    idealFocalMm: null,
  },
  prism: { apexDeg: 60, sideMm: 40, glass, coated: false },
  filter: {
    mode: "band",
    axisDeg: 0,
    retardanceDeg: 90,
    passBandNm: [100, 5000],
    transmittance: 1,
    dichroic: false,
    lengthMm: 40,
  },
  slit: { widthMm: 5, count: 1, pitchMm: ({ widthMm }) => 2 * widthMm, lengthMm: 40 },
  crystal: {
    ordinaryN: 1.6584,
    extraordinaryN: 1.4864,
    axisDeg: 45,
    axisOutOfPlane: false,
    ...block,
  },
  medium: {
    ...block,
    glass,
    absorptionPerMm: 0,
    absorbBandNm: null,
    fluorescent: false,
    emissionNm: 520,
    quantumYield: 0.9,
  },
  screen: { lengthMm: 60 },
  detector: { lengthMm: 20, readout: 0 },
};

/** Unchecked version-1 JSON as version 2. Whatever is malformed is left for the reader to name. */
export function fromVersion1(data, { sparse, unknownFields }) {
  // To version 1, a later field's name was an unknown key, which changed nothing. Only a file that
  // was written by hand, with no version, can mean the field.
  const isMeant = (field, value) => !data.schemaVersion && !fieldProblem(field, value);

  function upgrade(given, defaults, fields, ruleBreaker) {
    if (!isRecord(given ?? {})) return given;
    const values = { ...given };
    for (const name in fields) {
      const usual = defaults[name];
      if (values[name] === undefined) {
        if (usual === undefined || !(sparse || fields[name].optional)) continue;
        values[name] = typeof usual === "function" ? usual(values) : usual;
      } else if (
        usual === undefined &&
        (name === ruleBreaker || !isMeant(fields[name], values[name]))
      ) {
        values[name] = undefined;
        unknownFields.add(name);
      }
    }
    return values;
  }

  function upgradeElement(given) {
    const kind = keyword(given?.kind);
    if (typeof kind !== "string" || !Object.hasOwn(PROPS, kind)) return given;
    const problem = data.schemaVersion
      ? null
      : findProblem(withDefaults({ kind, props: given.props ?? {} }));
    const props = upgrade(given.props, PROPS[kind], KINDS[kind].fields, problem?.field);
    return { ...upgrade(given, ELEMENT, ELEMENT_FIELDS), props };
  }

  function without(name, given) {
    if (!isRecord(given) || given[name] === undefined) return given;
    const { [name]: ignored, ...rest } = given;
    if (ignored !== null) unknownFields.add(name);
    return rest;
  }

  const { annotations } = data;
  return {
    ...upgrade(without("results", data), SCHEME, SCHEME_FIELDS),
    annotations: Array.isArray(annotations)
      ? annotations.map((given) => without("heightMm", without("attachments", given)))
      : annotations,
    elements: data.elements.map(upgradeElement),
    overlays: upgrade(data.overlays, OVERLAYS, OVERLAY_FIELDS),
  };
}
