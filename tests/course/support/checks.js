import assert from "node:assert/strict";

import { readQuantities } from "../../../modules/quantities/index.js";
import {
  auditStep,
  boundsOf,
  controlField,
  judge,
  readAnswer,
  readStep,
  revealedSetup,
  rightAnswer,
  withValues,
} from "../../../modules/steps/index.js";
import { messageAt, sayInEnglish, SIGN_CONVENTIONS } from "../../../modules/text/index.js";
import { sparseStep } from "../../steps/support/sparseStep.js";

const LONGEST = { prompt: 150, text: 72, other: 190 };

const throughLink = (data) => JSON.parse(JSON.stringify(data));

/** The keys of all the messages that some data names. */
export function keysIn(data) {
  if (typeof data !== "object" || data === null || data.elements) return [];
  return data.key ? [data.key] : Object.values(data).flatMap(keysIn);
}

export const variantsOf = (key) => [key, `${key}_cartesian`].filter(messageAt);

/** A message must fit a small phone, and take its figures from formulas that have a value. */
export function checkMessage(key, figures, elements, before = elements) {
  for (const message of variantsOf(key).map(messageAt)) {
    const shown = message.replace(/{{\w+}}/g, "00 mm").replaceAll("**", "");
    const most = key.endsWith(".idea") ? 260 : (LONGEST[key.split(".").at(-1)] ?? LONGEST.other);
    assert.ok(shown.length <= most, `${key} has ${shown.length} letters, of ${most} at most`);
    assert.doesNotMatch(
      message,
      /\d ?(°|[mc]m\b)/,
      `${key} needs a figure, to follow the unit settings`,
    );
    assert.doesNotMatch(message, /\bfail/i, key);
    for (const [, name] of message.matchAll(/{{(\w+)}}/g)) {
      assert.ok(name in figures, `${key} has no figure ${name}`);
      assert.notEqual(
        readQuantities([figures[name]], elements, { before })[0],
        null,
        `${name} in ${key}`,
      );
    }
  }
}

function checkWords(step, right) {
  const { scheme } = revealedSetup(step);
  const after = right.values ? withValues({ ...step, scheme }, right.values) : scheme;
  for (const key of keysIn(step)) {
    const isSaidAfter = /\.(result|say|mistakes\.\w+|working\.\w+)$/.test(key);
    checkMessage(
      key,
      step.figures,
      (isSaidAfter ? after : step.scheme).elements,
      step.scheme.elements,
    );
  }
  for (const { id, say } of step.options ?? []) {
    assert.ok(say || id === right.choice, `The option ${id} has no feedback`);
  }
}

function checkWithinReach(step, { values = [], parts = [] }) {
  values.forEach((value, i) => {
    const { range } = step.controls[i];
    const ticks =
      range && !range.includes(value)
        ? value / controlField(step.controls[i], step.scheme).step
        : 0;
    assert.ok(
      Math.abs(ticks - Math.round(ticks)) < 1e-6,
      `${value} lies between two steps of its control`,
    );
  });
  const [low, high] = boundsOf(step);
  for (const point of parts.flat()) {
    const isInView = point.every((mm, axis) => mm > low[axis] - 0.01 && mm < high[axis] + 0.01);
    assert.ok(isInView, `[${point}] lies outside the bounds`);
  }
}

/** All that the engine can say about one bundled step. */
export async function checkStep(step) {
  for (const signConvention of SIGN_CONVENTIONS) {
    assert.deepEqual((await auditStep(step, { signConvention })).map(sayInEnglish), []);
  }
  const right = await rightAnswer(step);
  const sent = readStep(throughLink(sparseStep(step)));
  assert.ok((await judge(sent, readAnswer(sent, throughLink(right)))).isRight, "on another device");
  checkWords(step, right);
  checkWithinReach(step, right);
}
