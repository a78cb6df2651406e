import assert from "node:assert/strict";

import { elementName, KINDS } from "../../../modules/scheme/index.js";
import { parametersOf } from "../../../modules/studio/index.js";
import { say } from "../../../modules/text/index.js";

export const NUMBER = String.raw`−?\d+(?:\.\d+)?`;
export const valueOf = (written) => Number(written.replace("−", "-"));

const KIND_LABELS = Object.values(KINDS).map(({ label }) => say(label));
export const ELEMENT_NAME = new RegExp(`(?:${KIND_LABELS.join("|")}) \\d+`, "g");

function setInInspector(element, [label, value]) {
  if (label === "Switch off") return { ...element, enabled: !value };
  const parameter = parametersOf(element).find(({ field }) => say(field.label) === label);
  assert.ok(parameter, `The inspector shows no ${label} for ${element.id}.`);
  const { choices } = parameter.field;
  const stored = choices ? Object.keys(choices).find((key) => say(choices[key]) === value) : value;
  assert.notEqual(stored, undefined, `${label} does not offer ${value}.`);
  const { elements, problem } = parameter.set(element, stored);
  assert.equal(problem, undefined);
  return elements[0];
}

function assertDescribes(words, settings, elements) {
  const names = elements.filter(({ id }) => id in settings).map((it) => elementName(it, elements));
  assert.equal(names.length, Object.keys(settings).length, "An id is unknown.");
  for (const name of words.match(ELEMENT_NAME) ?? []) {
    assert.ok(names.includes(name), `"${words}" changes ${names}, not ${name}.`);
  }
  const numbers = (words.match(new RegExp(NUMBER, "g")) ?? []).map(valueOf);
  for (const [label, value] of Object.values(settings).flatMap(Object.entries)) {
    assert.ok(words.includes(`**${label}**`), `"${words}" does not name **${label}**.`);
    if (typeof value === "number") assert.ok(numbers.includes(value), `"${words}" lacks ${value}.`);
    if (typeof value === "string") assert.ok(words.includes(value), `"${words}" lacks ${value}.`);
  }
}

/**
 * The elements after a reader has followed an instruction. `settings` maps ids to what is entered
 * in the inspector, by label, as in `{ prism: { Material: "Water", Angle: 10 } }`.
 */
export function follow(words, settings, elements) {
  assertDescribes(words, settings, elements);
  return elements.map((it) => Object.entries(settings[it.id] ?? {}).reduce(setInInspector, it));
}
