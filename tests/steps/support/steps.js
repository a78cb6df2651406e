import { aimedAt, medium, preset, source } from "../../../app/content/course/parts.js";
import { judge, readStep, sayText } from "../../../modules/steps/index.js";

export const stepOf = (fields) => readStep({ id: "question", prompt: "Do it.", ...fields });

/** The feedback in English, or "right". */
export async function said(step, answer) {
  const { isRight, feedback } = await judge(step, answer);
  return isRight ? "right" : sayText(feedback);
}

/** An Object 20 mm tall, before one of the ideal presets, whose focal lengths are ±60 mm. */
export const diagram = (optic, objectMm) => ({
  elements: [preset("object", "object", { x: -objectMm, heightMm: 20 }), preset(optic, "optic")],
  overlays: { axis: true },
});

/** A ray that meets a block of index 1.5 at the origin. */
export const blockAt = (incidenceDeg) => ({
  elements: [
    source("ray", aimedAt([0, 0], incidenceDeg, 60)),
    medium("block", { x: 25, thicknessMm: 50, widthMm: 140, glass: { A: 1.5, B: 0 } }),
  ],
});

export const SWING = { of: "ray", set: "swing", fromDeg: 180, range: [10, 70] };
