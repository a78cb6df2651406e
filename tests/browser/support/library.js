// Studio home, with the browser's real storage and real files.
import { readFile } from "node:fs/promises";

import { sampleScheme } from "../../support/fixtures.js";
import { button, expect } from "./test.js";

export const SAMPLE = sampleScheme();

export const schemeCards = (page) => page.getByTestId("scheme-card");

export const dialog = (page, name) => page.getByRole("dialog", { name });

/** The texts in the browser's IndexedDB by key, without the note of what was moved into it. */
export const storageDump = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open("sundog"));
    const table = database.transaction("records").objectStore("records");
    const [keys, texts] = await Promise.all([table.getAllKeys(), table.getAll()].map(resultOf));
    database.close();
    const records = keys.map((key, i) => [key, texts[i]]);
    return Object.fromEntries(records.filter(([key]) => key !== "sundog:moved"));
  });

/** The saved schemes, oldest first. */
export async function storedSchemes(page) {
  return Object.entries(await storageDump(page))
    .filter(([key]) => key.startsWith("sundog:scheme:"))
    .map(([, text]) => JSON.parse(text))
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

export const recordsOf = (schemes) =>
  Object.fromEntries(schemes.map((s) => [`sundog:scheme:${s.id}`, JSON.stringify(s)]));

/** Starts on Studio home with these keys and texts, left where Sundog 1.0.0 kept them. */
export async function openStudioWith(page, records) {
  await page.goto("manifest.json");
  await page.evaluate((given) => void Object.assign(localStorage, given), records);
  await page.goto("?page=studio");
  await expect(button(page, "Import JSON")).toBeVisible();
}

export async function openSecondTab(context, address = "?page=studio") {
  const page = await context.newPage();
  await page.goto(address);
  return page;
}

export async function chooseAction(page, name, action) {
  await button(page, `Actions for ${name}`).first().click();
  await button(dialog(page, name), action).click();
}

/** Presses a control, and gives the `{name, path, text}` of the file that it downloads. */
export async function downloadFrom(control) {
  const [file] = await Promise.all([control.page().waitForEvent("download"), control.click()]);
  const path = await file.path();
  return { name: file.suggestedFilename(), path, text: await readFile(path, "utf8") };
}

/** `file` is a path, or `{text}`. */
export async function importFile(page, file) {
  const sheet = dialog(page, "Import JSON");
  if (!(await sheet.isVisible())) await button(page, "Import JSON").click();
  const choosing = page.waitForEvent("filechooser");
  await sheet.getByRole("button", { name: "Choose a file" }).click();
  const made = { name: "scheme.json", mimeType: "application/octet-stream" };
  await (
    await choosing
  ).setFiles(typeof file === "string" ? file : { ...made, buffer: Buffer.from(file.text) });
}
