import assert from "node:assert/strict";
import { test } from "node:test";

import { examples } from "../../app/content/index.js";
import { schemeFile } from "../../app/utils/files.js";
import { drawScheme } from "../../modules/drawing/index.js";
import { withDefaults } from "../../modules/kinds/index.js";
import { createScheme } from "../../modules/scheme/index.js";
import { readScreens } from "../support/atOnce.js";
import { preset } from "./support/bench.js";

const schemeOf = (wanted) => examples.find(({ id }) => id === wanted).scheme;

const drawnReadings = (scheme, readings = readScreens(scheme.elements)) =>
  drawScheme(scheme, { width: 360, height: 300, readings })
    .map(({ text }) => text)
    .filter((text) => text?.endsWith("%"));

// Half of unpolarized light, times cos² of 90°, 60° and 0°.
const POLARIZERS = schemeOf("crossed-polarizers");

test("a scheme's file carries what its detectors read", () => {
  const { elements } = JSON.parse(schemeFile(POLARIZERS, readScreens(POLARIZERS.elements)).text);
  const readouts = elements.flatMap(({ props }) => props.readout ?? []);
  assert.deepEqual(readouts, [0, 0.125, 0.5]);
});

test("a picture shows each detector's reading", () => {
  assert.deepEqual(drawnReadings(POLARIZERS), ["0.0%", "12.5%", "50.0%"]);
});

test("a picture's reading is that of the continuous light, whatever rays it draws", () => {
  const elements = [preset("beam", -40), preset("iris", 0), preset("detector", 40)].map(
    withDefaults,
  );
  assert.deepEqual(drawnReadings(createScheme({ elements })), ["55.6%"]);
});

test("a reading that the limit on work has cut says so", () => {
  const hits = readScreens(POLARIZERS.elements).hits.map((hit) => ({ ...hit, isCut: true }));
  assert.equal(drawnReadings(POLARIZERS, { hits, patterns: [] })[1], "≈12.5%");
});
