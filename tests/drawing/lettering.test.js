import assert from "node:assert/strict";
import { test } from "node:test";

import {
  cutToWidth,
  fillLines,
  unbrokenPieces,
  widthInEms,
} from "../../modules/drawing/lettering.js";
import { textBox } from "../../modules/drawing/shapes.js";

const linesOf = (text, ems) => fillLines(unbrokenPieces(text), (line) => widthInEms(line) <= ems);

test("a Chinese character is as wide as it is high", () => {
  const { left, right } = textBox({ x: 0, y: 0, text: "倒立实像", fontSize: 12, anchor: "middle" });
  assert.deepEqual([left, right], [-24, 24]);
  assert.equal(cutToWidth("物体到透镜的距离", 5), "物体到透…");
});

test("lines break at spaces or between Chinese characters, and punctuation stays with its word", () => {
  assert.deepEqual(linesOf("a real image", 4), ["a real", "image"]);
  assert.deepEqual(linesOf("光线会聚，成像（实像）。", 4), [
    "光线会",
    "聚，成像",
    "（实",
    "像）。",
  ]);
});
