import assert from "node:assert/strict";
import { beforeEach, describe, test } from "node:test";

import { examples } from "../../app/content/examples/index.js";
import { copyName, untitledName } from "../../app/store/library/names.js";
import { elementName } from "../../modules/kinds/index.js";
import { decodeFragment, encodeFragment, serializeScheme } from "../../modules/scheme/index.js";
import { markAnswers, questionsOf } from "../../modules/tasks/index.js";
import { ENGLISH, loadLanguage, switchLanguage, t } from "../../modules/text/index.js";
import { languageOf, readCatalogue, translationCodes } from "../../scripts/text/catalogues.js";
import { BLOCK, handIn, LENS, rightAnswers, taskOn } from "../tasks/support/tasks.js";

const wordsOf = ({ name, annotations }) => [name, ...annotations.map(({ text }) => text)];

function inEnglish(work) {
  switchLanguage(ENGLISH);
  return work();
}

for (const language of translationCodes().map((code) => languageOf(readCatalogue(code)))) {
  describe(language.name, () => {
    beforeEach(() => loadLanguage(language).then(() => switchLanguage(language)));

    test("links and files are the same as in English", () => {
      const written = () => [encodeFragment(BLOCK), serializeScheme(BLOCK)];
      assert.deepEqual(written(), inEnglish(written));
    });

    test("every example reaches an English reader with its words whole", () => {
      const sent = examples.map(({ scheme }) => scheme);
      const links = sent.map((scheme) => encodeFragment(scheme));
      const arrived = inEnglish(() => links.map((link) => decodeFragment(link).scheme));
      assert.deepEqual(arrived.map(wordsOf), sent.map(wordsOf));
    });

    test("a task keeps its words for an English pupil, whose answers get full marks", async () => {
      const task = await taskOn(LENS);
      const questions = inEnglish(() => questionsOf(structuredClone(task)));
      const answer = handIn(task, "Lens", await rightAnswers(questions));
      switchLanguage(language);
      assert.deepEqual(
        questions.map(({ prompt }) => prompt),
        task.questions.map(({ prompt }) => prompt),
      );
      const [{ name, score }] = await markAnswers({ task, answers: [answer] });
      assert.deepEqual([name, score], ["Lens", questions.length]);
    });

    test("a user's own words are never translated or filled in", () => {
      for (const name of ["Lens", "common:back", "$t(common:back)", "{{name}} 1.5"])
        assert.equal(elementName({ ...LENS.elements[1], name }, LENS.elements), name);
    });

    test("new schemes and copies count on", () => {
      const entries = [];
      const add = (name) => entries[entries.push({ name }) - 1].name;
      add(untitledName(entries));
      assert.equal(untitledName(entries), t("library:names.untitled", { number: 2 }));
      const second = copyName(add(copyName("Prism", entries)), entries);
      assert.equal(second, t("library:names.laterCopy", { name: "Prism", number: 2 }));
    });
  });
}
