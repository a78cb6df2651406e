import assert from "node:assert/strict";
import { test } from "node:test";

import { readTyped } from "../../app/utils/course/readTyped.js";
import { shownUnit } from "../../modules/text/index.js";

const read = (text, unit) =>
  readTyped(text, { label: "It", unit, shown: shownUnit(unit, { lengthUnit: "cm" }) });

test("a bare answer is in the unit beside its field, and a typed unit wins", () => {
  const typed = [
    ["12,5", "mm", 125],
    ["１２", "mm", 120],
    ["-0.2 m", "mm", -200],
    ["25", "share", 0.25],
    ["25%", "share", 0.25],
    ["−", "mm", null],
  ];
  for (const [text, unit, value] of typed) assert.deepEqual(read(text, unit), { value });
  assert.match(read("3 kg", "mm").problem, /kg/);
});
