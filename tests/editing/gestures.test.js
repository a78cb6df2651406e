import assert from "node:assert/strict";
import { test } from "node:test";

import { detector, lens, medium, mirror } from "../../app/content/examples/parts.js";
import { toScreen } from "../../modules/drawing/index.js";
import { createBoardController, createCamera, handlesOf } from "../../modules/editing/index.js";
import { createScheme } from "../../modules/scheme/index.js";

const ELEMENTS = [
  lens("lens", {}),
  mirror("mirror", { x: 60 }),
  { ...mirror("locked", { x: -60 }), locked: true },
];

/** A board with a parent that applies what it is told. Fingers are placed in millimetres. */
function openBoard({ elements = ELEMENTS, annotations = [], ...more } = {}) {
  const board = { events: [], ticks: 0, time: 0, held: null };
  const note = (name) => () => board.events.push(name);
  const props = {
    scheme: createScheme({ elements, annotations }),
    // prettier-ignore
    fitTo: [[-100, -100], [100, 100]],
    selection: [],
    handles: "all",
    snapping: true,
    onSelect: (ids) => (props.selection = ids),
    onDragStart: note("start"),
    onDrag: (changes) => (board.changed = changes.elements),
    onDragEnd: note("end"),
    onDragCancel: note("cancel"),
    ...more,
  };
  const camera = createCamera(
    () => props,
    () => {},
  );
  camera.resize({ width: 440, height: 440 });
  const controller = createBoardController({
    getProps: () => props,
    camera,
    show: (held) => (board.held = held),
    tick: () => board.ticks++,
    now: () => board.time,
  });
  const finger =
    (type) =>
    (point, id = 0) => {
      const [x, y] = toScreen(camera.getFrame(), point);
      controller[type]([{ id, x, y }]);
    };
  const [down, move, up] = ["down", "move", "up"].map(finger);
  function tap(point, heldMs = 50) {
    down(point);
    board.time += heldMs;
    up(point);
  }
  function drag(from, to) {
    down(from);
    move(to);
    up(to);
  }
  return Object.assign(board, {
    props,
    camera,
    cancel: controller.cancel,
    down,
    move,
    up,
    tap,
    drag,
  });
}

test("a tap selects what is within 22 points, and a tap on the bare board clears it", () => {
  const { tap, props, camera, events } = openBoard();
  const { zoom } = camera.getView();
  tap([60 + 21 / zoom, 0]);
  assert.deepEqual(props.selection, ["mirror"]);
  tap([-60 - 23 / zoom, 0]);
  assert.deepEqual([props.selection, events], [[], []]);
});

test("what lies in a tank is picked before the tank", () => {
  const { tap, props } = openBoard({
    elements: [lens("lens", {}), medium("tank", { thicknessMm: 150, widthMm: 150 })],
  });
  tap([8, 0]);
  assert.deepEqual(props.selection, ["lens"]);
  tap([-45, -45]);
  assert.deepEqual(props.selection, ["tank"]);
});

test("a drag selects and moves in one gesture, and ticks once for each catch", () => {
  const board = openBoard({ elements: [mirror("mirror", {})] });
  board.down([0, 12]);
  for (const x of [9, 10, 11]) board.move([x, 12]);
  assert.deepEqual(
    [board.held.changes.elements[0].x, board.held.drag.handle.id, board.ticks],
    [10, "move", 1],
  );
  board.up([11, 12]);
  assert.deepEqual(
    [board.events, board.props.selection, board.held],
    [["start", "end"], ["mirror"], null],
  );
});

test("where touch areas overlap, the nearest handle wins", () => {
  for (const [part, id] of [
    [0.45, "move"],
    [0.55, "curvature-back"],
  ]) {
    const board = openBoard({ selection: ["lens"] });
    const handles = handlesOf(board.props.scheme, ["lens"], board.camera.getFrame());
    const [x] = handles.find((handle) => handle.id === "curvature-back").point;
    board.down([part * x, 0]);
    board.move([part * x + 5, 0]);
    assert.equal(board.held.drag.handle.id, id);
  }
});

test("a second finger neither disturbs a drag nor takes it over", () => {
  const board = openBoard();
  const view = board.camera.getView();
  board.down([0, 0]);
  board.move([20, 0]);
  board.down([60, 0], 1);
  board.move([90, 50], 1);
  board.move([30, 0]);
  board.up([30, 0]);
  board.move([-50, -50], 1);
  board.up([-50, -50], 1);
  assert.deepEqual(
    board.changed.map(({ id, x, y }) => [id, x, y]),
    [["lens", 30, 0]],
  );
  assert.deepEqual([board.events, board.camera.getView()], [["start", "end"], view]);
});

test("a pinch that begins on an element zooms and takes back the slip", () => {
  const board = openBoard();
  const { zoom } = board.camera.getView();
  board.down([0, 0]);
  board.move([4, 0]);
  board.down([24, 0], 1);
  board.move([44, 0], 1);
  assert.deepEqual(board.events, ["start", "cancel"]);
  assert.ok(Math.abs(board.camera.getView().zoom / zoom - 2) < 1e-9);
});

test("a cancelled or lost touch cancels its drag, and the next one starts afresh", () => {
  const board = openBoard();
  board.down([0, 0]);
  board.move([20, 0]);
  board.cancel();
  board.move([40, 0]);
  assert.deepEqual([board.events, board.held], [["start", "cancel"], null]);
  board.down([0, 0]);
  board.move([20, 0]);
  board.drag([60, 0], [80, 0]);
  assert.deepEqual(board.events.slice(2), ["start", "cancel", "start", "end"]);
});

