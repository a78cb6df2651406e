// Writes the installable, offline site to dist/.
import { execSync } from "node:child_process";
import { readdir, readFile, rename, rm, writeFile } from "node:fs/promises";

import { writeServiceWorker } from "./writeServiceWorker.js";

const SCRIPTS = "dist/_expo/static/js/web";

// Relative addresses let one build run from any folder of any host.
execSync("npx expo export --platform web", {
  stdio: "inherit",
  env: { ...process.env, SUNDOG_BASE_URL: "." },
});
await rm("dist/metadata.json");

// Expo files the fonts under a folder named node_modules, which many upload tools skip.
await rename("dist/assets/node_modules", "dist/assets/packages");
for (const name of await readdir(SCRIPTS)) {
  const script = await readFile(`${SCRIPTS}/${name}`, "utf8");
  await writeFile(
    `${SCRIPTS}/${name}`,
    script.replaceAll("assets/node_modules/", "assets/packages/"),
  );
}

// The first screen waits for its fonts, so they are fetched beside its scripts and not after them.
const page = await readFile("dist/index.html", "utf8");
const firstScripts = page.match(/_expo[^"]+\.js/g).map((path) => readFile(`dist/${path}`, "utf8"));
const fonts = (await Promise.all(firstScripts)).join("").match(/assets\/packages\/[^"]+\.ttf/g);
const links = fonts.map((font) => `<link rel="preload" as="font" crossorigin href="${font}" />`);
await writeFile("dist/index.html", page.replace("</head>", `${links.join("")}</head>`));

const { count, size } = await writeServiceWorker("dist");
console.log(`Kept for offline use: ${count} files, ${(size / 1e6).toFixed(1)} MB`);
