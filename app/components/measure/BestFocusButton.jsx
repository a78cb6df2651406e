import { useEffect } from "react";
import { useDispatch } from "react-redux";

import { elementName, withDefaults } from "../../../modules/kinds/index.js";
import { say, t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { useJob } from "../../hooks/compute/useJob.js";
import { itemsAdded, itemsChanged, limitProblem, selected } from "../../store/editorSlice.js";
import Button from "../Button.jsx";
import useStyles from "./measure.styles.js";

/** Moves `target`, a screen or detector, to the smallest spot. Without one, it adds a screen there. */
export default function BestFocusButton({ scheme, target }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { notify, warn } = useMessages();
  const { newId } = useServices();
  const { start, cancel, isRunning } = useJob("bestFocus");
  const { elements } = scheme;
  // An edit made meanwhile may have moved the focus.
  useEffect(() => cancel, [cancel, elements]);

  async function focus() {
    const screen = target ?? withDefaults({ id: newId(), kind: "screen" });
    const name = elementName(screen, target ? elements : [...elements, screen]);
    const refusal = target
      ? target.locked && t("measure:focus.locked", { name })
      : limitProblem(scheme, { elements: [screen] });
    if (refusal) return void warn(refusal);
    const { moved, problem } = await start({ elements, screen });
    if (problem) return void warn(say(problem));
    dispatch((target ? itemsChanged : itemsAdded)({ elements: [moved] }));
    dispatch(selected([moved.id]));
    notify(t("measure:focus.done", { name }));
  }

  if (isRunning) {
    return <Button compact disabled label={t("measure:focus.finding")} style={styles.grow} />;
  }
  const label = target
    ? t("measure:focus.move", { name: elementName(target, elements) })
    : t("measure:focus.add");
  return <Button compact icon="scan-outline" label={label} style={styles.grow} onPress={focus} />;
}
