import { escaped } from "../drawing/index.js";

export const VIEWER_FILE = "viewer.html";

/** Without a `siteUrl`, the viewer is looked for beside the page that embeds it. */
export const viewerAddress = (siteUrl, fragment) => `${siteUrl ?? ""}${VIEWER_FILE}#${fragment}`;

export const embedCode = (name, address) =>
  `<iframe src="${escaped(address)}" title="${escaped(name)}" width="720" height="480" ` +
  `style="max-width: 100%; border: 0" loading="lazy"></iframe>`;

/** The built page as the app hosts it: bare, and waiting for requests. */
export const hostedPage = (page) =>
  page.replace('<body data-view="loading">', '<body data-view="hosted">');

/** The built page as a file for another site, where "Open in Sundog" must lead to `appAddress`. */
export const viewerFile = (page, appAddress) => ({
  name: VIEWER_FILE,
  mimeType: "text/html",
  text: page.replace('href="./#"', () => `href="${escaped(appAddress)}"`),
});
