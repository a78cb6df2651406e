import { note, refusal } from "../problems.js";

// Each line of the table is an operand, a surface or field, a configuration and its value.
const SURFACE_KEYWORDS = { THIC: "DISZ", CRVT: "CURV", CONN: "CONI", GLSS: "GLAS" };
const APERTURE_KEYWORDS = ["ENPD", "FNUM", "OBNA"];

function applyOperand(operand, { line, words }, { file, surfaces }) {
  const [target, , value, , parameter] = words;
  const surface = surfaces[Number(target)];
  const set = (records, keyword, ...values) => records.add(keyword, { line, words: values });
  const withValueAt = (list, place) => list.map((word, i) => (i === place ? value : word));
  if (operand === "APER")
    set(
      file,
      APERTURE_KEYWORDS.find((key) => file.last(key)),
      value,
    );
  else if (operand === "WAVE") set(file, "WAVM", target, value);
  else if (operand === "YFIE") set(file, "YFLN", ...withValueAt(file.words("YFLN"), target - 1));
  else if (surface && operand === "PRAM") set(surface, "PARM", parameter, value);
  else if (surface && operand === "SDIA") set(surface, "DIAM", value, "1");
  else if (surface && SURFACE_KEYWORDS[operand]) set(surface, SURFACE_KEYWORDS[operand], value);
  else throw refusal("zemax.operand", { operand });
}

/** A file lists the configuration in which it was saved. This changes its records to the first. */
export function takeFirstConfiguration(records, notes) {
  const { file } = records;
  const count = file.number("MNUM", 0, 1);
  if (count <= 1) return;
  notes.push(note("lens.firstConfiguration", { found: count }));
  const current = file.number("MNUM", 1, 0);
  for (const [operand, all] of [...file.byKeyword]) {
    const rows = all.filter(({ line }) => line > file.last("MNUM").line);
    const column = (number) => rows.filter(({ words }) => Number(words[1]) === number);
    const listed = column(current);
    column(1).forEach((row, i) => {
      const isSame = row.words[2] === listed[i]?.words[2];
      const isKnown = operand in SURFACE_KEYWORDS && operand !== "GLSS";
      if (operand === "IGNR" && Number(row.words[2]) !== 0)
        throw refusal("zemax.operand", { operand });
      if (operand !== "MOFF" && (isKnown || !isSame)) applyOperand(operand, row, records);
    });
  }
}
