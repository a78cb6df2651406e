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
const HELD_PAUSE_MS = 500;

/** Until `signal` aborts, a function that tells whether a finger or a button is down in a browser. */
function watchPointer(signal) {
  let isDown = false;
  const note = ({ type }) => (isDown = type === "pointerdown");
  if (Platform.OS === "web") {
    for (const type of ["pointerdown", "pointerup", "pointercancel"])
      window.addEventListener(type, note, { capture: true, signal });
  }
  return () => isDown;
}

/** Loads the other screens while the user looks at the first, a part at a time, but never in mid-drag. */
export function usePreloading({ startsAtTab }) {
  const [firstPauseMs] = useState(startsAtTab ? PLAN.afterTabMs : PLAN.afterLinkMs);
  useEffect(() => {
    const stopping = new AbortController();
    const isHeld = watchPointer(stopping.signal);
    let timer;
    function loadAfter(pauseMs, loads) {
      if (stopping.signal.aborted || loads.length === 0) return;
      function start() {
        if (isHeld()) return loadAfter(HELD_PAUSE_MS, loads);
        // A screen that is opened after a failure tries again, and says so if it fails.
        return preload(loads[0]).then(
          () => loadAfter(PAUSE_MS, loads.slice(1)),
          () => {},
        );
      }
      timer = setTimeout(start, pauseMs);
    }
    loadAfter(firstPauseMs, PLAN.loads);
    return () => {
      stopping.abort();
      clearTimeout(timer);
    };
  }, [firstPauseMs]);
}
