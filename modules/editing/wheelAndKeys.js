import { clamp } from "../basics/index.js";

const ZOOM_PER_PIXEL = 0.002;
// A trackpad pinch arrives as small wheel steps with the control key set.
const PINCH_GAIN = 5;
const PIXELS_PER_LINE = 33;
const KEY_ZOOM = { "+": 1.25, "=": 1.25, "-": 0.8 };
const KEY_PAN = { ArrowLeft: [40, 0], ArrowRight: [-40, 0], ArrowUp: [0, 40], ArrowDown: [0, -40] };

/**
 * For a board that is a browser's `node`: wheel zoom, Shift to add to a selection, and keys for its
 * view while it has the focus. Returns the function that stops it.
 */
export function listenToWheelAndKeys(node, { getProps, camera, controller }) {
  function onWheel(event) {
    event.preventDefault();
    const { left, top } = node.getBoundingClientRect();
    const point = [event.clientX - left, event.clientY - top];
    const pixels = event.deltaY * (event.deltaMode === 0 ? 1 : PIXELS_PER_LINE);
    const steps = event.ctrlKey ? clamp(pixels * PINCH_GAIN, -150, 150) : pixels;
    camera.move(point, point, Math.exp(-steps * ZOOM_PER_PIXEL));
  }

  function onKeyDown(event) {
    const { key, ctrlKey, metaKey, altKey } = event;
    if (ctrlKey || metaKey || altKey) return;
    const { selection, onStroke, leavesArrowKeys } = getProps();
    const arrowsAreFree = selection.length === 0 && !onStroke && !leavesArrowKeys;
    if (key in KEY_ZOOM) camera.zoomBy(KEY_ZOOM[key]);
    else if (key === "0") camera.fit();
    else if (key in KEY_PAN && arrowsAreFree) camera.move([0, 0], KEY_PAN[key]);
    else if (key === "Escape" && controller.isHeld()) controller.cancel();
    else return;
    event.preventDefault();
    event.stopPropagation();
  }

  const listeners = new AbortController();
  const { signal } = listeners;
  node.addEventListener("wheel", onWheel, { signal, passive: false });
  node.addEventListener("keydown", onKeyDown, { signal });
  node.addEventListener("pointerdown", (event) => controller.setShiftHeld(event.shiftKey), {
    signal,
  });
  return () => listeners.abort();
}
