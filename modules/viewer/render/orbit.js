import { PerspectiveCamera } from "three";
import { OrbitControls } from "three/addons/controls/OrbitControls.js";

import { atanDeg } from "../../basics/index.js";
import { halfFieldOf } from "../plan/fit.js";
import { openingView } from "../plan/framing.js";
import { BENCH_SPANS } from "./bench.js";

const KEY_TURN = 0.12;
const KEY_PAN_PT = 30;
const KEY_ZOOM = 0.85;
const ARROWS = { ArrowLeft: [1, 0], ArrowRight: [-1, 0], ArrowUp: [0, 1], ArrowDown: [0, -1] };
const ZOOM_KEYS = { "+": KEY_ZOOM, "=": KEY_ZOOM, "-": 1 / KEY_ZOOM };

/** The camera, moved by finger, mouse and keyboard. `onChange` is called whenever it has moved. */
export function createOrbit(canvas, onChange) {
  const camera = new PerspectiveCamera();
  camera.up.set(0, 0, 1);
  const controls = new OrbitControls(camera, canvas);
  Object.assign(controls, { maxPolarAngle: Math.PI / 2, rotateSpeed: 0.6, zoomToCursor: true });
  // The page decides which touches scroll it.
  canvas.style.touchAction = "";
  let framed = null;
  let isUntouched = true;

  function reset() {
    const { bench, size } = framed;
    const { position, target } = openingView(bench.subject, size);
    camera.position.set(...position);
    controls.target.set(...target);
    controls.cursor.set(...target);
    controls.maxTargetRadius = bench.span;
    controls.minDistance = bench.span / 50;
    controls.maxDistance = 2.5 * controls.getDistance();
    controls.update();
    isUntouched = true;
  }

  controls.addEventListener("change", () => {
    isUntouched = false;
    onChange();
  });

  // Without this, Chromium spends the tap after a quick drag on stopping an unseen fling.
  canvas.addEventListener("touchmove", (event) => event.preventDefault(), { passive: false });

  canvas.addEventListener("keydown", (event) => {
    const { key, shiftKey, ctrlKey, metaKey, altKey } = event;
    if (ctrlKey || metaKey || altKey || !framed) return;
    if (key in ARROWS && shiftKey) controls.pan(...ARROWS[key].map((way) => way * KEY_PAN_PT));
    else if (key in ARROWS) {
      controls.rotateLeft(ARROWS[key][0] * KEY_TURN);
      controls.rotateUp(ARROWS[key][1] * KEY_TURN);
    } else if (key in ZOOM_KEYS) controls.dollyIn(ZOOM_KEYS[key]);
    else if (key === "0") reset();
    else return;
    event.preventDefault();
  });

  return {
    camera,
    reset,
    zoomBy: (factor) => controls.dollyIn(1 / factor),

    /** Frames a new bench. The same one is framed again only if nobody has moved the camera. */
    frame(bench, size) {
      const isNew = bench !== framed?.bench;
      framed = { bench, size };
      camera.aspect = size.width / size.height;
      camera.fov = 2 * atanDeg(halfFieldOf(size)[1]);
      if (isNew || isUntouched) reset();
    },

    /** Readies the camera for a frame, and returns what the shaders need to know of it. */
    focus() {
      const focus = controls.getDistance();
      camera.near = focus / 30;
      camera.far = focus + BENCH_SPANS * framed.bench.span;
      camera.updateProjectionMatrix();
      return { focus, near: camera.near };
    },
  };
}
