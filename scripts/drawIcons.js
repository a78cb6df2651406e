// Draws every icon from one mark: the sun, its 22° halo, and a sundog on either side.
import { writeFile } from "node:fs/promises";

import { chromium } from "@playwright/test";

import { COLORS } from "../app/theme.js";
import { findChromium } from "./findChromium.js";

// A real sundog is red on the side toward the sun, and trails away from it in bluish white.
const MARK = `
  <defs>
    <radialGradient id="sun">
      <stop offset="0" stop-color="#fff6dc"/><stop offset=".55" stop-color="#ffcf5c"/>
      <stop offset="1" stop-color="${COLORS.accent}"/>
    </radialGradient>
    <radialGradient id="glow">
      <stop offset=".3" stop-color="${COLORS.accent}" stop-opacity=".5"/>
      <stop offset="1" stop-color="${COLORS.accent}" stop-opacity="0"/>
    </radialGradient>
    <linearGradient id="spectrum">
      <stop offset="0" stop-color="#ff3b1f"/><stop offset=".2" stop-color="#ffb21e"/>
      <stop offset=".42" stop-color="#fffbe8"/><stop offset="1" stop-color="#4aa8ff"/>
    </linearGradient>
    <path id="dog" fill="url(#spectrum)"
      d="M205 0Q270-25 276-116Q305-25 440 0Q305 25 276 116Q270 25 205 0Z"/>
  </defs>
  <circle r="270" fill="url(#glow)"/>
  <circle r="292" fill="none" stroke="${COLORS.accent}" stroke-opacity=".6" stroke-width="16"/>
  <circle r="122" fill="url(#sun)"/>
  <use href="#dog"/><use href="#dog" transform="scale(-1 1)"/>`;

function iconSvg({ scale = 1, ground = true, corner = 0 }) {
  const tile = `<rect x="-512" y="-512" width="1024" height="1024" rx="${corner}" fill="${COLORS.page}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
  ${ground ? tile : ""}<g transform="scale(${scale})">${MARK}</g>\n</svg>\n`;
}

// Android shows only the middle 61% of an adaptive icon for certain, and browsers 80% of theirs.
const PICTURES = {
  "assets/icon.png": { size: 1024 },
  "assets/adaptive-icon.png": { size: 1024, scale: 0.7, ground: false },
  "assets/mark.png": { size: 512, scale: 1.1, ground: false },
  "public/icon-192.png": { size: 192, scale: 0.92 },
  "public/icon-512.png": { size: 512, scale: 0.92 },
};

await writeFile("public/favicon.svg", iconSvg({ scale: 1.12, corner: 220 }));

const browser = await chromium.launch({ executablePath: findChromium() });
for (const [path, { size, ...look }] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0">${iconSvg(look)}`);
  await page.screenshot({ path, omitBackground: look.ground === false });
}
await browser.close();
