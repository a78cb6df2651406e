// Driving the board as a finger would. Page points are {x, y}; world points are [x, y] in mm.
import { directionOf } from "../../../modules/basics/index.js";
import { untilTouchable } from "./taps.js";

export const board = (page) => page.getByTestId("board").filter({ visible: true }).last();

/** `id` is "move", "rotate", "width", "curvature-front"…, or a pattern for the whole test id. */
export const handle = (page, id) =>
  board(page).getByTestId(id instanceof RegExp ? id : `handle-${id}`);

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const nextFrame = (page) =>
  page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => resolve())));

/** Where the board is once it has stopped moving: `{zoom, stretch, toPage([x, y]), toWorld({x, y})}`. */
export async function boardView(page) {
  // The cross at the origin is drawn in millimetres, so its matrix is the board's.
  const read = () =>
    board(page)
      .getByTestId("board-origin")
      .evaluate((cross) => {
        const { a, d, e, f } = cross.getScreenCTM();
        return {
          zoom: a,
          stretch: -d / a,
          x: e,
          y: f,
          isRedrawn: Math.abs(cross.getCTM().a / a - 1) < 1e-3,
        };
      });
  let [before, origin] = [null, await read()];
  while (!origin.isRedrawn || JSON.stringify(origin) !== JSON.stringify(before)) {
    await nextFrame(page);
    await nextFrame(page);
    [before, origin] = [origin, await read()];
  }
  const { zoom, stretch } = origin;
  return {
    zoom,
    stretch,
    toPage: ([x, y]) => ({ x: origin.x + x * zoom, y: origin.y - y * zoom * stretch }),
    toWorld: ({ x, y }) => [(x - origin.x) / zoom, (origin.y - y) / zoom / stretch],
  };
}

export const pagePoint = async (page, point) => (await boardView(page)).toPage(point);

const between = (from, to, t) => ({
  x: from.x + (to.x - from.x) * t,
  y: from.y + (to.y - from.y) * t,
});

/** Real touches. `down` adds a finger, and `moveTo` takes one target for each finger that moves. */
export async function touchscreen(page) {
  const session = await page.context().newCDPSession(page);
  let fingers = [];
  function send(type, points) {
    fingers = points;
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    return session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
  return {
    async down(...points) {
      await untilTouchable(page, points[0]);
      await send("touchStart", [...fingers, ...points]);
    },
    async moveTo(targets, steps = 6) {
      const [starts, ends] = [fingers, [targets].flat()];
      for (let step = 1; step <= steps; step++) {
        const now = starts.map((start, i) => between(start, ends[i] ?? start, step / steps));
        await send("touchMove", now);
      }
      await nextFrame(page);
    },
    up: () => send("touchEnd", []),
    cancel: () => send("touchCancel", []),
  };
}

/** One finger from one page point to another. `during` runs before it lifts. */
export async function touchDrag(page, from, to, { during } = {}) {
  const touch = await touchscreen(page);
  await touch.down(from);
  await touch.moveTo(to);
  await during?.();
  await touch.up();
}

export async function tapBoard(page, point) {
  const { x, y } = await pagePoint(page, point);
  await untilTouchable(page, { x, y });
  await page.touchscreen.tap(x, y);
}

/** One finger from one world point to another. */
export async function dragOnBoard(page, from, to, options) {
  const { toPage } = await boardView(page);
  await touchDrag(page, toPage(from), toPage(to), options);
}

/** Swings the selection's turning handle counter-clockwise about its moving handle. */
export async function turnSelection(page, degrees, options) {
  await boardView(page);
  const pivot = await centreOf(handle(page, "move"));
  const from = await centreOf(handle(page, "rotate"));
  const [cos, sin] = directionOf(degrees);
  const [dx, dy] = [from.x - pivot.x, from.y - pivot.y];
  const to = { x: pivot.x + dx * cos + dy * sin, y: pivot.y - dx * sin + dy * cos };
  await touchDrag(page, from, to, options);
}

/** Two fingers about the middle of the board. A `factor` under 1 zooms out. */
export async function pinch(page, factor) {
  const { x, y } = await centreOf(board(page));
  const apart = (gap) => [-gap, gap].map((dx) => ({ x: x + dx, y }));
  const start = 120 / Math.max(1, factor);
  const touch = await touchscreen(page);
  await touch.down(...apart(start));
  await touch.moveTo(apart(start * factor));
  await touch.up();
}

/** The drawn rays: `{d, stroke, opacity}` for each path. */
export const rayPaths = (page) =>
  board(page)
    .getByTestId("board-rays")
    .locator("path")
    .evaluateAll((paths) =>
      paths.map((path) => ({
        d: path.getAttribute("d"),
        stroke: path.getAttribute("stroke"),
        opacity: Number(path.getAttribute("stroke-opacity")),
      })),
    );
