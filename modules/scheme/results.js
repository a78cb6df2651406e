import * as v from "valibot";

import { LIMITS } from "./limits.js";

/**
 * A scheme's table of readings.
 * @typedef {object} Results
 * @property {{quantity: Array, title: string, unit: string}[]} columns  each a quantity as in
 *   modules/quantities, with the title that stands in once its element has gone
 * @property {(?number)[][]} rows
 * @property {string} signConvention  the one in which all the rows are
 * @property {{id: string, values: Object<string, number>, fromRow?: number}[]} steady  for each element
 *   and annotation at the last row, its parameters that have been the same since it joined
 * @property {?{x: PlottedColumn, y: PlottedColumn}} plot  null until one is chosen
 *
 * @typedef {{column: number, form: string}} PlottedColumn
 */

const MOST_PARAMETERS = 200;

export function resultsSchema() {
  const text = (most) => v.pipe(v.string(), v.maxLength(most));
  const list = (item, most) => v.pipe(v.array(item), v.maxLength(most));
  const [name, number] = [
    text(LIMITS.idLength),
    v.pipe(v.number(), v.minValue(-LIMITS.reading), v.maxValue(LIMITS.reading)),
  ];
  // Units are looked up by name in plain objects.
  const unit = v.pipe(
    name,
    v.check((symbol) => !(symbol in Object.prototype)),
  );
  const plotted = v.object({
    column: v.pipe(v.number(), v.integer(), v.minValue(0)),
    form: v.picklist(["plain", "sine", "cosineSquared", "reciprocal"]),
  });
  const quantity = v.union([
    v.strictTuple([name, name]),
    v.strictTuple([name, name, v.union([name, v.strictObject({ surface: name })])]),
  ]);
  const values = v.pipe(v.record(name, number), v.maxEntries(MOST_PARAMETERS));
  return v.pipe(
    v.object({
      columns: list(
        v.object({ quantity, title: text(LIMITS.labelLength), unit }),
        LIMITS.resultColumns,
      ),
      rows: list(v.array(v.nullable(number)), LIMITS.resultRows),
      signConvention: v.optional(v.picklist(["realIsPositive", "cartesian"]), "realIsPositive"),
      steady: v.optional(
        list(
          v.object({ id: name, values, fromRow: v.optional(number) }),
          LIMITS.elements + LIMITS.annotations,
        ),
        [],
      ),
      plot: v.nullish(v.object({ x: plotted, y: plotted }), null),
    }),
    v.forward(
      v.check(({ columns, rows }) => rows.every((row) => row.length === columns.length)),
      ["rows"],
    ),
    v.forward(
      v.check(
        ({ columns, plot }) => !plot || Math.max(plot.x.column, plot.y.column) < columns.length,
      ),
      ["plot"],
    ),
  );
}

/** The same results for items that have `newIds`, a Map. */
export const renamedResults = (results, newIds) => ({
  ...results,
  columns: results.columns.map(({ quantity: [name, id, ...rest], ...column }) => ({
    quantity: [name, newIds.get(id) ?? "", ...rest],
    ...column,
  })),
  steady: results.steady.flatMap(({ id, values }) =>
    newIds.has(id) ? { id: newIds.get(id), values } : [],
  ),
});
