import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useDispatch, useSelector, useStore } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { discardDraft, resumeDraft } from "../../store/openScheme/commands.js";
import { draftOffered, unsavedWork } from "../../store/openScheme/draftsSlice.js";
import { useOpeningSteps } from "./useOpenInStudio.js";

/** Unsaved work that no open editor shows: left by a crash, a closed tab or a failed screen. */
export function useUnsavedWork() {
  const { lifecycle } = useServices();
  const isFocused = useIsFocused();
  const drafts = useSelector((state) => (isFocused ? state.drafts : null));
  const [found, setFound] = useState([]);

  useEffect(() => {
    if (!drafts) return undefined;
    async function look() {
      const others = (await lifecycle.openWindowIds()).filter((id) => id !== lifecycle.windowId);
      setFound(unsavedWork(drafts, others));
    }
    look();
    // The user may be back from closing another tab.
    return lifecycle.onVisibilityChange(look);
  }, [drafts, lifecycle]);

  return found.filter(({ windowId }) => drafts?.[windowId]?.changed);
}

export function useDraftActions() {
  const dispatch = useDispatch();
  const steps = useOpeningSteps();
  return {
    resume: (draft) => dispatch(resumeDraft(draft, steps)),
    discard: (draft) => dispatch(discardDraft(draft)),
  };
}

/** `offerDraft()` asks, once, about the newest work that was left unsaved. */
export function useDraftOffer() {
  const store = useStore();
  const { lifecycle } = useServices();
  const { ask } = useMessages();
  const { resume, discard } = useDraftActions();

  return async function offerDraft() {
    const inUse = [lifecycle.windowId, ...(await lifecycle.openWindowIds())];
    const [draft] = unsavedWork(store.getState().drafts, inUse);
    if (!draft || draft.offered) return;
    const choice = await ask({
      title: t("library:drafts.offer.title"),
      message: t("library:drafts.offer.message", { name: draft.scheme.name }),
      choices: [
        { label: t("library:drafts.restore"), value: resume, kind: "primary" },
        { label: t("library:discard"), value: discard, kind: "danger" },
        { label: t("library:drafts.offer.keep"), value: null },
      ],
    });
    if (choice) choice(draft);
    else store.dispatch(draftOffered(draft.windowId));
  };
}
