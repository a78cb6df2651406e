import { createHash } from "node:crypto";
import { readdir, readFile, stat } from "node:fs/promises";
import { sep } from "node:path";

import { build } from "esbuild";

const WORKER = "sw.js";

/** Writes the worker that keeps the site in `folder` for offline use, exactly as it is now. */
export async function writeServiceWorker(folder) {
  const files = [];
  let size = 0;
  for (const path of (await readdir(folder, { recursive: true })).sort()) {
    const url = path.replaceAll(sep, "/");
    // Many hosts do not serve a file whose name starts with a dot.
    if (url === WORKER || url.startsWith(".") || !(await stat(`${folder}/${url}`)).isFile())
      continue;
    const bytes = await readFile(`${folder}/${url}`);
    const digest = createHash("sha256").update(bytes).digest();
    files.push({
      url,
      revision: digest.toString("hex", 0, 8),
      integrity: `sha256-${digest.toString("base64")}`,
    });
    size += bytes.length;
  }
  await build({
    entryPoints: ["app/services/browser/serviceWorker.js"],
    outfile: `${folder}/${WORKER}`,
    bundle: true,
    minify: true,
    target: "es2020",
    define: { RELEASE_FILES: JSON.stringify(files), "process.env.NODE_ENV": '"production"' },
  });
  return { count: files.length, size };
}
