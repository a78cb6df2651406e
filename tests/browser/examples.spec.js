import { board, dragOnBoard } from "./support/board.js";
import { openExample, openInStudio } from "./support/catalog.js";
import { press, readout, toggle } from "./support/editor.js";
import { button, expect, radio, test } from "./support/test.js";

test.use({ viewport: { width: 360, height: 640 } });

async function openFlat(page, id) {
  await openExample(page, id);
  await press(radio(page, "2D"));
}

test("an example's parts drag in place, with its live equation, and Reset puts them back", async ({
  page,
}) => {
  await openFlat(page, "real-image");
  const equation = page.getByRole("group", { name: "Live equation" });
  await expect(equation).toContainText("Real, inverted, magnified");
  await expect(button(page, "Reset")).toBeHidden();
  await dragOnBoard(page, [-150, 20], [-50, 20]);
  await expect(equation).toContainText("Virtual, upright, magnified");
  await press(button(page, "Reset"));
  await expect(equation).toContainText("Real, inverted, magnified");
});

test("an experiment asks first, and answers by changing the board", async ({ page }) => {
  await openFlat(page, "third-polarizer");
  await press(button(page, "Turn the middle polarizer"));
  await expect(board(page)).toContainText("12.5%");
  await expect(board(page)).toBeInViewport({ ratio: 1 });

  await press(button(page, "It rises"));
  await expect(board(page)).toContainText("5.16%");
  await expect(page.getByTestId("experiment")).toContainText(
    /Your prediction: It rises.*It falls to 5.16%/,
  );
  await press(radio(page, "Before"));
  await expect(board(page)).toContainText("12.5%");
  await press(radio(page, "After"));
  await press(button(page, "Done"));
  await expect(page.getByTestId("note")).toContainText("the detector reads 12.5%");
  await expect(board(page)).toContainText("12.5%");
});

test("in Studio the note lies beside the board, and replaces no work without asking", async ({
  page,
}) => {
  await openInStudio(page, "third-polarizer");
  await press(toggle(page, "Note"));
  await expect(page.getByTestId("note").last()).toContainText("Malus's law");
  await dragOnBoard(page, [0, 0], [68, 0]);
  await expect(readout(page)).toHaveAccessibleName("Detector: 0.0%");

  await press(button(page, "Turn the middle polarizer"));
  await press(button(page, "Start from the example"));
  await press(button(page, "It falls"));
  await expect(readout(page)).toHaveAccessibleName("Detector: 5.16%");
  await press(button(page, "Undo"));
  await press(button(page, "Undo"));
  await expect(readout(page)).toHaveAccessibleName("Detector: 0.0%");
});

test("search reaches into the notes, and a topic chip narrows it", async ({ page }) => {
  await page.goto("./");
  await page.getByRole("textbox", { name: "Search examples" }).fill("Bertele");
  await expect(page.getByTestId("example-card")).toHaveText([/^Sonnar/]);
  await press(radio(page, "Basics"));
  await press(button(page, "Show all examples"));
  await expect(radio(page, "All")).toBeChecked();
});
