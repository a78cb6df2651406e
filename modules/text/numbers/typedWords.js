// Units that are typed as words, in the reader's language.
import { t } from "../translator.js";

// By the id of its list of words.
const SYMBOLS = {
  centimetres: "cm",
  degrees: "deg",
  dioptres: "d",
  infinity: "∞",
  lines: "lines",
  metres: "m",
  millimetres: "mm",
  nanometres: "nm",
  per: "/",
  radians: "rad",
};

const plain = (words) =>
  words
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .trim()
    .toLowerCase();

/** A unit as units.js spells it: "traits par millimètre" gives "lines/mm". */
export function inSymbols(typed) {
  const text = plain(typed);
  if (text === plain(t("common:units.dioptres"))) return "d";
  if (text === plain(t("common:units.linesPerMm"))) return "lines/mm";
  const symbols = new Map(
    Object.entries(SYMBOLS).flatMap(([id, symbol]) =>
      t(`common:typedWords.${id}`)
        .split(/[,，、]/)
        .map((word) => [plain(word), symbol]),
    ),
  );
  return text.replace(/[^ /+-]+/g, (word) => symbols.get(word) ?? word).replace(/ ?\/ ?/, "/");
}
