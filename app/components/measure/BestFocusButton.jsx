import { useEffect } from "react";
import { useDispatch } from "react-redux";

import { elementName, withDefaults } from "../../../modules/scheme/index.js";
import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { useJob } from "../../hooks/compute/useJob.js";
import { itemsAdded, itemsChanged, limitProblem, selected } from "../../store/editorSlice.js";
import Button from "../Button.jsx";
import useStyles from "./tools.styles.js";

/** Moves `target`, a screen or detector, to the smallest spot. Without one, it adds a screen there. */
export default function BestFocusButton({ scheme, target }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { notify, warn } = useMessages();
  const { newId } = useServices();
  const { start, cancel, isRunning } = useJob("bestFocus");
  // An edit made meanwhile may have moved the focus.
  useEffect(() => cancel, [cancel, scheme.elements]);

  function problemWith(moved) {
    if (!moved)
      return "The first source’s light comes to no real focus, so no screen can catch one.";
    if (!target) return limitProblem(scheme, { elements: [moved] });
    return (
      target.locked && `${elementName(target, scheme.elements)} is locked. Unlock it to move it.`
    );
  }

  async function focus() {
    const screen = target ?? withDefaults({ id: newId(), kind: "screen" });
    const moved = await start({ elements: scheme.elements, screen });
    const problem = problemWith(moved);
    if (problem) return void warn(problem);
    dispatch((target ? itemsChanged : itemsAdded)({ elements: [moved] }));
    dispatch(selected([moved.id]));
    notify("At best focus");
  }

  if (isRunning) {
    return <Button compact disabled label={t("measure:findingFocus")} style={styles.grow} />;
  }
  const label = target ? `Move ${target.kind} to best focus` : "Add a screen at best focus";
  return <Button compact icon="scan-outline" label={label} style={styles.grow} onPress={focus} />;
}
