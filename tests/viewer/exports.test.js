import assert from "node:assert/strict";
import { test } from "node:test";

import { examples } from "../../app/content/index.js";
import { runToEnd } from "../../modules/basics/index.js";
import { createScheme, encodeFragment, findFragment } from "../../modules/scheme/index.js";
import { readEmbedOptions } from "../../modules/viewer/embed.js";
import { embedCode, exportBoard, viewerAddress } from "../../modules/viewer/index.js";
import { readCatalogue } from "../../scripts/text/catalogues.js";
import { messagesUsedBy } from "../../scripts/text/messagesUsedBy.js";
import { detector, laser, slit } from "../support/optics.js";

const IRIS = createScheme({
  elements: [
    laser({ beamWidthMm: 18, rayCount: 7 }),
    slit("iris", { widthMm: 10 }),
    detector("detector", { x: 40 }),
  ],
});

const svgOf = (scheme, notation) => runToEnd(exportBoard({ scheme, notation }));

test("an exported board has the measured reading, and a scale bar in the reader's unit", () => {
  const svg = svgOf(IRIS, { lengthUnit: "cm" });
  assert.match(svg, />55\.6%</);
  assert.match(svg, />1\scm</);
});

test("the lines of a glow are exported one by one, so that they add up at any size", () => {
  const { scheme } = examples.find(({ id }) => id === "fluorescence-microscope");
  assert.ok(svgOf(scheme).match(/<path d="M[^M"]+"\/>/g).length > 500);
});

test("an embed's address carries its author's choices, and with none is that of 1.0.0", () => {
  const fragment = encodeFragment(IRIS);
  const usual = { angleUnit: "deg", lengthUnit: "mm", wavelengthLabels: false };
  assert.equal(viewerAddress(null, fragment, usual), `viewer.html#${fragment}`);
  assert.deepEqual(readEmbedOptions(""), {});

  const chosen = {
    angleUnit: "rad",
    lengthUnit: "cm",
    wavelengthLabels: true,
    allowsDragging: true,
  };
  const address = viewerAddress("https://lab.example/", fragment, chosen);
  assert.deepEqual(readEmbedOptions(new URL(address).search), chosen);
  assert.equal(findFragment(embedCode("Iris", address)), fragment);
});

test("a bundle takes only the groups of messages that its code names", () => {
  const script = 't("editor:itemCount");t(`viewer:failures.${a}`);"data:image"';
  const en = JSON.parse(messagesUsedBy(script, readCatalogue("en")));
  assert.deepEqual(Object.keys(en), ["editor", "viewer"]);
  assert.deepEqual(Object.keys(en.editor), ["itemCount_one", "itemCount_other"]);
  assert.deepEqual(Object.keys(en.viewer), ["failures"]);
});
