import { useEffect, useEffectEvent } from "react";
import { useStore } from "react-redux";

import { decodeFragment, findFragment } from "../../modules/scheme/index.js";
import { useMessages } from "../context/MessagesContext.jsx";
import { useServices } from "../context/ServicesContext.js";
import { draftOffered, strandedDrafts } from "../store/drafts/draftsSlice.js";
import { skippedWarning } from "../utils/wording.js";
import { useDraftActions } from "./useDrafts.js";
import { useOpenInStudio } from "./useOpenInStudio.js";

/** Opens share links, at launch and later. A launch without one offers back a stranded draft. */
export function useArrivals() {
  const store = useStore();
  const { lifecycle, links } = useServices();
  const { ask, warn } = useMessages();
  const open = useOpenInStudio();
  const { resume, discard } = useDraftActions();

  async function openLink(fragment) {
    try {
      const { scheme, skipped } = decodeFragment(fragment);
      if ((await open(scheme)) && skipped > 0) warn(skippedWarning(skipped));
    } catch (error) {
      warn(error.message);
    }
  }

  async function offerDraft() {
    const inUse = [lifecycle.windowId, ...(await lifecycle.openWindowIds())];
    const [draft] = strandedDrafts(store.getState().drafts, inUse);
    if (!draft || draft.offered) return;
    const choice = await ask({
      title: "Restore unsaved work?",
      message: `“${draft.scheme.name}” was left with unsaved changes.`,
      choices: [
        { label: "Restore", value: resume, kind: "primary" },
        { label: "Discard", value: discard, kind: "danger" },
        { label: "Keep for later", value: null },
      ],
    });
    if (choice) choice(draft);
    else store.dispatch(draftOffered(draft.windowId));
  }

  const arrive = useEffectEvent((url, isLaunch) => {
    const fragment = findFragment(url ?? "");
    if (fragment) openLink(fragment);
    else if (isLaunch) offerDraft();
  });

  useEffect(() => {
    links.takeLaunchUrl().then((url) => arrive(url, true));
    return links.onUrl((url) => arrive(url, false));
  }, [links]);
}
