import { withValueAt } from "../basics/index.js";
import { abbeOfGlass, glassFromAbbe } from "../materials/index.js";
import { ELEMENT_FIELDS, findProblem, KINDS } from "../scheme/index.js";
import { bentToFocalLength, focalLengthOf } from "./focalLength.js";
import { NAMED_BANDS, NAMED_CRYSTALS, NAMED_DYES, NAMED_GLASSES, NAMED_LIGHTS } from "./named.js";

const DYED_ABSORPTION_PER_MM = 0.08;
const FIRST_BAND_NM = [400, 550];

function checked(element) {
  const problem = findProblem(element);
  return problem ? { problem: problem.message } : { elements: [element] };
}

const withProps = (element, changed) =>
  checked({ ...element, props: { ...element.props, ...changed } });

const placement = (name) => ({
  field: ELEMENT_FIELDS[name],
  get: (element) => element[name],
  set: (element, value) => checked({ ...element, [name]: value }),
});

/** A parameter that is read from the props, and written as some changed props. */
const derived = (field, read, write) => ({
  field,
  get: ({ props }) => read(props),
  set: (element, value) => withProps(element, write(value, element.props)),
});

const stored = (name, field) =>
  derived(
    field,
    (props) => props[name],
    (value) => ({ [name]: value }),
  );

/** A choice among named sets of props. Its value is null when the element matches none. */
function oneOf(label, named, alsoSets = () => ({})) {
  const names = Object.keys(named);
  const choices = Object.fromEntries(names.map((name) => [name, name]));
  const isIn = (props) => (name) =>
    Object.entries(named[name]).every(
      ([key, value]) => JSON.stringify(props[key]) === JSON.stringify(value),
    );
  return derived(
    { type: "choice", label, choices },
    (props) => names.find(isIn(props)) ?? null,
    (name, props) => ({ ...named[name], ...alsoSets(named[name], props) }),
  );
}

function glassParameters(name, { label, parts }) {
  const abbe = (props) => abbeOfGlass(props[name]);
  const abbeField = { label: "Abbe number", max: 999, span: [15, 100], step: 0.5, fallback: 60 };
  return [
    oneOf(label, NAMED_GLASSES),
    derived(
      { ...parts.A, label: "Index" },
      (props) => abbe(props).nd,
      (nd, props) => ({ [name]: glassFromAbbe(nd, abbe(props).vd) }),
    ),
    derived(
      { ...parts.A, ...abbeField, nullLabel: "No dispersion" },
      (props) => (props[name].B === 0 ? null : abbe(props).vd),
      (vd, props) => ({ [name]: glassFromAbbe(abbe(props).nd, vd ?? Infinity) }),
    ),
    ...Object.entries(parts).map(([term, field]) =>
      derived(
        field,
        (props) => props[name][term],
        (value, props) => ({ [name]: { ...props[name], [term]: value } }),
      ),
    ),
  ];
}

function bandParameters(name, { label, item, nullLabel }) {
  const ends = ["from", "to"].map((end, i) =>
    derived(
      { ...item, label: label.replace("band", end), usedWhen: (props) => props[name] !== null },
      (props) => props[name][i],
      (value, props) => ({ [name]: withValueAt(props[name], [i], value) }),
    ),
  );
  if (!nullLabel) return [oneOf("Tint", NAMED_BANDS), ...ends];
  const isLimited = derived(
    { type: "toggle", label },
    (props) => props[name] !== null,
    (limited) => ({ [name]: limited ? FIRST_BAND_NM : null }),
  );
  return [isLimited, ...ends];
}

const focalLength = {
  field: {
    ...KINDS.lens.fields.idealFocalMm,
    label: "Focal length",
    nullLabel: "Flat",
    fallback: 100,
  },
  get: ({ props }) => focalLengthOf(props),
  set(element, focalMm) {
    const bent = bentToFocalLength(element.props, focalMm);
    if (!bent) return { problem: "No lens of this shape and thickness has that focal length." };
    const result = withProps(element, bent);
    const isTooWide = result.problem && !withProps(element, { ...bent, widthMm: 1 }).problem;
    if (!isTooWide) return result;
    const widest = 2 * Math.min(...Object.values(bent).map((mm) => Math.abs(mm ?? Infinity)));
    return {
      problem: `So strong a lens is at most ${Math.floor(widest)} mm wide. Narrow it first.`,
    };
  },
};

const idealLens = derived(
  { type: "toggle", label: "Ideal lens" },
  (props) => props.idealFocalMm !== null,
  (isIdeal, props) => {
    if (isIdeal) return { idealFocalMm: focalLengthOf(props) ?? focalLength.field.fallback };
    const real = { ...props, idealFocalMm: null };
    const isAsItWas = focalLengthOf(real) === props.idealFocalMm;
    return isAsItWas ? real : { ...real, ...bentToFocalLength(real, props.idealFocalMm) };
  },
);

// A dye that absorbs nothing would not glow, and taking it out leaves the solvent clear.
const dye = oneOf("Dye", NAMED_DYES, ({ fluorescent }, props) => {
  if (fluorescent) return { absorptionPerMm: props.absorptionPerMm || DYED_ABSORPTION_PER_MM };
  return props.fluorescent ? { absorptionPerMm: 0, absorbBandNm: null } : {};
});

// The pitch is not shown for one opening, so it must not stand in the way of a second.
const openings = (name, field) =>
  derived(
    field,
    (props) => props.count,
    (count, { widthMm, pitchMm }) => ({
      count,
      pitchMm: pitchMm < widthMm ? 2 * widthMm : pitchMm,
    }),
  );

// A row of the table is one parameter, unless its name or its type is listed here.
const BY_NAME = {
  idealFocalMm: () => idealLens,
  count: openings,
  ordinaryN: (name, field) => [oneOf("Crystal", NAMED_CRYSTALS), stored(name, field)],
  fluorescent: (name, field) => [dye, stored(name, field)],
};
const BY_TYPE = {
  glass: glassParameters,
  band: bandParameters,
  wavelengths: (name, field) => [oneOf("Colour", NAMED_LIGHTS), stored(name, field)],
  derived: () => [],
};

function listParameters(kind) {
  const ofProps = Object.entries(KINDS[kind].fields).flatMap(([name, field]) =>
    [(BY_NAME[name] ?? BY_TYPE[field.type] ?? stored)(name, field)]
      .flat()
      .map((parameter) => ({ ...parameter, usedWhen: parameter.field.usedWhen ?? field.usedWhen })),
  );
  return [
    ...["x", "y", "angleDeg"].map(placement),
    ...(kind === "lens" ? [focalLength] : []),
    ...ofProps,
  ];
}

const listed = {};

/** The parameters that have an effect on an element as it stands. Each is always the same object. */
export function parametersOf({ kind, props }) {
  listed[kind] ??= listParameters(kind);
  return listed[kind].filter(({ usedWhen }) => usedWhen?.(props) ?? true);
}
