// What the readers of lens files share, and the steps from a prescription to a scheme.
import {
  atanDeg,
  evenlyPicked,
  keyedBy,
  roundToDecimals,
  withValueAt,
} from "../../basics/index.js";
import { ELEMENT_LIMITS, KINDS } from "../../kinds/index.js";
import { glassFromAbbe } from "../../materials/index.js";
import { benchOf, SURFACE } from "../../prescriptions/index.js";
import { SchemeError, shortened } from "../../scheme/index.js";
import { amount, phrase } from "../../text/index.js";
import { importedScheme } from "../importedScheme.js";
import { note, question, refusal } from "../problems.js";

export const MOST_SURFACES = 300;
const MOST_FIELDS = 5;
// Lens programs write infinity as 1e10.
const FAR_MM = 1e9;
const HAIR_MM = 0.001;
// An index and an Abbe number describe a glass only in visible light.
const MODEL_HOLDS_NM = [380, 780];
const RADIUS = KINDS.lens.fields.r1Mm;

const NUMBER = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;

// The inspector loads the catalogues too, and what two lazy scripts both import goes into the first download.
export const loadGlasses = () =>
  import("../../glasses/index.js").catch((cause) => {
    throw new SchemeError(phrase("importing:failures.notLoaded"), { cause });
  });

export const linesOf = (text) => text.split(/\r\n?|\n/);

/** A number as lens files write it, in any locale, or NaN. They never group thousands. */
export function numberIn(word = "") {
  const plain = word.replace(",", ".").replace("−", "-");
  if (/^[+-]?(?:inf|infinity|∞)$/i.test(plain)) return Infinity;
  return NUMBER.test(plain) ? Number(plain) : NaN;
}

export const notNumber = (line, word) =>
  word
    ? refusal("lens.notNumber", { line, word: shortened(word) })
    : refusal("lens.noNumber", { line });

export const radiusOrFlat = (mm) => (mm === 0 || Math.abs(mm) >= FAR_MM ? null : mm);

/** Asphere terms without the zeros at their end; null if all are. */
export function termsOrNone(terms) {
  const count = terms.findLastIndex((term) => term !== 0) + 1;
  return count > 0 ? terms.slice(0, count) : null;
}

/** A glass that is known only by its index and Abbe number. One of 0 means no dispersion. */
export function modelGlass(nd, vd) {
  if (nd === 1) return null;
  const { A, B } = glassFromAbbe(nd, vd || Infinity);
  const glass = { A: roundToDecimals(A, 9), B: roundToDecimals(B, 10) };
  return { glass, material: null, materialData: null };
}

/** The same lens at another size. Its angles stay as they are. */
export function scaled(lens, factor) {
  if (factor === 1) return lens;
  const lengths = [
    "radiusMm",
    "thicknessMm",
    "widthMm",
    "offsetMm",
    "holeMm",
    "focalMm",
    "shiftMm",
  ];
  const surfaces = lens.surfaces.map((surface) => ({
    ...surface,
    ...keyedBy(lengths, (name) => surface[name] && surface[name] * factor),
    asphere: surface.asphere && surface.asphere.map((term, i) => term / factor ** (2 * i + 1)),
  }));
  const { aperture, fields } = lens;
  return {
    ...lens,
    surfaces,
    objectMm: lens.objectMm * factor,
    aperture:
      aperture.kind === "pupil" ? { ...aperture, value: aperture.value * factor } : aperture,
    fields:
      fields.kind === "angle"
        ? fields
        : { ...fields, values: fields.values.map((mm) => mm * factor) },
  };
}

function withUsableRadii(lens, answers, notes) {
  const leastMm = Math.min(...lens.surfaces.map(({ radiusMm }) => Math.abs(radiusMm ?? Infinity)));
  if (leastMm >= RADIUS.minMagnitude) return lens;
  const factor = 10 ** Math.ceil(Math.log10(RADIUS.minMagnitude / leastMm));
  if (!answers.enlarge) {
    const [radius, least] = [roundToDecimals(leastMm, 4), RADIUS.minMagnitude].map((mm) =>
      amount(mm, "fineMm"),
    );
    throw question("enlarge", { radius, least, factor });
  }
  notes.push(note("lens.enlarged", { factor }));
  return scaled(lens, factor);
}

