import { useMemo, useRef } from "react";

/**
 * Lets a RulerSlider edit the selection as a drag on the board does. `gesture` holds its props, and
 * `getStep()` gives the function that takes its changes, for as long as it is scrubbed.
 */
export function useBoardScrub(sight) {
  const edit = useRef(null);
  return useMemo(() => {
    const finish = (how) => () => {
      edit.current?.[how]();
      edit.current = null;
    };
    return {
      getStep: () => edit.current?.step,
      gesture: {
        onScrubStart: () => void (edit.current = sight.startEdit()),
        onScrubEnd: finish("end"),
        onScrubCancel: finish("cancel"),
      },
    };
  }, [sight]);
}
