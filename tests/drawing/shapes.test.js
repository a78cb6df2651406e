import assert from "node:assert/strict";
import { test } from "node:test";

import { detector, lens, object, RAY_DIAGRAM, source } from "../../app/content/examples/parts.js";
import {
  boxesOverlap,
  circle,
  cornerBoxes,
  handleBoxes,
  overlayShapes,
  polyline,
  shapesToSvg,
  text,
  textBox,
  textBoxesIn,
} from "../../modules/drawing/index.js";
import { handlesOf } from "../../modules/editing/index.js";
import { traceRays } from "../../modules/engine/index.js";
import { createScheme } from "../../modules/scheme/index.js";
import { readScreens } from "../support/atOnce.js";
import { frameOf } from "./support/picture.js";

const line = (x, style) => polyline([[0, 0], [x, 1]], { stroke: "red", ...style }); // prettier-ignore

test("a shape with a number that is not finite is left out, and the others are drawn", () => {
  const frame = frameOf();
  const sound = [line(5), circle([1, 2], 3), text(frame, [1, 2], "NaN + Infinity")];
  const broken = [NaN, Infinity, -Infinity].flatMap((number) => [
    line(number),
    circle([0, 0], number),
    text(frame, [0, number], "F"),
    line(1, { strokeWidth: number }),
    line(1, { strokeOpacity: number }),
    line(1, { dash: [1, number] }),
    line(1, { matrix: [1, 0, 0, 1, number, 0] }),
  ]);
  // A phone reads paths as 32-bit numbers, to which 1e39 is infinite.
  assert.equal(shapesToSvg([...broken, line(1e39), ...sound], frame), shapesToSvg(sound, frame));
  assert.equal(shapesToSvg(sound, frame).match(/<path|<text/g).length, 4);
});

test("a selected detector's reading lies clear of its handles, at any size and angle", () => {
  for (const zoom of [0.2, 1, 2, 6]) {
    for (let angleDeg = 0; angleDeg < 360; angleDeg += 15) {
      const elements = [source("laser", { x: -400 }), detector("detector", { angleDeg })];
      const scheme = createScheme({ elements });
      const frame = frameOf({ view: { zoom, cx: 0, cy: 0 } });
      const covered = handleBoxes(handlesOf(scheme, ["detector"], frame), frame);
      const shown = { covered, readings: readScreens(scheme.elements) };
      const [reading] = overlayShapes(scheme, traceRays(scheme.elements), frame, shown);
      assert.match(reading.text, /%$/);
      assert.ok(!covered.some((box) => boxesOverlap(box, textBox(reading))));
    }
  }
});

test("the words of a small diagram keep clear of one another and of the inset, wherever a detector is", () => {
  const frame = frameOf({ width: 340, height: 260, view: { zoom: 1.1, cx: 0, cy: 0 } });
  const covered = cornerBoxes({ left: 100 }, frame);
  for (let x = 20; x <= 90; x += 10) {
    const elements = [
      object("object", { x: -150, heightMm: 30 }),
      lens("lens", { widthMm: 70, idealFocalMm: 60 }),
      detector("detector", { x }),
    ];
    const scheme = createScheme({ elements, overlays: RAY_DIAGRAM });
    const shown = { covered, readings: readScreens(scheme.elements) };
    const shapes = overlayShapes(scheme, traceRays(scheme.elements), frame, shown);
    const words = shapes.flatMap((shape) => shape.text ?? []);
    assert.ok(words.includes("u") && words.some((word) => word.endsWith("%")), words.join());
    const boxes = [...covered, ...textBoxesIn(shapes)];
    const meets = (box, i) => boxes.slice(0, i).some((other) => boxesOverlap(box, other));
    assert.equal(boxes.findIndex(meets), -1, `${words} with the detector at ${x}`);
  }
});

test("the names of a focus and of an image change sides to clear a label", () => {
  const frame = frameOf({ width: 340, height: 260, view: { zoom: 1, cx: 0, cy: 0 } });
  const elements = [object("object", { x: -30, heightMm: 10 }), lens("lens", { idealFocalMm: 60 })];
  const scheme = createScheme({ elements, overlays: RAY_DIAGRAM });
  const rays = traceRays(scheme.elements);
  const boxOf = (name, covered) =>
    textBox(overlayShapes(scheme, rays, frame, { covered }).findLast((it) => name.test(it.text)));
  const [above, below] = [
    { left: 0, right: 340, top: 0, bottom: 128 },
    { left: 0, right: 340, top: 132, bottom: 260 },
  ];
  for (const [name, usualSide] of [
    [/^F/, below],
    [/^Virtual/, above],
  ]) {
    assert.ok(boxesOverlap(boxOf(name, []), usualSide), `${name}`);
    assert.ok(!boxesOverlap(boxOf(name, [usualSide]), usualSide), `${name}`);
  }
});
