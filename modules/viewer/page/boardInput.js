import { times } from "../../basics/index.js";
import { gridStepMm } from "../../drawing/index.js";
import { listenToWheelAndKeys, movableItems, moveItems, turnItems } from "../../editing/index.js";
import { elementName } from "../../kinds/index.js";
import { showHint } from "./controls.js";

const ARROWS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, 1], ArrowDown: [0, -1] };
const NUDGES_PER_CELL = 5;
const TURNS_DEG = { r: 5, R: -5 };

export function pointOf({ clientX, clientY }, node) {
  const { left, top } = node.getBoundingClientRect();
  return [clientX - left, clientY - top];
}

function listenToPointers(node, controller) {
  function touchesOf(event) {
    const [x, y] = pointOf(event, node);
    return [{ id: event.pointerId, x, y }];
  }
  node.onpointerdown = (event) => {
    if (event.button !== 0) return;
    node.setPointerCapture(event.pointerId);
    controller.down(touchesOf(event));
  };
  node.onpointermove = (event) => {
    if (controller.isHeld()) controller.move(touchesOf(event));
    else node.style.cursor = controller.canGrab(pointOf(event, node)) ? "move" : "grab";
  };
  node.onpointerup = (event) => controller.up(touchesOf(event));
  node.onpointercancel = controller.cancel;
}

/** What a drag does, by keyboard. */
function listenToEditingKeys(node, getProps, camera) {
  node.addEventListener("keydown", (event) => {
    const { key, ctrlKey, metaKey, altKey } = event;
    const { scheme, selection, movable, onSelect, onDrag } = getProps();
    if (ctrlKey || metaKey || altKey || movable.length === 0) return;
    const items = movableItems(scheme, selection);
    const stepMm = gridStepMm(camera.getView().zoom) / NUDGES_PER_CELL;
    if (key === "Enter") {
      const next = movable[(movable.indexOf(selection[0]) + 1) % movable.length];
      onSelect([next]);
      const [element] = movableItems(scheme, [next]).elements;
      showHint(elementName(element, scheme.elements));
    } else if (selection.length === 0) return;
    else if (key in ARROWS) onDrag(moveItems(items, times(ARROWS[key], stepMm)));
    else if (key in TURNS_DEG) onDrag(turnItems(items, TURNS_DEG[key]));
    else if (key === "Escape") onSelect([]);
    else return;
    event.preventDefault();
  });
}

/** Hands a board's mouse, fingers, wheel and keys to its `controller` and `camera`. */
export function listenToBoard(node, { getProps, camera, controller }) {
  listenToPointers(node, controller);
  listenToWheelAndKeys(node, { getProps, camera, controller });
  listenToEditingKeys(node, getProps, camera);
}
