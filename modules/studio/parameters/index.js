import { KINDS } from "../../kinds/index.js";
import { NAMED_CRYSTALS, NAMED_LIGHTS } from "../named.js";
import { derived, oneOf, placement, stored } from "./builders.js";
import { bandParameters, dye } from "./colours.js";
import { glassParameters } from "./glass.js";
import { focalLength, idealLens, lensWidth } from "./lens.js";

// The separation is not shown for one slit, so it must not stand in the way of a second.
const slitCount = (_name, field) =>
  derived(
    field,
    (props) => props.count,
    (count, { count: before, widthMm, pitchMm }) => ({
      count,
      pitchMm: before < 2 && pitchMm <= widthMm ? 2 * widthMm : pitchMm,
    }),
  );

// A field is one parameter, unless it or its type is listed here.
const BY_FIELD = {
  "lens.widthMm": () => [focalLength, lensWidth],
  "lens.idealFocalMm": () => idealLens,
  "slit.count": slitCount,
  "crystal.ordinaryN": (name, field) => [oneOf("crystal", NAMED_CRYSTALS), stored(name, field)],
  "medium.fluorescent": (name, field) => [dye, stored(name, field)],
};
const BY_TYPE = {
  glass: glassParameters,
  band: bandParameters,
  wavelengths: (name, field) => [oneOf("colour", NAMED_LIGHTS), stored(name, field)],
  derived: () => [],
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
