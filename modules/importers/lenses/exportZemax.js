import { withoutNoise } from "../../basics/index.js";
import { abbeOf } from "../../materials/index.js";
import { createSurface, firstOrderOf, prescriptionOf, SURFACE } from "../../prescriptions/index.js";
import { loadGlasses } from "./lensFile.js";

const MOST = { fields: 12, wavelengths: 24, plainTerms: 8 };
const AFOCAL_RUN_MM = 50;

/** What Zemax calls the plain substances, and the catalogues in which it keeps them. */
const ZEMAX_NAMES = new Map([
  ["Fused silica", ["F_SILICA", "INFRARED"]],
  ["Calcium fluoride", ["CAF2", "INFRARED"]],
  ["Sapphire", ["SAPPHIRE", "INFRARED"]],
  ["Water", ["WATER", "MISC"]],
  ["PMMA (acrylic)", ["PMMA", "MISC"]],
  ["Polycarbonate", ["POLYCARB", "MISC"]],
  ["Polystyrene", ["POLYSTYR", "MISC"]],
]);

const line = (...words) =>
  words.map((word) => (typeof word === "number" ? withoutNoise(word) : word)).join(" ");

/** `[name, catalogue]`, or nothing for a glass that another program could take for a different one. */
function catalogueNameOf({ material }, { findGlass }) {
  const glass = material && findGlass(material)?.glass;
  if (glass?.material.toLowerCase() !== material?.toLowerCase() || !glass) return [];
  return (
    ZEMAX_NAMES.get(glass.name) ??
    (glass.maker ? [glass.name, glass.maker].map((it) => it.toUpperCase()) : [])
  );
}

function glassLine(substance, [name]) {
  const { nd, vd } = abbeOf(substance);
  return line(
    "GLAS",
    name ?? "___BLANK",
    name ? 0 : 1,
    0,
    nd,
    vd < Infinity ? vd : 0,
    0,
    0,
    0,
    0,
    0,
    0,
  );
}

function typeLines({ role, asphere, focalMm, shiftMm, turnDeg }) {
  const listed = (keyword, values) => values.map((value, i) => line(keyword, i + 1, value));
  if (role === SURFACE.BREAK)
    return ["TYPE COORDBRK", ...listed("PARM", [0, shiftMm, -turnDeg, 0, 0, 0])];
  if (role === SURFACE.IDEAL) return ["TYPE PARAXIAL", ...listed("PARM", [focalMm, 1])];
  if (!asphere) return ["TYPE STANDARD"];
  if (asphere.length <= MOST.plainTerms) return ["TYPE EVENASPH", ...listed("PARM", asphere)];
  return ["TYPE XASPHERE", ...listed("XDAT", [asphere.length, 1, ...asphere])];
}

function surfaceLines(surface, number, glassName) {
  const { role, radiusMm, thicknessMm, substance, conic, widthMm, holeMm, offsetMm } = surface;
  const isRing = holeMm > 0 || offsetMm !== 0;
  const clips = surface.clips && role !== SURFACE.IMAGE;
  const lines = [
    surface.isStop && "STOP",
    ...typeLines(surface),
    line("CURV", radiusMm ? 1 / radiusMm : 0, 0, 0, 0, 0, '""'),
    line("DISZ", thicknessMm === Infinity ? "INFINITY" : thicknessMm),
    role === SURFACE.MIRROR
      ? "GLAS MIRROR 0 0 1.5 40 0 0 0 0 0 0"
      : substance && glassLine(substance, glassName),
    conic !== 0 && line("CONI", conic),
    line("DIAM", (widthMm ?? 0) / 2, widthMm ? 1 : 0, 0, 0, 1, '""'),
    clips && line(isRing ? "CLAP" : "FLAP", holeMm / 2, widthMm / 2, 0),
    clips && offsetMm !== 0 && line("OBDC", 0, offsetMm),
  ];
  return [`SURF ${number}`, ...lines.filter(Boolean).map((text) => `  ${text}`)];
}

/** Zemax needs an image surface, so a lens with no screen gets one at its focus. */
function withImage(lens) {
  const { surfaces } = lens;
  if (surfaces.at(-1).role === SURFACE.IMAGE) return surfaces;
  const { defocusMm } = firstOrderOf(lens);
  const way = (-1) ** surfaces.filter(({ role }) => role === SURFACE.MIRROR).length;
  const thicknessMm =
    way * defocusMm > 0 && way * defocusMm < 1e4 ? defocusMm : way * AFOCAL_RUN_MM;
  return [
    ...surfaces.slice(0, -1),
    { ...surfaces.at(-1), thicknessMm },
    createSurface({ role: SURFACE.IMAGE }),
  ];
}

/** A scheme's train of lenses as the text of a .zmx file, or null if it has none. */
export async function exportZemax({ name, elements }) {
  const lens = prescriptionOf(elements);
  if (!lens) return null;
  const { aperture, objectMm, objectSubstance } = lens;
  const surfaces = [
    createSurface({ thicknessMm: objectMm, substance: objectSubstance }),
    ...withImage(lens),
  ];
  const fields = lens.fields.values.slice(0, MOST.fields);
  const wavelengthsNm = lens.wavelengthsNm.slice(0, MOST.wavelengths);
  const glasses = await loadGlasses();
  const glassNames = surfaces.map(({ substance }) =>
    substance ? catalogueNameOf(substance, glasses) : [],
  );
  const catalogues = glassNames.flatMap(([, catalogue]) => catalogue ?? []);
  const lines = [
    "VERS 140730 195 0",
    "MODE SEQ",
    `NAME ${name.replace(/\s+/g, " ")}`,
    "UNIT MM X W X CM MR CPMM",
    {
      pupil: line("ENPD", aperture.value),
      objectNa: line("OBNA", aperture.value, 0),
      stop: "FLOA",
    }[aperture.kind],
    line("GCAT", ...new Set(["SCHOTT", ...catalogues])),
    line(
      "FTYP",
      lens.fields.kind === "angle" ? 0 : 1,
      0,
      fields.length,
      wavelengthsNm.length,
      0,
      0,
      0,
    ),
    line("XFLN", ...fields.map(() => 0)),
    line("YFLN", ...fields),
    line("FWGN", ...fields.map(() => 1)),
    ...wavelengthsNm.map((nm, i) => line("WAVM", i + 1, nm / 1000, 1)),
    "PWAV 1",
    ...surfaces.flatMap((surface, i) => surfaceLines(surface, i, glassNames[i])),
  ];
  return `${lines.join("\r\n")}\r\n`;
}
