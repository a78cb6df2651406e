import assert from "node:assert/strict";
import { test } from "node:test";

import { examples } from "../../app/content/index.js";
import { schemeFile } from "../../app/utils/library/jsonFiles.js";
import { drawScheme } from "../../modules/drawing/index.js";

const schemeOf = (wanted) => examples.find(({ id }) => id === wanted).scheme;

const drawnReadings = (scheme, options) =>
  drawScheme(scheme, { width: 360, height: 300, ...options })
    .map(({ text }) => text)
    .filter((text) => text?.endsWith("%"));

// Half of unpolarized light, times cos² of 90°, 60° and 0°.
const POLARIZERS = schemeOf("crossed-polarizers");

test("a scheme's file carries what its detectors read", () => {
  const { elements } = JSON.parse(schemeFile(POLARIZERS).text);
  const readouts = elements.flatMap(({ props }) => props.readout ?? []);
  assert.deepEqual(readouts, [0, 0.125, 0.5]);
});

test("a picture shows each detector's reading", () => {
  assert.deepEqual(drawnReadings(POLARIZERS), ["0.0%", "12.5%", "50.0%"]);
});

test("a reading from a thinned trace says that it is rough", () => {
  assert.match(drawnReadings(schemeOf("quinine"), { budget: 200 })[0], /^≈/);
});
