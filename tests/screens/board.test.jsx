import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import Shapes from "../../app/components/board/Shapes.jsx";
import { examples } from "../../app/content/index.js";
import { MOTION } from "../../app/theme.js";
import { circle } from "../../modules/drawing/index.js";
import { traceRays } from "../../modules/engine/index.js";
import {
  boardPoint,
  dragOnBoard,
  handlePoint,
  layOutBoard,
  tapBoard,
  touch,
} from "./support/board.js";
import { pathsIn, wordsIn } from "./support/drawing.js";
import { renderApp } from "./support/renderApp.jsx";

jest.mock("../../modules/engine/index.js", () => {
  const engine = jest.requireActual("../../modules/engine/index.js");
  return { ...engine, traceRays: jest.fn(engine.traceRays) };
});

const { title, scheme } = examples.find(({ id }) => id === "cooke-triplet");
const { x, y, props } = scheme.elements.findLast(({ kind }) => kind === "lens");

const rayPaths = () => pathsIn(screen.getByTestId("board-rays"));
const shapeHandles = () => screen.queryAllByTestId(/^handle-(width|vertex|curvature)/);
const magnifier = () => screen.queryByTestId("magnifier", { includeHiddenElements: true });
const captions = () => wordsIn(magnifier());

async function openTriplet() {
  const { user, services } = await renderApp();
  fireEvent.changeText(screen.getByLabelText("Search examples"), title);
  await user.press(await screen.findByRole("button", { name: new RegExp(`^${title}`) }));
  await user.press(await screen.findByRole("button", { name: "Open in Studio" }));
  await screen.findByRole("button", { name: "Undo" });
  await layOutBoard();
  return { user, services };
}

test("a dragged lens carries its rays along, under a magnifier, as one undo step", async () => {
  const { user, services } = await openTriplet();
  const tick = jest.spyOn(services.haptics, "tick");
  const before = rayPaths();
  await dragOnBoard(
    [0, 5, 10].map((shift) => [x + shift, y]),
    {
      during() {
        expect(rayPaths()).not.toEqual(before);
        expect(captions()).toContain("On the beam");
      },
    },
  );
  expect(tick).toHaveBeenCalled();
  expect(magnifier()).toBeNull();
  await user.press(screen.getByRole("button", { name: "Undo" }));
  expect(rayPaths()).toEqual(before);
});

test("pinched under 40 points, a lens loses its shape handles and still moves and turns", async () => {
  await openTriplet();
  await tapBoard([x, y]);
  expect(shapeHandles()).toHaveLength(4);

  const width = boardPoint([props.widthMm, 0])[0] - boardPoint([0, 0])[0];
  const apart = (gap) => [-gap, gap].map((dx) => [180 + dx, 240]);
  await touch("down", apart(100));
  await touch("move", apart((100 * 39) / width));
  await touch("up", apart((100 * 39) / width));
  expect(shapeHandles()).toHaveLength(0);

  await dragOnBoard([y, 60].map((height) => [x, height]));
  const [centreX, centreY] = boardPoint([x, 60]);
  expect(handlePoint("move")[1]).toBeCloseTo(centreY, 1);
  await touch("down", [handlePoint("rotate")]);
  await touch("move", [[centreX - 50, centreY - 50]]);
  expect(captions()).toContain("45°");
});

test("panning and zooming redraw the rays without tracing them again", async () => {
  await openTriplet();
  const before = rayPaths();
  expect(traceRays).toHaveBeenCalled();
  traceRays.mockClear();
  await touch("down", { 0: [40, 440], 1: [140, 440] });
  await touch("move", { 0: [60, 400], 1: [260, 400] });
  await touch("up", { 0: [60, 400], 1: [260, 400] });
  expect(rayPaths()).not.toEqual(before);
  expect(traceRays).not.toHaveBeenCalled();
});

test("a second finger and a cancelled touch leave the scheme as it was", async () => {
  await openTriplet();
  const before = rayPaths();
  await touch("down", [boardPoint([x, y])]);
  await touch("move", [boardPoint([x + 15, y])]);
  const dragged = rayPaths();
  await touch("down", { 1: [40, 400] });
  await touch("move", { 1: [10, 460] });
  expect(rayPaths()).toEqual(dragged);
  await touch("cancel", []);
  expect(dragged).not.toEqual(before);
  expect(rayPaths()).toEqual(before);
});

const chip = (name) => screen.getByRole("button", { name });

