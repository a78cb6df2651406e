import { drawScheme, PALETTES, shapesToSvg } from "../drawing/index.js";

/** The size, in points, of a picture made from the share sheet. */
export const PICTURE_SIZE = { width: 640, height: 400 };

/** The whole board as an SVG document: "dark" as on screen, or "light" for paper. `settings` are drawScheme's. */
export function boardSvg(scheme, palette, size = PICTURE_SIZE, settings = {}) {
  const shapes = drawScheme(scheme, { ...size, ...settings, palette });
  return shapesToSvg(shapes, { ...size, background: PALETTES[palette].ground, title: scheme.name });
}

export const pngFile = (name, dataUrl) => ({
  name: `${name}.png`,
  mimeType: "image/png",
  base64: dataUrl.slice(dataUrl.indexOf(",") + 1),
});
