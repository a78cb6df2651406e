import { singlet, TRIPLET, zemax } from "../importers/support/lenses.js";
import { LINK, rayAt, sceneText, upright } from "../importers/support/scenes.js";
import { expectAccessible } from "./support/accessibility.js";
import { board } from "./support/board.js";
import { pickParameter, selectElement } from "./support/editor.js";
import {
  dialog,
  downloadFrom,
  importFile,
  openStudioWith,
  storedSchemes,
} from "./support/library.js";
import { SCREENS } from "./support/screens.js";
import { button, expect, test } from "./support/test.js";

const UNKNOWN_GLASS = zemax(singlet("GLAS MOONROCK 0 0 1.5 40"));

/** `files` holds each one's text by its name. */
async function drop(page, files) {
  const dataTransfer = await page.evaluateHandle((texts) => {
    const transfer = new DataTransfer();
    for (const [name, text] of Object.entries(texts)) transfer.items.add(new File([text], name));
    return transfer;
  }, files);
  await page.dispatchEvent("body", "dragenter", { dataTransfer });
  await expect(page.getByText("Drop the file to import it")).toBeVisible();
  await page.dispatchEvent("body", "drop", { dataTransfer });
}

async function chooseGlass(page, query, name) {
  await page.getByRole("textbox", { name: "Search the glass catalogues" }).fill(query);
  await page.getByRole("button", { name: new RegExp(`^${name} `) }).click();
}

test("a lens file opens in the editor, takes a catalogue glass, and is exported", async ({
  page,
}) => {
  await openStudioWith(page, {});
  await importFile(page, { text: TRIPLET });
  await expect(page.getByText("replaced by its successor, N-SK16")).toBeVisible();

  await selectElement(page, "Lens 2");
  await pickParameter(page, "Material");
  await page.getByRole("radio", { name: "More glasses" }).click();
  await expect(dialog(page, "Glass catalogues")).toContainText("refractiveindex.info");
  await expectAccessible(page, "the glass catalogues");
  await chooseGlass(page, "tim2", "S-TIM2");

  await button(page, "Share").click();
  const file = await downloadFrom(page.getByRole("button", { name: "Zemax file" }));
  expect(file.name).toBe("Triplet 20°.zmx");
  expect(file.text).toContain("GLAS S-TIM2 ");
});

test("an unknown glass is asked for, and nothing is saved without an answer", async ({ page }) => {
  await openStudioWith(page, {});
  await importFile(page, { text: UNKNOWN_GLASS });
  await button(dialog(page, "Choose a glass for MOONROCK"), "Close").click();
  expect(await storedSchemes(page)).toEqual([]);

  await page.getByRole("textbox").fill(LINK);
  await button(page, "Import").click();
  await expect(button(page, "Rename Linked, On this device")).toBeVisible();
});

test.describe("on a desktop", () => {
  test.use(SCREENS.desktop);

  test("files open when they are dropped on any screen", async ({ page }) => {
    await page.goto("./");
    await expect(page.getByRole("tab", { name: "Studio" })).toBeVisible();
    const objects = [
      rayAt(1),
      upright("CustomMirror", 0, 50, { eqn: "0.1x^3" }),
      { type: "Wormhole" },
    ];
    await drop(page, { "Bent mirror.json": sceneText(objects) });
    await button(page, "Open the rest").click();
    await expect(board(page)).toBeVisible();
    await button(page, "Show").click();
    await expect(dialog(page, "Differences from the original")).toContainText("one Wormhole");
    await button(page, "Done").click();

    const backup = JSON.stringify({
      type: "backup",
      schemaVersion: 2,
      schemes: [],
      records: { practice: 7 },
    });
    await drop(page, { "Moon.zmx": UNKNOWN_GLASS, "Other.seq": "RDM", "Old.json": backup });
    await chooseGlass(page, "bk7", "N-BK7");
    await expect(page.getByRole("button", { name: /^Rename Moon/ })).toBeVisible();
    await button(page, "Show").click();
    await expect(page.getByText("Other.seq: This is a CODE V lens file")).toBeVisible();
    await expect(page.getByText("Old.json: Part of this backup cannot be read")).toBeVisible();
    expect(await storedSchemes(page)).toHaveLength(2);
  });
});
