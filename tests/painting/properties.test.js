import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";

import { runToEnd } from "../../modules/basics/index.js";
import { withDefaults } from "../../modules/kinds/index.js";
import { glowLight } from "../../modules/painting/index.js";
import { gridBenches, looseBenches } from "../support/randomBenches.js";
import { frameFor, paint } from "./support/painted.js";

test("any bench has a finite glow that is nowhere negative, and waves that can be drawn", () => {
  const property = fc.property(
    fc.oneof(looseBenches, gridBenches),
    fc.constantFrom(1, 20),
    (bench, stretch) => {
      const view = { zoom: 2, stretch, cx: 0, cy: 0 };
      const request = {
        elements: bench.map(withDefaults),
        frame: frameFor("glow", view),
        isDraft: true,
      };
      assert.ok(
        runToEnd(glowLight(request)).light.every((value) => value > -1e-7 && value < Infinity),
      );
      const { crests } = paint("waves", bench, { view, isDraft: true });
      assert.match(crests.flatMap(({ phases }) => phases).join(""), /^[Ml\d -]*$/);
    },
  );
  fc.assert(property, { seed: 20, numRuns: 25 });
});
