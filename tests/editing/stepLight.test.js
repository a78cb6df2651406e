import assert from "node:assert/strict";
import { test } from "node:test";

import { parse, stringify } from "devalue";

import { examples } from "../../app/content/index.js";
import { createStepLighter } from "../../app/utils/board/createStepLighter.js";
import { quickReadings } from "../../app/utils/measure/quickReadings.js";
import { createSignal } from "../../app/utils/signals.js";
import { runToEnd } from "../../modules/basics/index.js";
import { createFrame, fitView, magnifierSide, traceDraft } from "../../modules/drawing/index.js";
import { drawStepLight, traceStepLight } from "../../modules/editing/index.js";

const SIZE = { width: 374, height: 480 };
const { scheme } = examples.find(({ id }) => id === "real-image");
const frame = createFrame({ ...SIZE, view: fitView(scheme, SIZE) });
const readings = { ...quickReadings(scheme.elements, "phone"), patterns: [] };
const wording = { selection: [], handles: "all", corners: {}, wavelengthLabels: true };

function requestAt(shift) {
  const elements = scheme.elements.map((it, i) => (i === 1 ? { ...it, x: it.x + shift } : it));
  const lit = { ...scheme, elements, rays: traceDraft(elements, "browser") };
  return [lit, { frame, hasRays: true, magnified: [shift, 0], wording, readings }];
}

/** As it crosses to a phone's other thread. */
const asText = (value) => parse(stringify(value));

const lightAt = (shift) => drawStepLight(...requestAt(shift));

/** A drag whose steps each take `drag.ms` to draw. `answer()` finishes the other thread's oldest job. */
function openDrag(t, options) {
  const jobs = [];
  const run = (_name, input) => new Promise((resolve) => jobs.push({ input, resolve }));
  const requests = createSignal(requestAt(0));
  const lighter = createStepLighter({ run }, "browser", options);
  const light = lighter.lightOf(requests);
  const drag = {
    jobs,
    ms: 0,
    moveTo(shift) {
      requests.set(requestAt(shift));
      return light.get();
    },
    async answer() {
      const { input, resolve } = jobs.shift();
      await resolve(asText(runToEnd(traceStepLight(asText(input)))));
      return light.get();
    },
  };
  let time = 0;
  t.mock.method(performance, "now", () => (time += drag.ms));
  lighter.share(requests);
  return drag;
}

test("light that is quick to draw keeps up with every step, despite a slow one now and then", (t) => {
  const drag = openDrag(t);
  [9, 9, 1, 9, 1, 1].forEach((ms, step) => {
    drag.ms = ms;
    assert.deepEqual(drag.moveTo(step + 1), lightAt(step + 1));
  });
  assert.equal(drag.jobs.length, 0);
});

test("slow light passes to the other thread without a gap, and ends at the last step", async (t) => {
  const drag = openDrag(t);
  drag.ms = 9;
  for (const shift of [1, 2, 3, 4, 5]) assert.deepEqual(drag.moveTo(shift), lightAt(shift));
  await drag.answer();
  drag.moveTo(6);
  drag.moveTo(7);
  assert.deepEqual(await drag.answer(), lightAt(5));
  assert.deepEqual(await drag.answer(), lightAt(7));
  assert.equal(drag.jobs.length, 0);
});

test("light that the other thread brings late is drawn here again, unless that is slower still", async (t) => {
  const first = lightAt(-9);
  const drag = openDrag(t, { first });
  drag.ms = 20;
  const lights = [1, 2, 3, 4, 5, 6, 7, 8].map(drag.moveTo);
  assert.deepEqual([lights[0], lights[7]], [first, lightAt(8)]);
  assert.deepEqual(await drag.answer(), lightAt(8));
  assert.equal(drag.jobs.length, 0);

  drag.ms = 90;
  [9, 10, 11, 12].forEach(drag.moveTo);
  assert.deepEqual(await drag.answer(), lightAt(12));
  [13, 14].forEach(drag.moveTo);
  assert.deepEqual(drag.moveTo(15), lightAt(12));
});

test("costly light is never traced by the finger's thread", async (t) => {
  const first = lightAt(-9);
  const drag = openDrag(t, { first, isCostly: true });
  drag.ms = 500;
  assert.equal(drag.moveTo(1), first);
  await drag.answer();
  assert.deepEqual(await drag.answer(), lightAt(1));
});

test("the magnifier gives way to a finger, but not to one that trembles in the middle", () => {
  let side = null;
  const sides = [180, 195, 180, 300, 195, 180, 60].map(
    (x) => (side = magnifierSide([x, 100], side, frame)),
  );
  assert.deepEqual(sides, ["right", "right", "right", "left", "left", "left", "right"]);
});
