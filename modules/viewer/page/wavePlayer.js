import { steppedPhase, WAVE_PERIOD_MS } from "../../drawing/index.js";
import { t } from "../../text/index.js";
import { createTool } from "./controls.js";

/**
 * Moves the crests that are drawn in `node`. `show(crests)` must follow each new drawing. Under reduced
 * motion they start paused.
 */
export function createWavePlayer(node) {
  let [crests, paths] = [[], []];
  let [phase, lastMs, nextFrame] = [0, null, 0];

  function write() {
    for (const path of paths) {
      const { phases } = crests[path.dataset.layer];
      const d = phases[Math.floor(phase * phases.length) % phases.length];
      if (path.getAttribute("d") !== d) path.setAttribute("d", d);
    }
  }

  function onFrame(ms) {
    phase += (ms - (lastMs ?? ms)) / WAVE_PERIOD_MS;
    [lastMs, nextFrame] = [ms, requestAnimationFrame(onFrame)];
    if (!node.hidden) write();
  }

  function setPlaying(isPlaying) {
    const [shown, gone] = isPlaying ? [pause, play] : [play, pause];
    shown.hidden = false;
    if (document.activeElement === gone) shown.focus();
    gone.hidden = true;
    cancelAnimationFrame(nextFrame);
    [lastMs, nextFrame] = [null, isPlaying ? requestAnimationFrame(onFrame) : 0];
  }

  function stepOn() {
    setPlaying(false);
    phase = steppedPhase(phase);
    write();
  }

  const pause = createTool("pause", () => setPlaying(false), t("light:waves.pause"));
  const play = createTool("play", () => setPlaying(true), t("light:waves.play"));
  setPlaying(!matchMedia("(prefers-reduced-motion: reduce)").matches);
  return {
    tools: [pause, play, createTool("step", stepOn, t("light:waves.step"))],
    show(drawn) {
      [crests, paths] = [drawn, node.querySelectorAll("[data-layer]")];
      write();
    },
  };
}
