import { runToEnd } from "../basics/index.js";
import { takesReadings } from "../kinds/index.js";
import { Field } from "./Field.js";
import { isCurved, stageOf, waysTo } from "./routes/ways.js";
import { aboutAxis, scenesOf } from "./scenes.js";

/** The Field of the longest route to a screen, or to any screen or detector. Null if there is none. */
export function fieldOf(elements, targetId) {
  const stage = stageOf(elements);
  const targets = stage.elements.filter(
    (it) => takesReadings(it) && (!targetId || it.id === targetId),
  );
  const scenes = targets.flatMap((target) => {
    const ways = runToEnd(waysTo(target, stage)).filter((way) => !isCurved(way));
    return scenesOf(ways, stage, ({ pilot }) => pilot.crossings.length + pilot.last.cos / 2);
  });
  const [scene] = scenes.sort((a, b) => b.courses[0].turns.length - a.courses[0].turns.length);
  return scene ? Field.along(aboutAxis(scene, stage), scene.courses[0]) : null;
}
