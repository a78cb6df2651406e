import assert from "node:assert/strict";
import { test } from "node:test";

import { distance, spreadOf } from "../../modules/basics/index.js";
import {
  annotationShapes,
  drawScheme,
  elementShapes,
  gapOnScreen,
  HANDLE_SIZE,
  isDrawable,
  stretchOf,
  toScreen,
} from "../../modules/drawing/index.js";
import { createBoardController, createCamera, handlesOf } from "../../modules/editing/index.js";
import { traceRays } from "../../modules/engine/index.js";
import { probeAt, snapPoint } from "../../modules/instruments/index.js";
import { createScheme, decodeFragment, encodeFragment } from "../../modules/scheme/index.js";
import { PRESETS } from "../../modules/studio/index.js";
import { assertNear } from "../support/optics.js";
import { dragHandle, frameAt } from "./support/bench.js";

const PHONE = { width: 374, height: 400 };
const PARTS = [
  { id: "star", kind: "source", x: -100, props: { rayCount: 3, beamWidthMm: 40 } },
  { id: "objective", kind: "lens", props: { idealFocalMm: 1000, widthMm: 60 } },
  { id: "eyepiece", kind: "lens", x: 1050, props: { idealFocalMm: 50, widthMm: 20 } },
];
const telescope = (overlays, ...more) => createScheme({ elements: [...PARTS, ...more], overlays });
const wordsOf = (shapes) => shapes.flatMap(({ text }) => text ?? []);

function open(scheme) {
  const props = {
    scheme,
    selection: [],
    handles: "all",
    onSelect: (ids) => (props.selection = ids),
  };
  const camera = createCamera(
    () => props,
    () => {},
  );
  camera.resize(PHONE);
  const controller = createBoardController({ getProps: () => props, camera });
  function tap(point, [dx, dy]) {
    const [x, y] = toScreen(camera.getFrame(), point);
    for (const phase of ["down", "up"]) controller[phase]([{ id: 0, x: x + dx, y: y + dy }]);
    return props.selection;
  }
  return { props, camera, tap };
}

test("a 1 m telescope opens stretched on a phone, and every picture of it gives the factor", () => {
  const frame = open(telescope()).camera.getFrame();
  assert.ok(gapOnScreen(frame, [0, -30], [0, 30]) > 80);
  assert.ok(gapOnScreen(frame, [-100, 0], [1050, 0]) > 0.8 * PHONE.width);
  assert.deepEqual(wordsOf(drawScheme(telescope(), PHONE)), ["Heights ×5"]);
  const linked = (stretch) => decodeFragment(encodeFragment(telescope({ stretch }))).scheme;
  assert.deepEqual(wordsOf(drawScheme(linked(20), PHONE)), ["Heights ×20"]);
  assert.deepEqual(wordsOf(drawScheme(linked(1), PHONE)), []);
});

test("a bench whose angles matter is stretched only when asked", () => {
  assert.equal(stretchOf(telescope({ normals: true })), 1);
  assert.equal(stretchOf(telescope({}, { kind: "prism", x: 500 })), 1);
  assert.equal(stretchOf(telescope({}, { kind: "mirror", x: 500, angleDeg: 45 })), 1);
  assert.equal(stretchOf(telescope({ normals: true, stretch: 3 })), 3);
});

test("a change of stretch leaves the bench where it is on the screen", () => {
  const { props, camera } = open(telescope());
  camera.move([0, 0], [10, 70]);
  const before = toScreen(camera.getFrame(), [1050, 0]);
  props.scheme = telescope({ stretch: 50 });
  camera.restretch();
  assert.equal(camera.getFrame().stretch, 50);
  assertNear(distance(toScreen(camera.getFrame(), [1050, 0]), before), 0);
});

test("a tap, a snap and the probe reach as many points upward as sideways", () => {
  const { tap } = open(telescope());
  assert.deepEqual(tap([0, 30], [0, -30]), []);
  assert.deepEqual(tap([0, 30], [0, -15]), ["objective"]);

  const scheme = telescope();
  const board = { scheme, rays: traceRays(scheme.elements), reachMm: 40, stretch: 10 };
  assert.equal(snapPoint([500, 5], board), null);
  assertNear(snapPoint([500, 8], board).point[1], 10, 0.1);
  assert.equal(probeAt(board.rays, [500, 5], 40, 10), null);
});

test("drags set heights as finely as they are drawn, and a handle stays under the finger", () => {
  const scale = { zoom: 0.3, stretch: 20, selection: ["objective"] };
  const frame = frameAt(0.3, 20);
  assert.equal(dragHandle(PARTS, "move", [0, 2.7], scale).element.y, 2.7);
  assert.equal(dragHandle(PARTS, "move", [0, 1], scale).element.y, 0);
  assert.equal(dragHandle(PARTS, "width", [0, -1.2], scale).element.props.widthMm, 62.4);

  const { element, handle } = dragHandle(PARTS, "rotate", [0, 3], {
    ...scale,
    selection: ["star"],
  });
  assertNear(element.angleDeg, (Math.atan(3 / 200) * 180) / Math.PI, 0.01);
  assert.ok(gapOnScreen(frame, handle.point, [100, 3]) < 3);
});

test("every preset can be drawn stretched, with its handles clear of its centre", () => {
  const frame = frameAt(0.5, 10);
  for (const { element: preset } of Object.values(PRESETS).flat()) {
    const scheme = createScheme({ elements: [preset] });
    assert.ok(elementShapes(preset, frame).every(isDrawable), preset.id);
    const handles = handlesOf(scheme, [preset.id], frame);
    const gaps = handles
      .slice(0, -1)
      .map(({ point }) => gapOnScreen(frame, point, handles.at(-1).point));
    assert.ok(Math.min(...gaps) >= HANDLE_SIZE, preset.id);
  }
});

test("a protractor reads the true angle, and its arc is round and spans its arms as they are drawn", () => {
  // prettier-ignore
  const points = [[200, 0], [0, 0], [200, 20]];
  const frame = frameAt(0.5, 10);
  const shapes = annotationShapes({ kind: "protractor", points, text: "" }, frame);
  assert.deepEqual(wordsOf(shapes), ["5.71°"]);
  const [x, y] = toScreen(frame, points[1]);
  const rim = shapes[2].d
    .slice(1)
    .split("L")
    .map((pair) => pair.split(" ").map(Number));
  assertNear(spreadOf(rim.map((point) => distance(point, [x, y]))), 0, 0.02);
  assertNear(rim.at(-1)[0] - x, y - rim.at(-1)[1], 0.02);
});
