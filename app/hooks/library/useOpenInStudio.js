import { useNavigation, useNavigationState } from "@react-navigation/native";
import { freeze } from "@reduxjs/toolkit";
import { useCallback, useEffect, useMemo, useRef } from "react";
import { useDispatch, useStore } from "react-redux";

import { suitedStretch } from "../../../modules/drawing/index.js";
import { imagingOf, showsImages, sightsOf } from "../../../modules/instruments/index.js";
import { openScheme } from "../../store/openScheme/commands.js";
import { selectIsSaved } from "../../store/openScheme/selectors.js";
import { isCostly, traceAtOnce } from "../board/useTrace.js";
import { useAskToSave } from "./useAskToSave.js";

export const showEditor = (navigation) => navigation.navigate("editor", undefined, { pop: true });

/** What a command that opens a scheme needs from the screens. */
export function useOpeningSteps() {
  const navigation = useNavigation();
  const mayLeave = useAskToSave();
  return useMemo(
    () => ({ mayLeave, onOpened: () => showEditor(navigation) }),
    [mayLeave, navigation],
  );
}

/** The editor needs all of these at once, and each keeps its work. Here each is a task of its own. */
async function workAhead({ elements, overlays }) {
  const pause = () => new Promise((resume) => setTimeout(resume));
  await pause();
  traceAtOnce(freeze(elements, true));
  await pause();
  if (showsImages(overlays)) imagingOf(elements);
  await pause();
  sightsOf(elements);
  await pause();
  suitedStretch(elements);
  await pause();
}

/**
 * `await open(scheme)` opens a new, unsaved copy in the editor; with `{saved}`, the scheme itself.
 * It is false if the user stayed with their unsaved work.
 */
export function useOpenInStudio() {
  const dispatch = useDispatch();
  const steps = useOpeningSteps();
  return useCallback(
    async (scheme, { saved } = {}) => {
      if (isCostly(scheme.elements)) await workAhead(scheme);
      return dispatch(openScheme(scheme, { saved, ...steps }));
    },
    [dispatch, steps],
  );
}

/** Back from a saved scheme leads to Studio, which lists it, though a link opened it on any tab. */
export function useBackToStudio() {
  const store = useStore();
  const navigation = useNavigation();
  const front = useNavigationState(({ routes }) => routes.at(-1).name);
  const lastFront = useRef(front);

  useEffect(() => {
    const hasLeftEditor = lastFront.current === "editor" && front === "home";
    lastFront.current = front;
    if (!hasLeftEditor || !selectIsSaved(store.getState())) return;
    const tabs = navigation.getState().routes[0].state;
    if (tabs?.routes[tabs.index ?? 0].name !== "studio") {
      navigation.navigate("home", { screen: "studio" });
    }
  }, [front, navigation, store]);
}
