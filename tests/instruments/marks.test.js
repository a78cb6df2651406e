import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";

import { label, protractor, ruler } from "../../app/content/examples/parts.js";
import { examples } from "../../app/content/index.js";
import { runToEnd } from "../../modules/basics/index.js";
import {
  aberrationPlot,
  annotationShapes,
  lensReportShapes,
  overlayShapes,
  probeShapes,
  profilePlot,
  spectrumPlot,
  toScreen,
} from "../../modules/drawing/index.js";
import { traceRays } from "../../modules/engine/index.js";
import {
  lensReport,
  moveProbe,
  probeNextRay,
  profileInSlices,
  readProbe,
} from "../../modules/instruments/index.js";
import { takesReadings } from "../../modules/kinds/index.js";
import { formatAngle, formatLength, formatShare } from "../../modules/text/index.js";
import { frameOf } from "../drawing/support/picture.js";
import { arbitraryScheme } from "../support/arbitrarySchemes.js";
import { ideal, lit, objectAt } from "./support/bench.js";

const EVERY_OVERLAY = {
  axis: true,
  arrows: true,
  polarization: true,
  images: true,
  objectArrows: true,
};

const wordsOf = (shapes) => shapes.flatMap(({ text }) => text ?? []);
const writtenBy = (annotation, options) => wordsOf(annotationShapes(annotation, frameOf(options)));

test("readings keep three digits when they are small, and never show a negative zero", () => {
  assert.deepEqual([150, -0.04567, -1e-12, 0.99996].map(formatLength), [
    "150.00 mm",
    "−0.0457 mm",
    "0.00 mm",
    "1.00 mm",
  ]);
  assert.deepEqual([0.5, 0.04, 3e-6, 1e-30].map(formatShare), [
    "50.0%",
    "4.00%",
    "0.0003%",
    "0.0%",
  ]);
  assert.equal(formatAngle(90, { angleUnit: "rad" }), "1.5708 rad");
});

test("rulers and protractors write what they measure, in the reader's unit", () => {
  assert.deepEqual(writtenBy(ruler([0, 0], [60, 80], "u")), ["u = 100 mm"]);
  const corner = protractor([-10, 10], [0, 0], [-10, -10]);
  assert.deepEqual(writtenBy(corner), ["90°"]);
  assert.deepEqual(writtenBy(corner, { angleUnit: "rad" }), ["1.5708 rad"]);
  const measured = {
    kind: "ruler",
    text: "",
    points: [
      [0, 0],
      [125, 0],
    ],
  };
  assert.deepEqual(writtenBy(measured, { lengthUnit: "cm" }), ["12.5 cm"]);
});

test("a long label wraps between words, and loses none", () => {
  const text = "Cover half of the lens and the whole image stays, at half the brightness";
  const lines = writtenBy(label(text, [0, 0]));
  assert.equal(lines.length, 3);
  assert.equal(lines.join(" "), text);
});

test("a ruler far longer than the view draws only the ticks that show", () => {
  const frame = frameOf({ view: { zoom: 5000, cx: 0, cy: 0 } });
  const [{ d }] = annotationShapes(ruler([-1e5, 0], [1e5, 0]), frame);
  assert.ok(d.split("M").length < frame.width / 5);
});

test("each overlay draws only when it is on", () => {
  const rays = lit([objectAt(-25, 10), ideal("lens", 50)]);
  const drawn = (overlays) => overlayShapes({ elements: rays.elements, overlays }, rays, frameOf());
  assert.deepEqual(drawn({}), []);
  assert.deepEqual(wordsOf(drawn({ axis: true })), ["F", "F"]);
  assert.deepEqual(wordsOf(drawn({ images: true })), ["Virtual image"]);
  assert.deepEqual(wordsOf(drawn({ objectArrows: true })), ["Virtual image, 2×"]);
  assert.equal(drawn({ arrows: true })[0].d.match(/Z/g).length, rays.count);
  assert.equal(drawn({ polarization: true }).filter(({ fill }) => fill).length, 2);
});

function assertEveryInstrumentDraws({ elements, annotations }) {
  const frame = frameOf();
  const rays = traceRays(elements, { budget: 3000 });
  const shapes = overlayShapes({ elements, annotations, overlays: EVERY_OVERLAY }, rays, frame);

  const report = lensReport(elements);
  if (report.axis) shapes.push(...lensReportShapes(report, { elements, overlays: {} }, frame));
  if (report.curves) shapes.push(...aberrationPlot(report, frame));
  const elementId = elements.find(takesReadings)?.id;
  const profile = elementId && runToEnd(profileInSlices({ elements, elementId, isDraft: true }));
  if (profile) {
    const readings = { hits: [profile.hit], patterns: [profile.pattern] };
    shapes.push(
      ...overlayShapes({ elements, annotations, overlays: {} }, rays, frame, { readings }),
    );
    shapes.push(
      ...profilePlot(profile.pattern, frame).shapes,
      ...spectrumPlot(profile.hit.spectrum, frame),
    );
  }
  for (let probe = probeNextRay(rays, null); probe;) {
    const reading = readProbe(rays, probe);
    shapes.push(...probeShapes(reading, frame));
    probe = reading.moves.forward && moveProbe(rays, reading.moves.forward);
  }
  assert.doesNotMatch(shapes.flatMap(Object.values).join(" "), /NaN|Infinity/);
}

test("every instrument can be used on every example, and on random schemes", () => {
  for (const { scheme } of examples) assertEveryInstrumentDraws(scheme);
  fc.assert(fc.property(arbitraryScheme, assertEveryInstrumentDraws), { seed: 7, numRuns: 100 });
});

test("a lens report's principal planes stand across the axis, at the lens", () => {
  const { elements } = lit([objectAt(-200, 0), ideal("lens", 50, { widthMm: 10 })]);
  const frame = frameOf();
  const shapes = lensReportShapes(lensReport(elements), { elements, overlays: {} }, frame);
  const [x, y] = toScreen(frame, [0, 0]);
  const [front, back] = ["H", "H′"].map((name) => shapes.find(({ text }) => text === name));
  assert.deepEqual([front.x, back.x, front.y < y, back.y > y], [x, x, true, true]);
});
