import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "react-redux";

import {
  decodeFragment,
  findFragment,
  findLinks,
  isClasswork,
} from "../../../modules/scheme/index.js";
import { say } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { useTyping } from "../../context/TypingContext.jsx";
import { selectScheme } from "../../store/editorSlice.js";
import { selectHasChanges } from "../../store/openScheme/selectors.js";
import { reasonFor } from "../../utils/reasonFor.js";
import { useDraftOffer } from "./useDrafts.js";
import { showEditor, useOpenInStudio } from "./useOpenInStudio.js";

/**
 * Opens share links, at launch and later. Any other fresh launch offers back a stranded draft.
 * It is true while a link that is known to have launched the app is being opened.
 */
export function useIncomingLinks() {
  const store = useStore();
  const navigation = useNavigation();
  const { links } = useServices();
  const { warn } = useMessages();
  const typing = useTyping();
  const open = useOpenInStudio();
  const offerDraft = useDraftOffer();
  const [isOpeningLaunchLink, setOpeningLaunchLink] = useState(links.hasLaunchLink);

  async function openLink(fragment) {
    typing.settle();
    try {
      if (findLinks(fragment).some(isClasswork))
        return navigation.navigate("arrival", { texts: [{ text: fragment }] });
      const { scheme, notes } = decodeFragment(fragment);
      // The work that the user is about to be asked about should be in view.
      if (selectHasChanges(store.getState())) showEditor(navigation);
      if ((await open(scheme)) && notes.length > 0) warn(notes.map((note) => say(note)).join(" "));
    } catch (error) {
      warn(reasonFor(error));
    }
  }

  const arrive = useEffectEvent(async (url, isLaunch) => {
    const fragment = findFragment(url ?? "");
    if (fragment) await openLink(fragment);
    else if (isLaunch && !selectScheme(store.getState())) offerDraft();
    if (isOpeningLaunchLink) setOpeningLaunchLink(false);
  });

  useEffect(() => {
    links.takeLaunchUrl().then((url) => arrive(url, true));
    return links.onUrl((url) => arrive(url, false));
  }, [links]);
  return isOpeningLaunchLink;
}
