import { RADIANS_PER_DEGREE } from "../basics/index.js";
import { rounded } from "./run.js";

// In ASCII, which a spreadsheet reads rightly whatever encoding it assumes.
const CSV_UNITS = { share: "fraction", "/mm": "1/mm", "µm²": "um^2" };

/** A title may hold an element's own name, which must stay one cell and never be a formula. */
function textCell(text) {
  const inert = text.replace(/^[=+@-]/, "'$&");
  return /[",;\t\r\n]/.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

/** Two columns under one header. */
export function sweepToCsv({ name, number, reading }, points, angleUnit) {
  const columns = [{ name, unit: number.field.unit }, reading].map(({ name: title, unit }) => {
    const inRadians = unit === "deg" && angleUnit === "rad";
    const symbol = inRadians ? "rad" : (CSV_UNITS[unit] ?? unit);
    return {
      title: symbol ? `${title} (${symbol})` : title,
      scale: inRadians ? RADIANS_PER_DEGREE : 1,
    };
  });
  const cell = (value, i) => (value === null ? "" : rounded(value * columns[i].scale));
  const rows = [
    columns.map(({ title }) => textCell(title)),
    ...points.map((point) => point.map(cell)),
  ];
  return rows.map((row) => `${row.join(",")}\r\n`).join("");
}
