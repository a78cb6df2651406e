import * as topics from "../../../modules/text/en/course/index.js";
import { addTopics } from "../../../modules/text/index.js";
import { defineUnit } from "./define.js";
import colour from "./colour/index.js";
import diffraction from "./diffraction/index.js";
import eyes from "./eyes/index.js";
import lenses from "./lenses/index.js";
import mirrors from "./mirrors/index.js";
import practicalWork from "./practicals/index.js";
import reflection from "./reflection/index.js";
import refraction from "./refraction/index.js";
import shadows from "./shadows/index.js";
import waves from "./waves/index.js";

addTopics(topics);

export const units = [
  shadows,
  reflection,
  refraction,
  colour,
  lenses,
  mirrors,
  eyes,
  waves,
  diffraction,
].map((unit, i) => defineUnit(unit, i + 1));

export const lessons = units.flatMap((unit) => unit.lessons);

/** Longer experiments. They play as lessons do, but are no part of the course's order. */
export const practicals = defineUnit(practicalWork);

export const findLesson = (id) => [...lessons, ...practicals.lessons].find((it) => it.id === id);
