import { keepAwake } from "../keepAwake.js";

// A browser refuses unless a tap or a key has just asked, and the page then stays in its window.
const fillScreen = () => void document.documentElement.requestFullscreen?.().catch(() => {});
const leaveScreen = () =>
  void (document.fullscreenElement && document.exitFullscreen().catch(() => {}));

export const createDisplay = () => ({
  takeOver() {
    fillScreen();
    const allowSleep = keepAwake();
    return () => {
      leaveScreen();
      allowSleep();
    };
  },
  toggleFullScreen: document.fullscreenEnabled
    ? () => (document.fullscreenElement ? leaveScreen() : fillScreen())
    : null,
  reducesMotion: () => window.matchMedia("(prefers-reduced-motion: reduce)").matches,
});
