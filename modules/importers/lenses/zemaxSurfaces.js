import { atanDeg, roundToDigits } from "../../basics/index.js";
import { createSurface, SURFACE } from "../../prescriptions/index.js";
import { shortened } from "../../scheme/index.js";
import { note, question, refusal } from "../problems.js";
import { modelGlass, radiusOrFlat, termsOrNone } from "./lensFile.js";
import { finiteAt } from "./zemaxRecords.js";

// What Zemax writes beside a glass's name when it has not looked the glass up.
const PLACEHOLDER = { nd: 1.5, vd: 40 };
const GLASS_SOLVE = { model: 1, offset: 4 };
const NO_TILT = 1e-9;
const OWN_APERTURES = ["USAP", "USOB", "UDAD"];

const typeOf = (records) => (records.words("TYPE")[0] ?? "STANDARD").toUpperCase();

const isMirror = (records) => records.words("GLAS")[0]?.toUpperCase() === "MIRROR";

/** What follows a surface. A glass's name wins over the figures beside it, which are often stale. */
export function substanceAfter(records, { catalogue, makers, answers, notes }) {
  const [name] = records.words("GLAS");
  if (!name || isMirror(records)) return null;
  const [solve, nd, vd] = [1, 3, 4].map((place) => records.number("GLAS", place));
  const found = catalogue.findGlass(name, makers);
  if (name.toUpperCase() === "___BLANK" || (!found && solve === GLASS_SOLVE.model && nd > 1))
    return modelGlass(nd, vd);
  const shown = shortened(name);
  if (solve === GLASS_SOLVE.offset) throw refusal("zemax.offsetGlass", { name: shown });
  if (found?.isSuccessor)
    notes.push(note("lens.successor", { name: shown, successor: found.glass.material }));
  if (found) return catalogue.substanceOf(found.glass);

  const chosen = answers.glasses?.get(shown);
  if (chosen) {
    notes.push(note("lens.chosenGlass", { name: shown, chosen: chosen.material }));
    return chosen;
  }
  const isStated = nd > 1 && vd > 0 && !(nd === PLACEHOLDER.nd && vd === PLACEHOLDER.vd);
  if (!isStated) throw question("glasses", { name: shown });
  notes.push(
    note("lens.statedGlass", { name: shown, nd: roundToDigits(nd, 4), vd: roundToDigits(vd, 3) }),
  );
  return modelGlass(nd, vd);
}

/** The shifts and tilts that are set in a surface's own properties. */
const ownTiltsOf = (records) =>
  records
    .all("SCBD")
    .map((record) => ({
      isAfter: finiteAt(record, 0) !== 1,
      values: [3, 4, 5, 6, 7].map((place) => finiteAt(record, place)),
    }))
    .filter(({ values }) => values.some(Boolean));

/** Each shift and tilt before or after a surface, as `{isAfter, tiltsFirst, x, y, roll}`. */
function movesOf(records) {
  const moveOf = ([shiftX, shiftY, aboutX, aboutY, roll], order, isAfter) => ({
    isAfter,
    tiltsFirst: order !== 0,
    x: { shiftMm: shiftX, turnDeg: aboutY },
    y: { shiftMm: shiftY, turnDeg: 0 - aboutX },
    roll,
  });
  const parameter = (index) => records.indexed("PARM", index);
  if (typeOf(records) === "COORDBRK")
    return [moveOf([1, 2, 3, 4, 5].map(parameter), parameter(6), false)];
  if (typeOf(records) !== "TILTSURF")
    return ownTiltsOf(records).map(({ values, isAfter }) => moveOf(values, 0, isAfter));
  const [aboutY, aboutX] = [-parameter(1), parameter(2)].map(atanDeg);
  return [1, -1].map((way) => moveOf([0, 0, way * aboutX, way * aboutY, 0], 0, way < 0));
}

/** Which of the file's planes, "y" or "x", holds all of its folds, and so becomes the board. */
export function planeOf(surfaces) {
  const leaves = (plane) => (records) =>
    movesOf(records).some((move) => {
      const { shiftMm, turnDeg } = move[plane === "y" ? "x" : "y"];
      return Math.hypot(shiftMm, turnDeg, move.roll) > NO_TILT;
    });
  const plane = ["y", "x"].find((each) => !surfaces.some(leaves(each)));
  if (!plane) throw refusal("zemax.notPlanar", { surface: surfaces.findIndex(leaves("y")) });
  return plane;
}

