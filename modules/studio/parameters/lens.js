import { MM_PER_METRE, roundToDigits, withValueAt } from "../../basics/index.js";
import {
  bentToFocalLength,
  field,
  fieldProblem,
  focalLengthOf,
  hasShapedFaces,
  KINDS,
  lensWidthMm,
  widestLensMm,
} from "../../kinds/index.js";
import { phrase, upperLimit } from "../../text/index.js";
import { derived, model } from "./builders.js";

const { idealFocalMm, r1Mm: RADIUS, widthMm: WIDTH } = KINDS.lens.fields;
const THICKENING = 1.1;
const WIDEST_PER_FOCAL_LENGTH = 1.2;
const DIGITS = 12;
const STRONGEST_DIOPTRES = MM_PER_METRE / idealFocalMm.minMagnitude;

/** A glass lens of the same shape with another focal length, or `{problem}`. */
function bent(props, focalMm) {
  const radii = bentToFocalLength(props, focalMm);
  if (!radii || Object.values(radii).some((mm) => fieldProblem(RADIUS, mm))) {
    return { problem: phrase("studio:problems.noSuchLens") };
  }
  if (props.widthMm <= widestLensMm({ ...props, ...radii })) return { ...props, ...radii };
  const limit = upperLimit(Math.floor(widestLensMm({ ...props, ...radii })), "mm");
  return { problem: phrase("studio:problems.tooStrong", { limit }) };
}

/** An ideal lens in glass. It showed no thickness, so it takes as much as its width needs. */
function inGlass(props) {
  const glass = { ...props, idealFocalMm: null };
  if (roundToDigits(focalLengthOf(glass) ?? 0, DIGITS) === props.idealFocalMm) return glass;
  let lens = bent(glass, props.idealFocalMm);
  while (!lens.problem && lensWidthMm(lens) < props.widthMm) {
    const thicknessMm = Math.ceil(lens.thicknessMm * THICKENING);
    lens = bent({ ...glass, thicknessMm }, props.idealFocalMm);
  }
  return lens;
}

const focused = (focalMm, props) =>
  props.idealFocalMm === null ? bent(props, focalMm) : { idealFocalMm: focalMm };

// It reads null for a lens with no power, but cannot be set so: flat faces would lose the shape.
export const focalLength = derived(
  field.radius("focalLength", 100, {
    minMagnitude: idealFocalMm.minMagnitude,
    nullLabel: undefined,
    inverseUnit: "D",
  }),
  focalLengthOf,
  focused,
);

export const lensPower = derived(
  field.number("lensPower", 10, {
    unit: "D",
    min: -STRONGEST_DIOPTRES,
    max: STRONGEST_DIOPTRES,
    minMagnitude: 0.001,
    span: [-25, 25],
    step: 0.25,
  }),
  (props) => MM_PER_METRE / (focalLengthOf(props) ?? Infinity),
  (dioptres, props) => focused(MM_PER_METRE / dioptres, props),
);

/** An ideal lens may be wider than any glass of its strength, and then it is narrowed. */
function asRealLens(props) {
  const lens = inGlass(props);
  const widestMm = roundToDigits(WIDEST_PER_FOCAL_LENGTH * Math.abs(props.idealFocalMm), 2);
  if (!lens.problem && lens.widthMm <= widestLensMm(lens)) return lens;
  const even = { r1Mm: null, r2Mm: null, thicknessMm: Math.min(props.thicknessMm, widestMm / 2) };
  return inGlass({ ...props, ...even, widthMm: Math.min(props.widthMm, widestMm) });
}

export const lensModel = model((props) => props.idealFocalMm !== null, {
  textbook: (props) => ({
    idealFocalMm: roundToDigits(focalLengthOf(props) ?? focalLength.field.fallback, DIGITS),
  }),
  real: asRealLens,
});

const realWidth = derived(WIDTH, lensWidthMm, (widthMm) => ({ widthMm }));

// Faces that meet make a lens narrower than its `widthMm`. An edit starts from the width shown.
export const lensWidth = {
  ...realWidth,
  set: (element, widthMm) =>
    realWidth.set(withValueAt(element, ["props", "widthMm"], realWidth.get(element)), widthMm),
};

const SPHERES = {
  conic1: 0,
  conic2: 0,
  asphere1: null,
  asphere2: null,
  width1Mm: null,
  width2Mm: null,
};

/** Shows each face's own parameters, which few lenses need. */
export const shapedFaces = derived(
  field.toggle("shapedFaces", false, { usedWhen: RADIUS.usedWhen }),
  hasShapedFaces,
  (isShaped) => (isShaped ? { asphere1: [], asphere2: [] } : SPHERES),
);

const raised = (number) => [...String(number)].map((digit) => "⁰¹²³⁴⁵⁶⁷⁸⁹"[digit]).join("");

/** A4 and A6 are always offered. So are those that a file gave, and the next after the last in use. */
const isOffered = (terms, place) =>
  place === 0 ? Boolean(terms[0]) : place <= 2 || place < terms.length || Boolean(terms[place - 1]);

// A term's usual size falls faster with its power on a wider lens, so its unit goes by the width.
const TERM_UNITS = [
  { belowMm: 8, decadesAt: () => 3 },
  { belowMm: 25, decadesAt: (power) => power + 1 },
  { belowMm: Infinity, decadesAt: (power) => 1.5 * power },
];

function asphereTerm(name, { id, usedWhen }, place, unit) {
  const power = 2 * (place + 1);
  const decades = unit.decadesAt(power);
  const scale = Number(`1e${decades}`);
  const suits = ({ widthMm }) => unit === TERM_UNITS.find(({ belowMm }) => widthMm < belowMm);
  return derived(
    field.number(`${id}${power}`, 0, {
      label: phrase(`kinds:fields.${id}Term`, { power }),
      usedWhen: (props) => usedWhen(props) && suits(props) && isOffered(props[name] ?? [], place),
      unit: `×10⁻${raised(decades)}/mm${power > 2 ? raised(power - 1) : ""}`,
      min: -1e6 * scale,
      max: 1e6 * scale,
      span: [-20, 20],
      step: 0.05,
    }),
    (props) => roundToDigits((props[name]?.[place] ?? 0) * scale, 12),
    (value, props) => {
      const terms = props[name] ?? [];
      const length = Math.max(terms.length, place + 1);
      return {
        [name]: Array.from({ length }, (_, i) => (i === place ? value / scale : (terms[i] ?? 0))),
      };
    },
  );
}

export const asphereTerms = (name, terms) =>
  TERM_UNITS.flatMap((unit) =>
    Array.from({ length: terms.maxItems }, (_, place) => asphereTerm(name, terms, place, unit)),
  );
