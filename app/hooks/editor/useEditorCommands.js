import { useCallback, useMemo, useRef } from "react";
import { useStore } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import * as command from "../../store/editorCommands.js";
import { selected, selectInGesture } from "../../store/editorSlice.js";
import { useOnStoreChange } from "../useOnStoreChange.js";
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

  const noteLocked = useCallback(() => {
    const notice = command.selectLockNotice(store.getState());
    if (notice) notify(notice);
  }, [notify, store]);
  useOnStoreChange(selectInGesture, (hasBegun) => hasBegun && noteLocked());

  return useMemo(() => {
    const { dispatch } = store;
    const selectionName = () => command.selectSelectionName(store.getState());

    function introduce(key) {
      sight.showWhole();
      announce(t(key, { name: selectionName() }));
    }

    function grow(thunk) {
      const problem = dispatch(thunk);
      haptics[problem ? "failure" : "thud"]();
      if (problem) dismissLimit.current = warn(problem);
      else introduce("editor:notices.added");
    }

    function edit(thunk, success) {
      const notice = dispatch(thunk) ?? success;
      if (notice) notify(notice);
    }

    return {
      add: (element) => grow(command.addElement(element, sight.getFrame())),
      duplicate: () => grow(command.duplicateSelection(sight.getFrame())),
      nudge: (shift) => edit(command.nudgeSelection(shift)),
      turn: (degrees) => edit(command.turnSelection(degrees)),
      remove() {
        edit(command.removeSelection(), t("editor:notices.deleted"));
        dismissLimit.current?.();
      },
      flip: () => edit(command.flipSelection(), t("editor:notices.flipped")),
      rename: (name) => edit(command.renameSelection(name)),
      setLocked: (locked) => edit(command.lockSelection(locked)),
      setEnabled: (enabled) => edit(command.enableSelection(enabled)),
      change(ids, parameter, value, options) {
        const step = scrub.getStep();
        if (!step) noteLocked();
        return dispatch(command.changeParameter(ids, parameter, value, { ...options, step }));
      },
      scrubGesture: scrub.gesture,
      select(ids) {
        dispatch(selected(ids));
        if (ids.length > 0) introduce("editor:notices.selected");
      },
      selectNeighbour(step) {
        dispatch(command.selectNeighbour(step));
        introduce("editor:notices.selected");
      },
      selectAll() {
        dispatch(command.selectEverything());
        introduce("editor:notices.selected");
      },
    };
  }, [announce, haptics, noteLocked, notify, scrub, sight, store, warn]);
}
