import { escaped } from "../drawing/index.js";
import { currentLanguage } from "../text/index.js";

export const VIEWER_FILE = "viewer.html";

/**
 * What an embed's author chose. The first three are a picture's `notation`.
 * @typedef {object} EmbedOptions
 * @property {"deg" | "rad"} [angleUnit]
 * @property {"mm" | "cm"} [lengthUnit]
 * @property {boolean} [wavelengthLabels]
 * @property {boolean} [allowsDragging]
 * @property {string} [lang] a locale. Without it, the viewer is in English
 */

/** Each word of an address's query, with the option that it sets. */
const QUERY_WORDS = Object.entries({
  rad: ["angleUnit", "rad"],
  cm: ["lengthUnit", "cm"],
  nm: ["wavelengthLabels", true],
  drag: ["allowsDragging", true],
});

/** Without a `siteUrl`, the viewer is looked for beside the page that embeds it. */
export function viewerAddress(siteUrl, fragment, options = {}) {
  const query = QUERY_WORDS.filter(([, [name, value]]) => options[name] === value)
    .map(([word]) => word)
    .concat(options.lang ? `lang=${options.lang}` : [])
    .join("&");
  return `${siteUrl ?? ""}${VIEWER_FILE}${query && `?${query}`}#${fragment}`;
}

/** @returns {EmbedOptions} */
export function readEmbedOptions(query) {
  const words = new URLSearchParams(query);
  const options = QUERY_WORDS.filter(([word]) => words.has(word)).map(([, option]) => option);
  return { ...Object.fromEntries(options), ...(words.has("lang") && { lang: words.get("lang") }) };
}

export const embedCode = (name, address) =>
  `<iframe src="${escaped(address)}" title="${escaped(name)}" width="720" height="480" ` +
  `style="max-width: 100%; border: 0" loading="lazy"></iframe>`;

/** The built page as the app hosts it: bare, in its language, and waiting for requests. */
export const hostedPage = (page) =>
  page
    .replace('<html lang="en">', `<html lang="${currentLanguage().locale}">`)
    .replace('<body data-view="loading">', '<body data-view="hosted">');

/** The built page as a file for another site, where "Open in Sundog" must lead to `appAddress`. */
export const viewerFile = (page, appAddress) => ({
  name: VIEWER_FILE,
  mimeType: "text/html",
  text: page.replace('href="./#"', () => `href="${escaped(appAddress)}"`),
});
