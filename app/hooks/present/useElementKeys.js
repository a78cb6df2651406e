import { gridStepMm } from "../../../modules/drawing/index.js";
import { movableItems, moveItems, turnItems } from "../../../modules/editing/index.js";
import { elementName } from "../../../modules/kinds/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { arrowShortcuts, useShortcuts } from "../useShortcuts.js";

const TURN_DEG = 5;

/** Keys that pick, move and turn what a finger can. The plain arrows are the clicker's. */
export function useElementKeys(scheme, { selection, movable, onSelect }, getBoard) {
  const { announce } = useMessages();

  function selectNext() {
    const { elements } = movableItems(scheme, movable);
    const next = elements[elements.findIndex(({ id }) => id === selection[0]) + 1];
    onSelect(next ? [next.id] : []);
    if (next) announce(elementName(next, scheme.elements));
  }

  function change(transform) {
    const edit = getBoard().startEdit();
    edit.step(transform(movableItems(scheme, selection)));
    edit.end();
  }

  function move([dx, dy]) {
    const { zoom, stretch } = getBoard().getFrame();
    change((items) => moveItems(items, [dx * gridStepMm(zoom), dy * gridStepMm(zoom * stretch)]));
  }

  useShortcuts({
    n: selectNext,
    ...(selection.length > 0 && {
      ...arrowShortcuts({ "shift+": 1 }, move),
      r: () => change((items) => turnItems(items, TURN_DEG)),
      "shift+r": () => change((items) => turnItems(items, -TURN_DEG)),
    }),
  });
}
