import { useEffect } from "react";
import { Platform } from "react-native";

import { loadNotes } from "../components/notes/LazyNote.jsx";
import { preload } from "../hooks/useLoaded.js";
import { loadCourse, loadGestures, loadPart, loadStudio } from "../loadPart.js";

const FOR_A_BOARD = [loadGestures, () => loadPart("animation"), loadStudio];
const FOR_READING = [loadNotes, () => loadPart("lessons"), loadCourse];
// In a browser, the first screen's pictures go first. A phone has nothing to fetch.
const PLAN =
  Platform.OS === "web"
    ? { firstPauseMs: 300, loads: [...FOR_A_BOARD, ...FOR_READING] }
    : { firstPauseMs: 0, loads: FOR_A_BOARD };
const PAUSE_MS = 50;

/** Loads the other screens while the user looks at the first, a part at a time. */
export function usePreloading() {
  useEffect(() => {
    let isStopped = false;
    let timer;
    function loadAfter(pauseMs, [load, ...rest]) {
      if (isStopped || !load) return;
      // A screen that is opened after a failure tries again, and says so if it fails.
      const start = () =>
        preload(load).then(
          () => loadAfter(PAUSE_MS, rest),
          () => {},
        );
      timer = setTimeout(start, pauseMs);
    }
    loadAfter(PLAN.firstPauseMs, PLAN.loads);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, []);
}
