import { toCsv } from "../text/index.js";

export const sweepToCsv = ({ label, number, reading }, points, units) =>
  toCsv([{ label, unit: number.field.unit }, reading], points, units);
