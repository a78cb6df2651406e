import { boardView } from "./board.js";
import { press, selectElement, toggle } from "./editor.js";
import { openPuzzle, puzzleById, tool } from "./puzzles.js";
import { button, expect, openTab } from "./test.js";

/** Walks through every screen, sheet and dialog, and awaits `visit(name)` at each. */
export async function tour(page, visit) {
  const go = (name) => press(button(page, name).first());
  async function stop(name, landmark) {
    await expect(landmark.first()).toBeVisible({ timeout: 60_000 });
    await visit(name);
  }

  await page.goto("?page=studio");
  await stop("empty-studio", page.getByText("No schemes yet"));
  await go("Import JSON");
  await stop("import", page.getByRole("dialog"));
  await go("Close");

  await openTab(page, "Examples");
  await stop("catalog", button(page, "Principal focus, Lenses"));
  await go("All lessons");
  await stop("course", page.getByRole("radiogroup", { name: "Syllabus" }));
  await press(button(page, "Start here").last());
  await stop("lesson", page.getByTestId("step-action"));
  await press(page.getByTestId("step-action"));
  await stop("feedback", page.getByTestId("outcome"));
  await go("Back");
  await go("Back");
  await page.getByRole("textbox", { name: "Search examples" }).fill("Cooke");
  await go("Cooke triplet, Lenses");
  await stop("example", button(page, "Reset view").or(page.getByRole("note")));
  await go("Open in Studio");
  await boardView(page);
  await stop("editor", button(page, "Save"));
  await selectElement(page, "Lens 1");
  await stop("inspector", page.getByRole("region", { name: "Inspector" }));
  await press(toggle(page, "Measure"));
  await stop("measure", page.getByRole("tablist", { name: "Instruments" }));
  await go("Share");
  await stop("share", page.getByRole("dialog"));
  await press(page.getByRole("button", { name: /^Worksheet/ }));
  await stop("worksheet", page.getByRole("img", { name: "Question page" }));
  await go("Back");
  await go("Share");
  await press(page.getByRole("button", { name: /^Present/ }));
  await stop("present", button(page, "Stop presenting"));
  await go("Stop presenting");
  await go("3D view");
  await stop("viewer", button(page, "Reset view").or(page.getByRole("note")));
  await go("Back");
  await go("Save");
  await expect(page.getByText("On this device")).toBeVisible();
  await go("Back");
  await go("Back");

  await openTab(page, "Studio");
  await stop("studio", button(page, "New scheme"));
  await openTab(page, "Settings");
  await stop("settings", page.getByText("Text size"));
  await go("Reset progress");
  await stop("dialog", page.getByRole("dialog"));
  await go("Keep progress");
  await press(page.getByRole("button", { name: /^About/ }));
  await stop("about", page.getByText("Nothing leaves this device"));
  await go("Back");

  await openTab(page, "Puzzles");
  await stop("puzzles", button(page, "Play"));
  await go("Play");
  await press(tool(page, 0));
  await stop("route", button(page, "Take back"));
  await go("Hint");
  await stop("hints", page.getByRole("dialog"));

  const prediction = puzzleById("glancing-blow");
  await openPuzzle(page, prediction);
  await page.keyboard.press("Shift+ArrowUp");
  await stop("prediction", button(page, "Reveal"));
  await go("Reveal");
  await stop("verdict", page.getByText(prediction.lesson));
}
