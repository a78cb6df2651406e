import { useMemo, useRef } from "react";
import { useStore } from "react-redux";

import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import * as command from "../../store/editorCommands.js";
import { selected } from "../../store/editorSlice.js";
import { useOnUnmount } from "../useOnUnmount.js";
import { useBoardScrub } from "./useBoardScrub.js";

/** The editor's commands with their feedback, for buttons and shortcuts alike. They never change. */
export function useEditorCommands(sight) {
  const store = useStore();
  const { haptics } = useServices();
  const { announce, notify, warn } = useMessages();
  const scrub = useBoardScrub(sight);
  const dismissLimit = useRef(null);
  useOnUnmount(() => dismissLimit.current?.());

  return useMemo(() => {
    const { dispatch } = store;
    const selectionName = () => command.selectSelectionName(store.getState());

    function introduce(verb) {
      sight.showWhole();
      announce(`${selectionName()} ${verb}`);
    }

    function grow(thunk) {
      const problem = dispatch(thunk);
      haptics[problem ? "failure" : "thud"]();
      if (problem) dismissLimit.current = warn(problem);
      else introduce("added");
    }

    function move(thunk) {
      sight.follow();
      const problem = dispatch(thunk);
      if (problem) notify(problem);
    }

    return {
      add: (element) => grow(command.addElement(element, sight.getFrame())),
      duplicate: () => grow(command.duplicateSelection(sight.getFrame())),
      nudge: (shift) => move(command.nudgeSelection(shift)),
      turn: (degrees) => move(command.turnSelection(degrees)),
      remove() {
        notify(dispatch(command.removeSelection()) ?? "Deleted");
        dismissLimit.current?.();
      },
      flag(flags) {
        haptics.tick();
        dispatch(command.flagSelection(flags));
      },
      change(ids, parameter, value, options) {
        const step = scrub.getStep();
        if (!step) sight.follow();
        return dispatch(command.changeParameter(ids, parameter, value, { ...options, step }));
      },
      scrubGesture: scrub.gesture,
      select(ids) {
        dispatch(selected(ids));
        if (ids.length > 0) introduce("selected");
      },
      selectNeighbour(step) {
        dispatch(command.selectNeighbour(step));
        introduce("selected");
      },
      selectAll() {
        dispatch(command.selectEverything());
        introduce("selected");
      },
    };
  }, [announce, haptics, notify, scrub, sight, store, warn]);
}