function usableWavelengths({ wavelengthsNm, surfaces }, notes) {
  const [least, most] = ELEMENT_LIMITS.wavelengthNm;
  const [usable, others] = [true, false].map((wanted) =>
    [...new Set(wavelengthsNm)].filter((nm) => (nm >= least && nm <= most) === wanted),
  );
  if (usable.length === 0) throw refusal("lens.noWavelength", { nm: others[0], least, most });
  notes.push(...others.map((nm) => note("lens.wavelengthLeftOut", { nm, least, most })));
  for (const { material, materialData } of surfaces.map(({ substance }) => substance ?? {})) {
    const [from, to] = materialData?.rangeNm ?? ELEMENT_LIMITS.wavelengthNm;
    const end = materialData?.indices?.at(-1)[0] ?? to;
    if (usable.some((nm) => nm < from || nm > end)) {
      notes.push(note("lens.beyondRange", { name: material, from, to: end }));
    }
  }
  const unseenNm = usable.find((nm) => nm < MODEL_HOLDS_NM[0] || nm > MODEL_HOLDS_NM[1]);
  if (unseenNm && surfaces.some(({ substance }) => !substance?.material && substance?.glass.B))
    notes.push(note("lens.modelGlass", { nm: unseenNm }));
  return usable;
}

/** A few fields from the axis outward, so that the first source is the one to measure the lens by. */
function usableFields({ kind, values }, notes) {
  const all = [...new Set(values)].sort((a, b) => Math.abs(a) - Math.abs(b));
  if (all.length > MOST_FIELDS)
    notes.push(note("lens.someFields", { shown: MOST_FIELDS, found: all.length }));
  return { kind, values: evenlyPicked(all, MOST_FIELDS) };
}

/** An object that is off the board is moved to infinity, where its fields are angles. */
function withReachableObject(lens, notes) {
  const { objectMm, fields } = lens;
  if (Math.abs(objectMm) <= ELEMENT_LIMITS.distanceMm) {
    if (objectMm < 0) throw refusal("lens.virtualObject");
    return lens;
  }
  if (Math.abs(objectMm) < FAR_MM) notes.push(note("lens.farObject", { metres: objectMm / 1000 }));
  const asAngle = (mm) => -atanDeg(mm / objectMm) + 0;
  const angles = fields.kind === "objectHeight" && {
    kind: "angle",
    values: fields.values.map(asAngle),
  };
  return { ...lens, objectMm: Infinity, fields: angles || fields };
}

function withOneStop(surfaces) {
  const real = surfaces.filter(({ role }) => role !== SURFACE.BREAK && role !== SURFACE.IMAGE);
  if (real.length === 0) throw refusal("lens.noSurfaces");
  const from = surfaces.findIndex(({ isStop }) => isStop);
  const stop = real.find((surface) => surfaces.indexOf(surface) >= from) ?? real.at(-1);
  return surfaces.map((surface) => ({ ...surface, isStop: surface === stop }));
}

/** A screen that touched the last face would lie in its glass, where the focal length is another. */
function withScreenInAir(surfaces) {
  const [glass, last] = surfaces.slice(-3);
  const touches =
    surfaces.length > 2 &&
    glass.substance &&
    last.role === SURFACE.FACE &&
    !last.substance &&
    last.thicknessMm === 0;
  if (!touches) return surfaces;
  return withValueAt(
    surfaces,
    [surfaces.length - 2, "thicknessMm"],
    Math.sign(glass.thicknessMm) * HAIR_MM,
  );
}

/** `{scheme, notes}` from a Prescription with its `name` and the `notes` of its reader. */
export function lensScheme({ name, notes, ...given }, fileName, answers) {
  const lens = withReachableObject(withUsableRadii(given, answers, notes), notes);
  const bench = benchOf({
    ...lens,
    surfaces: withScreenInAir(withOneStop(lens.surfaces)),
    wavelengthsNm: usableWavelengths(lens, notes),
    fields: usableFields(lens.fields, notes),
  });
  if (!bench.isLit && !answers.anyway) throw question("anyway");
  if (!bench.isLit) notes.push(note("questions.anyway.cause"));
  return {
    scheme: importedScheme({ name, elements: bench.elements, upright: true }, fileName),
    notes: [...notes, ...bench.notes],
  };
}
