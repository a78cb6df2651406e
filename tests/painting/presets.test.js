// Presets of everyday light, tapped in turn on an empty board, show their effect as they land.
import assert from "node:assert/strict";
import { test } from "node:test";

import { shownWith } from "../../modules/studio/index.js";
import { build } from "../studio/support/bench.js";
import { linearGlow } from "./support/painted.js";

test("an obstacle casts an umbra and a penumbra from the wide lamp, and a sharp shadow from the Sun", () => {
  function behind(source) {
    const elements = build([source, "Obstacle"]);
    const { at } = linearGlow(elements, { isDraft: true });
    return (y) => at([elements[1].x + 60, elements[1].y + y]);
  }
  const [fromLamp, fromSun] = ["Wide lamp", "Sun"].map(behind);
  const [umbra, penumbra] = [0, 20].map((y) => fromLamp(y) / fromLamp(40));
  assert.ok(umbra < 1e-6 && penumbra > 0.3 && penumbra < 0.7);
  assert.ok(fromSun(7) < 1e-6 * fromSun(9));
});

test("a red card sends red light all round, and cyan and yellow filters leave green", () => {
  const channelsAt = (names, [dx, dy]) => {
    const elements = build(names);
    const { x, y } = elements.at(-1);
    return linearGlow(elements, { isDraft: true }).rgbAt([x + dx, y + dy]);
  };
  for (const place of [
    [-30, -10],
    [-20, 20],
    [10, 30],
  ]) {
    // prettier-ignore
    const [r, g, b] = channelsAt(["White light", "Red card"], place);
    assert.ok(r > 5 * (g + b));
  }
  const [r, g, b] = channelsAt(["Sun", "Cyan filter", "Yellow filter"], [10, 0]);
  assert.ok(g > 2 * (r + b));
});

test("what turns polarization lands with the marks that show it", () => {
  const marksFor = (name) => shownWith(build([name])[0]).overlays?.polarization;
  assert.deepEqual(["Sugar solution", "Quartz rotator", "Block", "Calcite"].map(marksFor), [
    true,
    true,
    undefined,
    undefined,
  ]);
});
