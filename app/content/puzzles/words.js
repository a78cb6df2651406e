// The words of puzzles. They are left out of the first download, with the puzzles themselves.
import * as topics from "../../../modules/text/en/puzzles/index.js";
import { addTopics, currentLanguage, t } from "../../../modules/text/index.js";
import { sayFigure } from "../examples/figures.js";

addTopics(topics);

const WORDED_FIELDS = ["goal", "hints", "lesson", "annotations", "toolkit"];

const sayFigures = (figures, notation) =>
  Object.fromEntries(Object.entries(figures).map(([name, it]) => [name, sayFigure(it, notation)]));

function sayLabel(group, label, notation) {
  if (label.amount !== undefined) return sayFigure(label, notation);
  const { id = label, figures = {} } = label;
  return t(`puzzleBoards:${group}.${id}`, { replace: sayFigures(figures, notation) });
}

/** So that a line does not break in the middle of an equation. */
const withWholeEquations = (text) => text.replace(/ ([=∝+−×]) /g, "\u00a0$1\u00a0");

function worded(puzzle, at, notation) {
  const replace = {
    ...sayFigures(puzzle.figures, notation),
    lensEquation: t(`puzzleBoards:lensEquation.${notation.signConvention ?? "realIsPositive"}`),
  };
  return {
    ...puzzle,
    title: t(`${at}.title`),
    goal: t(`${at}.goal`, { replace }),
    hints: t(`${at}.hints`, { replace, returnObjects: true }).map(withWholeEquations),
    lesson: withWholeEquations(t(`${at}.lesson`, { replace })),
    annotations: puzzle.annotations.map((mark) => ({
      ...mark,
      text: mark.text && sayLabel("labels", mark.text, notation),
    })),
    toolkit: puzzle.toolkit.map((it) => ({ ...it, label: sayLabel("pieces", it.label, notation) })),
  };
}

const wordersByPuzzle = new WeakMap();

/** A puzzle whose words lie under the key `at`. They are read when used, in millimetres and degrees. */
export function withWords(written, at) {
  const kept = {};
  function wordedIn(notation) {
    const { angleUnit, lengthUnit, signConvention } = notation;
    const key = [currentLanguage().locale, angleUnit, lengthUnit, signConvention].join();
    return (kept[key] ??= worded(written, at, notation));
  }
  const puzzle = { ...written };
  const define = (name, get) => Object.defineProperty(puzzle, name, { enumerable: true, get });
  define("title", () => t(`${at}.title`));
  for (const name of WORDED_FIELDS) define(name, () => wordedIn({})[name]);
  wordersByPuzzle.set(puzzle, wordedIn);
  return puzzle;
}

/** A bundled puzzle in a reader's Notation, the same object each time. Any other comes back as it is. */
export const inNotation = (puzzle, notation) => wordersByPuzzle.get(puzzle)?.(notation) ?? puzzle;
