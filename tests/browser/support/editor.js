// Working Studio's editor as a person would, in any of its layouts.

import { createScheme, encodeFragment } from "../../../modules/scheme/index.js";
import { board, boardView } from "./board.js";
import { storedSchemes } from "./library.js";
import { button, expect } from "./test.js";

const startingWith = (text) => new RegExp(`^${text}`);

/** A tap on a touch screen, and a click elsewhere. */
export async function press(locator) {
  const hasTouch = await locator.page().evaluate(() => navigator.maxTouchPoints > 0);
  await (hasTouch ? locator.tap() : locator.click());
}

export const inspector = (page) => page.getByRole("region", { name: "Inspector" });

/** A switch such as "Measure", "Snapping", "Select several", "Lock" or "Switch off". */
export const toggle = (page, name) => page.getByRole("switch", { name, exact: true });

export async function openEmptyEditor(page, tap = press) {
  await page.goto("?page=studio");
  await tap(button(page, "New scheme").first());
  await boardView(page);
}

/** Opens `{name, elements, annotations, overlays}` unsaved, by its link. Defaults may be left out. */
export async function openScheme(page, parts) {
  await page.goto(`#${encodeFragment(createScheme(parts))}`);
  await expect(board(page)).toBeVisible();
  await boardView(page);
}

/** As in `addPreset(page, "Lens", "Biconvex")`. The new element is selected. */
export async function addPreset(page, kind, preset, tap = press) {
  const tab = page.getByRole("tablist", { name: "Palette" }).getByRole("tab", { name: kind });
  if (!(await tab.isVisible())) await tap(button(page, "Add element"));
  await tap(tab);
  await tap(button(page, `Add ${preset}`));
}

/** Selects "Lens 2", say, from the element list. */
export async function selectElement(page, name) {
  await press(button(page, "Element list"));
  const list = page.getByRole("dialog");
  await press(list.getByRole("button", { name: startingWith(`${name},`) }));
  await expect(list).toBeHidden();
}

/** Brings up a parameter's control, where it lies under More, or behind a chip or a fold. */
export async function pickParameter(page, label) {
  await expect(inspector(page)).toBeVisible();
  await expect(inspector(page).locator("[aria-busy=true]")).toHaveCount(0);
  const more = button(inspector(page), "More");
  const isOffered =
    (await inspector(page)
      .getByLabel(new RegExp(`^${label}(:|$)`))
      .count()) > 0;
  if (!isOffered && (await more.isVisible())) await press(more);
  const chip = inspector(page).getByRole("button", {
    name: startingWith(`${label}:`),
    expanded: false,
  });
  if ((await chip.count()) > 0) await press(chip);
}

export async function numberField(page, label) {
  await pickParameter(page, label);
  return inspector(page).getByRole("textbox", { name: label, exact: true });
}

export async function setField(page, label, text) {
  const field = await numberField(page, label);
  await field.fill(String(text));
  await field.press("Enter");
  // A number that is taken leaves its field, and one that is refused stays.
  await expect(
    field.and(page.locator(":not(:focus)")).or(inspector(page).getByRole("alert")).first(),
  ).toBeVisible();
}

export async function readField(page, label) {
  const text = await (await numberField(page, label)).inputValue();
  return Number(text.replace("−", "-"));
}

/** As in `choose(page, "Material", "F2")`. */
export async function choose(page, label, choice) {
  await pickParameter(page, label);
  const choices = inspector(page).getByRole("radiogroup", { name: label, exact: true });
  await press(choices.getByRole("radio", { name: choice, exact: true }));
}

/** A detector's readout, whose accessible name is like "Detector: 50.0%". */
export const readout = (page, name = "Detector") =>
  page.getByRole("group", { name: startingWith(`${name}:`) });

/** Saves, and reads the elements back from the one scheme in the browser's storage. */
export async function savedElements(page) {
  await press(button(page, "Save"));
  await expect(page.getByText("On this device", { exact: true })).toBeAttached();
  return (await storedSchemes(page))[0].elements;
}
