import assert from "node:assert/strict";
import { test } from "node:test";

import { chapters, puzzles } from "../../app/content/puzzles/index.js";
import { inNotation } from "../../app/content/puzzles/words.js";
import { guessWords, recordWords, shotWords } from "../../app/utils/puzzles/puzzleWording.js";
import { messageAt } from "../../modules/text/index.js";
import { hasOwnNumber, PLACEHOLDER, sentencesIn, textsIn, VAGUE_WORD } from "../support/wording.js";

const OTHER_UNITS = { angleUnit: "rad", lengthUnit: "cm" };

const find = (wanted) => puzzles.find(({ id }) => id === wanted);

const wordsOf = ({ goal, hints, lesson, annotations, toolkit }) =>
  [
    goal,
    ...hints,
    lesson,
    ...annotations.map(({ text }) => text),
    ...toolkit.map(({ label }) => label),
  ].join("\n");

const sentences = sentencesIn(textsIn(chapters.map(({ id }) => messageAt(`${id}Puzzles:puzzles`))));

test("each puzzle has a short title, a one-line goal, staged hints and a lesson", () => {
  for (const { id, title, goal, hints, lesson } of puzzles) {
    assert.ok(title.length <= 18, `${id}: the title is too long`);
    assert.ok(goal.length <= 42, `${id}: the goal is too long`);
    assert.ok(hints.length >= 2, `${id}: too few hints`);
    for (const sentence of [goal, ...hints, lesson]) assert.match(sentence, /^\S.*[.?]$/, id);
  }
});

test("every placeholder has a figure, and every figure a placeholder", () => {
  for (const chapter of chapters) {
    const messages = messageAt(`${chapter.id}Puzzles:puzzles`);
    assert.deepEqual(
      Object.keys(messages),
      chapter.puzzles.map(({ id }) => id),
    );
    for (const { id, figures } of chapter.puzzles) {
      const used = new Set(textsIn(messages[id]).join().match(PLACEHOLDER));
      used.delete("lensEquation");
      assert.deepEqual([id, used], [id, new Set(Object.keys(figures))]);
      // Lists show these two without asking for the reader's units.
      assert.doesNotMatch(messages[id].title + messages[id].goal, /{{/, id);
    }
  }
});

test("no message has a number of its own outside its equations, or a vague term", () => {
  assert.deepEqual(sentences.filter(hasOwnNumber), []);
  assert.deepEqual(
    sentences.filter((sentence) => VAGUE_WORD.test(sentence)),
    [],
  );
});

test("no two figures are parted by only a comma, which could be a decimal mark", () => {
  assert.deepEqual(
    sentences.filter((sentence) => sentence.includes("}}, {{")),
    [],
  );
  const { detail } = shotWords({}, [], { solved: false, shares: [0.125, 0.04999] });
  assert.equal(detail, "The targets got 12.5%; 4.9%. Each needs 5%.");
});

test("hints, lessons, labels and pieces follow the reader's units", () => {
  assert.match(wordsOf(find("no-glare")), /axis.* is at 45°.*Polarized at 0°.*Polarizer 45°/s);
  assert.match(wordsOf(inNotation(find("first-light"), OTHER_UNITS)), /shows −0\.785\srad/);
  assert.match(wordsOf(inNotation(find("short-sight"), OTHER_UNITS)), /Lens, f\s−5\scm/);
  for (const puzzle of puzzles) {
    assert.doesNotMatch(wordsOf(inNotation(puzzle, OTHER_UNITS)), /°|\smm\b|{{|NaN|undefined/);
  }
});

test("a deviation is rounded up, in the reader's unit", () => {
  const { detail } = guessWords(find("cornered"), { deviationMm: 9.01 }, OTHER_UNITS);
  assert.equal(detail, "Mean deviation 0.91 cm; up to 0.9 cm passes.");
  const record = { state: "open", attempts: 1, bestDeviationMm: 14.2 };
  assert.match(recordWords(find("cornered"), record, OTHER_UNITS), /best 1\.42 cm$/);
});

test("the lens equation follows the reader's sign convention", () => {
  const lessonIn = (signConvention) =>
    inNotation(find("same-size"), { signConvention }).lesson.replaceAll("\u00a0", " ");
  assert.ok(lessonIn("realIsPositive").includes("1/u + 1/v = 1/f"));
  assert.ok(lessonIn("cartesian").includes("1/v − 1/u = 1/f"));
});

test("a worded puzzle keeps its identity, so that its board is traced only once", () => {
  assert.equal(inNotation(puzzles[0], OTHER_UNITS), inNotation(puzzles[0], { ...OTHER_UNITS }));
  const teachersOwn = { id: "own" };
  assert.equal(inNotation(teachersOwn, OTHER_UNITS), teachersOwn);
});
