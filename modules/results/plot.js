// Which columns a table plots, and what the textbook reads from the line.
import { nameOf } from "../quantities/index.js";
import { amount, phrase } from "../text/index.js";
import { roundToDigits } from "../basics/index.js";
import { formsOf, graphOf } from "./graph.js";

const DIGITS = 4;
const HOLDS_WITHIN = 0.005;

const figure = (value, unit) => amount(roundToDigits(value, DIGITS), unit);
const isProportion = ({ gradient, intercept }) => Math.abs(intercept) < HOLDS_WITHIN * gradient;

/** The `[quantity, form]` of each axis that makes a law a straight line, and what that line shows. */
const LAWS = [
  {
    x: ["refraction", "sine"],
    y: ["incidence", "sine"],
    conclude: (line) =>
      isProportion(line) &&
      phrase(line.gradient < 1 ? "results:laws.snellLeaving" : "results:laws.snell", {
        ratio: figure(line.gradient),
        inverse: figure(1 / line.gradient),
      }),
  },
  {
    x: ["objectDistance", "reciprocal"],
    y: ["imageDistance", "reciprocal"],
    conclude: ({ gradient, intercept }) =>
      Math.abs(Math.abs(gradient) - 1) < HOLDS_WITHIN &&
      intercept !== 0 &&
      phrase("results:laws.lens", { focalLength: figure(1 / intercept, "mm") }),
  },
  {
    x: ["axis", "cosineSquared"],
    y: ["intensity", "plain"],
    conclude: (line) =>
      isProportion(line) &&
      phrase("results:laws.malus", { greatest: figure(line.gradient / 100, "share") }),
  },
];

/** A law's graph if both its columns vary; or else the second column that does, against the first. */
function suggestedAxes({ columns, rows }) {
  const varies = (column) =>
    new Set(rows.map((row) => row[column]).filter((it) => it !== null)).size > 1;
  const varying = [...columns.keys()].filter((column) => rows.length < 2 || varies(column));
  const axisFor = ([name, form]) => ({
    column: varying.find((column) => nameOf(columns[column].quantity) === name),
    form,
  });
  const ofLaw = LAWS.map(({ x, y }) => ({ x: axisFor(x), y: axisFor(y) })).find(
    ({ x, y }) => x.column >= 0 && y.column >= 0,
  );
  const [x, y = x] = [...new Set([...varying, ...columns.keys()])].map((column) => ({
    column,
    form: "plain",
  }));
  return ofLaw ?? { x, y };
}

/**
 * The plot of some results, given their Headings: its `points`, an Axis with its `column` for `x`
 * and for `y`, and as a phrase the `conclusion` that a textbook would draw from it, or null.
 */
export function plotOf(results, headings) {
  const chosen = results.plot ?? suggestedAxes(results);
  const [x, y] = [chosen.x, chosen.y].map(({ column, form }) => {
    const { label, unit } = headings[column];
    return { column, label, unit, form: formsOf(unit).includes(form) ? form : "plain" };
  });
  const plot = { x, y, points: results.rows.map((row) => [row[x.column], row[y.column]]) };
  const shows = (axis, [name, form]) =>
    axis.form === form && nameOf(results.columns[axis.column].quantity) === name;
  const law = LAWS.find((it) => shows(x, it.x) && shows(y, it.y));
  const { line } = graphOf(plot);
  return { ...plot, conclusion: (line?.isStraight && law?.conclude(line)) || null };
}
