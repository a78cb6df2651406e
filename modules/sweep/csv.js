import { shownUnit } from "../text/index.js";
import { rounded } from "./run.js";

// In ASCII, which a spreadsheet reads rightly whatever encoding it assumes.
const CSV_UNITS = { share: "fraction", "°": "deg", "/mm": "1/mm", "/cm": "1/cm", "µm²": "um^2" };

/** A title may hold an element's own name, which must stay one cell and never be a formula. */
function textCell(text) {
  const inert = text.replace(/^[=+@-]/, "'$&");
  return /[",;\t\r\n]/.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

/** Two columns under one header. */
export function sweepToCsv({ name, number, reading }, points, units) {
  const columns = [{ name, unit: number.field.unit }, reading].map(({ name: title, unit }) => {
    const { symbol, size } = unit === "share" ? { symbol: unit, size: 1 } : shownUnit(unit, units);
    return { title: symbol ? `${title} (${CSV_UNITS[symbol] ?? symbol})` : title, size };
  });
  const cell = (value, i) => (value === null ? "" : rounded(value / columns[i].size));
  const rows = [
    columns.map(({ title }) => textCell(title)),
    ...points.map((point) => point.map(cell)),
  ];
  return rows.map((row) => `${row.join(",")}\r\n`).join("");
}
