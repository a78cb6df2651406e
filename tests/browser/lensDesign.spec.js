import { findExample } from "../../app/content/examples/index.js";
import { expectAccessible } from "./support/accessibility.js";
import { openScheme, press } from "./support/editor.js";
import { openInstrument } from "./support/measure.js";
import { button, expect, test } from "./support/test.js";

test("a camera lens is spoiled in its prescription, judged, improved and undone", async ({
  page,
}) => {
  const tab = (name) => press(page.getByRole("radio", { name, exact: true }));
  const cell = (label) => page.getByRole("button", { name: `${label}:` });
  const figure = (label) => page.getByRole("group", { name: new RegExp(`^${label}:`) }).last();
  async function type(label, text) {
    const field = page.getByRole("textbox", { name: label, exact: true });
    await field.fill(text);
    await field.press("Enter");
  }

  await openScheme(page, { elements: findExample("cooke-triplet").scheme.elements });
  await openInstrument(page, "Lens");
  await press(button(page, "Lens design"));
  for (const name of [/^Spot diagrams/, /^Distortion/, /^Field curvature/, /^Contrast/]) {
    await expect(page.getByRole("img", { name })).toBeVisible();
  }
  await expect(figure("RMS spot")).toHaveAccessibleName(/: 2\d(\.\d)? µm/);
  await expectAccessible(page, "report");

  await tab("Prescription");
  await press(cell("Radius of surface 1"));
  await type("Radius of surface 1", "12");
  await expect(page.getByRole("alert")).toHaveText(/Surfaces 1 and 2 would cross/);
  await type("Radius of surface 1", "2,4 cm");
  await expect(cell("Radius of surface 1")).toHaveText("24");
  await expect(figure("RMS spot")).toHaveAccessibleName(/: 1\.\d+ mm/);
  await expectAccessible(page, "prescription");

  await tab("Improve");
  await type("Focal length to hold", "52");
  await press(button(page, "Improve the lens"));
  await expect(page.getByRole("alert")).toHaveText(/went from 1\.\d+\smm to 1\d(\.\d)?\sµm/);
  await expect(figure("Focal length")).toHaveAccessibleName("Focal length: 52.00 mm");
  await expect(page.getByTestId("picture-inset").last()).toHaveAccessibleName(/in focus|sharp/i);
  await expectAccessible(page, "improve");

  await tab("Prescription");
  await expect(cell("Radius of surface 1")).not.toHaveText("24");
  await press(button(page, "Undo"));
  await expect(cell("Radius of surface 1")).toHaveText("24");
  await press(button(page, "Undo"));
  await expect(cell("Radius of surface 1")).toHaveText("21.743");
  await expect(button(page, "Undo")).toBeDisabled();
});
