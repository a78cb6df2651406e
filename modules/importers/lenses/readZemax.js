import { roundToDigits, sinDeg } from "../../basics/index.js";
import { LINE_NM } from "../../materials/index.js";
import { shortened } from "../../scheme/index.js";
import { note, refusal } from "../problems.js";
import { lensScheme, loadGlasses, numberIn, scaled } from "./lensFile.js";
import { takeFirstConfiguration } from "./zemaxConfigurations.js";
import { finiteAt, recordsOf } from "./zemaxRecords.js";
import { planeOf, rowsOf, substanceAfter } from "./zemaxSurfaces.js";

const MM_PER_UNIT = { MM: 1, CM: 10, IN: 25.4, INCH: 25.4, M: 1000, METER: 1000 };
const FIELD_KINDS = ["angle", "objectHeight", "imageHeight", "imageHeight", "angle"];
const MOST_LISTED = 50;

function numbersOf(file, keyword) {
  const record = file.last(keyword);
  return record?.words.slice(0, MOST_LISTED).map((_, place) => finiteAt(record, place));
}

function apertureOf(file) {
  const [fNumber, objectNa] = [file.number("FNUM"), file.number("OBNA")];
  if (fNumber)
    return { kind: file.number("FNUM", 1) ? "workingFNumber" : "fNumber", value: fNumber };
  if (objectNa)
    return { kind: "objectNa", value: file.number("OBNA", 1) ? sinDeg(objectNa) : objectNa };
  return { kind: file.number("ENPD") ? "pupil" : "stop", value: file.number("ENPD") };
}

/** A lens that is not folded is the same all round, so any of its fields can be turned into the board. */
function fieldsOf(file, { plane, isFolded, notes }) {
  const [xs, ys] = ["X", "Y"].map(
    (axis) => numbersOf(file, `${axis}FLN`) ?? numbersOf(file, `${axis}FLD`) ?? [],
  );
  const count = Math.min(MOST_LISTED, file.number("FTYP", 2, ys.length));
  const all = Array.from({ length: count }, (_, i) => ({ x: xs[i] ?? 0, y: ys[i] ?? 0 }));
  const inPlane = all.filter((field) => !isFolded || field[plane === "y" ? "x" : "y"] === 0);
  if (inPlane.length < all.length) notes.push(note("zemax.fieldsOutOfPlane"));
  const values = inPlane.map(({ x, y }) => (Math.sign(y) || Math.sign(x)) * Math.hypot(x, y) + 0);
  return {
    kind: FIELD_KINDS[file.number("FTYP")] ?? "angle",
    values: values.length > 0 ? values : [0],
  };
}

/** Files list 24 wavelengths, and say elsewhere how many are in use. */
function wavelengthsOf(file, notes) {
  const count = Math.min(MOST_LISTED, file.number("FTYP", 3, file.all("WAVM").length));
  const listed =
    numbersOf(file, "WAVL") ?? Array.from({ length: count }, (_, i) => file.indexed("WAVM", i + 1));
  const ordered = [listed[file.number("PWAV", 0, 1) - 1], ...listed].filter(Boolean);
  if (ordered.length > 0) return ordered.map((um) => roundToDigits(1000 * um, 7));
  notes.push(note("zemax.noWavelength", { nm: LINE_NM.d }));
  return [LINE_NM.d];
}

function notesOnExtras(file) {
  const coatings = new Set(file.all("COAT").map(({ words }) => shortened(words[0] ?? "")));
  return [
    ...[...coatings].filter(Boolean).map((name) => note("zemax.coating", { name })),
    ...(file.number("GFAC") !== 0 && file.number("GFAC", 1) !== 0 ? [note("zemax.apodized")] : []),
  ];
}

export async function readZemax(text, fileName, answers) {
  const records = recordsOf(text);
  const { file, surfaces } = records;
  if (file.words("MODE")[0]?.toUpperCase() === "NSC") throw refusal("zemax.nonSequential");
  if (surfaces.length < 3) throw refusal("lens.noSurfaces");
  const unit = (file.words("UNIT")[0] ?? "MM").toUpperCase();
  if (!Object.hasOwn(MM_PER_UNIT, unit)) throw refusal("zemax.unit", { unit: shortened(unit) });

  const notes = [];
  takeFirstConfiguration(records, notes);
  const plane = planeOf(surfaces);
  const reading = {
    catalogue: await loadGlasses(),
    plane,
    notes,
    answers,
    makers: file.words("GCAT").slice(0, MOST_LISTED),
    imageNumber: surfaces.length - 1,
  };
  const [object, ...others] = surfaces;
  const rows = others.flatMap((surface, i) => rowsOf(surface, i + 1, reading));
  const isFolded = rows.some(({ shiftMm, turnDeg }) => shiftMm !== 0 || turnDeg !== 0);
  const lens = {
    surfaces: rows,
    objectMm: numberIn(object.words("DISZ")[0]) === Infinity ? Infinity : object.number("DISZ"),
    objectSubstance: substanceAfter(object, reading),
    aperture: apertureOf(file),
    fields: fieldsOf(file, { plane, isFolded, notes }),
    wavelengthsNm: wavelengthsOf(file, notes),
    name: file.words("NAME").join(" "),
    notes: [...notes, ...notesOnExtras(file)],
  };
  return lensScheme(scaled(lens, MM_PER_UNIT[unit]), fileName, answers);
}
