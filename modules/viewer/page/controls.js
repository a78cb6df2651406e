// The static viewer's words and buttons.
import { t } from "../../text/index.js";

const HINT_MS = 3000;
const ZOOM_STEP = 1.4;

// Outlines in a square of 24.
const ICONS = {
  hideElements: "M2 12s4-7 10-7 10 7 10 7-4 7-10 7S2 12 2 12M9 12a3 3 0 1 0 6 0 3 3 0 1 0-6 0",
  pause: "M9 5v14M15 5v14",
  play: "M7 5v14l12-7z",
  resetView:
    "M3 8V6a3 3 0 0 1 3-3h2M16 3h2a3 3 0 0 1 3 3v2M21 16v2a3 3 0 0 1-3 3h-2M8 21H6a3 3 0 0 1-3-3v-2",
  startAgain: "M4 4v5h5M4.5 9A8 8 0 1 1 4 13",
  step: "M6 5v14l10-7zM19 5v14",
  zoomIn: "M5 12h14M12 5v14",
  zoomOut: "M5 12h14",
};

export const byId = (id) => document.getElementById(id);

export const write = (id, text) => Object.assign(byId(id), { textContent: text, hidden: false });

let hintTimer = null;

/** A few words over the picture, for a moment. */
export function showHint(text) {
  write("hint", text);
  clearTimeout(hintTimer);
  hintTimer = setTimeout(write, HINT_MS, "hint", "");
}

export const createButton = (properties) =>
  Object.assign(document.createElement("button"), properties);

export function createTool(id, onclick, title = t(`viewer:tools.${id}`)) {
  const innerHTML = `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICONS[id]}"/></svg>`;
  const button = createButton({ className: "tool", title, innerHTML, onclick });
  button.setAttribute("aria-label", title);
  return button;
}

export const createViewTools = ({ zoomBy, resetView }) => [
  createTool("zoomOut", () => zoomBy(1 / ZOOM_STEP)),
  createTool("zoomIn", () => zoomBy(ZOOM_STEP)),
  createTool("resetView", () => resetView()),
];
