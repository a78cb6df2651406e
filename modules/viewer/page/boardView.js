import {
  drawScheme,
  guideShapes,
  handleShapes,
  paintRequestFor,
  PALETTES,
  shapesToSvg,
  stemShapes,
} from "../../drawing/index.js";
import {
  createBoardController,
  createCamera,
  handlesOf,
  withChanges,
} from "../../editing/index.js";
import { t } from "../../text/index.js";
import { listenToBoard, pointOf } from "./boardInput.js";
import { createBoardLight } from "./boardLight.js";
import { byId, createTool, createViewTools, write } from "./controls.js";
import { createWavePlayer } from "./wavePlayer.js";

const HANDLES = "move-turn";
const VIEW_REST_MS = 200;

function selectionShapes({ scheme, selection, drag }, frame) {
  const handles = drag ? [drag.handle] : handlesOf(scheme, selection, frame, HANDLES);
  return [
    ...guideShapes(drag?.snap, frame),
    ...stemShapes(handles, frame),
    ...handles.flatMap((handle) => handleShapes(handle, frame, Boolean(drag))),
  ];
}

/**
 * The 2D view. It pans and zooms, and where the author allows, `onEdit` hears of each scheme that
 * the reader's drags make.
 * @returns {import("./standalone.js").View}
 */
export function createBoardView(original, { allowsDragging, ...notation }, onEdit) {
  const node = byId("board");
  const reader = { ...notation, pixelRatio: devicePixelRatio };
  const movable = original.elements
    .filter(({ locked }) => allowsDragging && !locked)
    .map(({ id }) => id);
  const state = { scheme: original, selection: [], drag: null, isViewMoving: false };
  const waves = original.overlays.light === "waves" ? createWavePlayer(node) : null;
  let beforeDrag = original;
  let pendingFrame = 0;
  let viewRest = null;

  function draw() {
    pendingFrame = 0;
    const frame = camera.getFrame();
    if (!frame.width) return;
    const { width, height } = frame;
    const rays = state.isViewMoving ? light.draft : light.rays;
    const picture = { ...reader, width, height, view: camera.getView(), hasScaleBar: true };
    const shapes = [
      ...drawScheme(state.scheme, {
        ...picture,
        rays,
        readings: light.readings,
        painted: light.painted,
      }),
      ...selectionShapes(state, frame),
    ];
    const background = PALETTES.dark.ground;
    node.firstElementChild.innerHTML = shapesToSvg(shapes, { width, height, background });
    waves?.show(light.painted?.crests);
  }

  function paint() {
    const { width, height } = camera.getFrame();
    if (width > 0)
      light.paint(
        paintRequestFor(state.scheme, { ...reader, width, height, view: camera.getView() }),
      );
  }

  function change(changes) {
    Object.assign(state, changes);
    pendingFrame ||= requestAnimationFrame(draw);
  }

  function edit(scheme) {
    if (scheme.elements === state.scheme.elements) return;
    change({ scheme });
    light.follow(scheme.elements);
    paint();
    onEdit(scheme);
  }

  const props = {
    movable,
    handles: HANDLES,
    snapping: true,
    onSelect(selection) {
      write("hint", "");
      change({ selection });
    },
    onDragStart: () => (beforeDrag = state.scheme),
    onDrag: (changes) => edit(withChanges(state.scheme, changes)),
    onDragCancel: () => edit(beforeDrag),
  };
  const getProps = () => ({ ...props, ...state, rays: light.draft });

  function showStep(step) {
    if (step) props.onDrag(step.changes);
    change({ drag: step?.drag });
  }

  function onViewChange(_shot, { isGesture }) {
    change({ isViewMoving: isGesture });
    paint();
    clearTimeout(viewRest);
    if (isGesture) viewRest = setTimeout(change, VIEW_REST_MS, { isViewMoving: false });
  }

  function startAgain() {
    edit(original);
    change({ selection: [] });
    camera.fit();
  }

  const light = createBoardLight(change);
  const camera = createCamera(getProps, onViewChange);
  const controller = createBoardController({ getProps, camera, show: showStep, tick() {} });
  const measure = () => camera.resize({ width: node.clientWidth, height: node.clientHeight });

  function start() {
    const spoken = movable.length > 0 ? "viewer:page.boardToDrag" : "viewer:page.board";
    node.setAttribute("aria-label", t(spoken, { name: original.name }));
    light.follow(original.elements);
    camera.setReader(reader);
    measure();
    new ResizeObserver(measure).observe(node);
    listenToBoard(node, { getProps, camera, controller });
    if (movable.length > 0) write("hint", t("viewer:page.dragHint"));
  }

  return {
    node,
    tools: [
      ...(waves?.tools ?? []),
      ...(movable.length > 0 ? [createTool("startAgain", startAgain)] : []),
      ...createViewTools({ zoomBy: camera.zoomBy, resetView: camera.fit }),
    ],
    show: () => light.draft ?? start(),
    takesHold: (event) => controller.canGrab(pointOf(event, node)),
  };
}
