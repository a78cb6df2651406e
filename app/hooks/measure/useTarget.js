import { useState } from "react";
import { useSelector } from "react-redux";

import { catchesLight } from "../../../modules/kinds/index.js";
import { selectSelection } from "../../store/editorSlice.js";

/** The screens and detectors that are on, and the `target` among them: the one selected last. */
export function useTarget(elements) {
  const selection = useSelector(selectSelection);
  const [lastId, setLastId] = useState(null);
  const targets = elements.filter(catchesLight);
  const chosenId = targets.find(({ id }) => selection.includes(id))?.id ?? lastId;
  if (chosenId !== lastId) setLastId(chosenId);
  return { targets, target: targets.find(({ id }) => id === chosenId) ?? targets[0] };
}
