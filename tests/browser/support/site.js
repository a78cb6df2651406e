import { appendFile, cp, readdir, readFile, rename, writeFile } from "node:fs/promises";

import { serveFolder } from "../../../scripts/serveFolder.js";
import { writeServiceWorker } from "../../../scripts/writeServiceWorker.js";
import { test as base } from "./test.js";

const SCRIPTS = "_expo/static/js/web";

/** Gives a test a `site`: an installed copy in a host's folder, to change or to switch off. */
export const test = base.extend({
  serviceWorkers: "allow",
  site: async ({ page }, run, testInfo) => {
    const folder = testInfo.outputPath("host/physics/sundog");
    await cp("dist", folder, { recursive: true });
    const host = await serveFolder(testInfo.outputPath("host"));
    const url = `${host.url}physics/sundog/`;
    const requests = [];
    page.context().on("request", (request) => requests.push(request.url()));
    await page.goto(url);
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
    await run({ url, folder, requests, switchOff: host.close });
    host.close();
  },
});

/** Replaces the site with a release whose scripts all have new names. Gives the main one's path. */
export async function publishRelease({ folder }) {
  const names = await readdir(`${folder}/${SCRIPTS}`);
  const renamed = (text) => names.reduce((all, name) => all.replaceAll(name, `next-${name}`), text);
  const paths = ["index.html", ...names.map((name) => `${SCRIPTS}/${name}`)];
  for (const path of paths.map((inSite) => `${folder}/${inSite}`)) {
    await writeFile(path, renamed(await readFile(path, "utf8")));
    await rename(path, renamed(path));
  }
  await appendFile(`${folder}/index.html`, '<meta name="next-release">');
  await writeServiceWorker(folder);
  const page = await readFile(`${folder}/index.html`, "utf8");
  return `${folder}/${SCRIPTS}/${renamed(names.find((name) => page.includes(name)))}`;
}

export const nextRelease = (page) => page.locator("[name=next-release]");

export const storedScripts = (page) =>
  page.evaluate(async () => {
    const requests = await (await caches.open((await caches.keys())[0])).keys();
    return requests.flatMap(({ url }) => url.match(/[^/]+\.js\b/) ?? []);
  });
