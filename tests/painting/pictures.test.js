import assert from "node:assert/strict";
import { test } from "node:test";

import { PNG } from "pngjs";

import { runToEnd } from "../../modules/basics/index.js";
import { drawScheme, paintRequestFor } from "../../modules/drawing/index.js";
import { paintLight } from "../../modules/painting/index.js";
import { createScheme, decodeFragment, encodeFragment } from "../../modules/scheme/index.js";
import { exportBoard } from "../../modules/viewer/index.js";
import { makeWorksheet } from "../../modules/worksheet/index.js";
import { build } from "../studio/support/bench.js";

const SIZE = { width: 320, height: 200 };
const elements = build(["Beam", "Biconvex"]);
const shownAs = (light) => createScheme({ elements, overlays: { light } });

const svgOf = (light) => runToEnd(exportBoard({ scheme: shownAs(light), size: SIZE }, paintLight));

test("a link keeps how the light is shown, which is as rays unless it says otherwise", () => {
  assert.equal(createScheme({}).overlays.light, "rays");
  assert.equal(decodeFragment(encodeFragment(shownAs("waves"))).scheme.overlays.light, "waves");
});

test("a picture of a glow holds its pixels, and one of waves states their scale", () => {
  const [, base64] = svgOf("glow").match(/<image href="data:image\/png;base64,(.*?)"/);
  const { width, height, data } = PNG.sync.read(Buffer.from(base64, "base64"));
  assert.deepEqual([width, height], [960, 600]);
  assert.ok(data.some((value, i) => i % 4 === 3 && value > 200));
  assert.match(svgOf("waves"), /Wavelengths are drawn \d+× longer/);
});

test("on paper a glow is drawn as rays, and waves as waves", () => {
  const onPaper = (light) => runToEnd(makeWorksheet({ scheme: shownAs(light) }, paintLight)).pages;
  assert.deepEqual(onPaper("glow"), onPaper("rays"));
  assert.match(JSON.stringify(onPaper("waves").answer), /Wavelengths are drawn \d+× longer/);
});

test("painted light follows a view that has moved since", () => {
  const view = { zoom: 2, cx: 0, cy: 0 };
  const painted = runToEnd(paintLight(paintRequestFor(shownAs("glow"), { ...SIZE, view })));
  const shapes = drawScheme(shownAs("glow"), {
    ...SIZE,
    painted,
    view: { zoom: 1, cx: 10, cy: 0 },
  });
  const { x, y, width, height } = shapes.find(({ type }) => type === "image");
  assert.deepEqual([x, y, width, height], [70, 50, 160, 100]);
});
