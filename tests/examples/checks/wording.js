import assert from "node:assert/strict";
import { test } from "node:test";

import { examples, findExample } from "../../../app/content/examples/index.js";
import { experimentsOf, keyOfNote, noteOf } from "../../../app/content/examples/notes.js";
import { groupBy } from "../../../modules/basics/index.js";
import { messageAt } from "../../../modules/text/index.js";
import {
  hasOwnNumber,
  PLACEHOLDER,
  sentencesIn,
  textsIn,
  VAGUE_WORD,
} from "../../support/wording.js";

const SHARED_EQUATION = /^(lens|mirror)Equation$/;
const EQUATION = /^\*\*[^*]*[=∝][^*]*\*\*$/m;

function messagesOf(example) {
  const { note, experiments } = messageAt(keyOfNote(example));
  return textsIn([note, experiments]);
}

const allWords = (example, notation) => [
  noteOf(example, notation),
  ...experimentsOf(example, notation).flatMap(({ question, options, result }) =>
    textsIn([question, options, result]),
  ),
];

test("every placeholder has a figure, and every figure and experiment its words", () => {
  for (const example of examples) {
    const used = (messagesOf(example).join().match(PLACEHOLDER) ?? []).filter(
      (name) => !SHARED_EQUATION.test(name),
    );
    const given = [example, ...example.experiments].flatMap(({ figures = {} }) =>
      Object.keys(figures),
    );
    assert.deepEqual([example.id, new Set(used)], [example.id, new Set(given)]);
    assert.doesNotMatch(allWords(example).join(), /{{|NaN|undefined|∞/, example.id);
    assert.deepEqual(
      Object.keys(messageAt(keyOfNote(example)).experiments),
      example.experiments.map(({ id }) => id),
    );
  }
});

test("no message has a number of its own, outside its equations", () => {
  assert.deepEqual(sentencesIn(examples.flatMap(messagesOf)).filter(hasOwnNumber), []);
});

test("every note has an equation, and all keep to the standard terms", () => {
  for (const example of examples) assert.match(noteOf(example), EQUATION, example.id);
  const texts = examples.flatMap((example) => [example.idea, ...messagesOf(example)]);
  assert.deepEqual(
    sentencesIn(texts).filter((sentence) => VAGUE_WORD.test(sentence)),
    [],
  );
});

test("no two notes share a sentence, unless it only names a term", () => {
  const sentences = sentencesIn(examples.flatMap((it) => messageAt(keyOfNote(it)).note)).filter(
    (it) => it.endsWith(".") && it.split(" ").length > 6,
  );
  assert.deepEqual(
    sentences.filter((sentence, i) => sentences.indexOf(sentence) !== i),
    [],
  );
});

test("figures follow the reader's units", () => {
  const notation = { angleUnit: "rad", lengthUnit: "cm" };
  assert.match(noteOf(findExample("glass-block")), /45°.*28\.1°.*20\smm.*6\.58\smm/s);
  assert.match(noteOf(findExample("glass-block"), notation), /0\.785\srad.*2\scm.*0\.658\scm/s);
  assert.match(noteOf(findExample("double-slit"), notation), /633\snm.*0\.01\smm.*20\scm/);
  for (const example of examples) assert.doesNotMatch(allWords(example, notation).join(), /°/);
});

test("the lens equation follows the reader's sign convention", () => {
  const example = findExample("real-image");
  assert.ok(noteOf(example).includes("1/u + 1/v = 1/f"));
  assert.ok(noteOf(example, { signConvention: "cartesian" }).includes("1/v − 1/u = 1/f"));
});

test("each example has two experiments or more, and the place of the answer does not give it away", () => {
  assert.ok(examples.every(({ experiments }) => experiments.length >= 2));
  const experiments = examples.flatMap((example) => experimentsOf(example));
  const byPlace = groupBy(experiments, ({ options, answer }) =>
    Object.keys(options).indexOf(answer),
  );
  assert.deepEqual([...byPlace.keys()].sort(), [0, 1, 2]);
  for (const { length } of byPlace.values()) assert.ok(length < 0.45 * experiments.length);
});

test("in an experiment a label goes with its element, and no ruler is left to give an old reading", () => {
  const [, late] = experimentsOf(findExample("cover-half-the-lens"));
  assert.deepEqual(late.scheme.annotations[0].points, [[95, 65]]);
  const [thick] = experimentsOf(findExample("glass-block"));
  assert.deepEqual(thick.scheme.annotations, []);
});