function apertureOf(records, plane) {
  const along = plane === "y" ? 1 : 0;
  const stated =
    records.number("CLAP", 1) || records.number("SQAP", along) || records.number("ELAP", along);
  const semiDiameter = records.number("DIAM");
  // Zemax writes 1e10 for a ring that has no outer edge.
  const halfWidth = stated > 0 && stated < 1e9 ? stated : semiDiameter;
  return {
    widthMm: halfWidth > 0 ? 2 * halfWidth : null,
    clips: halfWidth > 0 && (halfWidth === stated || Boolean(records.last("FLAP"))),
    holeMm:
      2 *
      (records.number("CLAP") ||
        records.number("OBSC", 1) ||
        records.number("SQOB", along) ||
        records.number("ELOB", along)),
    offsetMm: records.number("OBDC", along),
  };
}

const someTerms = (count, termAt) =>
  termsOrNone(Array.from({ length: count }, (_, i) => termAt(i)));

/** What each type of surface adds to a conic. `parameter(n)` is its nth. */
const BY_TYPE = {
  STANDARD: () => ({}),
  TILTSURF: () => ({}),
  COORDBRK: () => ({ role: SURFACE.BREAK, radiusMm: null }),
  EVENASPH: ({ parameter }) => ({ asphere: someTerms(8, (i) => parameter(i + 1)) }),
  PARAXIAL: ({ parameter }) => ({
    radiusMm: null,
    ...(parameter(1) !== 0 && { role: SURFACE.IDEAL, focalMm: parameter(1) }),
  }),
  // Its terms are of the height over a reference radius.
  XASPHERE({ records, refuse }) {
    const [count, radius] = [1, 2].map((index) => records.indexed("XDAT", index));
    if (!(radius > 0 && count <= 240)) refuse();
    return {
      asphere: someTerms(count, (i) => records.indexed("XDAT", i + 3) / radius ** (2 * i + 2)),
    };
  },
  DGRATING({ parameter, plane, refuse, notes, label }) {
    if (plane !== "y") refuse();
    notes.push(note("zemax.grating", { surface: label, order: parameter(2) }));
    return {
      linesPerMm: 1000 * Math.abs(parameter(1)),
      order: Math.sign(parameter(1)) * parameter(2),
    };
  },
  TOROIDAL({ parameter, plane, refuse, notes, label }) {
    if (plane !== "y") refuse();
    notes.push(note("zemax.toroid", { surface: label }));
    return { asphere: someTerms(7, (i) => parameter(i + 2)) };
  },
};

function breaksFor({ tiltsFirst, ...move }, plane) {
  const { shiftMm, turnDeg } = move[plane];
  const steps = tiltsFirst ? [{ turnDeg }, { shiftMm }] : [{ shiftMm, turnDeg }];
  return steps.map((step) => createSurface({ role: SURFACE.BREAK, ...step }));
}

/** The rows of a prescription for one of the file's surfaces: itself, and the breaks around it. */
export function rowsOf(records, number, reading) {
  const { plane, notes, imageNumber } = reading;
  const [type, label, isImage] = [typeOf(records), String(number), number === imageNumber];
  function refuse() {
    throw refusal("zemax.surfaceType", { surface: label, type: shortened(type) });
  }
  if (!Object.hasOwn(BY_TYPE, type)) refuse();
  // What such a tilt does to the surfaces after it is not known from any public file.
  if (ownTiltsOf(records).length > 0 && !isImage)
    throw refusal("zemax.ownTilt", { surface: label });
  if (OWN_APERTURES.some((keyword) => records.last(keyword)))
    throw refusal("zemax.ownAperture", { surface: label });
  if (records.last("SPID")) notes.push(note("zemax.spider", { surface: label }));
  const parameter = (index) => records.indexed("PARM", index);
  const surface = createSurface({
    label,
    radiusMm: radiusOrFlat(roundToDigits(1 / records.number("CURV"), 12)),
    conic: records.number("CONI"),
    substance: isImage || type === "COORDBRK" ? null : substanceAfter(records, reading),
    isStop: Boolean(records.last("STOP")),
    ...apertureOf(records, plane),
    ...BY_TYPE[type]({ records, parameter, plane, refuse, notes, label }),
  });
  if (isMirror(records) && surface.role === SURFACE.IDEAL) refuse();
  if (isMirror(records) && surface.role === SURFACE.FACE) surface.role = SURFACE.MIRROR;
  if (isImage) surface.role = SURFACE.IMAGE;
  const breaks = (areAfter) =>
    movesOf(records)
      .filter(({ isAfter }) => isAfter === areAfter)
      .flatMap((move) => breaksFor(move, plane));
  if (isImage) return [...breaks(false), surface];
  const rows = [...breaks(false), surface, ...breaks(true)];
  rows.at(-1).thicknessMm = records.number("DISZ");
  return rows;
}
