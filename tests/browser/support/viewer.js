import { readFileSync } from "node:fs";

import { PNG } from "pngjs";

import { label } from "../../../app/content/examples/parts.js";
import { createScheme, encodeFragment } from "../../../modules/scheme/index.js";
import { laser, lens, screen } from "../../support/optics.js";
import { openScheme } from "./editor.js";
import { downloadFrom } from "./library.js";
import { button, expect as usualExpect } from "./test.js";

// Software rendering on a busy machine can take many seconds over one large picture.
export const PATIENCE_MS = 90_000;

export const expect = usualExpect.configure({ timeout: PATIENCE_MS });

/** Short enough for one line of a label, and harmful wherever it is not kept as text. */
export const MARKUP = `"><img src=x onerror=boom()>&lt;`;

/** A green beam, focused on a screen. */
export const FOCUS = {
  name: "Focus",
  elements: [
    laser({ beamWidthMm: 20, rayCount: 5, wavelengthsNm: [535] }),
    lens("lens", { coated: true }),
    screen("screen", { x: 100 }),
  ],
};

export const FULL_OF_MARKUP = {
  ...FOCUS,
  name: MARKUP,
  annotations: [{ id: "label", ...label(MARKUP, [50, -15]) }],
};

export const viewerPath = (parts) => `viewer.html#${encodeFragment(createScheme(parts))}`;

export const benchFrame = (page) => page.getByTitle("3D view");

export const benchCanvas = (page) => benchFrame(page).contentFrame().locator("canvas");

export const viewChoice = (page, name) => page.getByRole("radio", { name, exact: true });

/** Waits for the first frame, and then for the light on its screens. */
export async function benchDrawn(page) {
  await expect(button(page, "Export image")).toBeVisible({ timeout: 60_000 });
  await expect(benchCanvas(page).locator("..")).toHaveAttribute("aria-busy", "false");
}

export async function openIn3D(page, parts) {
  await openScheme(page, parts);
  await button(page, "3D view").click();
  await benchDrawn(page);
}

/** A PNG as `{width, height, pixels}`, each pixel being [r, g, b, x, y]. */
export function pictureOf(bytes) {
  const { width, height, data } = PNG.sync.read(bytes);
  // Every seventh pixel is plenty, and keeps a large picture quick to compare.
  const pixels = Array.from({ length: (width * height) / 7 }, (_, i) => [
    data[28 * i],
    data[28 * i + 1],
    data[28 * i + 2],
    (7 * i) % width,
    Math.floor((7 * i) / width),
  ]);
  return { width, height, pixels };
}

export async function exportedPicture(control) {
  const { name, path } = await downloadFrom(control);
  return { name, ...pictureOf(readFileSync(path)) };
}

export const shareOf = ({ pixels }, matches) => pixels.filter(matches).length / pixels.length;

export const isGreenLight = ([r, g, b]) => g > 150 && g > r + 60 && g > b + 60;

/** The picture from a row of the share sheet. */
export const sharedPicture = (page, name) => exportedPicture(page.getByRole("button", { name }));
