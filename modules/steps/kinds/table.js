// Fill a table. `rows` is how many readings to take, or the controls' values for each. The answer is
// `{rows: [{values, cells}], signConvention}`, with null in the cells that are not asked for.
import * as v from "valibot";

import { areAllowed, valuesSchema, withValues } from "../controls/controls.js";
import { findValues } from "../controls/search.js";
import { list, NUMBER, STEP_LIMITS } from "../format/terms.js";
import { advised, RIGHT } from "../verdicts.js";
import { amountFields, formulasOfAmount, markAmount, SIGN_CONVENTION } from "./amounts.js";

const wholeNumber = (least, most) =>
  v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(most));
const COLUMN = wholeNumber(0, STEP_LIMITS.columns - 1);
const FORM = v.picklist(["plain", "sine", "cosineSquared", "reciprocal"]);
const FLAG = v.optional(v.boolean(), false);

const rowCount = ({ rows }) => rows.length ?? rows;

export const areSameValues = (a, b) => String(a) === String(b);

async function markRow(step, { values, cells }, ask, signConvention) {
  const scheme = withValues(step, values);
  const marks = [];
  for (const [i, column] of step.columns.entries()) {
    const truths = await ask(formulasOfAmount(column), scheme, signConvention);
    const given = column.isAsked ? cells[i] : truths[0];
    marks.push(
      column.isAsked && given === null
        ? advised("emptyCell")
        : markAmount(given, column, truths, scheme.elements),
    );
  }
  return marks;
}

async function right(step, ask, signConvention) {
  const readingsAt = (values) =>
    ask(
      step.columns.map(({ value }) => value),
      withValues(step, values),
      signConvention,
    );
  const isWhole = async (values) => !(await readingsAt(values)).includes(null);
  const settings = Array.isArray(step.rows)
    ? step.rows
    : (await findValues(step.controls, isWhole, step.rows)).sort((a, b) => a[0] - b[0]);
  if (settings.length < rowCount(step)) return null;
  const rowAt = async (values) => ({
    values,
    cells: (await readingsAt(values)).map((reading, i) =>
      step.columns[i].isAsked ? reading : null,
    ),
  });
  return { rows: await Promise.all(settings.map(rowAt)), signConvention };
}

/** Each listed mistake, made all down its column. */
async function wrong(step, ask, signConvention) {
  const { rows } = await right(step, ask, signConvention);
  async function withMistake(column, { id, say, value }) {
    const mistaken = async ({ values, cells }) => {
      const [cell] = await ask([value], withValues(step, values), signConvention);
      return { values, cells: cells.map((other, i) => (i === column ? cell : other)) };
    };
    return { id, say, answer: { rows: await Promise.all(rows.map(mistaken)), signConvention } };
  }
  return Promise.all(
    step.columns.flatMap(({ mistakes }, i) => mistakes.map((mistake) => withMistake(i, mistake))),
  );
}

export const table = {
  fields: (terms) => ({
    rows: v.union([wholeNumber(2, STEP_LIMITS.rows), list(v.unknown(), 1, STEP_LIMITS.rows)]),
    columns: list(
      v.strictObject({ ...amountFields(terms), isAsked: FLAG, isSigned: FLAG }),
      1,
      STEP_LIMITS.columns,
    ),
    plot: v.optional(
      v.strictObject({
        x: COLUMN,
        y: COLUMN,
        forms: v.optional(v.strictTuple([FORM, FORM]), ["plain", "plain"]),
        hasLine: v.optional(v.boolean(), true),
      }),
    ),
  }),
  problemOf({ controls, rows, columns, plot }) {
    if (plot && Math.max(plot.x, plot.y) >= columns.length) return "noColumn";
    if (!Array.isArray(rows)) return controls.length === 0 ? "noControl" : null;
    return rows.every((values) => areAllowed(controls, values)) ? null : "badValues";
  },
  answerFields(step) {
    const cells = list(v.nullable(NUMBER), step.columns.length, step.columns.length);
    const row = v.strictObject({ values: valuesSchema(step), cells });
    return { rows: list(row, rowCount(step), rowCount(step)), signConvention: SIGN_CONVENTION };
  },
  blank: ({ rows, columns }) => ({
    rows: Array.isArray(rows)
      ? rows.map((values) => ({ values, cells: columns.map(() => null) }))
      : [],
  }),
  finish(step, { rows }, { signConvention }) {
    const isFilled = ({ cells }) =>
      step.columns.every(({ isAsked }, i) => !isAsked || cells[i] !== null);
    return rows.length === rowCount(step) && rows.every(isFilled) && { rows, signConvention };
  },
  async judge(step, { rows, signConvention }, ask) {
    const marks = await Promise.all(rows.map((row) => markRow(step, row, ask, signConvention)));
    const isOwn = ({ values }, i) =>
      Array.isArray(step.rows)
        ? areSameValues(values, step.rows[i])
        : rows.findIndex((other) => areSameValues(other.values, values)) === i;
    const verdict = rows.every(isOwn)
      ? marks.flat().find(({ isRight }) => !isRight)
      : advised("sameRows");
    return { ...(verdict ?? RIGHT), marks };
  },
  right,
  wrong,
};
