import assert from "node:assert/strict";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";

import { findFaults } from "../../scripts/text/findFaults.js";
import { compareWithCode } from "../../scripts/text/keysInCode.js";
import { writeStamps } from "../../scripts/text/stamps.js";

const catalogue = (code, messages, folder = "nowhere") => ({
  code,
  folder,
  files: [{ path: "topic.json", topic: "topic", part: "main", messages }],
});

const faultsOf = (...pair) => findFaults(...pair).map(({ fault }) => fault.split(":")[0]);

const RAYS = { a_one: "One ray", a_other: "{{count, number}} rays" };

// prettier-ignore
const CASES = [
  ["missing", { a: "Lens" }, {}],
  ["missing", { a: "Lens" }, { a: " " }],
  ["missing", { a: ["One", "Two"] }, { a: ["Un"] }],
  ["unused", {}, { a: "Lentille" }],
  ["placeholders", { a: "f = {{f}}" }, { a: "f = {{focale}}" }],
  ["placeholders", { a: "f = {{f}}" }, { a: "f = {{f}}}" }],
  ["placeholders", { a: "{{n, number}}" }, { a: "{{n}}" }],
  ["markup", { a: "A **lens**" }, { a: "Une lentille" }],
  ["markup", { a: "A *lens*" }, { a: "Une **lentille**" }],
  ["markup", { a: "**P = 1/f**" }, { a: "**C = 1/f**." }],
  ["markup", { a: "The *focus* is" }, { a: "*焦点（F）*是" }, "zh-Hans"],
  ["plural", RAYS, { a_other: "{{count, number}} rayons" }],
  ["plural", RAYS, { a_one: "луч", a_other: "{{count, number}} луча" }, "ru"],
  ["plural", RAYS, { a_one: "一条", a_other: "{{count, number}} 条" }, "zh-Hans"],
  [undefined, RAYS, { a_other: "{{count, number}} 条" }, "zh-Hans"],
  [undefined, RAYS, { a_one: "{{count, number}} rayon", a_other: "{{count, number}} rayons" }],
  [undefined, { a: "{{a}} {{b, midSentence}}" }, { a: "{{b}} ({{a}})" }],
  [undefined, { a: "The *axis*" }, { a: "L’*axe*" }],
];

test("each way in which a translation can differ from the English is found", () => {
  for (const [expected, source, translated, code = "fr"] of CASES) {
    const faults = faultsOf(catalogue("en", source), catalogue(code, translated));
    const found = faults.find((fault) => fault !== "unstamped");
    assert.equal(found, expected, JSON.stringify(translated));
  }
});

test("a message is outdated from when its English changes until it is rewritten or confirmed", (t) => {
  const folder = mkdtempSync(join(tmpdir(), "sundog-"));
  t.after(() => rmSync(folder, { recursive: true }));
  const english = (a) => catalogue("en", { a });
  const french = (a) => catalogue("fr", { a }, folder);
  function afterStamping(source, translated, isStillRight) {
    writeStamps(english(source), french(translated), isStillRight);
    return faultsOf(english(source), french(translated));
  }

  assert.deepEqual(faultsOf(english("Lens"), french("Lentille")), ["unstamped"]);
  assert.deepEqual(afterStamping("Lens", "Lentile"), []);
  assert.deepEqual(faultsOf(english("Lens"), french("Lentille")), [], "a correction");
  assert.deepEqual(afterStamping("Mirror", "Lentile"), ["outdated"]);
  assert.deepEqual(afterStamping("Mirror", "Miroir"), []);
  assert.deepEqual(
    afterStamping("A mirror", "Miroir", () => true),
    [],
  );
});

test("English is held to the keys and the ids in the code", () => {
  const english = catalogue("en", { ...RAYS, b: "B", kinds: { lens: "Lens", gone: "Gone" } });
  const code = 't("topic:a"); t("topic:c"); ["lens"].map((id) => t(`topic:kinds.${id}`))';
  assert.deepEqual(compareWithCode(english, code), {
    missing: ["topic:c"],
    unused: ["topic:b", "topic:kinds.gone"],
  });
});