test("the board and the inspector follow a drag, and go back when it is cancelled", async () => {
  await openTriplet();
  await touch("down", [boardPoint([x, y])]);
  await touch("move", [boardPoint([20, y])]);
  for (const place of [25, 30]) {
    const before = rayPaths();
    await touch("move", [boardPoint([place, y])]);
    expect(rayPaths()).not.toEqual(before);
    expect(handlePoint("move")[0]).toBeCloseTo(boardPoint([place, y])[0], 1);
    expect(captions()).toContain(`${place} mm · 0 mm`);
    await act(() => jest.advanceTimersByTimeAsync(MOTION.liveNumbersMs));
    expect(chip(`X: ${place} mm`)).toHaveTextContent(`X${place} mm`);
  }
  const held = rayPaths();
  await touch("up", [boardPoint([30, y])]);
  expect(rayPaths()).toEqual(held);

  await touch("down", [boardPoint([30, y])]);
  await touch("move", [boardPoint([40, y])]);
  await touch("cancel", []);
  await act(() => jest.advanceTimersByTimeAsync(MOTION.liveNumbersMs));
  expect(chip("X: 30 mm")).toBeOnTheScreen();
});

test("the board shows every tick of the ruler, and its release keeps the last", async () => {
  const { user } = await openTriplet();
  await tapBoard([x, y]);
  const seen = [rayPaths()];
  const slider = () => screen.getByTestId("ruler-track", { includeHiddenElements: true });
  fireEvent(slider(), "slidingStart");
  fireEvent(slider(), "valueChange", 200);
  for (const position of [198, 196]) {
    fireEvent(slider(), "valueChange", position);
    expect(seen).not.toContainEqual(rayPaths());
    seen.push(rayPaths());
  }
  fireEvent(slider(), "slidingComplete");
  expect(rayPaths()).toEqual(seen[2]);
  await user.press(screen.getByRole("button", { name: "Undo" }));
  expect(rayPaths()).toEqual(seen[0]);
});

/** The determinant of a view's transform. Android's `scale` acts on all three axes. */
const determinantOf = ({ transform }) =>
  transform.reduce(
    (all, { scale = 1, scaleX = 1, scaleY = 1 }) => all * scale ** 3 * scaleX * scaleY,
    1,
  );

test("at any zoom, no layer has a transform that Android takes as singular", async () => {
  await openTriplet();
  const apart = (gap) => [-gap, gap].map((dx) => [187 + dx, 240]);
  const zooms = [];
  for (const [from, to] of [...Array(5).fill([30, 150]), ...Array(10).fill([150, 30])]) {
    await touch("down", apart(from));
    await touch("move", apart(to));
    await touch("up", apart(to));
    await act(() => jest.advanceTimersByTimeAsync(50));
    const stage = screen.getByTestId("board-stage");
    const layers = stage.findAll(
      ({ type, props: { style } }) => type === "View" && StyleSheet.flatten(style)?.marginLeft < 0,
    );
    const styles = [
      getAnimatedStyle(stage),
      ...layers.map((layer) => StyleSheet.flatten(layer.props.style)),
    ];
    expect(styles).toHaveLength(4);
    expect(Math.min(...styles.map(determinantOf))).toBeGreaterThan(1e-5);
    expect(determinantOf(styles[0]) * determinantOf(styles[1])).toBeCloseTo(1);
    zooms.push(boardPoint([1, 0])[0] - boardPoint([0, 0])[0]);
  }
  expect(Math.max(...zooms) / Math.min(...zooms)).toBeGreaterThan(1e6);
});

test("a path that Android's parser would throw on never reaches it", () => {
  const shapes = [circle([NaN, 0], 1), circle([0, 0], 1)];
  render(
    <Svg>
      <Shapes shapes={shapes} />
    </Svg>,
  );
  expect(pathsIn(screen.root)).toEqual([shapes[1].d]);
});

test.each([{ dash: [4, 4] }, { matrix: [2, 0, 0, 2, 10, 10] }])(
  "a path with %j, which iOS would keep, is not reused for one without",
  (style) => {
    const drawing = (extra) => (
      <Svg>
        <Shapes shapes={[circle([0, 0], 1, { stroke: "#fff", ...extra })]} />
      </Svg>
    );
    const isReusedFor = (extra) => {
      const before = screen.root.findByType(Path).instance;
      screen.rerender(drawing(extra));
      return screen.root.findByType(Path).instance === before;
    };
    render(drawing(style));
    expect([isReusedFor(style), isReusedFor({})]).toEqual([true, false]);
  },
);
