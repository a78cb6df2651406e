import assert from "node:assert/strict";
import { test } from "node:test";

import { say } from "../../modules/text/index.js";
import { formatQuantity } from "../../modules/textbook/index.js";
import { setUp, withKnown, worked } from "./support/diagram.js";
import { assertAsPrinted, PROBLEMS } from "./support/problems.js";

for (const { source, name, steps, known = {}, answers, verdict } of PROBLEMS) {
  test(`College Physics ${source}, the ${name}, comes out as printed`, () => {
    const workings = worked(withKnown(setUp(steps), known).elements);
    const all = workings.flatMap(({ quantities }) => Object.values(quantities));
    for (const [asked, printed] of Object.entries(answers)) {
      const shown = all.filter((it) => say(it.name) === asked).map((it) => formatQuantity(it));
      assertAsPrinted(shown, printed);
    }
    if (verdict) assert.equal(say(workings[0].verdict), verdict);
  });
}
