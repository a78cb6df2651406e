import { Color, LinearSRGBColorSpace, WebGLRenderer } from "three";

import { clamp, runWithPauses } from "../../basics/index.js";
import { shapesToSvg } from "../../drawing/index.js";
import { t } from "../../text/index.js";
import { ROOM } from "../palette.js";
import { assemble, lightScreens } from "./assemble.js";
import { createBenchScene } from "./bench.js";
import { markShapes } from "./marks.js";
import { createMaterials } from "./materials.js";
import { createOrbit } from "./orbit.js";
import { pictureScale, toPng } from "./png.js";
import { warmUp } from "./warmUp.js";

const HIGHEST_PIXEL_RATIO = 2;
const LINES_SUIT_PT = 520;

/**
 * The 3D view inside `holder`, or null on a device without WebGL.
 * It draws only when something has changed.
 */
export function createStage(holder, onLost) {
  const canvas = holder.querySelector("canvas");
  const overlay = holder.querySelector("div");
  const context = canvas.getContext("webgl2", { alpha: false, antialias: true });
  if (!context) return null;
  canvas.setAttribute("aria-label", t("viewer:bench.spoken"));

  const renderer = new WebGLRenderer({ canvas, context });
  // The shaders write screen values themselves.
  Object.assign(renderer, { outputColorSpace: LinearSRGBColorSpace, autoClear: false });
  renderer.setClearColor(new Color(...ROOM.map(Math.sqrt)));
  renderer.debug.onShaderError = onLost;
  const materials = createMaterials();
  // While it showed, each pause in the work would wait for the GPU to finish warming up.
  canvas.hidden = true;
  warmUp(renderer, materials);
  let pendingFrame = 0;
  const orbit = createOrbit(canvas, () => shown && (pendingFrame ||= requestAnimationFrame(draw)));
  let shown = null;
  let size = null;
  let latest = null;

  function draw() {
    cancelAnimationFrame(pendingFrame);
    pendingFrame = 0;
    const { width, height } = size;
    const lineScale = clamp(Math.sqrt(width * height) / LINES_SUIT_PT, 0.9, 1.35);
    const { focus, near } = orbit.focus();
    materials.set({ focus, near, lineScale, viewSize: [width, height] });
    renderer.clear();
    renderer.render(shown.bench.scene, orbit.camera);
    const marks = shapesToSvg(
      markShapes(shown.bench, orbit.camera, { ...size, focus, textScale: shown.textScale }),
      size,
    );
    overlay.innerHTML = marks;
    return marks;
  }

  function drawAt(newSize, pixelRatio) {
    size = newSize;
    orbit.frame(shown.bench, size);
    renderer.setDrawingBufferSize(size.width, size.height, pixelRatio);
    return draw();
  }

  const sizeOnScreen = () => ({ width: holder.clientWidth || 1, height: holder.clientHeight || 1 });
  const drawOnScreen = () =>
    drawAt(sizeOnScreen(), Math.min(devicePixelRatio, HIGHEST_PIXEL_RATIO));

  async function finish(assembled, { bench }) {
    holder.setAttribute("aria-busy", true);
    await new Promise((resume) => setTimeout(resume));
    await runWithPauses(lightScreens(assembled, materials));
    if (bench !== shown.bench) return;
    draw();
    holder.setAttribute("aria-busy", false);
  }

  canvas.addEventListener("webglcontextlost", onLost);
  new ResizeObserver(() => {
    const { width, height } = sizeOnScreen();
    if (shown && (width !== size.width || height !== size.height)) drawOnScreen();
  }).observe(holder);

  return {
    /** Returns once the first frame is on the canvas. The holder is busy until the screens are lit. */
    async show({ scheme, elementsHidden = false, textScale = 1, notation }) {
      const assembling = (latest = runWithPauses(assemble(scheme, notation, materials)));
      const assembled = await assembling;
      if (assembling !== latest) return;
      shown?.bench.dispose();
      shown = { bench: createBenchScene(assembled, renderer, materials), textScale };
      shown.bench.showElements(!elementsHidden);
      canvas.hidden = false;
      drawOnScreen();
      context.readPixels(0, 0, 1, 1, context.RGBA, context.UNSIGNED_BYTE, new Uint8Array(4));
      shown.finished = finish(assembled, shown).catch((error) => {
        onLost();
        throw error;
      });
    },

    hideElements({ hidden }) {
      shown.bench.showElements(!hidden);
      draw();
    },

    resetView: () => orbit.reset(),

    zoomBy: orbit.zoomBy,

    /** What is on screen, or the same bench in a frame of another `size`, as a PNG data URL. */
    async photograph(request) {
      await shown.finished;
      const { size: wanted = size } = request;
      const marks = drawAt(wanted, pictureScale(wanted));
      const png = toPng({ svg: marks, size: wanted, backdrop: canvas });
      drawOnScreen();
      return png;
    },
  };
}
