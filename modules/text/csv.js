import { roundToDigits } from "../basics/index.js";
import { marksOf } from "./numbers/marks.js";
import { shownUnit } from "./numbers/units.js";
import { say } from "./phrases.js";
import { t } from "./translator.js";

const DIGITS = 12;
// In ASCII, which a spreadsheet reads rightly whatever encoding it assumes.
const CSV_UNITS = { "°": "deg", "/mm": "1/mm", "/cm": "1/cm", "µm²": "um^2" };
const BYTE_ORDER_MARK = "\ufeff";

/** Users' own text must stay one cell, and never become a formula, a number or a date. */
function textCell(text) {
  const inert = text.replace(/^(?:\s*[=+@＝＋＠－-]|\d[\d\s.,:/%e-]*$)/i, "'$&");
  return /[",;\t\r\n]/.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

/**
 * Rows of numbers or texts under one header, in the reader's `units`. Each column is `{label, unit}`, with a
 * phrase for its label. A null is an empty cell.
 */
export function toCsv(columns, rows, units) {
  const { decimalMark } = marksOf(units);
  // Where the decimal mark is a comma, spreadsheets part their columns at semicolons.
  const separator = decimalMark === "," ? ";" : ",";
  const shown = columns.map(({ unit }) =>
    unit === "share" ? { symbol: t("common:units.fraction"), size: 1 } : shownUnit(unit, units),
  );
  const header = shown.map(({ symbol }, i) => {
    const title = say(columns[i].label, units);
    return textCell(symbol ? `${title} (${CSV_UNITS[symbol] ?? symbol})` : title);
  });
  function cell(value, i) {
    if (typeof value === "string") return textCell(value);
    if (value === null) return "";
    return String(roundToDigits(value / shown[i].size, DIGITS)).replace(".", decimalMark);
  }
  const lines = [header, ...rows.map((row) => row.map(cell))].map(
    (row) => `${row.join(separator)}\r\n`,
  );
  const text = lines.join("");
  // Without the mark, Excel takes UTF-8 for its own code page.
  return (/[^\r\n -~]/.test(text) ? BYTE_ORDER_MARK : "") + text;
}
