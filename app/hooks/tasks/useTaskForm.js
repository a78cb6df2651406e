import { useDispatch, useSelector } from "react-redux";

import { taskFormCleared, taskFormWritten } from "../../store/teachingSlices.js";
import { useDeleting } from "./useDeleting.js";

const UNTOUCHED = {};

/**
 * A teacher's `edits` to the task on a scheme, lesson or puzzle. They outlast the setting of it, so
 * that it can be corrected or set for another class. `clear` is null while there are none.
 */
export function useTaskForm(id) {
  const dispatch = useDispatch();
  const remove = useDeleting();
  const edits = useSelector((state) => state.taskForms[id]);
  return {
    edits: edits ?? UNTOUCHED,
    change: (changes) => dispatch(taskFormWritten({ id, ...changes, writtenAt: Date.now() })),
    clear: edits ? () => remove("form", taskFormCleared(id)) : null,
  };
}
