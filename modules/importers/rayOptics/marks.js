// What a scene draws beside its optics, as annotations.
import { distance, headingDeg, midpoint, roundToDigits, toWorld } from "../../basics/index.js";
import { LETTERING_FIELDS, LIMITS } from "../../scheme/index.js";
import { boardPoint, listAt, numberAt, pointsAt, unusable } from "./values.js";

// Of a font's size there. Its usual typeface is narrower than ours, so a line keeps its length.
const LETTERS = { height: 0.82, spacing: 1.15, middleAboveFoot: 0.55 };
const ANCHORS = new Map([["center", "middle"], ["right", "end"]]); // prettier-ignore
const MOST_LINES_IN_STROKE = 6;

const mark = (kind, ...points) => ({ annotation: { kind, points, text: "" } });

/** Lines in groups that each fit one label. */
function inLabels(lines) {
  const groups = [];
  lines.forEach((line, row) => {
    const last = groups.at(-1);
    if (last && [...last.lines, line].join("\n").length <= LIMITS.labelLength)
      last.lines.push(line);
    else groups.push({ row, lines: [line] });
  });
  return groups.filter((group) => group.lines.join("").trim() !== "");
}

export const MARKS = {
  TextLabel(object, reading) {
    const [[x, y], size] = [boardPoint(object), numberAt(object, "fontSize", 24)];
    const { min, max } = LETTERING_FIELDS.heightMm;
    if (!(size > 2 * min && size < max / 100)) throw unusable("badValue", { name: "fontSize" });
    if (numberAt(object, "angle", 0) % 360 !== 0) reading.note("levelText");
    const text = ["string", "number"].includes(typeof object.text) ? String(object.text) : "";
    const whole = text.split("\n", LIMITS.annotations);
    const lines = whole.map((line) => [...line].slice(0, LIMITS.labelLength).join(""));
    if (lines.join("\n") !== text) reading.note("longText", { most: LIMITS.labelLength });
    return inLabels(lines).map(({ row, lines: own }) => {
      const drop = (row + (own.length - 1) / 2) * LETTERS.spacing - LETTERS.middleAboveFoot;
      const lettering = {
        heightMm: roundToDigits(LETTERS.height * size, 3),
        anchor: ANCHORS.get(object.alignment) ?? "start",
      };
      return {
        annotation: {
          kind: "label",
          points: [[x, y - drop * size]],
          text: own.join("\n"),
          ...lettering,
        },
      };
    });
  },

  Ruler: (object) => mark("ruler", ...pointsAt(object, "p1", "p2")),

  Protractor(object, reading) {
    const [[x, y], zero] = pointsAt(object, "p1", "p2");
    const quarter = toWorld({ x, y, angleDeg: headingDeg([x, y], zero) }, [
      0,
      -distance([x, y], zero),
    ]);
    reading.note("protractor");
    return mark("protractor", zero, [x, y], quarter);
  },

  LineArrow(object) {
    const [from, to] = pointsAt(object, "p1", "p2");
    if (object.arrow && object.backArrow)
      return [from, to].map((end) => mark("arrow", midpoint(from, to), end));
    if (object.backArrow) return mark("arrow", to, from);
    return mark(object.arrow ? "arrow" : "line", from, to);
  },

  Drawing(object, reading) {
    reading.note("drawing");
    return listAt(object, "strokes").flatMap((stroke) => {
      const last = Array.isArray(stroke) ? (stroke.length >> 1) - 1 : 0;
      const count = Math.min(MOST_LINES_IN_STROKE, last);
      const pointAt = (i) => boardPoint({ x: stroke[2 * i], y: stroke[2 * i + 1] });
      const cornerAt = (i) => pointAt(Math.round((i * last) / count));
      return Array.from({ length: count }, (_, i) => mark("line", cornerAt(i), cornerAt(i + 1)));
    });
  },

  Handle(_object, reading) {
    reading.note("handles");
    return [];
  },

  CropBox: () => [],
};
