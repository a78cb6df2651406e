import { paintBeams } from "../light/beams.js";
import { paintDyes } from "../light/dyes.js";
import { paintFans } from "../light/fans.js";
import { paintLandings } from "../light/landings.js";
import { paintLines } from "../light/lines.js";
import { buildElements } from "../models/index.js";
import { subjectOf } from "../plan/subject.js";
import { createPainter } from "./painter.js";

const MOST_FRAMED_POINTS = 900;

const cornersOf = (group) =>
  ["solid", "glass"].flatMap((name) => {
    const { count, array } = group.getObjectByName(name).geometry.attributes.position;
    const stride = Math.ceil(count / MOST_FRAMED_POINTS) | 1;
    return Array.from({ length: count / stride }, (_, i) =>
      [0, 1, 2].map((axis) => array[3 * stride * i + axis]),
    );
  });

/** A planned scene as two groups of meshes. It needs no GPU. */
export function assemble(plan, materials) {
  const hardware = createPainter();
  const benchZ = buildElements(plan, hardware);
  // The light on a screen goes when the screen is hidden.
  paintLandings(plan, hardware);
  const elements = hardware.toGroup(materials);

  const light = createPainter();
  for (const paintPart of [paintLines, paintBeams, paintFans, paintDyes]) paintPart(plan, light);

  return {
    elements,
    light: light.toGroup(materials),
    benchZ,
    subject: subjectOf(plan, cornersOf(elements)),
  };
}
