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

const { count, size } = await writeServiceWorker("dist");
console.log(`Kept for offline use: ${count} files, ${(size / 1e6).toFixed(1)} MB`);
