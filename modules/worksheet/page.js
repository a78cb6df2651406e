// Everything on a page but its diagram.
import { PALETTES, polygon, polyline, polylines, text } from "../drawing/index.js";
import { t } from "../text/index.js";
import { KEY_COLUMN, keyColumnsIn, TYPE } from "./layout.js";
import { linesOf, widthOf } from "./lettering.js";
import { MM } from "./scale.js";

const LETTERING = { textScale: 1, colors: PALETTES.light };
const { ink, muted } = PALETTES.light;
const RULE = { stroke: "#8c8c8c", strokeWidth: 0.6, cap: "butt" };
const NAME_WIDTH = 66 * MM;
const RULED_EVERY = 8 * MM;
const SAMPLE = { length: 15 * MM, gap: 2 * MM, width: 1.5 };
const CHECK_BAR = { length: 100 * MM, blocks: 10, height: 2 * MM, gap: 4 * MM };

// prettier-ignore
const box = ({ x, y, width, height }, style) =>
  polygon([[x, y], [x + width, y], [x + width, y + height], [x, y + height]], style);

const level = (from, to, y) => [from, to].map((x) => [x, y]);

const paragraph = (lines, [x, top], { fontSize, height }, style) =>
  lines.map((line, i) =>
    text(LETTERING, [x, top + (i + 0.5) * height], line, {
      fontSize,
      halo: null,
      anchor: "start",
      ...style,
    }),
  );

function headingShapes({ grid, tops }, title, isAnswer) {
  const right = grid.x + grid.width;
  const room = grid.width - NAME_WIDTH - 4 * MM;
  const fontSize = Math.min(TYPE.title.fontSize, room / widthOf(title, 1));
  const write = (words, x, size, style) =>
    paragraph([words], [x, tops.title - MM], { ...TYPE.title, fontSize: size }, style);
  const heading = write(title, grid.x, fontSize);
  if (isAnswer) {
    const mark = write(t("worksheet:heading.answers"), right, TYPE.title.fontSize, {
      anchor: "end",
    });
    return [...heading, ...mark];
  }
  const name = t("worksheet:heading.name");
  const from = right - NAME_WIDTH + widthOf(name, TYPE.working.fontSize);
  return [
    ...heading,
    ...write(name, from, TYPE.working.fontSize, { anchor: "end" }),
    polyline(level(from + 2 * MM, right, tops.title + 5.6 * MM), RULE),
  ];
}

function keyShapes({ grid, tops }, key) {
  const perRow = keyColumnsIn(grid.width);
  return key.flatMap(({ name, style, weight }, i) => {
    const x = grid.x + (i % perRow) * KEY_COLUMN;
    const top = tops.key + Math.floor(i / perRow) * TYPE.note.height;
    const line = { ...style, strokeWidth: SAMPLE.width * weight, cap: "butt" };
    return [
      polyline(level(x, x + SAMPLE.length, top + TYPE.note.height / 2), line),
      ...paragraph([name], [x + SAMPLE.length + SAMPLE.gap, top], TYPE.note),
    ];
  });
}

function ruledLines({ grid, tops }) {
  const count = Math.floor((tops.footer - tops.working - MM) / RULED_EVERY);
  const lineAt = (_, i) => level(grid.x, grid.x + grid.width, tops.working + (i + 1) * RULED_EVERY);
  return [polylines(Array.from({ length: count }, lineAt), RULE)];
}

/** As many workings as fit whole. */
function workingShapes({ grid, tops }, workings) {
  const room = Math.floor((tops.footer - tops.working) / TYPE.working.height);
  const lines = [];
  for (const working of new Set(workings)) {
    const more = linesOf(
      working.replaceAll(" = ", "\u00a0=\u00a0"),
      TYPE.working.fontSize,
      grid.width,
    );
    if (lines.length + more.length <= room) lines.push(...more);
  }
  return paragraph(lines, [grid.x, tops.working], TYPE.working);
}

/** Its blocks are filled and not outlined, so that no line's width adds to its length. */
function checkBarShapes({ grid, tops }) {
  const { length, blocks, height, gap } = CHECK_BAR;
  const middle = tops.footer + TYPE.note.height;
  const width = length / blocks;
  const block = (_, i) =>
    box(
      { x: grid.x + i * width, y: middle - ((i % 2) * height) / 2, width, height: height / 2 },
      { fill: ink },
    );
  const lines = linesOf(t("worksheet:checkBar"), TYPE.note.fontSize, grid.width - length - gap);
  const top = middle - (lines.length * TYPE.note.height) / 2;
  return [
    ...Array.from({ length: blocks }, block),
    ...paragraph(lines, [grid.x + length + gap, top], TYPE.note, { fill: muted }),
  ];
}

/** With `workings` it is the answer page. */
export function pageShapes(layout, { title, scale, key, workings }) {
  const { grid, tops, lines } = layout;
  return [
    ...headingShapes(layout, title, Boolean(workings)),
    ...paragraph(lines, [grid.x, tops.text], TYPE.text),
    box(grid, { ...RULE, strokeWidth: 1 }),
    ...paragraph(linesOf(scale, TYPE.note.fontSize, grid.width), [grid.x, tops.scale], TYPE.note),
    ...keyShapes(layout, key),
    ...(workings ? workingShapes(layout, workings) : ruledLines(layout)),
    ...checkBarShapes(layout),
  ];
}
