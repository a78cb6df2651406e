import { screen } from "@testing-library/react-native";

import { examples } from "../../app/content/index.js";
import { traceRays } from "../../modules/engine/index.js";
import {
  boardPoint,
  dragOnBoard,
  handlePoint,
  layOutBoard,
  tapBoard,
  touch,
} from "./support/board.js";
import { renderApp } from "./support/renderApp.jsx";

jest.mock("../../modules/engine/index.js", () => {
  const engine = jest.requireActual("../../modules/engine/index.js");
  return { ...engine, traceRays: jest.fn(engine.traceRays) };
});

const { title, scheme } = examples.find(({ id }) => id === "cooke-triplet");
const { x, y, props } = scheme.elements.findLast(({ kind }) => kind === "lens");

const rayPaths = () =>
  screen
    .getByTestId("board-rays")
    .findAllByType("RNSVGPath")
    .map((path) => path.props.d);
const shapeHandles = () => screen.queryAllByTestId(/^handle-(width|vertex|curvature)/);
const magnifier = () => screen.queryByTestId("magnifier", { includeHiddenElements: true });

async function openTriplet() {
  const { user, services } = await renderApp();
  await user.press(await screen.findByRole("button", { name: new RegExp(title) }));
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
        expect(magnifier()).toHaveTextContent(/On the beam/);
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
  expect(magnifier()).toHaveTextContent(/45°/);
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
