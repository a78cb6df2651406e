import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../../context/ServicesContext.js";
import { draftDropped, strandedDrafts } from "../../store/drafts/draftsSlice.js";
import { editorClosed } from "../../store/editorSlice.js";
import { showEditor, useOpenInStudio } from "./useOpenInStudio.js";

/** Unsaved work that no open editor shows: left by a crash, a closed tab or a failed screen. */
export function useStrandedDrafts() {
  const { lifecycle } = useServices();
  const isFocused = useIsFocused();
  const drafts = useSelector((state) => (isFocused ? state.drafts : null));
  const [stranded, setStranded] = useState([]);

  useEffect(() => {
    if (!drafts) return undefined;
    async function look() {
      const others = (await lifecycle.openWindowIds()).filter((id) => id !== lifecycle.windowId);
      setStranded(strandedDrafts(drafts, others));
    }
    look();
    // The user may be back from closing another tab.
    return lifecycle.onVisibilityChange(look);
  }, [drafts, lifecycle]);

  return stranded.filter(({ windowId }) => drafts?.[windowId]?.changed);
}

export function useDraftActions() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ownId = useServices().lifecycle.windowId;
  const open = useOpenInStudio();

  return useMemo(
    () => ({
      async resume({ windowId, scheme, saved }) {
        if (windowId === ownId) showEditor(navigation);
        else if (await open(scheme, { saved, changed: true })) dispatch(draftDropped(windowId));
      },
      discard: ({ windowId }) =>
        dispatch(windowId === ownId ? editorClosed() : draftDropped(windowId)),
    }),
    [dispatch, navigation, open, ownId],
  );
}
