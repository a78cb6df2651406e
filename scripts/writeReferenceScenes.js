// Rewrites what each reference scene expects from today's engine. Read the diff before committing it.
import { writeFileSync } from "node:fs";

import { format, resolveConfig } from "prettier";

import { roundToDecimals } from "../modules/basics/index.js";
import { referenceScenes, summaryOf } from "../tests/support/referenceScenes.js";

const rounded = (_, value) => (typeof value === "number" ? roundToDecimals(value, 6) : value);

for (const { path, elements } of referenceScenes()) {
  const expected = JSON.stringify(summaryOf(elements), rounded);
  const text = `{"elements": ${JSON.stringify(elements)}, "expected": ${expected}}`;
  writeFileSync(path, await format(text, { ...(await resolveConfig(path)), filepath: path }));
}
