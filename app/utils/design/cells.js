// What each cell of the prescription table says, and the field that edits it.
import { roundToDigits } from "../../../modules/basics/index.js";
import { ELEMENT_LIMITS, KINDS } from "../../../modules/kinds/index.js";
import { abbeOf } from "../../../modules/materials/index.js";
import { SURFACE } from "../../../modules/prescriptions/index.js";
import { formatFixed, formatNumber, phrase, shownUnit, t } from "../../../modules/text/index.js";

export const COLUMNS = ["radiusMm", "thicknessMm", "substance", "widthMm"];

const DIGITS = 5;
const { r1Mm, conic1, idealFocalMm, thicknessMm, widthMm } = KINDS.lens.fields;

const brief = (value, digits = DIGITS) => formatNumber(value && roundToDigits(value, digits));

/** An ideal lens has a focal length in place of a radius. */
export const valueNameOf = (row, column) =>
  column === "radiusMm" && row.role === SURFACE.IDEAL ? "focalMm" : column;

export const labelOf = ({ number }, name) => phrase(`design:table.labels.${name}`, { number });

export function fieldOf(row, name) {
  const ahead = { min: row.lens ? thicknessMm.min : 0 };
  const back = { min: -ELEMENT_LIMITS.distanceMm, max: 0, span: [-thicknessMm.span[1], 0] };
  const fields = {
    radiusMm: r1Mm,
    conic: conic1,
    focalMm: { ...idealFocalMm, nullLabel: undefined },
    thicknessMm: { ...thicknessMm, step: 0.1, ...(row.onward > 0 ? ahead : back) },
    widthMm,
  };
  return { ...fields[name], label: labelOf(row, name) };
}

function shapeNoteOf({ role, asphere, conic, radiusMm, parts, editable }) {
  if (asphere) return t("design:table.roles.asphere");
  if (conic && radiusMm && editable.conic)
    return t("design:table.conic", { value: brief(conic, 3) });
  if (role === SURFACE.IDEAL) return t("design:table.roles.ideal");
  return parts.length > 1 ? t("design:table.roles.joint") : null;
}

function substanceCell({ role, substance }) {
  if (role === SURFACE.MIRROR || role === SURFACE.IMAGE)
    return { text: t(`design:table.roles.${role}`) };
  if (!substance) return { text: t("design:table.air") };
  if (substance.material) return { text: substance.material };
  const { nd, vd } = abbeOf(substance);
  const note = Number.isFinite(vd) ? t("design:table.abbe", { value: formatFixed(vd, 1) }) : null;
  return { text: formatFixed(nd, 4), note };
}

/** `{text, note}` for one of a Row's values. */
export function cellOf(row, name, units) {
  if (name === "substance") return substanceCell(row);
  const text = brief(row[name] && row[name] / shownUnit("mm", units).size);
  if (name === "thicknessMm") return { text: row.isLast ? "–" : text };
  if (name === "widthMm") return { text, note: row.isStop ? t("design:table.roles.stop") : null };
  return {
    text: name === "focalMm" ? t("design:table.focal", { value: text }) : text,
    note: shapeNoteOf(row),
  };
}
