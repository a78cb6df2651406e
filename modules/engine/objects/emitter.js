import { distance, originOf, withValueAt } from "../../basics/index.js";
import { JOINT_MM } from "../constants.js";
import { Lamp } from "../emitters/Lamp.js";
import { Construction } from "./Construction.js";
import { PRINCIPAL_RAYS, principalRays } from "./principalRays.js";
import { isOptic, opticsFrom, targetOf } from "./targets.js";

const withRays = (source, count) => withValueAt(source, ["element", "props", "rayCount"], count);

class PrincipalRays extends Lamp {
  constructor(source, starts, parts) {
    super(withRays(source, starts.length));
    this.starts = starts;
    this.parts = parts;
  }

  isBeamClearOf() {
    return false;
  }

  launch(run, i) {
    super.launch(run, i);
    run.construction = new Construction(this.parts);
  }

  aim(scene, i) {
    Object.assign(this.next, this.starts[i]);
    this.next.medium = scene.mediumAhead(this.next);
  }
}

/** Optics in contact act in the scene's order. */
function inActingOrder(parts) {
  const touches = (a, b) => distance(originOf(a), originOf(b)) < JOINT_MM;
  const stacks = [];
  for (const part of parts) {
    if (stacks.length > 0 && touches(stacks.at(-1)[0], part)) stacks.at(-1).push(part);
    else stacks.push([part]);
  }
  return stacks.flatMap((stack) => stack.sort((a, b) => a.order - b.order));
}

/** One of a scene's sources as an emitter (see tracing/schedule.js). */
export function emitterOf(source, scene) {
  const { object } = source;
  if (object?.props.objectRays !== "principal") return new Lamp(source);
  const elements = scene.parts.map(({ element }) => element);
  const target = targetOf(object, elements);
  if (!target || !isOptic(target)) return new Lamp(withRays(source, PRINCIPAL_RAYS));
  const parts = opticsFrom(object, target, elements).map((it) => scene.parts[elements.indexOf(it)]);
  return new PrincipalRays(source, principalRays(object, target), inActingOrder(parts));
}