test("a drag on the bare board, on a locked element or on a read-only board pans", () => {
  for (const [from, more] of [[[30, 70]], [[-60, 0]], [[0, 0], { onDrag: undefined }]]) {
    const board = openBoard(more);
    board.drag(from, [from[0] + 25, from[1]]);
    assert.deepEqual([board.events, Math.round(board.camera.getView().cx)], [[], -25]);
  }
});

test("a long press adds to the selection, which then moves together", () => {
  const board = openBoard();
  board.tap([0, 0]);
  board.tap([60, 0], 700);
  board.drag([60, -10], [60, -50]);
  assert.deepEqual(
    board.changed.map(({ x, y }) => `${x}, ${y}`),
    ["0, -40", "60, -40"],
  );
});

test("in multi-select a box takes what is unlocked in it, and a tap takes one out", () => {
  const board = openBoard({ multiSelect: true });
  board.drag([-90, 60], [90, -60]);
  assert.deepEqual(board.props.selection, ["lens", "mirror"]);
  board.tap([0, 0]);
  assert.deepEqual(board.props.selection, ["mirror"]);
});

test("a puzzle's fixed pieces cannot be selected, and a tap that is taken selects nothing", () => {
  for (const more of [{ handles: "move-turn" }, { onTap: () => true }]) {
    const board = openBoard(more);
    board.tap([-60, 0]);
    assert.deepEqual(board.props.selection, []);
  }
});

test("one finger draws a stroke, and a second cancels it to move the view", () => {
  const phases = [];
  const board = openBoard({ onStroke: ({ phase }) => phases.push(phase) });
  board.drag([0, 0], [30, 30]);
  board.down([0, 0]);
  board.move([50, 0]);
  board.down([70, 0], 1);
  assert.deepEqual(phases, ["start", "move", "end", "start", "move", "cancel"]);
});

test("a deck that grows during a drag moves nothing under the finger", () => {
  const { camera } = openBoard();
  const before = toScreen(camera.getFrame(), [10, 20]);
  camera.resize({ width: 440, height: 300 }, true);
  assert.deepEqual(toScreen(camera.getFrame(), [10, 20]).map(Math.round), before.map(Math.round));
});

test("every step is shown, and the parent hears at first, at a low rate, at a pause and last", (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const heard = [];
  const board = openBoard({ snapping: false, onDrag: ({ elements }) => heard.push(elements[0].y) });
  function moveTo(y) {
    board.move([0, y]);
    assert.equal(board.held.changes.elements[0].y, y);
    board.time += 20;
    t.mock.timers.tick(20);
  }
  board.down([0, 0]);
  for (let y = 10; y <= 95; y++) moveTo(y);
  assert.deepEqual(heard, [10, 50, 90]);
  [40, 60].forEach((ms) => t.mock.timers.tick(ms));
  [96, 97].forEach(moveTo);
  board.up([0, 97]);
  assert.deepEqual(heard, [10, 50, 90, 95, 97]);
});

test("a parent that follows the steps by itself hears only at a rest and last", (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const heard = [];
  const onDrag = ({ elements }) => heard.push(elements[0].y);
  const board = openBoard({ snapping: false, reports: "atRest", onDrag });
  board.down([0, 0]);
  for (let y = 10; y <= 30; y++) {
    board.move([0, y]);
    board.time += 200;
    t.mock.timers.tick(200);
  }
  assert.deepEqual(heard, []);
  t.mock.timers.tick(200);
  board.move([0, 31]);
  board.up([0, 31]);
  assert.deepEqual(heard, [30, 31]);
});

test("nothing is heard of a cancelled drag afterwards", (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const board = openBoard();
  board.down([0, 0]);
  [20, 40].forEach((y) => board.move([0, y]));
  board.cancel();
  t.mock.timers.tick(1000);
  assert.equal(board.changed[0].y, 20);
});

test("a drag that starts on an element moves it, even within reach of its neighbour's handle", () => {
  const elements = [mirror("mirror", {}), detector("detector", { x: 10 })];
  for (const [x, id] of [
    [10, "detector"],
    [9, "detector"],
    [5, "mirror"],
    [-10, "mirror"],
  ]) {
    const board = openBoard({ elements, selection: ["mirror"] });
    board.drag([x, 0], [x, 50]);
    assert.equal(board.changed[0].id, id);
  }
});

test("a lens is held by its centre or its edge through a ruler, and the ruler anywhere else", () => {
  const ruler = { id: "ruler", kind: "ruler", points: [[0, 0], [50, 0]], text: "" }; // prettier-ignore
  for (const [x, id] of [
    [0, "lens"],
    [5, "lens"],
    [12, "ruler"],
    [30, "ruler"],
  ]) {
    const board = openBoard({ annotations: [ruler] });
    board.drag([x, 0], [x, 50]);
    assert.deepEqual(board.props.selection, [id]);
  }
});

test("where only some elements are movable, a drag on another pans", () => {
  const board = openBoard({ movable: ["mirror"], handles: "move", onSelect: undefined });
  board.drag([60, 0], [60, 40]);
  assert.deepEqual([board.changed[0].id, board.changed[0].y], ["mirror", 40]);
  board.drag([0, 0], [25, 0]);
  assert.deepEqual([board.events, Math.round(board.camera.getView().cx)], [["start", "end"], -25]);
});
