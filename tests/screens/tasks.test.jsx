import { fireEvent, screen } from "@testing-library/react-native";

import { puzzles } from "../../app/content/puzzles/index.js";
import { createMemoryStorage } from "../../dev/memoryStorage.js";
import { predictionOf } from "../../modules/puzzles/index.js";
import { asDocument, findLinks, packDocument } from "../../modules/scheme/index.js";
import { readFixture } from "../support/fixtures.js";
import { layOutBoard, tapBoard } from "./support/board.js";
import { offerFile } from "./support/picker.js";
import { renderApp } from "./support/renderApp.jsx";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const PATIENCE = { timeout: 20_000 };

async function launch({ document, stored = [] }) {
  const linkTo = (fragment) => `sundog://#${fragment}`;
  const links = {
    siteUrl: null,
    linkTo,
    takeLaunchUrl: async () => document && linkTo(packDocument(document)),
    onUrl: () => () => {},
  };
  const clipboard = { copy: jest.fn(async () => true) };
  const storage = createMemoryStorage(new Map(stored));
  const { user } = await renderApp({ links, clipboard, storage });
  const press = async (name, role = "button") =>
    user.press(await screen.findByRole(role, { name }, PATIENCE));
  return { press, clipboard, storage };
}

test("a link opens a locked puzzle, and hands in only a name and the first prediction", async () => {
  const puzzle = puzzles.find(({ type }) => type === "predict");
  const { press, clipboard, storage } = await launch({
    document: asDocument("task", { id: "a1", title: "Mirrors", puzzle: puzzle.id }),
  });
  await screen.findByText(puzzle.goal, {}, PATIENCE);
  await layOutBoard();
  await tapBoard(predictionOf(puzzle).hidden[1]);
  await press("Reveal");
  await press("Continue");
  fireEvent.changeText(screen.getByLabelText("Your name"), " Ada ");
  await press(/^Copy link/);
  expect(findLinks(clipboard.copy.mock.lastCall[0])[0].data).toEqual(
    asDocument("answer", {
      task: "a1",
      name: "Ada",
      variant: 0,
      answers: { [puzzle.id]: { guess: [expect.any(Array)] } },
    }),
  );
  expect(storage.records.get("sundog:progress") ?? "").not.toContain(puzzle.id);
});

test("a teacher picks an answer’s file, sees it marked, and deletes it", async () => {
  const task = JSON.parse(readFixture("version-2-task.json"));
  const { press, storage } = await launch({
    stored: [
      [`sundog:task:${task.id}`, JSON.stringify({ task, isOwn: true })],
      ["sundog:settings", JSON.stringify({ lastTab: "studio" })],
    ],
  });
  await press("Tasks");
  await press(/^Glass block/);
  offerFile(readFixture("version-2-answer-link.txt"));
  await press("Choose files");
  await press("Zoë: 5 of 6 right");
  expect(screen.getByText(/Answer: C\. It goes straight on/)).toBeOnTheScreen();
  await press("Delete this answer");
  await press("Delete");
  expect(await screen.findByText("No answers yet")).toBeOnTheScreen();
  expect([...storage.records.values()].join()).not.toContain("Zoë");
});
