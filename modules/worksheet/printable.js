import { roundToDecimals } from "../basics/index.js";
import { escaped, shapesToSvg } from "../drawing/index.js";
import { currentLanguage } from "../text/index.js";
import { MM } from "./scale.js";

// A page that filled its paper to the last hair could spill onto a blank one.
const UNUSED_FOOT = 4 * MM;

const inMm = (length) => roundToDecimals(length / MM, 3);
const inPercent = (part, whole) => `${roundToDecimals((100 * part) / whole, 5)}%`;

/**
 * Some pages of a Worksheet as one HTML document, with no script and nothing to fetch.
 * @returns {{title: string, html: string, widthMm: number, heightMm: number}}
 */
export function printableOf({ width, height, grid, pages, choices: { title } }, pageIds) {
  const [widthMm, heightMm] = [width, height].map(inMm);
  const used = { width, height: height - UNUSED_FOOT };
  // A page is as wide as its paper, so it keeps its scale even where a CSS millimetre prints too long.
  const style = `
@page { size: ${widthMm}mm ${heightMm}mm; margin: 0 }
body { margin: 0; print-color-adjust: exact; -webkit-print-color-adjust: exact }
section { position: relative; width: ${widthMm}mm; max-width: 100%; break-inside: avoid }
section + section { break-before: page; page-break-before: always }
svg { display: block; width: 100%; height: auto; font-family: Helvetica, Arial, sans-serif; font-weight: 400 }
svg + svg { position: absolute; left: ${inPercent(grid.x, width)}; top: ${inPercent(grid.y, used.height)}; width: ${inPercent(grid.width, width)} }`;
  const sections = pageIds.map((id) => {
    const diagram = shapesToSvg(pages[id].diagram, { ...grid, isForAnySize: true });
    return `<section>${shapesToSvg(pages[id].shapes, used)}${diagram}</section>`;
  });
  const html = `<!doctype html>
<html lang="${currentLanguage().locale}">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escaped(title)}</title>
<style>${style}</style>
${sections.join("\n")}`;
  return { title, html, widthMm, heightMm };
}
