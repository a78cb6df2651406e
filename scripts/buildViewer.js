// Bundles the viewer into one page: a file for the site, and a string for the app to host.
import { createHash } from "node:crypto";
import { mkdir, readFile, writeFile } from "node:fs/promises";

import { build, transform } from "esbuild";

import { COLORS } from "../app/theme.js";

const SOURCE = "modules/viewer/page";

const { outputFiles } = await build({
  entryPoints: [`${SOURCE}/main.js`],
  bundle: true,
  minify: true,
  format: "iife",
  target: ["chrome90", "safari15"],
  write: false,
});
const script = outputFiles[0].text;

const variables = Object.entries(COLORS).map(([name, color]) => `--${name}: ${color};`);
const styles = `:root { ${variables.join("")} } ${await readFile(`${SOURCE}/page.css`, "utf8")}`;
const { code: css } = await transform(styles, { loader: "css", minify: true });

const page = (await readFile(`${SOURCE}/page.html`, "utf8"))
  .replace("SCRIPT_HASH", `sha256-${createHash("sha256").update(script).digest("base64")}`)
  .replace("<style></style>", () => `<style>${css}</style>`)
  .replace("<script></script>", () => `<script>${script}</script>`);

await mkdir("build", { recursive: true });
await writeFile("build/viewerPage.js", `export default ${JSON.stringify(page)};\n`);
// Expo serves public/ while developing, and copies it into the site.
await writeFile("public/viewer.html", page);
