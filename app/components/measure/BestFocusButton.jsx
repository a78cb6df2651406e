import { useDispatch } from "react-redux";

import { atBestFocus } from "../../../modules/instruments/index.js";
import { elementName, withDefaults } from "../../../modules/scheme/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { itemsAdded, itemsChanged, limitProblem, selected } from "../../store/editorSlice.js";
import Button from "../Button.jsx";
import useStyles from "./tools.styles.js";

/** Moves `target`, a screen or detector, to the smallest spot. Without one, it adds a screen there. */
export default function BestFocusButton({ scheme, target }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { notify, warn } = useMessages();
  const { newId } = useServices();

  function problemWith(moved) {
    if (!moved)
      return "The first source’s light comes to no real focus, so no screen can catch one.";
    if (!target) return limitProblem(scheme, { elements: [moved] });
    return (
      target.locked && `${elementName(target, scheme.elements)} is locked. Unlock it to move it.`
    );
  }

  function focus() {
    const moved = atBestFocus(
      scheme.elements,
      target ?? withDefaults({ id: newId(), kind: "screen" }),
    );
    const problem = problemWith(moved);
    if (problem) return void warn(problem);
    dispatch((target ? itemsChanged : itemsAdded)({ elements: [moved] }));
    dispatch(selected([moved.id]));
    notify("At best focus");
  }

  const label = target ? `Move ${target.kind} to best focus` : "Add a screen at best focus";
  return <Button compact icon="scan-outline" label={label} style={styles.grow} onPress={focus} />;
}
