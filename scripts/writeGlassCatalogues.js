// Rewrites modules/glasses/catalogues.json from a copy of the refractiveindex.info database:
//   npm run glass-catalogues -- path/to/refractiveindex.info-database
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";

import { roundToDigits } from "../modules/basics/index.js";

const DATA = join(process.argv[2], "database/data");

// A name that several makers use belongs to the first.
const MAKERS = ["Schott", "Ohara", "Hoya", "Hikari", "Sumita", "CDGM"];
const SINGLE_FILES = {
  Schott: {
    B270: "specs/schott/misc/B270.yml",
    BOROFLOAT33: "specs/schott/misc/BOROFLOAT33.yml",
    D263TECO: "specs/schott/misc/D263TECO.yml",
    LF7: "specs/schott/obsolete/LF7.yml",
  },
  Zeon: { E48R: "other/commercial polymers/ZeonexE48R/nk/Sultanova.yml" },
  "": { Polystyrene: "organic/(C8H8)n - polystyrene/nk/Sultanova.yml" },
};

const CLEAR_TO_NM = 2700;
const ABSORPTION_WITHIN = { part: 0.3, perMm: 0.0002 };

function tableOf(text, quantity) {
  const rows = text.match(
    new RegExp(`tabulated ${quantity}\\s+data: \\|\\n((?: +\\d.*\\n?)+)`),
  )?.[1];
  return rows?.trim().split("\n").map((row) => row.trim().split(/\s+/).map(Number)); // prettier-ignore
}

const numbersOf = (text, key) => text.match(`${key}: (.*)`)[1].trim().split(/\s+/).map(Number);

/** As few rows as give all the others, where α changes by equal ratios between them. */
function thinned(rows) {
  const [[fromNm, from], [toNm, to]] = [rows[0], rows.at(-1)];
  const misses = rows.map(([nm, perMm]) => {
    const part = (nm - fromNm) / (toNm - fromNm);
    const between = from > 0 && to > 0 ? from * (to / from) ** part : from + (to - from) * part;
    return Math.abs(between - perMm) / (ABSORPTION_WITHIN.part * perMm + ABSORPTION_WITHIN.perMm);
  });
  const worst = misses.indexOf(Math.max(...misses));
  if (misses[worst] <= 1) return [rows[0], rows.at(-1)];
  return [...thinned(rows.slice(0, worst + 1)), ...thinned(rows.slice(worst)).slice(1)];
}

function absorptionOf(text, shortestNm) {
  const perMm = (um, k) => Math.min(100, roundToDigits((4000 * Math.PI * Math.max(0, k)) / um, 2));
  const measured = tableOf(text, "k")?.map(([um, k]) => [Math.round(1000 * um), perMm(um, k)]);
  const rows = [...new Map(measured ?? [[Math.min(shortestNm, 380), 0]])].sort(([a], [b]) => a - b);
  // Many tables end at 700 nm, and the glass does not turn opaque there.
  if (rows.at(-1)[0] < CLEAR_TO_NM) rows.push([CLEAR_TO_NM, rows.at(-1)[1]]);
  return thinned(rows).flat();
}

function rowOf([name, path]) {
  const text = readFileSync(join(DATA, path), "utf8").replaceAll("\r", "");
  const indices = tableOf(text, "n")?.map(([um, index]) => [roundToDigits(1000 * um, 6), index]);
  if (indices) {
    const [[nm, index]] = indices;
    return [
      name,
      3,
      [roundToDigits(index ** 2, 7)],
      [nm, nm],
      absorptionOf(text, nm),
      indices.flat(),
    ];
  }
  const rangeNm = numbersOf(text, "wavelength_range").map((um) => Math.round(1000 * um));
  const terms = numbersOf(text, "coefficients").map((term) => roundToDigits(term, 8));
  return [
    name,
    Number(text.match(/formula (\d)/)[1]),
    terms,
    rangeNm,
    absorptionOf(text, rangeNm[0]),
  ];
}

function filesOf(maker) {
  const folder = `specs/${maker.toLowerCase()}/optical`;
  const listed = MAKERS.includes(maker) ? readdirSync(join(DATA, folder)) : [];
  return [
    ...listed.map((file) => [basename(file, ".yml"), join(folder, file)]),
    ...Object.entries(SINGLE_FILES[maker] ?? {}),
  ].sort(([a], [b]) => a.localeCompare(b, "en", { numeric: true }));
}

const catalogues = [...new Set([...MAKERS, ...Object.keys(SINGLE_FILES)])].map((maker) => {
  const rows = filesOf(maker).map((file) => JSON.stringify(rowOf(file)));
  return `${JSON.stringify(maker)}:[\n${rows.join(",\n")}\n]`;
});
writeFileSync("modules/glasses/catalogues.json", `{${catalogues.join(",")}}\n`);
