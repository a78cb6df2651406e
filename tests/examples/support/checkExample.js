import assert from "node:assert/strict";
import { test } from "node:test";

import { findExample } from "../../../app/content/examples/index.js";
import { withoutNoise } from "../../../modules/basics/index.js";
import { annotationReading } from "../../../modules/instruments/index.js";
import { shownUnit } from "../../../modules/text/index.js";
import { assertNear } from "../../support/optics.js";
import { createBench } from "./bench.js";

const SAME_WITHIN = 0.005;

const readingOf = (mark) => parseFloat(annotationReading(mark));

const roundsTo = (measured, written) =>
  Math.abs(measured - Number(written)) <= 0.5001 * 10 ** -(written.split(".")[1]?.length ?? 0);

export const isNear = (value, wanted, within = 1e-6) => Math.abs(value - wanted) <= within;

/** Which of the options `less`, `same` and `more` a change of a positive number bears out. */
export function trend(before, after) {
  const same = isNear(after, before, SAME_WITHIN * before);
  return { less: !same && after < before, same, more: !same && after > before };
}

/** What is wrong with some written figures. A reading that is text must have the board's very digits. */
function figureProblems(figures, measured) {
  const written = Object.keys(figures).filter((name) => "amount" in figures[name]);
  const spare = Object.keys(measured).filter((name) => !(name in figures));
  const wrong = written.flatMap((name) => {
    const { amount, unit } = figures[name];
    const shown = withoutNoise(amount / shownUnit(unit).size);
    const value = measured[name];
    const agrees =
      typeof value === "string" ? Number(value) === shown : roundsTo(value, `${shown}`);
    return agrees ? [] : `${name} is ${shown}, but the engine gives ${value}`;
  });
  return [...wrong, ...spare.map((name) => `${name} is not a figure`)];
}

function experimentProblems({ id, answer, figures = {} }, found) {
  const entries = Object.entries(found);
  const borneOut = entries.filter(([, value]) => value === true).map(([option]) => option);
  const measured = Object.fromEntries(entries.filter(([, value]) => typeof value !== "boolean"));
  const problems = figureProblems(figures, measured);
  if (borneOut.join() !== answer) problems.push(`the answer is not ${answer}, but [${borneOut}]`);
  return problems.map((problem) => `${id}: ${problem}`);
}

export const checkedIds = new Set();

/**
 * The test of one example. `check` gets its `bench` and these. It must account for every written
 * figure and every experiment:
 *   figure(measured, "52.04", accuracy)  the engine gives the textbook's figure: to its last digit,
 *                                        unless a relative accuracy is given
 *   says({name: measured})               the note's figures are these, rounded
 *   marks(…measured)                     its rulers and protractors, in order, read these values
 *   tries(id, (after) => found)          of the bench after an experiment: its figures, and whether
 *                                        options hold, as `{name: measured, option: true}`
 *   compares(id, (bench) => number)      the same, for the options `less`, `same` and `more`, and
 *                                        the figures `before` and `after`
 */
export function checkExample(id, check) {
  const { title, scheme, figures, experiments } = findExample(id);
  checkedIds.add(id);

  test(`${title}: the engine bears out its note and its experiments`, () => {
    const bench = createBench(scheme.elements);
    const experimentOf = (wanted) => experiments.find((it) => it.id === wanted);
    const [said, found] = [{}, {}];
    let hasTextbookFigure = false;

    function tries(experimentId, find) {
      found[experimentId] = find(bench.with(experimentOf(experimentId).changes));
    }

    check({
      bench,
      tries,
      says: (measured) => Object.assign(said, measured),
      figure(measured, written, accuracy) {
        if (accuracy) assertNear(measured / Number(written), 1, accuracy);
        else assert.ok(roundsTo(measured, written), `${measured} is not ${written}`);
        hasTextbookFigure = true;
      },
      marks(...measured) {
        const readings = scheme.annotations.filter(({ kind }) => kind !== "label").map(readingOf);
        assert.equal(readings.length, measured.length);
        readings.forEach((reading, i) => assertNear(reading, measured[i], 0.011));
      },
      compares: (experimentId, measure) =>
        tries(experimentId, (changed) => {
          const values = { before: measure(bench), after: measure(changed) };
          const quoted = Object.entries(values).filter(
            ([name]) => experimentOf(experimentId).figures?.[name],
          );
          return {
            ...trend(Number(values.before), Number(values.after)),
            ...Object.fromEntries(quoted),
          };
        }),
    });

    assert.ok(hasTextbookFigure, "No figure from a formula or a publication was checked.");
    const problems = [
      ...figureProblems(figures, said),
      ...experiments.flatMap((it) => experimentProblems(it, found[it.id] ?? {})),
    ];
    assert.ok(problems.length === 0, `${id}: ${problems.join("; ")}`);
  });
}
