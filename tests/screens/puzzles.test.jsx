import { screen } from "@testing-library/react-native";

import { chapters } from "../../app/content/index.js";
import { createMemoryStorage } from "../../dev/memoryStorage.js";
import { solvedProgress } from "../../dev/solvedProgress.js";
import { predictionOf } from "../../modules/puzzles/index.js";
import { dragOnBoard, layOutBoard } from "./support/board.js";
import { renderApp } from "./support/renderApp.jsx";

const { puzzles } = chapters[0];

async function playNext(stored) {
  const { user } = await renderApp({
    storage: createMemoryStorage(new Map(Object.entries(stored))),
  });
  await user.press(screen.getByRole("tab", { name: "Puzzles" }));
  await user.press(
    await screen.findByRole("button", { name: /^(Play|Continue)$/ }, { timeout: 20_000 }),
  );
  await layOutBoard();
  return user;
}

test("a kept mirror, dragged onto the beam, solves the first puzzle", async () => {
  const [{ id, x, y, angleDeg }] = puzzles[0].solution;
  const answers = { [puzzles[0].id]: { poses: [{ id, x: 60, y: 100, angleDeg }] } };
  const user = await playNext({ "sundog:answers": JSON.stringify(answers) });
  // prettier-ignore
  await dragOnBoard([[60, 100], [80, 80], [x + 1, y - 1]]);
  await user.press(screen.getByRole("button", { name: "Fire beam" }));
  expect(await screen.findByText(puzzles[0].lesson, {}, { timeout: 20_000 })).toBeOnTheScreen();
});

test("a prediction drawn along the true path passes", async () => {
  const place = puzzles.findIndex(({ type }) => type === "predict");
  const user = await playNext(solvedProgress(puzzles.slice(0, place)));
  await dragOnBoard(predictionOf(puzzles[place]).hidden);
  await user.press(screen.getByRole("button", { name: "Reveal" }));
  expect(screen.getByText("Pass")).toBeOnTheScreen();
});
