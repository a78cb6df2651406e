// Changes to Results, as modules/scheme describes them. Null is no table.
import { roundToDigits, sameData } from "../basics/index.js";
import { readQuantities, unitOf } from "../quantities/index.js";
import { itemsOf, LIMITS } from "../scheme/index.js";
import { phrase, say, toCsv } from "../text/index.js";
import { headingsOf, isReadable } from "./headings.js";
import { suggestedReadings } from "./readings.js";
import { changedSettings, steadyValue, stillSteady } from "./settings.js";

const DIGITS = 10;
/** Under this, a reading is what rounding has left of 0. */
const NOISE = 1e-10;

const withoutItem = (list, index) => list.filter((_, i) => i !== index);

export const columnOf = ({ columns }, quantity) =>
  columns.findIndex((column) => sameData(column.quantity, quantity));

/** What was set stands left of what was read. Earlier rows get the value that it had, if that is known. */
export function withColumn(results, quantity, scheme) {
  const { columns, rows, plot } = results;
  if (columns.length === LIMITS.resultColumns || columnOf(results, quantity) >= 0) return results;
  const unit = unitOf(quantity, itemsOf(scheme));
  const title = say(headingsOf([{ quantity, unit }], scheme)[0].label).slice(0, LIMITS.labelLength);
  const isSet = (it) => it[0] === "parameter";
  const place = isSet(quantity)
    ? columns.filter((it) => isSet(it.quantity)).length
    : columns.length;
  const inserted = (list, item) => [...list.slice(0, place), item, ...list.slice(place)];
  const shifted = (axis) => (axis.column < place ? axis : { ...axis, column: axis.column + 1 });
  return {
    ...results,
    columns: inserted(columns, { quantity, title, unit }),
    rows: rows.map((row, i) => inserted(row, steadyValue(results, quantity, i))),
    plot: plot && { x: shifted(plot.x), y: shifted(plot.y) },
  };
}

export const withoutColumn = (results, index) => ({
  ...results,
  columns: withoutItem(results.columns, index),
  rows: results.rows.map((row) => withoutItem(row, index)),
  plot: null,
});

export function withoutRow(results, index) {
  if (results.rows.length === 1) return null;
  const steady = results.steady.map((it) =>
    it.fromRow > index ? { ...it, fromRow: it.fromRow - 1 } : it,
  );
  return { ...results, rows: withoutItem(results.rows, index), steady };
}

/**
 * A scheme's table as it stands ready for the next row: with the readings of whatever is new on the
 * bench, and a column for each number that has been changed.
 */
export function readyTable(scheme, signConvention = "realIsPositive") {
  const results = scheme.results ?? {
    columns: [],
    rows: [],
    signConvention,
    steady: [],
    plot: null,
  };
  const isNew = ([, itemId]) => !results.steady.some(({ id }) => id === itemId);
  const hasRows = results.rows.length > 0;
  const wanted = [
    ...(hasRows ? changedSettings(results, scheme.elements) : []),
    // Room is left for two settings.
    ...suggestedReadings(scheme)
      .filter(isNew)
      .slice(0, LIMITS.resultColumns - 2),
  ];
  const start = hasRows
    ? results
    : { ...results, signConvention, steady: stillSteady(results, itemsOf(scheme)) };
  return wanted.reduce((table, quantity) => withColumn(table, quantity, scheme), start);
}

/** The `formulas` and `options` with which to read a table's next row, and `rowOf` their values. */
export function readingFor({ columns, signConvention }, scheme) {
  const readable = columns.filter((column) => isReadable(column, scheme));
  function cellOf(value) {
    if (typeof value !== "number" || Math.abs(value) > LIMITS.reading) return null;
    return roundToDigits(value, DIGITS);
  }
  const isNoise = ({ quantity }, value) =>
    quantity[0] !== "parameter" && value && Math.abs(value) < NOISE;
  return {
    formulas: readable.map(({ quantity }) => quantity),
    options: { annotations: scheme.annotations, signConvention },
    rowOf: (values) =>
      columns.map((column) => {
        const value = values[readable.indexOf(column)];
        return isNoise(column, value) ? 0 : cellOf(value);
      }),
  };
}

/** Why a row cannot join a ready table, as a phrase, or null. */
export function rowProblem({ rows }, row) {
  if (rows.length >= LIMITS.resultRows)
    return phrase("results:problems.full", { most: LIMITS.resultRows });
  if (row.every((cell) => cell === null)) return phrase("results:problems.blank");
  return sameData(row, rows.at(-1)) ? phrase("results:problems.same") : null;
}

export const withRow = (table, row, scheme) => ({
  ...table,
  rows: [...table.rows, row],
  steady: stillSteady(table, itemsOf(scheme)),
});

/** All of the above at once, for scripts: a scheme with one more row, or itself if it cannot have one. */
export function recordRow(scheme, signConvention) {
  const table = readyTable(scheme, signConvention);
  const { formulas, options, rowOf } = readingFor(table, scheme);
  const row = rowOf(readQuantities(formulas, scheme.elements, options));
  return rowProblem(table, row) ? scheme : { ...scheme, results: withRow(table, row, scheme) };
}

export function resultsToCsv(scheme, units) {
  const { columns, rows } = scheme.results;
  const titled = headingsOf(columns, scheme).map(({ label, name, unit }) => ({
    label: name ? phrase("results:titled", { name, symbol: label }) : label,
    unit,
  }));
  return toCsv(titled, rows, units);
}
