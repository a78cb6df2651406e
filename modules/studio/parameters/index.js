import { KINDS, modeOf } from "../../kinds/index.js";
import { NAMED_CRYSTALS, NAMED_LIGHTS } from "../named.js";
import { oneOf, placement, stored } from "./builders.js";
import { bandParameters, dye } from "./colours.js";
import { arcs, corners } from "./corners.js";
import { detectorLengths, detectorMode, sight } from "./eye.js";
import { glassParameters } from "./glass.js";
import { asphereTerms, focalLength, lensModel, lensPower, lensWidth, shapedFaces } from "./lens.js";
import { mirrorFocalLength, mirrorModel } from "./mirror.js";
import { linesPerMm, slitCount } from "./slit.js";

// A field is one parameter, unless it or its type is listed here.
const BY_FIELD = {
  "lens.widthMm": () => [focalLength, lensPower, lensWidth],
  "lens.idealFocalMm": () => lensModel,
  "mirror.ideal": () => mirrorModel,
  "lens.conic1": (name, field) => [shapedFaces, stored(name, field)],
  "lens.asphere1": asphereTerms,
  "lens.asphere2": asphereTerms,
  "mirror.curvatureMm": (name, field) => [mirrorFocalLength, stored(name, field)],
  "slit.count": () => slitCount,
  "slit.pitchMm": (name, field) => [stored(name, field), linesPerMm],
  "crystal.ordinaryN": (name, field) => [oneOf("crystal", NAMED_CRYSTALS), stored(name, field)],
  "detector.mode": () => detectorMode,
  "detector.lengthMm": () => detectorLengths,
  "detector.nearPointMm": (name, field) => [sight, stored(name, field)],
  "medium.fluorescent": (name, field) => [dye, stored(name, field)],
};
const BY_TYPE = {
  glass: glassParameters,
  band: bandParameters,
  wavelengths: (name, field) => [oneOf("colour", NAMED_LIGHTS), stored(name, field)],
  vertices: corners,
  terms: arcs,
  derived: () => [],
  // A material's name and data are edited with its glass.
  text: () => [],
  materialData: () => [],
};

function listParameters(kind) {
  const ofProps = Object.entries(KINDS[kind].fields).flatMap(([name, field]) =>
    [(BY_FIELD[`${kind}.${name}`] ?? BY_TYPE[field.type] ?? stored)(name, field)]
      .flat()
      .map((parameter) => ({ ...parameter, usedWhen: parameter.field.usedWhen ?? field.usedWhen })),
  );
  return [...["x", "y", "angleDeg"].map(placement), ...ofProps];
}

const listed = {};

/** The parameters that have an effect on an element as it stands. Each is always the same object. */
export function parametersOf({ kind, props }) {
  listed[kind] ??= listParameters(kind);
  return listed[kind].filter(({ usedWhen }) => usedWhen?.(props) ?? true);
}

/** Ids of the two to four of those that a pupil would change, the likeliest first. */
export function essentialsOf(element) {
  const ids = parametersOf(element).map(({ id }) => id);
  return modeOf(element)
    .essentials(element.props)
    .filter((id) => ids.includes(id));
}
