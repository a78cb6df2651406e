import { boardView } from "./board.js";
import { press } from "./editor.js";
import { button, expect } from "./test.js";

export const openExample = (page, id) => page.goto(`?page=examples/${id}`);

export async function openInStudio(page, id) {
  await openExample(page, id);
  await press(button(page, "Open in Studio"));
  await expect(button(page, "Save")).toBeVisible();
  await boardView(page);
}
