import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { pathToFileURL } from "node:url";

import { TRIPLET } from "../importers/support/lenses.js";

// A line that ends in a comment with a number or a quoted text says what it gives.
const STATED = /^(\S.*); \/\/ (-?[\d.]+|".*").*/gm;

/** Runs a page's examples as one script, and gives `[value, stated]` for each such line. */
async function runExamples(t, page) {
  const folder = mkdtempSync(join(tmpdir(), "sundog-"));
  t.after(() => rmSync(folder, { recursive: true }));
  const [script, lens] = ["examples.mjs", "triplet.zmx"].map((name) => join(folder, name));
  const code = Array.from(readFileSync(page, "utf8").matchAll(/```js\n([^]*?)```/g), (it) => it[1])
    .join("\n")
    .replaceAll('"./modules', `"${pathToFileURL("modules")}`)
    .replace('"triplet.zmx"', JSON.stringify(lens))
    .replace(STATED, (_, value, stated) => `shown.push([${value}, ${JSON.stringify(stated)}]);`);
  writeFileSync(lens, TRIPLET);
  writeFileSync(script, `export const shown = [];\n${code}`);
  return (await import(pathToFileURL(script))).shown;
}

for (const page of ["scripts.md", "materials.md"]) {
  test(`the examples of ${page} run, and give what they say`, async (t) => {
    const shown = await runExamples(t, `docs/reference/${page}`);
    assert.ok(shown.length > 0);
    for (const [value, stated] of shown) {
      const decimals = stated.split(".")[1]?.length ?? 0;
      assert.equal(typeof value === "number" ? value.toFixed(decimals) : `"${value}"`, stated);
    }
  });
}
