import { useEffect, useState } from "react";
import { Platform } from "react-native";

import { readScheme } from "../../modules/scheme/index.js";
import { formatNumber } from "../../modules/text/index.js";
import { loadNotes } from "../components/notes/LazyNote.jsx";
import { findExample } from "../content/examples/index.js";
import { DEVICE } from "../hooks/board/useTrace.js";
import { preload } from "../hooks/useLoaded.js";
import { loadCourse, loadGestures, loadPart, loadStudio } from "../loadPart.js";
import { quickReadings } from "../utils/measure/quickReadings.js";

const FOR_A_BOARD = [loadGestures, () => loadPart("animation"), loadStudio];
const FOR_READING = [() => loadPart("lessons"), loadCourse, loadNotes];

// A browser takes several times as long over the first of each, and every opening needs some of them.
const sample = () => findExample("cooke-triplet").scheme;
const REHEARSALS = [
  () => formatNumber(1),
  () => readScheme(sample()),
  () => quickReadings(sample().elements, DEVICE),
  async () => (await loadPart("lessons")).lessons[0].steps,
];

// A phone has nothing to fetch or compile. In a browser, what the address asks for goes first.
const PLAN =
  Platform.OS === "web"
    ? { afterTabMs: 300, afterLinkMs: 4000, loads: [...FOR_A_BOARD, ...FOR_READING, ...REHEARSALS] }
    : { afterTabMs: 0, afterLinkMs: 0, loads: FOR_A_BOARD };
const PAUSE_MS = 20;

/** Loads the other screens while the user looks at the first, a part at a time. */
export function usePreloading({ startsAtTab }) {
  const [firstPauseMs] = useState(startsAtTab ? PLAN.afterTabMs : PLAN.afterLinkMs);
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
    loadAfter(firstPauseMs, PLAN.loads);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [firstPauseMs]);
}
