// Bundles what runs outside the app's own thread, as strings for the app to host: the viewer's page,
// which is also a file for the site, and the script that does heavy work. Also packs the translations.
import { createHash } from "node:crypto";
import { mkdir, readFile, writeFile } from "node:fs/promises";

import { build, transform } from "esbuild";

import { COLORS } from "../app/theme.js";
import { t } from "../modules/text/index.js";
import { readCatalogue, translationCodes } from "./text/catalogues.js";
import { messagesUsedBy } from "./text/messagesUsedBy.js";
import { writeLanguages } from "./text/writeLanguages.js";

const SOURCE = "modules/viewer/page";

const english = readCatalogue("en");
const translations = translationCodes().map((code) => readCatalogue(code));

async function bundleWith(entryPoint, messages = "{}", languages = []) {
  const { outputFiles } = await build({
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    format: "iife",
    target: ["chrome90", "safari15"],
    define: {
      "globalThis.BUNDLED_MESSAGES": JSON.stringify(messages),
      "globalThis.BUNDLED_LANGUAGES": JSON.stringify(languages),
    },
    write: false,
  });
  return outputFiles[0].text;
}

/** A first bundle, with no messages, shows which of them its code asks for. */
async function bundle(entryPoint, catalogues = []) {
  const bare = await bundleWith(entryPoint);
  const languages = catalogues.map((it) => ({ code: it.code, json: messagesUsedBy(bare, it) }));
  return bundleWith(entryPoint, messagesUsedBy(bare, english), languages);
}

const writeAsModule = (name, text) =>
  writeFile(`build/${name}.js`, `export default ${JSON.stringify(text)};\n`);

const script = await bundle(`${SOURCE}/main.js`, translations);

const variables = Object.entries(COLORS).map(([name, color]) => `--${name}: ${color};`);
const styles = `:root { ${variables.join("")} } ${await readFile(`${SOURCE}/page.css`, "utf8")}`;
const { code: css } = await transform(styles, { loader: "css", minify: true });

const page = (await readFile(`${SOURCE}/page.html`, "utf8"))
  .replace("SCRIPT_HASH", `sha256-${createHash("sha256").update(script).digest("base64")}`)
  .replace("<noscript>", `<noscript>${t("viewer:page.needsScript")}`)
  .replace("<style></style>", () => `<style>${css}</style>`)
  .replace("<script></script>", () => `<script>${script}</script>`);

await mkdir("build", { recursive: true });
await writeLanguages(translations);
await writeAsModule("viewerPage", page);
await writeAsModule("computeScript", await bundle("modules/compute/thread.js"));
// Expo serves public/ while developing, and copies it into the site.
await writeFile("public/viewer.html", page);
