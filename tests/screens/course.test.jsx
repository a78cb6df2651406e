import { fireEvent, screen } from "@testing-library/react-native";

import { createMemoryStorage } from "../../dev/memoryStorage.js";
import { dragOnBoard, layOutBoard } from "./support/board.js";
import { renderApp } from "./support/renderApp.jsx";

const PATIENCE = { timeout: 20_000 };

/** Resumes the law of reflection, and gives a function that presses a button. */
async function continueAfter(doneSteps, settings = {}) {
  const lessons = { "law-of-reflection": { doneSteps, isDone: false, playedAt: "2026-01-01" } };
  const stored = Object.entries({ lessons, settings }).map(([name, value]) => [
    `sundog:${name}`,
    JSON.stringify(value),
  ]);
  const { user } = await renderApp({ storage: createMemoryStorage(new Map(stored)) });
  const press = async (name, role = "button") =>
    user.press(await screen.findByRole(role, { name }, PATIENCE));
  await screen.findByText("Law of reflection", {}, PATIENCE);
  await press("Continue");
  await layOutBoard();
  return press;
}

test("a laser is dragged onto its target, and a wrong normal gets its own feedback", async () => {
  const press = await continueAfter([]);
  // prettier-ignore
  await dragOnBoard([[-27, 100], [-50, 90], [-73, 73]]);
  await press("Check");
  await press("Continue");
  // prettier-ignore
  await dragOnBoard([[0, 0], [0, 30], [0, 60]]);
  await press("Check");
  expect(await screen.findByText(/^Your line is vertical/)).toBeOnTheScreen();
});

test("under Radians, a question and its answer are both in radians", async () => {
  const press = await continueAfter(["aim", "normal", "reflected-ray", "measure"], {
    angleUnit: "rad",
  });
  expect(screen.getByTestId("step-from-the-mirror")).toHaveTextContent(/0\.4363\srad/);
  fireEvent.changeText(screen.getByLabelText("Your answer"), "1.13");
  await press("Test my prediction");
  expect(await screen.findByText("As you predicted")).toBeOnTheScreen();
});

test("a learner who cannot draw is told each answer, and completes the lesson", async () => {
  const press = await continueAfter([
    "aim",
    "measure",
    "from-the-mirror",
    "why",
    "turn-the-mirror",
  ]);
  for (const answer of [/^The normal is not light/, /lies between the incident ray/]) {
    await press(/^(Hint|Help)$/, "switch");
    await press("Show the answer without drawing");
    expect(await screen.findByTestId("outcome")).toHaveTextContent(/Here is the answer/);
    expect(screen.getByText(answer)).toBeOnTheScreen();
    await press("Continue");
  }
  await press("Steps");
  expect(await screen.findAllByLabelText(/, done$/)).toHaveLength(7);
});
