// Using the instruments as a person would.

import { boardView } from "./board.js";
import { press, toggle } from "./editor.js";
import { button, expect } from "./test.js";

export const instrument = (page) =>
  page.getByRole("tabpanel", { name: /^(Rulers|Probe|Screen|Lens|Results)$/ });

export async function openInstrument(page, name) {
  const measure = toggle(page, "Measure");
  if (!(await measure.isChecked())) await press(measure);
  await press(page.getByRole("tablist", { name: "Instruments" }).getByRole("tab", { name }));
  await boardView(page);
}

export async function openSweep(page) {
  await openInstrument(page, "Results");
  await press(button(instrument(page), "Sweep"));
}

export async function openOverlays(page) {
  await press(button(page, "Overlays"));
  await boardView(page);
}

export const metric = (page, label) =>
  instrument(page).getByRole("group", { name: new RegExp(`^${label}:`) });

/** The number in a reading such as "Length: 150.00 mm". */
export async function readMetric(page, label) {
  await expect(metric(page, label)).not.toHaveAttribute("aria-busy", "true");
  const name = await metric(page, label).getAttribute("aria-label");
  return parseFloat(name.split(": ")[1].replace("−", "-"));
}

/** `picks` maps "Element", "Vary" and "Reading" to a choice; `numbers`, "From", "To" and "Steps". */
export async function runSweep(page, picks, numbers = {}) {
  await openSweep(page);
  for (const [label, choice] of Object.entries(picks)) {
    await press(instrument(page).getByRole("button", { name: `${label}:` }));
    await press(page.getByRole("dialog").getByRole("radio", { name: choice, exact: true }));
    await expect(page.getByRole("dialog")).toBeHidden();
  }
  for (const [label, value] of Object.entries(numbers)) {
    await instrument(page).getByRole("textbox", { name: label }).fill(String(value));
  }
  await press(button(page, "Run sweep"));
}
