import { useDispatch } from "react-redux";

import { stepDone } from "../../store/courseSlices.js";

/** `(lesson, step)`, which counts a step towards this device's progress in the course. */
export function useStepDone() {
  const dispatch = useDispatch();
  return ({ id: lessonId, steps }, { id: stepId }) => {
    const stepIds = steps.map(({ id }) => id);
    dispatch(stepDone({ lessonId, stepId, stepIds, at: new Date().toISOString() }));
  };
}
